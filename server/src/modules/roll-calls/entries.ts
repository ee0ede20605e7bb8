import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { listClassTeacherIds } from '../classes/queries.ts';
import { listDormManagerIds } from '../dorm/queries.ts';
import { openHelpRequest } from '../help-requests/service.ts';
import { markSubjectNotificationsRead } from '../notifications/subjects.ts';
import { buildEntryScopeCondition, getRollCallRow } from './queries.ts';
import { getEntry } from './report.ts';
import type { MarkEntryInput, RollCallEntry } from './schemas.ts';
import { rollCallEntries, type RollCallEntryRow } from './tables.ts';

type Answer = NonNullable<RollCallEntryRow['answer']>;

function matchEntry(rollCallId: string, userId: string): SQL | undefined {
  return and(eq(rollCallEntries.rollCallId, rollCallId), eq(rollCallEntries.userId, userId));
}

function createEndedError(): ApiError {
  return new ApiError('ROLL_CALL_ENDED', 'Roll call has ended');
}

async function lockEntry(
  context: UserContext,
  rollCallId: string,
  userId: string,
): Promise<RollCallEntryRow> {
  const rows = await context.db
    .select()
    .from(rollCallEntries)
    .where(and(matchEntry(rollCallId, userId), buildEntryScopeCondition(context)))
    .for('no key update');
  return requireRow(rows, 'Roll call entry');
}

async function updateEntry(
  context: UserContext,
  { rollCallId, userId }: RollCallEntryRow,
  changes: Partial<RollCallEntryRow>,
): Promise<void> {
  await context.db.update(rollCallEntries).set(changes).where(matchEntry(rollCallId, userId));
  const teacherIds = await listClassTeacherIds(context, userId);
  const managerIds = await listDormManagerIds(context, userId);
  publishChange(context, 'rollCalls', { userIds: [userId, ...teacherIds, ...managerIds], roles: ['admin'] });
}

/** Records that one of the student's phones has the prompt. Only the first receipt counts. */
export async function recordReceipt(context: UserContext, rollCallId: string): Promise<void> {
  const rollCall = await getRollCallRow(context, rollCallId);
  if (rollCall.endedAt) return;
  const { rowCount } = await context.db
    .update(rollCallEntries)
    .set({ receivedAt: context.now })
    .where(and(matchEntry(rollCallId, context.actor.id), isNull(rollCallEntries.receivedAt)));
  if (rowCount) publishChange(context, 'rollCalls', { roles: ['admin'] });
}

/** `needsHelp` opens a help request even in a drill, and even after the roll call has ended. */
export function answerRollCall(outerContext: UserContext, rollCallId: string, answer: Answer): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const rollCall = await getRollCallRow(context, rollCallId, 'key share');
    if (rollCall.endedAt && answer === 'safe') throw createEndedError();
    if (answer === 'needsHelp') await openHelpRequest(context, 'rollCall');
    if (rollCall.endedAt) return;

    const entry = await lockEntry(context, rollCallId, context.actor.id);
    // "Safe" neither clears a need for help nor replaces a staff mark.
    const setsStatus = answer === 'needsHelp' || entry.status === 'unaccounted';
    await updateEntry(context, entry, {
      answer,
      receivedAt: entry.receivedAt ?? context.now,
      ...(setsStatus && { status: answer, statusChangedAt: context.now, markedById: null }),
    });
    await markSubjectNotificationsRead(context, rollCallId, ['rollCallPrompt']);
  });
}

/** A mark clears a need for help only when `previousStatus` shows that the staff member saw it. */
export function markEntry(
  outerContext: UserContext,
  { id: rollCallId, userId }: { id: string; userId: string },
  { status, previousStatus }: MarkEntryInput,
): Promise<RollCallEntry> {
  return runInTransaction(outerContext, async context => {
    const rollCall = await getRollCallRow(context, rollCallId, 'key share');
    const entry = await lockEntry(context, rollCallId, userId);
    if (rollCall.endedAt) throw createEndedError();
    if (entry.status === 'needsHelp' && status !== 'needsHelp' && previousStatus !== 'needsHelp') {
      throw new ApiError(
        'ROLL_CALL_ENTRY_CHANGED',
        `Status is needsHelp, not previousStatus ${previousStatus}`,
      );
    }
    await updateEntry(context, entry, { status, statusChangedAt: context.now, markedById: context.actor.id });
    return getEntry(context, rollCall, userId);
  });
}
