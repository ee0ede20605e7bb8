import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { fixedColors, MIN_TOUCH_SIZE, radii, spacing, useStyles, type Palette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `radio` for one of several, `checkbox` for any of several, `button` to open something. */
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: IconName;
  disabled?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, isSelected = false, role = 'radio', trailingIcon, disabled } = props;
  const styles = useStyles(buildStyles);
  const { haptics } = useDevice();
  const color = isSelected ? 'inverse' : 'muted';
  const handlePress = (): void => {
    haptics.trigger('selection');
    onPress();
  };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected, disabled && styles.disabled]}>
        {role === 'checkbox' && isSelected && <Icon name="checkmark" size={15} color={color} />}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles(buildStyles).group}>{children}</View>;
}

/** One scrolling line that extends through the screen's gutters. */
export function HorizontalStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
    chip: {
      minHeight: 38,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    selected: { backgroundColor: fixedColors.selected, borderColor: fixedColors.selected },
    disabled: { opacity: 0.4 },
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
    strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
    stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
