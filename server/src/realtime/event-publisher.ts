import type { Server } from 'socket.io';
import type { EventPublisher, Topic } from './events.ts';

/** Limits the refetches that one event causes to 500 a second in each process. */
const SPREAD_MS_PER_SOCKET = 2;
const CHANGE_BATCH_MS = 50;

/** The adapter encodes large events with MessagePack and small ones with JSON. This makes dates strings in both. */
function toJsonValue(payload: object): unknown {
  return JSON.parse(JSON.stringify(payload));
}

export function createEventPublisher(io: Server): EventPublisher {
  const pendingChannelsByTopic = new Map<Topic, Set<string>>();

  function emitEvent(channelNames: string[], name: string, payload: object): void {
    // socket.io treats an empty room list as "every client".
    if (channelNames.length === 0) return;
    const { rooms } = io.of('/').adapter;
    const socketCount = channelNames.reduce(
      (sum, channelName) => sum + (rooms.get(channelName)?.size ?? 0),
      0,
    );
    io.to(channelNames).emit(name, toJsonValue(payload), { spreadMs: socketCount * SPREAD_MS_PER_SOCKET });
  }

  function flushChanges(): void {
    pendingChannelsByTopic.forEach((channelNames, topic) =>
      emitEvent([...channelNames], 'changed', { topic }),
    );
    pendingChannelsByTopic.clear();
  }

  /** A `changed` event carries only its topic, so a burst of writes can share one NOTIFY. */
  function batchChange(channelNames: string[], topic: Topic): void {
    if (pendingChannelsByTopic.size === 0) setTimeout(flushChanges, CHANGE_BATCH_MS);
    const pendingChannels = pendingChannelsByTopic.get(topic) ?? new Set();
    channelNames.forEach(channelName => pendingChannels.add(channelName));
    pendingChannelsByTopic.set(topic, pendingChannels);
  }

  return {
    publish: (channelNames, name, payload) =>
      'topic' in payload ? batchChange(channelNames, payload.topic) : emitEvent(channelNames, name, payload),
    disconnect(channelNames) {
      if (channelNames.length > 0) io.in(channelNames).disconnectSockets(true);
    },
    publishWithAck: (channelName, name, payload, timeoutMs) =>
      new Promise(resolve => {
        // On a timeout, `responses` still holds the acknowledgements that arrived.
        io.to(channelName)
          .timeout(timeoutMs)
          .emit(name, toJsonValue(payload), (_error: Error | null, responses: unknown[]) =>
            resolve(responses.includes(true)),
          );
      }),
  };
}
