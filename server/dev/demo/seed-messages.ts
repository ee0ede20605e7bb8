import { randomUUID } from 'node:crypto';
import { subHours, subMinutes } from 'date-fns';
import { and, eq, ne, sql } from 'drizzle-orm';
import { uploadFile } from '../../src/modules/files/service.ts';
import { markMessagesRead, sendMessage } from '../../src/modules/messages/service.ts';
import { publishNotice } from '../../src/modules/notices/publish-notice.ts';
import { markNoticeRead } from '../../src/modules/notices/read-notice.ts';
import type { NoticeAudience } from '../../src/modules/notices/schemas.ts';
import { noticeRecipients } from '../../src/modules/notices/tables.ts';
import type { User } from '../../src/modules/users/tables.ts';
import { buildDemoAttachments, type DemoAttachment } from './attachments.ts';
import { getItem } from './random.ts';
import type { DemoSchool } from './types.ts';

interface DemoNotice {
  author: User;
  audience: NoticeAudience;
  hoursAgo: number;
  title: string;
  body: string;
  urgent?: boolean;
  attachments?: DemoAttachment[];
}

async function listDemoNotices({ accounts: { admin, teacher }, classes }: DemoSchool): Promise<DemoNotice[]> {
  return [
    {
      author: teacher,
      audience: { type: 'class', classIds: [getItem(classes, 0).id] },
      hoursAgo: 98,
      title: 'Parents’ evening',
      body: 'Please tell your family that it starts at 18:30 in the main hall.',
    },
    {
      author: admin,
      audience: { type: 'school' },
      hoursAgo: 73,
      title: 'Hot water off in Maple Hall',
      body: 'The boiler is being serviced on Saturday from 09:00 to 12:00. The showers in the sports centre stay open.',
      urgent: true,
    },
    {
      author: teacher,
      audience: { type: 'grade', grades: [10] },
      hoursAgo: 3,
      title: 'Science fair entries close Friday',
      body: 'Teams of up to six. Book your lab time early, as places are limited.',
    },
    {
      author: admin,
      audience: { type: 'school' },
      hoursAgo: 1,
      title: 'End-of-term exam timetable',
      body: 'Exams run for five days in the last week of term. Rooms and seat numbers are in the attached files.\n\nPlease arrive 15 minutes early and bring your one-card. Phones stay in the lockers outside the hall.',
      attachments: await buildDemoAttachments(),
    },
  ];
}

async function seedNotice(demo: DemoSchool, notice: DemoNotice): Promise<void> {
  const { author, audience, hoursAgo, title, body, urgent = false, attachments = [] } = notice;
  const context = demo.getUserContext(author, subHours(demo.context.now, hoursAgo));
  const fileIds: string[] = [];
  for (const { name, content } of attachments) fileIds.push((await uploadFile(context, name, content)).id);
  const { id } = await publishNotice(context, {
    idempotencyKey: randomUUID(),
    audience,
    title,
    body,
    urgent,
    fileIds,
  });

  const accounts = Object.values(demo.accounts);
  if (hoursAgo > 24) {
    const readers = audience.type === 'school' ? accounts : [demo.accounts.student, demo.accounts.classmate];
    for (const reader of readers) await markNoticeRead(demo.getUserContext(reader, context.now), id);
  }
  // About three quarters of the other recipients have read it.
  await context.db
    .update(noticeRecipients)
    .set({ readAt: context.now })
    .where(
      and(
        eq(noticeRecipients.noticeId, id),
        sql`${noticeRecipients.userId}::text < 'c'`,
        ...accounts.map(account => ne(noticeRecipients.userId, account.id)),
      ),
    );
}

/** The two users alternate, starting with the first. Only the last message is unread. */
async function seedThread(
  demo: DemoSchool,
  users: [User, User],
  minutesAgo: number,
  texts: string[],
): Promise<void> {
  for (const [index, text] of texts.entries()) {
    const sender = getItem(users, index);
    const recipient = getItem(users, index + 1);
    const sentAt = subMinutes(demo.context.now, minutesAgo - index * 2);
    const request = { idempotencyKey: randomUUID(), recipientId: recipient.id, text };
    const { id } = await sendMessage(demo.getUserContext(sender, sentAt), request);
    if (index < texts.length - 1)
      await markMessagesRead(demo.getUserContext(recipient, sentAt), sender.id, id);
  }
}

export async function seedMessages(demo: DemoSchool): Promise<void> {
  for (const notice of await listDemoNotices(demo)) await seedNotice(demo, notice);

  const { student, classmate, teacher } = demo.accounts;
  const { students } = getItem(demo.classes, 0);
  await seedThread(demo, [getItem(students, 12), teacher], 1500, [
    '老师，明天的物理作业是第几页？',
    '第 42 到 44 页，周三交。',
  ]);
  await seedThread(demo, [classmate, teacher], 130, ['Could I hand in the lab report tomorrow morning?']);
  await seedThread(demo, [teacher, student], 45, [
    'Have you chosen a topic for the science fair?',
    'We would like to test the water quality of the river. Is that allowed?',
    'Good idea. You will need a teacher with you when you take the samples.',
    'Could you come with us on Thursday after class?',
    'Yes. Meet me at the east gate at 16:30.',
  ]);
}
