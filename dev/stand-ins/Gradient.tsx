import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/device/gradient';

const CSS_DIRECTIONS = { vertical: 'to bottom', horizontal: 'to right', diagonal: 'to bottom right' };

export function Gradient({ colors, direction, style, children }: GradientProps): ReactElement {
  const background = {
    backgroundImage: `linear-gradient(${CSS_DIRECTIONS[direction]}, ${colors.join(', ')})`,
  };
  return <View style={[style, background as ViewStyle]}>{children}</View>;
}
