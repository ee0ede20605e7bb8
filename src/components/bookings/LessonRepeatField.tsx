import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../utils/formatters';
import { useFormatters } from '../../utils/useFormatters';
import { ListGroup, ListRow, OptionSheet, SwitchRow } from '../common';

const DEFAULT_WEEK_COUNT = 4;

/** Returns `firstDate` and the same weekday of each later week, up to and including `lastDate`. */
export function listWeeklyDates(firstDate: string, lastDate: string): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addCalendarDays(date, 7)) dates.push(date);
  return dates;
}

interface LessonRepeatFieldProps {
  /** From `listWeeklyDates`. */
  weeklyDates: string[];
  /** 1 is a lesson that does not repeat. */
  weekCount: number;
  onChange(weekCount: number): void;
}

export function LessonRepeatField({
  weeklyDates,
  weekCount,
  onChange,
}: LessonRepeatFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const options = weeklyDates
    .map((date, index) => ({
      value: index + 1,
      label: formatDate(date),
      subtitle: t('bookings.lesson.weekCount', { weekCount: index + 1 }),
    }))
    .slice(1);

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('bookings.lesson.repeat')}
          value={weekCount > 1}
          onChange={isWeekly => onChange(isWeekly ? DEFAULT_WEEK_COUNT : 1)}
        />
        {weekCount > 1 && (
          <ListRow
            title={t('bookings.lesson.until')}
            value={options.find(option => option.value === weekCount)?.label}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ListGroup>
      {isPicking && (
        <OptionSheet
          title={t('bookings.lesson.until')}
          options={options}
          value={weekCount}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
