import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../services/adminSchool';
import { useFormatters } from '../../utils/useFormatters';
import { DateTimeInput } from '../common';

const NOON_MINUTE = 12 * 60;

interface DateRangeFieldsProps {
  value: DateRange;
  onChange(range: DateRange): void;
  minimumDate?: string;
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function DateRangeFields({ value, onChange, minimumDate }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getSchoolDate, getSchoolInstant } = useFormatters();
  const { startDate, endDate } = value;
  const minimumInstant = minimumDate ? getSchoolInstant(minimumDate, 0) : undefined;
  const changeStartDate = (date: string): void =>
    onChange({ startDate: date, endDate: date > endDate ? date : endDate });
  const changeEndDate = (date: string): void =>
    onChange({ startDate: date < startDate ? date : startDate, endDate: date });
  return (
    <>
      <DateTimeInput
        mode="date"
        label={t('admin.firstDay')}
        value={getSchoolInstant(startDate, NOON_MINUTE)}
        minimumDate={minimumInstant}
        onChange={instant => changeStartDate(getSchoolDate(instant))}
      />
      <DateTimeInput
        mode="date"
        label={t('admin.lastDay')}
        value={getSchoolInstant(endDate, NOON_MINUTE)}
        minimumDate={minimumInstant}
        onChange={instant => changeEndDate(getSchoolDate(instant))}
      />
    </>
  );
}
