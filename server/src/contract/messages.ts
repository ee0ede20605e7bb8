import type { DomainContract } from './types.ts';

/** Notices, chat and uploaded files. */
export const messagesContract = {
  errorStatuses: {
    CHAT_NOT_ALLOWED: 403,
    NOTICE_WITHDRAWN: 409,
    NOTICE_WITHOUT_RECIPIENTS: 409,
    FILE_NOT_ATTACHABLE: 409,
    FILE_TYPE_UNSUPPORTED: 415,
  },
  notificationKinds: {
    noticePublished: { category: 'notices', requiredParams: ['title', 'authorName'] },
    noticeReminder: { category: 'notices', requiredParams: ['title', 'authorName'] },
    messageReceived: { category: 'messages', requiredParams: ['senderName'] },
  },
  auditActions: ['noticePublished', 'noticeWithdrawn'],
} as const satisfies DomainContract;
