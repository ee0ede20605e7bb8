import { randomUUID } from 'node:crypto';
import { registerNoticeRoutes } from './notices';

const PAGE_SIZE = 5;

export function registerMessagesRoutes(server) {
  registerNoticeRoutes(server);
  /** Newest first. */
  server.messages = [];
  const getUser = id => server.users.find(user => user.id === id);
  const listSharedClassNames = (user, peer) => peer.classNames.filter(name => user.classNames.includes(name));
  const listMessages = (userId, peerId) =>
    server.messages.filter(
      ({ senderId, recipientId }) =>
        [senderId, recipientId].includes(userId) && [senderId, recipientId].includes(peerId),
    );
  const listUnread = (user, peerId) =>
    listMessages(user.id, peerId).filter(message => message.senderId === peerId && !message.readAt);
  const listPeers = user => server.users.filter(peer => peer.role !== user.role);

  server.sendMessage = (sender, recipient, text, clientId = randomUUID()) => {
    const existingMessage = server.messages.find(message => message.clientId === clientId);
    if (existingMessage) return existingMessage;
    const sentAt = server.now.toISOString();
    server.messages.unshift({
      id: randomUUID(),
      clientId,
      senderId: sender.id,
      recipientId: recipient.id,
      text,
      sentAt,
      readAt: null,
    });
    server.publishChange(recipient.id, 'messages');
    return server.messages[0];
  };

  server.markMessagesRead = (user, peerId) => {
    listUnread(user, peerId).forEach(message => (message.readAt = server.now.toISOString()));
    server.publishChange(peerId, 'messages');
  };

  server.homeSections.push((user, home) => {
    home.unreadMessageCount = server.messages.filter(
      message => message.recipientId === user.id && !message.readAt,
    ).length;
  });
  server.route('POST', '/messages', ({ user, body }) =>
    server.sendMessage(user, getUser(body.recipientId), body.text, body.idempotencyKey),
  );
  server.route('GET', '/messages/contacts', ({ user }) => ({ items: listPeers(user), nextCursor: null }));
  server.route('GET', '/messages/threads', ({ user }) => ({
    items: listPeers(user)
      .map(peer => ({
        peer,
        lastMessage: listMessages(user.id, peer.id)[0],
        unreadCount: listUnread(user, peer.id).length,
      }))
      .filter(thread => thread.lastMessage),
    nextCursor: null,
  }));
  server.route('GET', '/messages/threads/:userId', ({ user, params }) => {
    const peer = getUser(params.userId);
    const sharedClassNames = listSharedClassNames(user, peer);
    return { peer, sharedClassNames, canSend: sharedClassNames.length > 0, maxMessageLength: 2000 };
  });
  server.route('GET', '/messages/threads/:userId/messages', ({ user, params, query }) => {
    const messages = listMessages(user.id, params.userId);
    const endIndex = Number(query.cursor ?? 0) + PAGE_SIZE;
    return {
      items: messages.slice(endIndex - PAGE_SIZE, endIndex),
      nextCursor: endIndex < messages.length ? String(endIndex) : null,
    };
  });
  server.route('POST', '/messages/threads/:userId/read', ({ user, params }) =>
    server.markMessagesRead(user, params.userId),
  );
}
