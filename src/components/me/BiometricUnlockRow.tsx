import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBiometricSensor,
  useDisableBiometrics,
  useEnableBiometrics,
  useIsBiometricUnlockEnabled,
} from '../../services/biometrics';
import { useErrorMessage } from '../../utils/useErrorMessage';
import { PasswordForm } from '../auth/PasswordForm';
import { Sheet, showToast, SwitchRow, Text } from '../common';

function EnrolmentSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const enrolment = useEnableBiometrics();
  return (
    <Sheet title={t('me.biometrics.enableTitle')} onClose={onClose}>
      <Text color="muted">{t('me.biometrics.enableMessage')}</Text>
      <PasswordForm
        submitLabel={t('me.biometrics.enable')}
        mutation={enrolment}
        onSubmit={password => enrolment.submit(password, { onSuccess: onClose })}
      />
    </Sheet>
  );
}

export function BiometricUnlockRow(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isEnabled = useIsBiometricUnlockEnabled();
  const hasNoSensor = useBiometricSensor() === null;
  const removal = useDisableBiometrics();
  const [isEnrolling, setIsEnrolling] = useState(false);

  const toggleUnlock = (shouldEnable: boolean): void => {
    if (shouldEnable) setIsEnrolling(true);
    else removal.submit(undefined, { onError: error => showToast(getErrorMessage(error), 'alert-circle') });
  };

  return (
    <>
      <SwitchRow
        icon="finger-print"
        tone="green"
        title={t('me.biometrics.title')}
        subtitle={hasNoSensor ? t('me.biometrics.noSensor') : undefined}
        value={isEnabled}
        disabled={removal.isPending || (hasNoSensor && !isEnabled)}
        onChange={toggleUnlock}
      />
      {isEnrolling && <EnrolmentSheet onClose={() => setIsEnrolling(false)} />}
    </>
  );
}
