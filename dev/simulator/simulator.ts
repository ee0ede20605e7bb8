import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { createPublicClient } from '../../src/services/api/client';
import { createTerminalClient, type TerminalClient } from '../../src/services/terminalClient';
import type { RequestBody, Schema } from '../../src/types/api';

export interface TerminalSettings {
  id: string;
  name: string;
  type: Schema<'TerminalType'>;
  key: string;
}

export interface SimulatedTerminal extends Omit<TerminalSettings, 'key'> {
  isPowered: boolean;
  /** What the terminal shows and advertises. Null while it is off or cannot reach the server. */
  heartbeat: Schema<'Heartbeat'> | null;
  unlockCount: number;
}

interface Instance {
  state: SimulatedTerminal;
  client: TerminalClient;
  stop?(): void;
}

/** Hardware terminals in software. Each has its own key and speaks the protocol of docs/terminals.md. */
export function createSimulator(apiUrl: string) {
  const connection = { apiUrl, api: createPublicClient(apiUrl, request => fetch(request)), createSocket: io };
  const instances = new Map<string, Instance>();

  function getInstance(id: string): Instance {
    const instance = instances.get(id);
    if (!instance) throw new Error(`No simulated terminal has id ${id}`);
    return instance;
  }

  /** A terminal without power sends no heartbeat and answers no unlock command. */
  function setPowered(id: string, isPowered: boolean): void {
    const instance = getInstance(id);
    const { state, client } = instance;
    instance.stop?.();
    Object.assign(state, { isPowered, heartbeat: null });
    if (!isPowered) return;
    instance.stop = client.startSession({
      onHeartbeat: heartbeat => (state.heartbeat = heartbeat),
      onUnlock: () => (state.unlockCount += 1),
      onRevoked: () => instances.delete(id),
    });
  }

  return {
    setPowered,
    addTerminal({ id, name, type, key }: TerminalSettings): void {
      instances.get(id)?.stop?.();
      const state = { id, name, type, isPowered: false, heartbeat: null, unlockCount: 0 };
      instances.set(id, { state, client: createTerminalClient(connection, { terminalId: id, key }) });
      setPowered(id, true);
    },
    getTerminal: (id: string): SimulatedTerminal => getInstance(id).state,
    listTerminals: (): SimulatedTerminal[] => [...instances.values()].map(instance => instance.state),
    recordSpend: (id: string, request: RequestBody<'recordSpend'>): Promise<Schema<'SpendReceipt'>> =>
      getInstance(id).client.recordSpend(request, randomUUID()),
    stop: (): void => instances.forEach(instance => instance.stop?.()),
  };
}

export type Simulator = ReturnType<typeof createSimulator>;
