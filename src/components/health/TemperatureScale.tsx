import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDevice } from '../../device/DeviceContext';
import { fixedColors, gradients, MIN_TOUCH_SIZE, radii } from '../../theme';
import { Row, Text } from '../common';
import type { TemperatureLimits } from './temperature';

const THUMB_SIZE = 24;
const DRAG_THRESHOLD = 6;

interface TemperatureScaleProps {
  /** Null hides the thumb. */
  tempC: number | null;
  limits: TemperatureLimits;
  /** Dragging past an end reports a value outside `limits`. */
  onChange(tempC: number): void;
}

/** Hidden from screen readers, which use the field and its step buttons. */
export function TemperatureScale({ tempC, limits, onChange }: TemperatureScaleProps): ReactElement {
  const { minTempC, maxTempC, feverTempC } = limits;
  const { Gradient } = useDevice();
  const [width, setWidth] = useState(0);
  const getOffset = (value: number): number => ((value - minTempC) / (maxTempC - minTempC)) * width;
  const selectOffset = ({ x }: { x: number }): void =>
    onChange(minTempC + (x / width) * (maxTempC - minTempC));
  // A vertical drag that starts on the scale scrolls the form instead.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectOffset),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(selectOffset),
  );

  return (
    <View aria-hidden>
      <GestureDetector gesture={gesture}>
        <View style={styles.target} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          <View style={styles.track}>
            <View style={{ width: getOffset(feverTempC) }} />
            <Gradient colors={gradients.temperature} direction="horizontal" style={styles.feverRange} />
          </View>
          {tempC !== null && <View style={[styles.thumb, { left: getOffset(tempC) - THUMB_SIZE / 2 }]} />}
        </View>
      </GestureDetector>
      <Row justify="space-between" style={styles.labels}>
        {[minTempC, maxTempC].map(limit => (
          <Text key={limit} variant="small" color="muted">
            {limit.toFixed(1)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: fixedColors.emerald,
    overflow: 'hidden',
  },
  feverRange: { flex: 1 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: fixedColors.white,
    boxShadow: `0 1px 4px ${fixedColors.scrim}`,
  },
  labels: { marginTop: -6, pointerEvents: 'none' },
});
