import type { SocketFactory } from '../device/socket';
import type { RequestBody, Schema } from '../types/api';
import type { ApiClient } from './api/client';
import { getData, getErrorCode } from './api/errors';

const RETRY_DELAY_MS = 5000;

export interface TerminalConnection {
  apiUrl: string;
  /** A client that adds no credentials of its own. */
  api: ApiClient;
  createSocket: SocketFactory;
}

export interface TerminalListener {
  /** Null after a failed heartbeat, when the terminal must hide its code. */
  onHeartbeat(heartbeat: Schema<'Heartbeat'> | null): void;
  /** The client has stopped, because the server no longer accepts its key. */
  onRevoked(): void;
  onDisplayChange?(): void;
  /** Opens the lock. A terminal without one omits it. */
  onUnlock?(commandId: string): void;
}

export interface TerminalClient {
  /** Sends heartbeats and keeps the socket open until the returned function is called. */
  startSession(listener: TerminalListener): () => void;
  getDisplay(): Promise<Schema<'TerminalDisplay'>>;
  recordSpend(request: RequestBody<'recordSpend'>, idempotencyKey: string): Promise<Schema<'SpendReceipt'>>;
}

/** Implements the terminal's side of docs/terminals.md. It depends on neither React nor React Native. */
export function createTerminalClient(
  { apiUrl, api, createSocket }: TerminalConnection,
  { terminalId, key }: Schema<'TerminalCredentials'>,
): TerminalClient {
  const options = { params: { path: { id: terminalId } }, headers: { Authorization: `Bearer ${key}` } };

  function startSession(listener: TerminalListener): () => void {
    let isRunning = true;
    let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
    let lastCommandId: string | undefined;
    const socket = createSocket(apiUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      auth: { terminalKey: key },
    });

    function cancelHeartbeat(): void {
      if (heartbeatTimer) clearTimeout(heartbeatTimer);
    }

    function stopSession(): void {
      isRunning = false;
      cancelHeartbeat();
      socket.disconnect();
    }

    function handleHeartbeat(heartbeat: Schema<'Heartbeat'> | null): void {
      if (!isRunning) return;
      cancelHeartbeat();
      heartbeatTimer = setTimeout(sendHeartbeat, heartbeat?.refreshInMs ?? RETRY_DELAY_MS);
      // socket.io does not reconnect by itself after the server has closed or refused the connection.
      if (heartbeat && !socket.active) socket.connect();
      listener.onHeartbeat(heartbeat);
    }

    function handleFailure(error: unknown): void {
      if (getErrorCode(error) !== 'UNAUTHENTICATED') return handleHeartbeat(null);
      if (!isRunning) return;
      stopSession();
      listener.onRevoked();
    }

    function sendHeartbeat(): void {
      if (isRunning)
        getData(api.POST('/terminals/{id}/heartbeat', options)).then(handleHeartbeat, handleFailure);
    }

    function handleUnlock(
      command: Schema<'SocketEvents'>['unlock'],
      acknowledge: (isOpen: boolean) => void,
    ): void {
      if (!listener.onUnlock || Date.parse(command.expiresAt) <= Date.now()) return acknowledge(false);
      if (command.commandId !== lastCommandId) listener.onUnlock(command.commandId);
      lastCommandId = command.commandId;
      acknowledge(true);
    }

    socket.on('unlock', handleUnlock);
    socket.on('changed', () => listener.onDisplayChange?.());
    // The heartbeat tells a lost network from a revoked key.
    socket.on('disconnect', sendHeartbeat);
    socket.connect();
    sendHeartbeat();
    return stopSession;
  }

  return {
    startSession,
    getDisplay: () => getData(api.GET('/terminals/{id}/display', options)),
    recordSpend: (request, idempotencyKey) =>
      getData(api.POST('/terminals/{id}/spend', { ...options, body: { ...request, idempotencyKey } })),
  };
}
