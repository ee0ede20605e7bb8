import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BiometricSensor } from '../device/biometrics';
import { useDevice } from '../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../store';
import { updatePreferences } from '../store/slices/preferencesSlice';
import type { Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi } from './runtime';

export function useIsBiometricUnlockEnabled(): boolean {
  return useAppSelector(state => state.preferences.isBiometricUnlockEnabled);
}

/** Undefined while it is being read. Null when the phone has no usable sensor. */
export function useBiometricSensor(): BiometricSensor | null | undefined {
  const { biometrics } = useDevice();
  return useQuery({ queryKey: ['biometricSensor'], queryFn: () => biometrics.getSensor(), staleTime: 0 })
    .data;
}

/** Takes the password. Creates the phone's key and enrols it for this session. */
export function useEnableBiometrics(): ApiMutation<string, void> {
  const api = useApi();
  const { biometrics } = useDevice();
  const dispatch = useAppDispatch();
  return useApiMutation({
    mutationFn: async password => {
      const key = await biometrics.createKey();
      if (key.status === 'failed') throw key.error;
      await getData(api.PUT('/me/biometric-key', { body: { password, publicKey: key.publicKey } }));
      dispatch(updatePreferences({ isBiometricUnlockEnabled: true }));
    },
    invalidates: ['account'],
  });
}

export function useDisableBiometrics(): ApiMutation<void, void> {
  const api = useApi();
  const { biometrics } = useDevice();
  const dispatch = useAppDispatch();
  return useApiMutation({
    mutationFn: async () => {
      await getData(api.DELETE('/me/biometric-key'));
      dispatch(updatePreferences({ isBiometricUnlockEnabled: false }));
      // A key that survives a failed deletion proves nothing, because the server no longer has its public half.
      await biometrics.deleteKey();
    },
    invalidates: ['account'],
  });
}

/** Takes the prompt's message and signs a new challenge. The result is null when the user cancels. */
export function useBiometricProof(): UseMutationResult<Schema<'IdentityProof'> | null, Error, string> {
  const api = useApi();
  const { biometrics } = useDevice();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (message: string) => {
      const { challenge } = await getData(api.POST('/auth/challenges'));
      const result = await biometrics.signChallenge(challenge, { message, cancel: t('auth.usePassword') });
      if (result.status === 'cancelled') return null;
      if (result.status !== 'signed') throw new Error(`signChallenge returned status ${result.status}`);
      return { challenge, signature: result.signature };
    },
  });
}

export function useConfirmIdentity(): ApiMutation<Schema<'IdentityProof'>, void> {
  const api = useApi();
  return useApiMutation({ mutationFn: body => getData(api.POST('/auth/confirm-identity', { body })) });
}
