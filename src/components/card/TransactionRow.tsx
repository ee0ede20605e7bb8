import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { ListRow, Text, type IconName } from '../common';

export const TRANSACTION_ICONS: Record<Schema<'CardTransactionKind'>, { icon: IconName; tone: Tone }> = {
  spend: { icon: 'arrow-up', tone: 'orange' },
  topUp: { icon: 'arrow-down', tone: 'green' },
  refund: { icon: 'arrow-undo', tone: 'blue' },
  reversal: { icon: 'remove-circle-outline', tone: 'red' },
};

interface TransactionRowProps {
  transaction: Schema<'CardTransaction'>;
  onPress(): void;
}

export function TransactionRow({ transaction, onPress }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatMoney } = useFormatters();
  const { kind, merchant, amountCents, correctedCents, at } = transaction;
  const correctionLabel =
    kind === 'spend' ? t('card.refundedAmount', { amount: formatMoney(correctedCents) }) : t('card.reversed');
  return (
    <ListRow
      {...TRANSACTION_ICONS[kind]}
      title={merchant ?? t(`card.kinds.${kind}`)}
      subtitle={joinDetails(
        formatTime(at),
        kind === 'refund' && t('card.kinds.refund'),
        correctedCents > 0 && correctionLabel,
      )}
      trailing={
        <Text variant="bodyStrong" color={amountCents > 0 ? 'green' : 'default'} style={styles.amount}>
          {formatMoney(amountCents, true)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
