import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useAppDispatch } from '../store';
import { setAccount } from '../store/slices/sessionSlice';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi, useRuntime } from './runtime';

/** Provided above the navigator, so that signed-in screens unmount in the render that clears it. */
export const AccountContext = createContext<Schema<'Account'> | null>(null);

/** The signed-in user and their school. For signed-in screens only. */
export function useAccount(): Schema<'Account'> {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount was called while signed out');
  return account;
}

/** Keeps the stored account current when an administrator changes the user or the school. */
export function useAccountRefresh(): void {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { data } = useQuery({ queryKey: ['account'], queryFn: () => getData(api.GET('/me')) });
  useEffect(() => {
    if (data) dispatch(setAccount(data));
  }, [data, dispatch]);
}

export function useSignIn(): ApiMutation<Omit<RequestBody<'signIn'>, 'deviceName'>, void> {
  const { publicApi, startSession } = useRuntime();
  const { deviceName } = useDevice();
  const { t } = useTranslation();
  return useApiMutation({
    offlineMessage: t('auth.signInOffline'),
    mutationFn: async credentials =>
      startSession(await getData(publicApi.POST('/auth/login', { body: { ...credentials, deviceName } }))),
  });
}

export type AccountKey = RequestBody<'requestPasswordReset'>;

export function useActivateAccount(): ApiMutation<Omit<RequestBody<'activateAccount'>, 'deviceName'>, void> {
  const { publicApi, startSession } = useRuntime();
  const { deviceName } = useDevice();
  return useApiMutation({
    mutationFn: async request =>
      startSession(await getData(publicApi.POST('/auth/activate', { body: { ...request, deviceName } }))),
  });
}

export function useRequestPasswordReset(): ApiMutation<AccountKey, void> {
  const { publicApi } = useRuntime();
  return useApiMutation({ mutationFn: body => getData(publicApi.POST('/auth/forgot-password', { body })) });
}

const SIGN_OUT_WAIT_MS = 2000;

/** Returns a function that revokes the session if the server answers promptly, and always ends it on the phone. */
export function useSignOut(): () => Promise<void> {
  const { api, endSession } = useRuntime();
  return async () => {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, SIGN_OUT_WAIT_MS);
      const stopWaiting = (): void => {
        clearTimeout(timer);
        resolve();
      };
      api.POST('/auth/logout').then(stopWaiting, stopWaiting);
    });
    await endSession();
  };
}
