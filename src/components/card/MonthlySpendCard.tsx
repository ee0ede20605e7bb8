import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Card, Chip, Column, OptionSheet, Row, Text } from '../common';
import { SpendChart } from './SpendChart';

const CHART_MONTH_COUNT = 6;

interface MonthlySpendCardProps {
  /** Ascending. */
  months: Schema<'MonthlySpend'>[];
  selectedMonth: string;
  onSelect(month: string): void;
}

/** Pages back from the latest month, so that selecting a visible bar never moves the chart. */
function getChartMonths(months: Schema<'MonthlySpend'>[], selectedIndex: number): Schema<'MonthlySpend'>[] {
  const pageIndex = Math.floor((months.length - 1 - selectedIndex) / CHART_MONTH_COUNT);
  const startIndex = Math.max(0, months.length - (pageIndex + 1) * CHART_MONTH_COUNT);
  return months.slice(startIndex, startIndex + CHART_MONTH_COUNT);
}

export function MonthlySpendCard(props: MonthlySpendCardProps): ReactElement {
  const { months, selectedMonth, onSelect } = props;
  const { t } = useTranslation();
  const { formatPattern, formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIndex = months.findIndex(({ month }) => month === selectedMonth);
  const firstDay = `${selectedMonth}-01`;
  const monthOptions = months.map(({ month, spendCents }) => ({
    value: month,
    label: formatPattern(`${month}-01`, t('card.patterns.longMonthWithYear')),
    subtitle: t('card.spentAmount', { amount: formatMoney(spendCents) }),
  }));

  return (
    <Card>
      <Row>
        <Column gap="none" fill>
          <Text variant="caption" color="muted">
            {t('card.spentIn', { month: formatPattern(firstDay, t('card.patterns.longMonth')) })}
          </Text>
          <Text variant="headline">{formatMoney(months[selectedIndex]?.spendCents ?? 0)}</Text>
        </Column>
        <Chip
          role="button"
          label={formatPattern(firstDay, t('card.patterns.monthWithYear'))}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <SpendChart {...props} months={getChartMonths(months, selectedIndex)} />
      {isSheetOpen && (
        <OptionSheet
          title={t('card.chooseMonth')}
          options={monthOptions.reverse()}
          value={selectedMonth}
          onChange={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
