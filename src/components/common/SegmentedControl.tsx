import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { MIN_TOUCH_SIZE, radii, spacing, useStyles, type Palette } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(buildStyles);
  const { haptics } = useDevice();
  const selectValue = (value: Value): void => {
    haptics.trigger('selection');
    props.onChange(value);
  };
  return (
    <View role="tablist" style={styles.track}>
      {props.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === props.value}
          onPress={() => selectValue(value)}
          style={styles.target}
        >
          <View style={[styles.segment, value === props.value && styles.selected]}>
            <Text variant="captionStrong" color={value === props.value ? 'default' : 'muted'} centered>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: palette.raised },
    target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
    segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: 11 },
    selected: { backgroundColor: palette.card },
  });
