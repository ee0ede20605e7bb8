import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Device } from '../device/device';
import { initializeI18n, resolveLanguage } from '../i18n';
import type { AppStore } from '../store';
import { loadPersistedStore } from '../store/persistence';
import { updatePreferences } from '../store/slices/preferencesSlice';
import { clearSession, setAccount } from '../store/slices/sessionSlice';
import type { Schema } from '../types/api';
import { createPublicClient, createUserClient, type ApiClient } from './api/client';
import { getData } from './api/errors';
import { loadTokenManager, type TokenManager } from './api/tokenManager';
import { createTransport, type Transport } from './api/transport';
import { createLiveUpdates, type LiveUpdates } from './liveUpdates';
import { createQueryClient, removePersistedCache, startCachePersistence } from './query/queryClient';

/** The app's long-lived objects. Code outside React receives it as a parameter. */
export interface Runtime {
  device: Device;
  store: AppStore;
  queryClient: QueryClient;
  transport: Transport;
  tokens: TokenManager;
  /** For routes that need no credentials. */
  publicApi: ApiClient;
  api: ApiClient;
  liveUpdates: LiveUpdates;
  startSession(result: Schema<'SignInResult'>): Promise<void>;
  /** The only sign-out path. It removes everything of the user's from the phone, with or without a network. */
  endSession(): Promise<void>;
  /** Releases timers and keeps the stored session. */
  dispose(): void;
}

/** Restores the session and cached queries from the phone. It makes no request. */
export async function loadRuntime(device: Device): Promise<Runtime> {
  const { apiUrl, keyValueStorage } = device;
  const store = await loadPersistedStore(keyValueStorage);
  const queryClient = createQueryClient();
  const transport = createTransport(device, store);
  const publicApi = createPublicClient(apiUrl, transport);
  const tokens = await loadTokenManager({
    storage: device.secureStorage,
    requestRefresh: refreshToken => getData(publicApi.POST('/auth/refresh', { body: { refreshToken } })),
    onRejected: endSession,
  });
  let stopCachePersistence: (() => void) | undefined;

  function releaseCache(): void {
    stopCachePersistence?.();
    queryClient.clear();
  }

  async function startSession({ account, accessToken, refreshToken }: Schema<'SignInResult'>): Promise<void> {
    releaseCache();
    await tokens.replaceSession({ accessToken, refreshToken });
    stopCachePersistence = await startCachePersistence(queryClient, keyValueStorage, account.user.id);
    store.dispatch(updatePreferences({ lastSchoolCode: account.school.code }));
    store.dispatch(setAccount(account));
  }

  async function endSession(): Promise<void> {
    const tokenRemoval = tokens.replaceSession(null);
    store.dispatch(clearSession());
    releaseCache();
    await Promise.all([
      tokenRemoval,
      device.biometrics.deleteKey(),
      removePersistedCache(keyValueStorage),
      device.notifications.cancelAll(),
      device.fileTransfer.clearDownloads(),
    ]);
  }

  const { session, preferences } = store.getState();
  await initializeI18n(resolveLanguage(preferences.language, device.locale));
  if (session.account && tokens.getAccessToken()) {
    stopCachePersistence = await startCachePersistence(queryClient, keyValueStorage, session.account.user.id);
  } else if (session.account || tokens.getAccessToken()) {
    // Half a session: the iOS keychain outlives an uninstall, and a restored backup has no keychain entry.
    await endSession();
  }

  return {
    device,
    store,
    queryClient,
    transport,
    tokens,
    publicApi,
    api: createUserClient(apiUrl, transport, tokens),
    liveUpdates: createLiveUpdates(device, tokens, queryClient),
    startSession,
    endSession,
    dispose: releaseCache,
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useApi(): ApiClient {
  return useRuntime().api;
}
