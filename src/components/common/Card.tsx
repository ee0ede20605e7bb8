import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import {
  fixedColors,
  gradients,
  radii,
  spacing,
  useStyles,
  type GradientName,
  type Palette,
} from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const styles = useStyles(buildStyles);
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

/** The one most important card of a screen. Its text uses `color="inverse"`. */
export function GradientCard(props: CardProps & { gradient: GradientName }): ReactElement {
  const { gradient, children, onPress, style } = props;
  const { Gradient } = useDevice();
  const styles = useStyles(buildStyles);
  const card = (
    <Gradient colors={gradients[gradient]} direction="diagonal" style={styles.gradient}>
      <View style={styles.highlight} />
      <View style={[styles.gradientContent, style]}>{children}</View>
    </Gradient>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{card}</Touchable> : card;
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: 14,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    gradient: { borderRadius: radii.gradientCard, overflow: 'hidden' },
    gradientContent: { padding: spacing.xl, gap: spacing.xs },
    highlight: {
      position: 'absolute',
      top: -62,
      right: -50,
      width: 180,
      height: 180,
      borderRadius: radii.round,
      backgroundColor: fixedColors.gradientHighlight,
    },
  });
