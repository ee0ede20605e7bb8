import { randomUUID } from 'node:crypto';
import { Refusal } from './core';

const COMPOSE_OPTIONS = {
  classes: [
    { id: 'class-10a', name: 'Class 10A' },
    { id: 'class-10b', name: 'Class 10B' },
  ],
  grades: [10],
  maxTitleLength: 100,
  maxBodyLength: 5000,
  maxAttachmentCount: 5,
  maxAttachmentBytes: 10 * 1024 * 1024,
};

/** Every notice goes to all students. */
export function registerNoticeRoutes(server) {
  /** `{ content, recipients, readerIds }`, newest first. */
  server.notices = [];
  server.files = [];
  const listStudents = () => server.users.filter(user => user.role === 'student');
  const listUnreadRecipients = notice => notice.recipients.filter(user => !notice.readerIds.has(user.id));
  const countReads = notice => ({
    recipientCount: notice.recipients.length,
    readCount: notice.readerIds.size,
  });
  const toListItem = ({ content }) => ({
    ...content,
    excerpt: content.body,
    attachmentCount: content.attachments.length,
  });

  function getNotice(user, id) {
    const notice = server.notices.find(({ content }) => content.id === id);
    if (notice?.content.author !== user && !notice?.recipients.includes(user))
      throw new Refusal(404, 'NOT_FOUND');
    return notice;
  }

  function toDetail(user, notice) {
    const canWithdraw = notice.content.author === user && !notice.content.withdrawnAt;
    const delivery = canWithdraw ? { ...countReads(notice), remindedAt: null, canRemind: true } : null;
    return { ...notice.content, isRead: !listUnreadRecipients(notice).includes(user), canWithdraw, delivery };
  }

  server.createFile = (name, mediaType = 'application/pdf') => {
    server.files.push({ id: randomUUID(), name, mediaType, sizeBytes: 2048 });
    return server.files.at(-1);
  };

  server.publishNotice = (
    author,
    { title = 'Exam timetable', body = 'Exams start on Monday.', urgent = false, fileIds = [] } = {},
  ) => {
    const content = {
      id: randomUUID(),
      title,
      body,
      urgent,
      author,
      audience: { type: 'class', names: ['Class 10A'] },
      attachments: server.files.filter(file => fileIds.includes(file.id)),
      createdAt: server.now.toISOString(),
      withdrawnAt: null,
    };
    server.notices.unshift({ content, recipients: listStudents(), readerIds: new Set() });
    listStudents().forEach(student => server.publishChange(student.id, 'notices'));
    return content;
  };

  server.homeSections.push((user, home) => {
    home.unreadNoticeCount = server.notices.filter(notice =>
      listUnreadRecipients(notice).includes(user),
    ).length;
  });
  server.route('POST', '/files', ({ query }) => server.createFile(query.name));
  server.route('GET', '/notices/:id', ({ user, params }) => toDetail(user, getNotice(user, params.id)));
  server.route('GET', '/notices/:id/attachments/:fileId', () => 'content');
  server.route('GET', '/notices/:id/unread-recipients', ({ user, params }) => ({
    items: listUnreadRecipients(getNotice(user, params.id)),
    nextCursor: null,
  }));
  server.route(
    'POST',
    '/notices/:id/read',
    ({ user, params }) => void getNotice(user, params.id).readerIds.add(user.id),
  );
  server.route('POST', '/notices/:id/remind', ({ user, params }) => ({
    recipientCount: listUnreadRecipients(getNotice(user, params.id)).length,
  }));
  server.route('POST', '/notices/:id/withdraw', ({ user, params }) => {
    const notice = getNotice(user, params.id);
    notice.content.withdrawnAt = server.now.toISOString();
    notice.recipients = [];
    return toDetail(user, notice);
  });
  server.route('GET', '/notices', ({ user, query }) => ({
    items: server.notices
      .filter(notice => notice.recipients.includes(user) && notice.content.title.includes(query.search ?? ''))
      .map(notice => ({ ...toListItem(notice), isRead: notice.readerIds.has(user.id) })),
    nextCursor: null,
  }));
  server.route('GET', '/notices/sent', ({ user }) => ({
    items: server.notices
      .filter(notice => notice.content.author === user)
      .map(notice => ({ ...toListItem(notice), ...countReads(notice) })),
    nextCursor: null,
  }));
  server.route('GET', '/notices/compose-options', () => COMPOSE_OPTIONS);
  server.route('POST', '/notices/recipient-count', () => ({ recipientCount: listStudents().length }));
  server.route('POST', '/notices', ({ user, body }) =>
    toDetail(user, getNotice(user, server.publishNotice(user, body).id)),
  );
}
