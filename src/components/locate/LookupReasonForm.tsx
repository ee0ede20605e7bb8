import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineGuard } from '../../services/query/useApiMutation';
import type { Schema } from '../../types/api';
import { Banner, Button, SelectField } from '../common';

type LookupReason = Schema<'LookupReason'>;

const LOOKUP_REASONS: LookupReason[] = ['missingFromClass', 'emergency', 'safetyAlert'];

export function LookupReasonForm({ onSubmit }: { onSubmit(reason: LookupReason): void }): ReactElement {
  const { t } = useTranslation();
  const checkOnline = useOnlineGuard(t('locate.offline'));
  const [reason, setReason] = useState<LookupReason | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const submitReason = (): void => {
    setIsSubmitted(true);
    if (reason && checkOnline()) onSubmit(reason);
  };

  return (
    <>
      <SelectField
        label={t('locate.reason')}
        placeholder={t('locate.chooseReason')}
        error={isSubmitted && !reason ? t('locate.reasonRequired') : undefined}
        options={LOOKUP_REASONS.map(value => ({ value, label: t(`locate.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <Banner tone="blue" icon="eye-outline" message={t('locate.willBeRecorded')} />
      <Button label={t('locate.showLocation')} icon="location-outline" onPress={submitReason} />
    </>
  );
}
