import type { Schema } from '../../src/types/api';

export function registerNotificationRoutes(server) {
  const inboxes = new Map<string, Schema<'InboxItem'>[]>();
  /** By user id, how many notifications preceded the registration. */
  const registrationIndexes = new Map();
  const getInbox = userId => inboxes.get(userId) ?? [];
  const isUnread = item => item.readAt === null;
  const countUnread = user => getInbox(user.id).filter(isUnread).length;
  const markRead = items => items.forEach(item => (item.readAt = server.now.toISOString()));

  server.getInbox = getInbox;
  server.push.onReceive((notification, userId) =>
    inboxes.set(userId, [...getInbox(userId), { ...notification, readAt: null }]),
  );

  server.route('GET', '/notifications', ({ user, query }) => ({
    items: getInbox(user.id)
      .filter(item => query.filter !== 'unread' || isUnread(item))
      .reverse(),
    nextCursor: null,
  }));
  server.route('GET', '/notifications/unread-count', ({ user }) => ({ unreadCount: countUnread(user) }));
  server.route('POST', '/notifications/read-all', ({ user }) => markRead(getInbox(user.id)));
  server.route('POST', '/notifications/:id/read', ({ user, params }) =>
    markRead(getInbox(user.id).filter(({ id }) => id === params.id)),
  );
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
