import { z } from '@hono/zod-openapi';
import type { SchoolContext } from '../context.ts';
import { idSchema, timestampSchema } from '../http/schemas.ts';
import { notificationSchema } from '../modules/notifications/schemas.ts';
import type { Role } from '../modules/users/tables.ts';

/** A resource whose cached queries the app invalidates. */
const topicSchema = z
  .enum([
    'account',
    'admin',
    'alerts',
    'approvals',
    'bookings',
    'card',
    'dorm',
    'health',
    'helpRequests',
    'locate',
    'messages',
    'notices',
    'notifications',
    'oa',
    'rollCalls',
    'rooms',
    'rosterImports',
    'terminals',
  ])
  .openapi('Topic');
export type Topic = z.output<typeof topicSchema>;

/** Payloads of the socket.io events that the server emits, by event name. */
export const socketEventsSchema = z.object({
  changed: z.object({ topic: topicSchema }),
  notification: notificationSchema,
  unlock: z.object({ commandId: idSchema, expiresAt: timestampSchema }),
});
export type SocketEvents = z.output<typeof socketEventsSchema>;

/** The second argument of `changed` and `notification`. */
export const eventDeliverySchema = z.object({
  spreadMs: z.number().describe('Refetch after a random delay up to this, which grows with the audience.'),
});

/** Names of the socket.io rooms. */
export const channels = {
  user: (userId: string): string => `user:${userId}`,
  session: (sessionId: string): string => `session:${sessionId}`,
  school: (schoolId: string): string => `school:${schoolId}`,
  role: (schoolId: string, role: Role): string => `role:${schoolId}:${role}`,
  terminal: (terminalId: string): string => `terminal:${terminalId}`,
};

export interface EventPublisher {
  publish<Name extends keyof SocketEvents>(
    channelNames: string[],
    name: Name,
    payload: SocketEvents[Name],
  ): void;
  disconnect(channelNames: string[]): void;
  /** Resolves to whether a client acknowledged with `true` within `timeoutMs`. Not available in a transaction. */
  publishWithAck<Name extends keyof SocketEvents>(
    channelName: string,
    name: Name,
    payload: SocketEvents[Name],
    timeoutMs: number,
  ): Promise<boolean>;
}

/** For a process without sockets, such as a command. Open screens see its changes on their next request. */
export const disconnectedPublisher: EventPublisher = {
  publish: () => {},
  disconnect: () => {},
  publishWithAck: () => Promise.resolve(false),
};

/** Holds events until `flush` passes them to `target`. */
export function createEventBuffer(target: EventPublisher): EventPublisher & { flush(): void } {
  const deliveries: (() => void)[] = [];
  return {
    publish: (channelNames, name, payload) =>
      deliveries.push(() => target.publish(channelNames, name, payload)),
    disconnect: channelNames => deliveries.push(() => target.disconnect(channelNames)),
    publishWithAck: () => Promise.reject(new Error('publishWithAck was called inside a transaction')),
    flush: () => deliveries.forEach(deliver => deliver()),
  };
}

export interface Audience {
  userIds?: string[];
  roles?: readonly Role[];
}

/** Tells the audience's open screens to refetch `topic`. The event carries no data. */
export function publishChange(context: SchoolContext, topic: Topic, audience: Audience): void {
  const { userIds = [], roles = [] } = audience;
  const channelNames = [
    ...userIds.map(channels.user),
    ...roles.map(role => channels.role(context.school.id, role)),
  ];
  context.events.publish(channelNames, 'changed', { topic });
}
