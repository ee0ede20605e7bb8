import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../gradient';

const START = { x: 0, y: 0 };
const ENDS = { vertical: { x: 0, y: 1 }, horizontal: { x: 1, y: 0 }, diagonal: { x: 1, y: 1 } };

export function Gradient({ colors, direction, style, children }: GradientProps): ReactElement {
  return (
    <LinearGradient colors={[...colors]} start={START} end={ENDS[direction]} style={style}>
      {children}
    </LinearGradient>
  );
}
