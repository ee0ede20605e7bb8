import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors, radii, spacing, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

/** A status label. `inverse` sits on a gradient. */
export function Badge({ label, tone }: { label: string; tone: Tone | 'inverse' }): ReactElement {
  const palette = useTheme();
  const backgroundColor = tone === 'inverse' ? fixedColors.gradientInset : palette.tones[tone].tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="smallStrong" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="smallStrong" color="inverse" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, paddingHorizontal: spacing.sm, paddingVertical: 3 },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.danger,
  },
});
