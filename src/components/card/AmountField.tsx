import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { parseAmountCents } from '../../utils/amounts';
import { useFormatters } from '../../utils/useFormatters';
import { FormTextField } from '../common';

export const MAX_NOTE_LENGTH = 200;

export interface AdjustmentValues {
  amount: string;
  note: string;
}

export function AmountField({
  control,
  maxCents,
}: {
  control: Control<AdjustmentValues>;
  maxCents: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currencySymbol } = useAccount().school;
  const validateAmount = (text: string): true | string => {
    const cents = parseAmountCents(text);
    if (cents !== null && cents >= 1 && cents <= maxCents) return true;
    return t('card.office.invalidAmount', { min: formatMoney(1), max: formatMoney(maxCents) });
  };
  return (
    <FormTextField
      control={control}
      name="amount"
      label={t('card.office.amount', { currencySymbol })}
      placeholder="0.00"
      inputMode="decimal"
      maxLength={12}
      rules={{ validate: validateAmount }}
    />
  );
}
