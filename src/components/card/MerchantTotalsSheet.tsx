import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../utils/formatters';
import { useFormatters } from '../../utils/useFormatters';
import { SelectField, Sheet } from '../common';
import { ExportButton } from '../files/ExportButton';

const EXPORT_MONTH_COUNT = 24;

/** YYYY-MM strings, from `lastMonth` backwards. */
function listPreviousMonths(lastMonth: string, monthCount: number): string[] {
  if (monthCount === 0) return [];
  const previousMonth = addCalendarDays(`${lastMonth}-01`, -1).slice(0, 7);
  return [lastMonth, ...listPreviousMonths(previousMonth, monthCount - 1)];
}

export function MerchantTotalsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { getSchoolDate, formatPattern } = useFormatters();
  const currentMonth = getSchoolDate().slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const options = listPreviousMonths(currentMonth, EXPORT_MONTH_COUNT).map(value => ({
    value,
    label: formatPattern(`${value}-01`, t('card.patterns.longMonthWithYear')),
  }));
  return (
    <Sheet title={t('card.office.exportTotals')} onClose={onClose}>
      <SelectField label={t('card.office.month')} options={options} value={month} onChange={setMonth} />
      <ExportButton
        variant="button"
        path="/card/merchant-totals"
        query={{ month }}
        baseName={`${t('card.office.exportTotals')} ${month}`}
      />
    </Sheet>
  );
}
