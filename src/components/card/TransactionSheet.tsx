import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Button, Column, IconTile, ListGroup, ListRow, Sheet, Text } from '../common';
import { TRANSACTION_ICONS } from './TransactionRow';

interface TransactionSheetProps {
  transaction: Schema<'CardTransaction'>;
  /** Offers an administrator the refund or reversal. */
  onCorrect?(): void;
  onClose(): void;
}

export function TransactionSheet({ transaction, onCorrect, onClose }: TransactionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { kind, merchant, amountCents, balanceAfterCents, correctedCents, correctableCents, note, at } =
    transaction;
  const isSpend = kind === 'spend';
  return (
    <Sheet onClose={onClose}>
      <Column align="center" gap="sm">
        <IconTile {...TRANSACTION_ICONS[kind]} size={56} />
        <Text role="heading" variant="headline" centered>
          {merchant ?? t(`card.kinds.${kind}`)}
        </Text>
        <Text variant="display" color={amountCents > 0 ? 'green' : 'default'}>
          {formatMoney(amountCents, true)}
        </Text>
      </Column>
      <ListGroup>
        <ListRow title={t('card.type')} value={t(`card.kinds.${kind}`)} />
        <ListRow title={t('card.time')} value={formatDateTime(at)} />
        <ListRow title={t('card.balanceAfter')} value={formatMoney(balanceAfterCents)} />
        {correctedCents > 0 && (
          <ListRow
            title={isSpend ? t('card.refunded') : t('card.reversed')}
            value={formatMoney(correctedCents)}
          />
        )}
        {note !== null && <ListRow title={t('card.note')} subtitle={note} />}
      </ListGroup>
      {onCorrect && correctableCents > 0 && (
        <Button
          label={isSpend ? t('card.office.refund') : t('card.office.reverse')}
          icon="arrow-undo-outline"
          variant={isSpend ? 'primary' : 'destructive'}
          onPress={onCorrect}
        />
      )}
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
