import type { Schema } from '../../src/types/api';

/** A user's inbox is what the fake `PushGateway` recorded for them. */
export function registerNotificationRoutes(server) {
  /** By notification id. Each fake notification has one recipient. */
  const readTimes = new Map();
  /** By user id, how many notifications preceded the registration. */
  const registrationIndexes = new Map();

  const getInbox = (userId): Schema<'InboxItem'>[] =>
    server.push.sends
      .filter(send => send.userId === userId)
      .map(({ payload }) => ({ ...payload, readAt: readTimes.get(payload.id) ?? null }));
  const isUnread = item => item.readAt === null;
  const countUnread = user => getInbox(user.id).filter(isUnread).length;
  const markRead = id => void readTimes.set(id, server.now.toISOString());
  Object.assign(server, { getInbox, markNotificationRead: markRead });

  server.route('GET', '/notifications', ({ user, query }) => ({
    items: getInbox(user.id)
      .filter(item => query.filter !== 'unread' || isUnread(item))
      .reverse(),
    nextCursor: null,
  }));
  server.route('GET', '/notifications/unread-count', ({ user }) => ({ unreadCount: countUnread(user) }));
  server.route('POST', '/notifications/read-all', ({ user }) =>
    getInbox(user.id).forEach(({ id }) => markRead(id)),
  );
  server.route('POST', '/notifications/:id/read', ({ params }) => markRead(params.id));
  server.route('PUT', '/push/registration', ({ user, body }) => {
    if (!registrationIndexes.has(user.id)) registrationIndexes.set(user.id, getInbox(user.id).length);
    return server.push.register(body.token);
  });
  server.route('GET', '/push/pending', ({ user }): Schema<'PendingPushes'> => ({
    notifications: getInbox(user.id).slice(registrationIndexes.get(user.id)).filter(isUnread).slice(-20),
    unreadCount: countUnread(user),
  }));
  server.route('POST', '/push/send', ({ body }) =>
    server.notifyUser(body.userId, { ...body.payload, category: 'account', urgent: true }),
  );
}
