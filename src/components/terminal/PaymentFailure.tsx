import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/api/errors';
import { useErrorMessage } from '../../utils/useErrorMessage';
import { StatusView } from '../common';

/** The refusals that are worded for the cashier. Their general texts address the card holder. */
const CASHIER_REFUSALS = ['CARD_FROZEN', 'INSUFFICIENT_BALANCE', 'PAY_CODE_INVALID'] as const;

interface PaymentFailureProps {
  error: Error;
  amountText: string;
  /** Sends the same request, with the same idempotency key. */
  onResend(): void;
  onScanAgain(): void;
}

export function PaymentFailure({
  error,
  amountText,
  onResend,
  onScanAgain,
}: PaymentFailureProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (!(error instanceof ApiError) || error.status >= 500) {
    return (
      <StatusView
        icon="help-circle"
        tone="amber"
        title={t('terminals.counter.unconfirmed')}
        message={t('terminals.counter.unconfirmedMessage', { amount: amountText })}
        action={{ label: t('terminals.counter.resend'), icon: 'refresh', onPress: onResend }}
      />
    );
  }
  const refusal = CASHIER_REFUSALS.find(code => code === error.body.code);
  return (
    <StatusView
      icon="close-circle"
      tone="red"
      title={t('terminals.counter.refused', { amount: amountText })}
      message={refusal ? t(`terminals.counter.refusals.${refusal}`) : getErrorMessage(error)}
      action={{ label: t('terminals.counter.scanAgain'), icon: 'qr-code', onPress: onScanAgain }}
    />
  );
}
