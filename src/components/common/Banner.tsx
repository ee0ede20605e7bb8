import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import { useErrorMessage } from '../../utils/useErrorMessage';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** False for a countdown, which a screen reader would announce at every tick. */
  isLive?: boolean;
  onPress?(): void;
}

export function Banner({ tone, icon, message, isLive = true, onPress }: BannerProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const banner = (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      aria-live={isLive ? 'polite' : 'off'}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color={tone} />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{banner}</Touchable> : banner;
}

/** Shows a refused write beside its form. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="red" icon="alert-circle-outline" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, fontWeight: '500' },
});
