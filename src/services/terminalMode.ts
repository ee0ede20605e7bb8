import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { Device } from '../device/device';
import type { Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useRuntime } from './runtime';
import { createTerminalClient, type TerminalClient } from './terminalClient';

export type TerminalCredentials = Schema<'TerminalCredentials'>;

const TERMINAL_ID_KEY = 'terminalId';
const DISPLAY_QUERY_KEY = ['terminals', 'display'];

/** The iOS keychain outlives an uninstall, so the id is stored outside it: reinstalling ends terminal mode. */
export async function loadCredentials(device: Device): Promise<TerminalCredentials | null> {
  const terminalId = await device.keyValueStorage.getItem(TERMINAL_ID_KEY);
  const key = terminalId && (await device.secureStorage.getItem('terminal'));
  return terminalId && key ? { terminalId, key } : null;
}

export async function storeCredentials(
  device: Device,
  credentials: TerminalCredentials | null,
): Promise<void> {
  if (credentials) {
    await device.secureStorage.setItem('terminal', credentials.key);
    await device.keyValueStorage.setItem(TERMINAL_ID_KEY, credentials.terminalId);
  } else {
    await device.keyValueStorage.removeItem(TERMINAL_ID_KEY);
    await device.secureStorage.removeItem('terminal');
  }
}

/** Enters terminal mode with the given credentials, or leaves it with null. */
export const TerminalModeContext = createContext<
  ((credentials: TerminalCredentials | null) => Promise<void>) | null
>(null);

function useSetCredentials(): (credentials: TerminalCredentials | null) => Promise<void> {
  const setCredentials = useContext(TerminalModeContext);
  if (!setCredentials) throw new Error('useSetCredentials was called outside TerminalModeContext');
  return setCredentials;
}

export function usePairTerminal(): ApiMutation<string, void> {
  const { publicApi } = useRuntime();
  const setCredentials = useSetCredentials();
  return useApiMutation({
    mutationFn: async pairingCode =>
      setCredentials(await getData(publicApi.POST('/terminals/pair', { body: { pairingCode } }))),
  });
}

export interface CurrentCode extends Schema<'Heartbeat'> {
  /** Phone time, in epoch milliseconds. */
  changesAt: number;
}

export interface TerminalSession {
  client: TerminalClient;
  /** Undefined before the first heartbeat has an outcome, null while offline. */
  currentCode: CurrentCode | null | undefined;
  displayQuery: UseQueryResult<Schema<'TerminalDisplay'>>;
}

/** Runs the terminal client while the caller is mounted. */
export function useTerminalSession(credentials: TerminalCredentials): TerminalSession {
  const { device, publicApi, queryClient } = useRuntime();
  const setCredentials = useSetCredentials();
  const [currentCode, setCurrentCode] = useState<CurrentCode | null>();
  const client = useMemo(
    () =>
      createTerminalClient(
        { apiUrl: device.apiUrl, api: publicApi, createSocket: device.createSocket },
        credentials,
      ),
    [device, publicApi, credentials],
  );

  useEffect(() => {
    const refreshDisplay = (): void => void queryClient.invalidateQueries({ queryKey: DISPLAY_QUERY_KEY });
    return client.startSession({
      onHeartbeat(heartbeat) {
        setCurrentCode(heartbeat && { ...heartbeat, changesAt: Date.now() + heartbeat.refreshInMs });
        if (heartbeat) refreshDisplay();
      },
      onDisplayChange: refreshDisplay,
      onRevoked: () => void setCredentials(null),
    });
  }, [client, queryClient, setCredentials]);

  const displayQuery = useQuery({
    queryKey: [...DISPLAY_QUERY_KEY, credentials.terminalId],
    queryFn: client.getDisplay,
    gcTime: 0,
  });
  return { client, currentCode, displayQuery };
}

export function useChargePayCode(
  client: TerminalClient,
): ApiMutation<{ payCode: string; amountCents: number }, Schema<'SpendReceipt'>> {
  return useApiMutation({ mutationFn: client.recordSpend });
}
