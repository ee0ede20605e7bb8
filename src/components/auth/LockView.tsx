import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useAccount, useSignOut } from '../../services/account';
import { useBiometricSensor, useConfirmIdentity } from '../../services/biometrics';
import { Banner, Button, Column, Text } from '../common';
import { BiometricButton } from './BiometricButton';
import { PasswordForm } from './PasswordForm';

/** Android's back button would otherwise close the screens and sheets under the lock. */
function useExitOnBackPress(): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Prompts for biometrics at once, which works offline. The password is the fallback and needs the server. */
export function LockView({ onUnlock }: { onUnlock(): void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { biometrics } = useDevice();
  const signOut = useSignOut();
  const confirmation = useConfirmIdentity();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const showsPasswordForm = useBiometricSensor() === null || prefersPassword;

  const {
    mutate: showPrompt,
    data: promptResult,
    isPending,
  } = useMutation({
    mutationFn: () => biometrics.prompt({ message: t('auth.lock.prompt'), cancel: t('common.cancel') }),
    onSuccess: ({ status }) => status === 'succeeded' && onUnlock(),
  });
  useEffect(() => showPrompt(), [showPrompt]);
  useExitOnBackPress();

  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="title" centered>
          {t('auth.lock.title')}
        </Text>
        <Text color="muted" centered>
          {t('auth.lock.message', { name: user.name })}
        </Text>
      </Column>
      {showsPasswordForm && (
        <PasswordForm
          submitLabel={t('auth.lock.unlock')}
          mutation={confirmation}
          onSubmit={password => confirmation.submit({ password }, { onSuccess: onUnlock })}
        />
      )}
      {promptResult?.status === 'failed' && !showsPasswordForm && (
        <Banner tone="red" icon="alert-circle-outline" message={t('auth.lock.failed')} />
      )}
      <BiometricButton
        variant={showsPasswordForm ? 'secondary' : 'primary'}
        isPending={isPending}
        onPress={showPrompt}
      />
      {!showsPasswordForm && (
        <Button variant="secondary" label={t('auth.usePassword')} onPress={() => setPrefersPassword(true)} />
      )}
      <Button variant="link" label={t('me.signOut')} onPress={signOut} />
    </>
  );
}
