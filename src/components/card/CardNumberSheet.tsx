import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReplaceCardNumber } from '../../services/card';
import type { Schema } from '../../types/api';
import { ConfirmSheet, FormTextField, showToast } from '../common';

export function CardNumberSheet({ card, onClose }: { card: Schema<'Card'>; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const replaceNumber = useReplaceCardNumber(card.holder.id);
  const { control, handleSubmit } = useForm({ defaultValues: { cardNo: '' } });
  const suffix = card.cardNoSuffix;

  const handleSuccess = (): void => {
    showToast(t('card.office.numberSaved'));
    onClose();
  };

  return (
    <ConfirmSheet
      title={suffix ? t('card.office.replaceCard') : t('card.office.issueCard')}
      message={suffix ? t('card.office.replaceMessage', { suffix }) : t('card.office.issueMessage')}
      confirmLabel={t('card.office.saveNumber')}
      mutation={replaceNumber}
      onConfirm={handleSubmit(values => replaceNumber.submit(values, { onSuccess: handleSuccess }))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="cardNo"
        label={t('card.office.newNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={32}
        required
      />
    </ConfirmSheet>
  );
}
