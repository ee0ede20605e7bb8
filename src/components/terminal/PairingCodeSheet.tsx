import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIssuePairingCode } from '../../services/terminals';
import type { Schema } from '../../types/api';
import { useFormatters, useNow } from '../../utils/useFormatters';
import { Banner, Button, ErrorBanner, ResultView, Sheet, Text } from '../common';
import { QrCodeCard } from './QrCodeCard';

const CODE_SIZE = 230;

interface IssuedCode {
  qrPayload: string;
  /** Server time, in epoch milliseconds. */
  expiresAt: number;
  /** The terminal's `pairedAt` when the code was issued. A different one means that the code was used. */
  previousPairedAt: string | null;
}

export function PairingCodeSheet(props: {
  terminal: Schema<'TerminalDetail'>;
  onClose(): void;
}): ReactElement {
  const { terminal, onClose } = props;
  const { t } = useTranslation();
  const { getNow, formatTime } = useFormatters();
  const now = useNow(1000);
  const issuance = useIssuePairingCode(terminal.id);
  const [code, setCode] = useState<IssuedCode | null>(null);

  const issueCode = (): boolean =>
    issuance.submit(undefined, {
      onSuccess: ({ qrPayload, expiresInMs }) =>
        setCode({ qrPayload, expiresAt: getNow() + expiresInMs, previousPairedAt: terminal.pairedAt }),
    });

  if (code && terminal.pairedAt !== code.previousPairedAt) {
    return (
      <Sheet onClose={onClose}>
        <ResultView
          icon="checkmark"
          title={t('terminals.pairingCode.paired')}
          message={t('terminals.pairingCode.pairedMessage', { name: terminal.name })}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  if (code && now < code.expiresAt) {
    return (
      <Sheet title={t('terminals.admin.pair')} onClose={onClose}>
        <Text color="muted">{t('terminals.pairingCode.instructions')}</Text>
        <QrCodeCard payload={code.qrPayload} label={t('terminals.pairingCode.code')} size={CODE_SIZE} />
        <Text variant="caption" color="muted" centered>
          {t('terminals.pairingCode.validUntil', { time: formatTime(code.expiresAt) })}
        </Text>
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('terminals.admin.pair')} onClose={onClose}>
      <Text color="muted">{t('terminals.pairingCode.explanation', { name: terminal.name })}</Text>
      {code && <Banner tone="amber" icon="timer-outline" message={t('terminals.pairingCode.expired')} />}
      <ErrorBanner error={issuance.error} />
      <Button
        label={t('terminals.pairingCode.show')}
        icon="qr-code"
        isPending={issuance.isPending}
        onPress={issueCode}
      />
    </Sheet>
  );
}
