import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['green', 'blue', 'violet', 'teal', 'orange', 'amber'];

/** The first letters of two words, or the given name (the last two characters) of a Chinese name. */
function getInitials(name: string): string {
  if (/^[\u3400-\u9fff]+$/.test(name)) return name.slice(-2);
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'green';
  const circle = { width: size, height: size, backgroundColor: useTheme().tones[tone].tint };
  const font = { fontSize: size * 0.35, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text variant="headline" color={tone} maxFontSizeMultiplier={1} style={font}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
