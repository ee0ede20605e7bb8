import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../services/api/errors';
import { useBiometricProof, useIsBiometricUnlockEnabled } from '../../services/biometrics';
import { useOnlineGuard } from '../../services/query/useApiMutation';
import type { Schema } from '../../types/api';
import { Banner, Button, ErrorBanner, Sheet, Text } from '../common';
import { BiometricButton } from './BiometricButton';
import { PasswordForm } from './PasswordForm';

interface ConfirmIdentitySheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The write that `onConfirm` submits, for its pending state and refusal. */
  mutation: { isPending: boolean; error: unknown };
  /** Send `proof` with the write. The server checks it. */
  onConfirm(proof: Schema<'IdentityProof'>): void;
  onClose(): void;
}

/** Collects the password or, where biometric unlock is on, a biometric signature. */
export function ConfirmIdentitySheet(props: ConfirmIdentitySheetProps): ReactElement {
  const { title, message, confirmLabel, mutation, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const isBiometricUnlockEnabled = useIsBiometricUnlockEnabled();
  const checkOnline = useOnlineGuard();
  const biometricProof = useBiometricProof();

  const confirmWithBiometrics = (): void => {
    if (checkOnline()) biometricProof.mutate(title, { onSuccess: proof => proof && onConfirm(proof) });
  };
  const confirmWithPassword = (password: string): void => {
    biometricProof.reset();
    onConfirm({ password });
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <PasswordForm submitLabel={confirmLabel} mutation={mutation} onSubmit={confirmWithPassword} />
      {isBiometricUnlockEnabled && (
        <BiometricButton
          variant="secondary"
          isPending={biometricProof.isPending}
          onPress={confirmWithBiometrics}
        />
      )}
      {biometricProof.error instanceof NetworkError ? (
        <ErrorBanner error={biometricProof.error} />
      ) : (
        biometricProof.error && (
          <Banner tone="red" icon="finger-print" message={t('auth.errors.BIOMETRIC_PROOF_INVALID')} />
        )
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
