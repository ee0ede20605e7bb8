import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTopUpCard } from '../../services/card';
import type { Schema } from '../../types/api';
import { formatAmountInput, parseAmountCents } from '../../utils/amounts';
import { useFormatters } from '../../utils/useFormatters';
import { Chip, ChipGroup, ConfirmSheet, FormTextField, showToast } from '../common';
import { AmountField, MAX_NOTE_LENGTH, type AdjustmentValues } from './AmountField';

const SUGGESTED_AMOUNTS_CENTS = [5000, 10_000, 20_000, 50_000];

export function TopUpSheet({ card, onClose }: { card: Schema<'Card'>; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const topUp = useTopUpCard(card.holder.id);
  const { control, handleSubmit, setValue } = useForm<AdjustmentValues>({
    defaultValues: { amount: '', note: '' },
  });
  const amountCents = parseAmountCents(useWatch({ control, name: 'amount' })) ?? 0;
  const amount = formatMoney(amountCents);

  const handleSuccess = (): void => {
    showToast(t('card.office.toppedUp', { amount }));
    onClose();
  };
  const submitTopUp = handleSubmit(({ note }) =>
    topUp.submit({ amountCents, note: note.trim() || undefined }, { onSuccess: handleSuccess }),
  );

  return (
    <ConfirmSheet
      title={t('card.office.topUpTitle', { name: card.holder.name })}
      message={t('card.office.topUpMessage')}
      confirmLabel={amountCents > 0 ? t('card.office.addAmount', { amount }) : t('card.office.topUp')}
      mutation={topUp}
      onConfirm={submitTopUp}
      onClose={onClose}
    >
      <AmountField control={control} maxCents={card.maxAmountCents} />
      <ChipGroup>
        {SUGGESTED_AMOUNTS_CENTS.map(cents => (
          <Chip
            key={cents}
            label={formatMoney(cents).replace('.00', '')}
            isSelected={cents === amountCents}
            onPress={() => setValue('amount', formatAmountInput(cents), { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="note"
        label={t('card.office.optionalNote')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmSheet>
  );
}
