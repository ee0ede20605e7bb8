import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { fixedColors, radii, spacing, useStyles, type Palette } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
import { HorizontalStrip } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateStripProps {
  /** YYYY-MM-DD. */
  dates: string[];
  value: string;
  onChange(date: string): void;
}

export function DateStrip({ dates, value, onChange }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { haptics } = useDevice();
  const { formatDay, formatPattern, getSchoolDate } = useFormatters();
  const selectDate = (date: string): void => {
    haptics.trigger('selection');
    onChange(date);
  };
  return (
    <HorizontalStrip>
      {dates.map(date => (
        <Touchable
          key={date}
          role="radio"
          aria-label={formatDay(date)}
          aria-checked={date === value}
          onPress={() => selectDate(date)}
          style={[styles.day, date === value && styles.selected]}
        >
          <Text variant="smallStrong" color={date === value ? 'inverse' : 'muted'}>
            {date === getSchoolDate() ? t('common.today') : formatPattern(date, 'EEE')}
          </Text>
          <Text variant="headline" color={date === value ? 'inverse' : 'default'}>
            {formatPattern(date, 'd')}
          </Text>
        </Touchable>
      ))}
    </HorizontalStrip>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    day: {
      minWidth: 52,
      minHeight: 58,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    selected: { backgroundColor: fixedColors.selected, borderColor: fixedColors.selected },
  });
