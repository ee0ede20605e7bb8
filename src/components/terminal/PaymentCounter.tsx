import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TerminalClient } from '../../services/terminalClient';
import { useChargePayCode } from '../../services/terminalMode';
import type { Schema } from '../../types/api';
import { parseAmountCents } from '../../utils/amounts';
import { isPayCode } from '../../utils/terminalCodes';
import { joinDetails } from '../../utils/text';
import { useBackButton } from '../../utils/useBackButton';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, Button, Column, Logo, ResultView, Row, Text } from '../common';
import { AmountKeypad } from './AmountKeypad';
import { CodeScannerView } from './CodeScannerView';
import { ConnectionBadge } from './ConnectionBadge';
import { FullScreenLayout } from './FullScreenLayout';
import { PaymentFailure } from './PaymentFailure';

interface PaymentCounterProps {
  client: TerminalClient;
  display: Schema<'TerminalDisplay'>;
  isOnline: boolean;
}

export function PaymentCounter({ client, display, isOnline }: PaymentCounterProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters(display.school);
  const [amount, setAmount] = useState('0');
  const [isScanning, setIsScanning] = useState(false);
  const [payCode, setPayCode] = useState('');
  const charge = useChargePayCode(client);
  const amountCents = parseAmountCents(amount) ?? 0;
  const amountText = formatMoney(amountCents);

  function chargePayCode(scannedCode: string): void {
    // A second code that is scanned during a charge is not sent, and must not become the one to resend.
    if (charge.submit({ payCode: scannedCode, amountCents })) setPayCode(scannedCode);
  }

  /** Leaving during a charge would let the amount change before its outcome is shown. */
  function closeScanner(): void {
    if (!charge.isPending) setIsScanning(false);
  }
  useBackButton(isScanning, closeScanner);

  function startSale(): void {
    charge.reset();
    setAmount('0');
    setIsScanning(false);
  }

  if (charge.data) {
    return (
      <FullScreenLayout footer={<Button label={t('terminals.counter.newSale')} onPress={startSale} />}>
        <ResultView
          icon="checkmark"
          title={t('terminals.counter.paid', { amount: formatMoney(charge.data.amountCents) })}
          message={joinDetails(display.title, formatTime(charge.data.at))}
        />
      </FullScreenLayout>
    );
  }
  if (charge.error) {
    return (
      <FullScreenLayout
        footer={<Button variant="secondary" label={t('terminals.counter.newSale')} onPress={startSale} />}
      >
        <PaymentFailure
          error={charge.error}
          amountText={amountText}
          onResend={() => chargePayCode(payCode)}
          onScanAgain={charge.reset}
        />
      </FullScreenLayout>
    );
  }
  if (isScanning) {
    return (
      <CodeScannerView
        title={t('terminals.counter.charge', { amount: amountText })}
        hint={t('terminals.counter.hint')}
        pendingMessage={charge.isPending ? t('terminals.counter.pending') : undefined}
        foreignCodeMessage={t('terminals.counter.foreignCode')}
        parsePayload={payload => (isPayCode(payload) ? payload : null)}
        onScan={chargePayCode}
        onClose={closeScanner}
      />
    );
  }

  const chargeButton = (
    <Button
      label={t('terminals.counter.charge', { amount: amountText })}
      icon="qr-code"
      disabled={amountCents === 0 || !isOnline}
      onPress={() => setIsScanning(true)}
    />
  );
  return (
    <FullScreenLayout footer={chargeButton}>
      <Row>
        <Logo size={40} />
        <Column gap="none" fill>
          <Text role="heading" variant="headline">
            {display.title}
          </Text>
          <Text variant="caption" color="muted">
            {display.school.name}
          </Text>
        </Column>
        <ConnectionBadge isOnline={isOnline} />
      </Row>
      {!isOnline && (
        <Banner tone="amber" icon="cloud-offline-outline" message={t('terminals.counter.offline')} />
      )}
      <Column gap="xs" align="center" justify="center" style={styles.amountArea}>
        <Text variant="sectionLabel" color="muted">
          {t('terminals.counter.amount')}
        </Text>
        <Text
          variant="display"
          color={amountCents === 0 ? 'muted' : 'default'}
          aria-live="polite"
          maxFontSizeMultiplier={1.1}
          style={styles.amount}
        >
          {display.school.currencySymbol + amount}
        </Text>
      </Column>
      <AmountKeypad amount={amount} onChange={setAmount} />
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({
  amountArea: { flexGrow: 1 },
  amount: { fontSize: 52, lineHeight: 62 },
});
