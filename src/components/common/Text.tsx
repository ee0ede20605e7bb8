import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fixedColors, typography, useTheme, type Palette, type TextVariant, type Tone } from '../../theme';

/** `inverse` is white, for gradients and selected fills. */
export type ContentColor = Tone | 'default' | 'muted' | 'inverse';

export function getContentColor(palette: Palette, color: ContentColor): string {
  if (color === 'default') return palette.text;
  if (color === 'muted') return palette.mutedText;
  return color === 'inverse' ? fixedColors.white : palette.tones[color].foreground;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'default',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyle = { color: getContentColor(useTheme(), color) };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.text, typography[variant], colorStyle, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});
