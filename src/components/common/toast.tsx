import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { fixedColors, radii, spacing, useTheme } from '../../theme';
import { useKeyboardHeight } from '../../utils/useKeyboardHeight';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TAB_BAR_CLEARANCE = 84;

/** For a blocked offline write or a minor confirmation. A refusal belongs in an `ErrorBanner`. */
export function showToast(message: string, icon: IconName = 'checkmark-circle'): void {
  Toast.show({ type: 'message', text1: message, props: { icon } });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message, icon }: { message?: string; icon: IconName }): ReactElement {
  const palette = useTheme();
  return (
    <View style={[styles.toast, { backgroundColor: palette.text }]}>
      <Icon name={icon} colorValue={palette.background} />
      <Text variant="captionStrong" style={{ color: palette.background }}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ text1, props }) => <ToastMessage message={text1} icon={props.icon} />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardHeight();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={bottom + keyboardHeight + TAB_BAR_CLEARANCE}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: 14,
    borderRadius: radii.card,
    boxShadow: `0 6px 20px ${fixedColors.shadow}`,
    pointerEvents: 'none',
  },
});
