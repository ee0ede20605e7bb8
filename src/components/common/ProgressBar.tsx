import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'green' }: ProgressBarProps): ReactElement {
  const palette = useTheme();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.raised }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.tones[tone].foreground }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, alignSelf: 'stretch', borderRadius: radii.round } });
