import { sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { attachFiles } from '../files/service.ts';
import { notifyUsers } from '../notifications/service.ts';
import { users } from '../users/tables.ts';
import { resolveAudience } from './audience.ts';
import { getNotice } from './queries.ts';
import { noticeSchema, type Notice, type PublishNoticeRequest } from './schemas.ts';
import { noticeAttachments, noticeRecipients, notices } from './tables.ts';

async function insertAttachments(context: UserContext, noticeId: string, fileIds: string[]): Promise<void> {
  if (fileIds.length === 0) return;
  await attachFiles(context, fileIds);
  await context.db
    .insert(noticeAttachments)
    .values(fileIds.map((fileId, position) => ({ schoolId: context.school.id, noticeId, fileId, position })));
}

/** One statement, whatever the number of recipients. */
async function insertRecipients(context: UserContext, noticeId: string, userIds: string[]): Promise<void> {
  await context.db.execute(sql`
    insert into ${noticeRecipients} (school_id, notice_id, user_id, created_at)
    select ${context.school.id}, ${noticeId}, unnest(${sql.param(userIds)}::uuid[]), ${context.now}`);
}

export function publishNotice(outerContext: UserContext, request: PublishNoticeRequest): Promise<Notice> {
  return executeIdempotently(outerContext, request, noticeSchema, async context => {
    const { db, school, actor, now } = context;
    const { title, body, urgent } = request;
    const { summary, recipientCondition } = await resolveAudience(context, request.audience);
    const recipients = await db.select({ id: users.id }).from(users).where(recipientCondition);
    const recipientIds = recipients.map(recipient => recipient.id);
    if (recipientIds.length === 0) {
      throw new ApiError('NOTICE_WITHOUT_RECIPIENTS', 'audience has no active member other than the author');
    }

    const { id } = getOnlyRow(
      await db
        .insert(notices)
        .values({
          schoolId: school.id,
          authorId: actor.id,
          audience: summary,
          title,
          body,
          urgent,
          createdAt: now,
        })
        .returning({ id: notices.id }),
    );
    await insertAttachments(context, id, request.fileIds);
    await insertRecipients(context, id, recipientIds);
    await recordAudit(
      context,
      'noticePublished',
      { id, name: title },
      { recipientCount: recipientIds.length },
    );
    await notifyUsers(context, recipientIds, {
      kind: 'noticePublished',
      subjectId: id,
      params: { title, authorName: actor.name },
      urgent,
    });
    publishChange(context, 'notices', { userIds: [actor.id, ...recipientIds] });
    return getNotice(context, id);
  });
}
