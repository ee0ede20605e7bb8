import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardTransactions } from '../../services/card';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { QueryList, StaleDataBanner, type QueryResult } from '../common';
import { MonthlySpendCard } from './MonthlySpendCard';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';

interface CardStatementProps {
  card: Schema<'Card'>;
  cardQuery: QueryResult<Schema<'Card'>>;
  /** The holder, when an administrator views the card. */
  userId?: string;
  /** Shown above the chart. */
  header: ReactNode;
  onCorrect?(transaction: Schema<'CardTransaction'>): void;
}

/** The monthly chart and the selected month's transactions, grouped by day. */
export function CardStatement({
  card,
  cardQuery,
  userId,
  header,
  onCorrect,
}: CardStatementProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const [openTransactionId, setOpenTransactionId] = useState<string | null>(null);
  const month = selectedMonth ?? card.currentMonth;
  const transactionsQuery = useCardTransactions(month, userId);
  const transactions = transactionsQuery.data;
  const openTransaction = transactions?.find(({ id }) => id === openTransactionId);

  const closeSheet = (): void => setOpenTransactionId(null);
  const startCorrection = (transaction: Schema<'CardTransaction'>): void => {
    closeSheet();
    onCorrect?.(transaction);
  };
  const query = {
    ...transactionsQuery,
    error: transactionsQuery.error ?? (transactions ? cardQuery.error : null),
    refetch: () => Promise.all([cardQuery.refetch(), transactionsQuery.refetch()]),
  };

  return (
    <>
      <QueryList
        query={query}
        items={transactions}
        header={
          <>
            {!transactions && <StaleDataBanner query={cardQuery} />}
            {header}
            <MonthlySpendCard months={card.monthlySpend} selectedMonth={month} onSelect={setSelectedMonth} />
          </>
        }
        empty={{
          icon: 'receipt',
          tone: 'green',
          title: t('card.noTransactions'),
          message: t('card.noTransactionsMessage'),
        }}
        getKey={transaction => transaction.id}
        getSectionTitle={transaction => formatDay(transaction.at)}
        renderItem={transaction => (
          <TransactionRow transaction={transaction} onPress={() => setOpenTransactionId(transaction.id)} />
        )}
      />
      {openTransaction && (
        <TransactionSheet
          transaction={openTransaction}
          onCorrect={onCorrect && (() => startCorrection(openTransaction))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
