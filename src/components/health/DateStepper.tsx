import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { addCalendarDays } from '../../utils/formatters';
import { useFormatters } from '../../utils/useFormatters';
import { Icon, IconButton, Row, Text } from '../common';

const NOON_MINUTE = 12 * 60;
const LAST_MINUTE = 24 * 60 - 1;

/** Selects today or an earlier date. */
export function DateStepper({
  date,
  onChange,
}: {
  date: string;
  onChange(date: string): void;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const { DateTimeField } = useDevice();
  const { isDark } = useTheme();
  const { getSchoolDate, getSchoolInstant, getUtcOffsetMinutes, formatDay } = useFormatters();
  const today = getSchoolDate();
  const noon = getSchoolInstant(date, NOON_MINUTE);

  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        color="muted"
        label={t('health.previousDay')}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <DateTimeField
        mode="date"
        value={noon}
        maximumDate={getSchoolInstant(today, LAST_MINUTE)}
        utcOffsetMinutes={getUtcOffsetMinutes(noon)}
        locale={i18n.language}
        colorScheme={isDark ? 'dark' : 'light'}
        accessibilityLabel={t('health.date')}
        accessibilityValue={formatDay(date)}
        onChange={value => onChange(getSchoolDate(value))}
      >
        <Row gap="sm" style={styles.date}>
          <Icon name="calendar-outline" size={17} color="blue" />
          <Text variant="bodyStrong">{formatDay(date)}</Text>
        </Row>
      </DateTimeField>
      <IconButton
        icon="chevron-forward"
        color="muted"
        label={t('health.nextDay')}
        disabled={date >= today}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -6 },
  date: { minHeight: MIN_TOUCH_SIZE },
});
