import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCorrectTransaction } from '../../services/card';
import type { Schema } from '../../types/api';
import { formatAmountInput, parseAmountCents } from '../../utils/amounts';
import { useFormatters } from '../../utils/useFormatters';
import { ConfirmSheet, FormTextField, showToast } from '../common';
import { AmountField, MAX_NOTE_LENGTH, type AdjustmentValues } from './AmountField';

interface CorrectionSheetProps {
  /** A spend to refund, or a top-up to reverse. */
  transaction: Schema<'CardTransaction'>;
  onClose(): void;
}

export function CorrectionSheet({ transaction, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const correctTransaction = useCorrectTransaction(transaction);
  const { correctableCents, merchant } = transaction;
  const { control, handleSubmit } = useForm<AdjustmentValues>({
    defaultValues: { amount: formatAmountInput(correctableCents), note: '' },
  });
  const amountCents = parseAmountCents(useWatch({ control, name: 'amount' })) ?? 0;
  const correction = transaction.kind === 'spend' ? 'refund' : 'reversal';
  const textValues = { merchant, amount: formatMoney(amountCents), limit: formatMoney(correctableCents) };

  const handleSuccess = (): void => {
    showToast(t(`card.corrections.${correction}.done`, textValues));
    onClose();
  };

  return (
    <ConfirmSheet
      title={t(`card.corrections.${correction}.title`)}
      message={t(`card.corrections.${correction}.message`, textValues)}
      confirmLabel={t(`card.corrections.${correction}.confirm`, textValues)}
      isDestructive={correction === 'reversal'}
      mutation={correctTransaction}
      onConfirm={handleSubmit(({ note }) =>
        correctTransaction.submit({ amountCents, note }, { onSuccess: handleSuccess }),
      )}
      onClose={onClose}
    >
      {correction === 'refund' && <AmountField control={control} maxCents={correctableCents} />}
      <FormTextField
        control={control}
        name="note"
        label={t('card.office.reason')}
        hint={t('card.office.reasonHint')}
        maxLength={MAX_NOTE_LENGTH}
        required
      />
    </ConfirmSheet>
  );
}
