import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useDevice } from '../../device/DeviceContext';
import { fixedColors, gradients } from '../../theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { Gradient } = useDevice();
  return (
    <Gradient
      colors={gradients.logo}
      direction="diagonal"
      style={[styles.tile, { width: size, borderRadius: size * 0.24 }]}
    >
      <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108" fill={fixedColors.white}>
        <Path d="M54 15 75 36H33Z" stroke={fixedColors.white} strokeWidth={3} strokeLinejoin="round" />
        <Path d="M35 41h38v50h-7V60a12 12 0 0 0-24 0v31h-7Z" />
        <Path d="M54 56c4.2 0 6 3.4 6 7.5 0 3.6.8 5.2 2.3 6.8.6.7.2 1.7-.8 1.7h-15c-1 0-1.4-1-.8-1.7 1.5-1.6 2.3-3.2 2.3-6.8 0-4.1 1.8-7.5 6-7.5Z" />
        <Circle cx={54} cy={75.5} r={2.3} />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({ tile: { overflow: 'hidden' } });
