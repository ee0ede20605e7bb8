import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../../theme';
import { getContentColor, type ContentColor } from './Text';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  /** A colour value from the theme, for a foreground that `color` does not name. */
  colorValue?: string;
}

export function Icon({ name, size = 20, color = 'default', colorValue }: IconProps): ReactElement {
  const palette = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colorValue ?? getContentColor(palette, color)} />
  );
}

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 40 }: IconTileProps): ReactElement {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: useTheme().tones[tone].tint,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
