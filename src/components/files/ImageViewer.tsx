import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { fixedColors, spacing } from '../../theme';
import { LockCoverContext } from '../auth/BiometricLockGate';
import { IconButton, Row, Text } from '../common';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function ZoomableImage({ file }: { file: LocalFile }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the scaled image's edges outside the window. */
  const clampOffset = (offset: number, windowSize: number): number => {
    'worklet';
    const maxOffset = (windowSize * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={StyleSheet.absoluteFill}>
        <Animated.Image
          accessible
          aria-label={file.name}
          source={{ uri: file.uri }}
          resizeMode="contain"
          style={[styles.image, transformStyle]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

/** Shows an image full screen, with pinch and double-tap zoom, for as long as it is mounted. */
export function ImageViewer({ file, onClose }: { file: LocalFile; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { fileViewer } = useDevice();
  const insets = useSafeAreaInsets();
  const isAppCovered = useContext(LockCoverContext);
  return (
    <Modal visible={!isAppCovered} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* A modal is a separate native window, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar barStyle="light-content" />
        <ZoomableImage file={file} />
        <Row style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
          <IconButton icon="close" color="inverse" label={t('common.close')} onPress={onClose} />
          <Text variant="bodyStrong" color="inverse" centered numberOfLines={1} style={styles.title}>
            {file.name}
          </Text>
          <IconButton
            icon="share-outline"
            color="inverse"
            label={t('files.share')}
            onPress={() => fileViewer.share(file)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: fixedColors.black },
  image: { flex: 1 },
  header: { padding: spacing.xs, backgroundColor: fixedColors.scrim },
  title: { flex: 1 },
});
