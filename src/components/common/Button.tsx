import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fixedColors, gradients, MIN_TOUCH_SIZE, radii, spacing, useTheme, type Palette } from '../../theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text, type ContentColor } from './Text';
import { Touchable } from './Touchable';

/** `destructive` opens a confirmation and `danger` is the confirmation. `inverse` sits on a gradient. */
type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'danger' | 'link' | 'inverse';

function getButtonColors(
  palette: Palette,
  variant: ButtonVariant,
): { background: string; foreground: string } {
  return {
    primary: { background: palette.primary, foreground: palette.onPrimary },
    secondary: { background: palette.raised, foreground: palette.text },
    destructive: { background: palette.raised, foreground: palette.tones.red.foreground },
    danger: { background: fixedColors.danger, foreground: fixedColors.white },
    link: { background: fixedColors.transparent, foreground: palette.tones.blue.foreground },
    inverse: { background: fixedColors.white, foreground: gradients.frozen[1] },
  }[variant];
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isPending?: boolean;
  disabled?: boolean;
  /** 44 high instead of 52. */
  compact?: boolean;
  /** Shares a `Row` equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isPending, disabled, compact, fill, style } = props;
  const { background, foreground } = getButtonColors(useTheme(), variant);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isPending}
      aria-busy={isPending}
      aria-label={props.accessibilityLabel ?? label}
      style={[
        styles.button,
        { backgroundColor: background },
        (compact || variant === 'link') && styles.compact,
        variant === 'link' && styles.link,
        fill && styles.fill,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={foreground} />
      ) : (
        icon && <Icon name={icon} size={18} colorValue={foreground} />
      )}
      <Text variant="bodyStrong" centered style={{ color: foreground }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ContentColor;
  badgeCount?: number;
  isPending?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color, badgeCount = 0, isPending, disabled } = props;
  const palette = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled || isPending}
      style={[styles.iconButton, disabled && styles.disabled]}
    >
      {isPending ? <ActivityIndicator color={palette.text} /> : <Icon name={icon} size={23} color={color} />}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  link: { paddingHorizontal: 0 },
  fill: { flex: 1 },
  disabled: { opacity: 0.45 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 2, left: 22 },
});
