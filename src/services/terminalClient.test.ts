import { createFakeServer } from '../../test/fake-server';
import { createFakeDevice } from '../../test/fakes/device';
import { createPublicClient } from './api/client';
import { createTerminalClient } from './terminalClient';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

async function startClient() {
  const server = createFakeServer();
  const terminal = server.createTerminal();
  const device = createFakeDevice(server);
  const listener = { onHeartbeat: jest.fn(), onRevoked: jest.fn(), onUnlock: jest.fn() };
  const client = createTerminalClient(
    { ...device, api: createPublicClient(device.apiUrl, device.fetch) },
    { terminalId: terminal.view.id, key: terminal.key },
  );
  const stop = client.startSession(listener);
  await jest.advanceTimersByTimeAsync(0);

  const sendUnlockCommand = expiresInMs => {
    const acknowledge = jest.fn();
    const command = { commandId: 'command', expiresAt: new Date(Date.now() + expiresInMs).toISOString() };
    server.emitTo(terminal.key, 'unlock', command, acknowledge);
    return acknowledge.mock.calls[0][0];
  };
  return { server, terminal, device, listener, stop, sendUnlockCommand };
}

test('sends the next heartbeat when the code changes', async () => {
  const { server } = await startClient();
  await jest.advanceTimersByTimeAsync(14_999);
  expect(server.requests).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(server.requests).toHaveLength(2);
});

test('reports no code while the server is unreachable, and recovers by itself', async () => {
  const { terminal, device, listener } = await startClient();
  device.connectivity.setConnected(false);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(listener.onHeartbeat).toHaveBeenLastCalledWith(null);
  device.connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(5000);
  expect(listener.onHeartbeat).toHaveBeenLastCalledWith(terminal.heartbeat);
});

test('stops when its key is revoked', async () => {
  const { server, terminal, listener } = await startClient();
  terminal.key = 'new-key';
  await jest.advanceTimersByTimeAsync(60_000);
  expect(listener.onRevoked).toHaveBeenCalledTimes(1);
  expect(server.requests).toHaveLength(2);
});

test('sends no heartbeat after it is stopped', async () => {
  const { server, stop } = await startClient();
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.requests).toHaveLength(1);
});

test('acknowledges a repeated unlock command but opens once', async () => {
  const { listener, sendUnlockCommand } = await startClient();
  expect([sendUnlockCommand(3000), sendUnlockCommand(3000)]).toEqual([true, true]);
  expect(listener.onUnlock).toHaveBeenCalledTimes(1);
});

test('refuses an expired unlock command', async () => {
  const { listener, sendUnlockCommand } = await startClient();
  expect(sendUnlockCommand(-1)).toBe(false);
  expect(listener.onUnlock).not.toHaveBeenCalled();
});
