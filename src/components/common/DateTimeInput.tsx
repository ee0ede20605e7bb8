import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateTimeFieldProps } from '../../device/dateTimeField';
import { useDevice } from '../../device/DeviceContext';
import { radii, useStyles, useTheme, type Palette } from '../../theme';
import { useFormatters } from '../../utils/useFormatters';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Field, type FieldProps } from './TextField';

type DateTimeInputProps = FieldProps &
  Pick<DateTimeFieldProps, 'mode' | 'value' | 'onChange' | 'minimumDate' | 'maximumDate'>;

/** A labelled field that opens the platform's date or time picker, in the school's timezone. */
export function DateTimeInput({ label, error, hint, ...pickerProps }: DateTimeInputProps): ReactElement {
  const { mode, value } = pickerProps;
  const { i18n } = useTranslation();
  const { DateTimeField } = useDevice();
  const { isDark } = useTheme();
  const styles = useStyles(buildStyles);
  const { formatDate, formatTime, formatDateTime, getUtcOffsetMinutes } = useFormatters();
  const text = { date: formatDate, time: formatTime, datetime: formatDateTime }[mode](value);

  return (
    <Field label={label} error={error} hint={hint}>
      <DateTimeField
        {...pickerProps}
        utcOffsetMinutes={getUtcOffsetMinutes(value)}
        accessibilityLabel={label}
        accessibilityValue={text}
        locale={i18n.language}
        colorScheme={isDark ? 'dark' : 'light'}
      >
        <Row justify="space-between" style={[styles.box, !!error && styles.invalid]}>
          <Text>{text}</Text>
          <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} size={18} color="muted" />
        </Row>
      </DateTimeField>
    </Field>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      minHeight: 52,
      paddingHorizontal: 14,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    invalid: { borderColor: palette.tones.red.foreground },
  });
