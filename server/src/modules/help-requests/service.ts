import { runInTransaction, type UserContext } from '../../context.ts';
import { executeIdempotently } from '../../db/idempotency.ts';
import { ApiError } from '../../http/errors.ts';
import { listAlertRecipientIds } from '../alerts/queries.ts';
import type { AlertDetailsOf } from '../alerts/schemas.ts';
import { openAlert, resolveAlertBySubject, updateAlertDetails, type AlertKey } from '../alerts/service.ts';
import { listClassTeacherIds } from '../classes/queries.ts';
import { listDormManagerIds } from '../dorm/queries.ts';
import { notifyUsers } from '../notifications/service.ts';
import { listAdminIds, lockUser } from '../users/queries.ts';
import { findActiveHelpRequest, getHelpRequest } from './queries.ts';
import {
  helpRequestSchema,
  type CreateHelpRequestInput,
  type HelpRequest,
  type HelpRequestUpdate,
} from './schemas.ts';

function getAlertKey(context: UserContext): AlertKey<'helpRequest'> {
  return { kind: 'helpRequest', subjectId: context.actor.id };
}

async function listRecipientIds(context: UserContext): Promise<string[]> {
  const { actor } = context;
  const adminIds = await listAdminIds(context);
  if (actor.role !== 'student') return adminIds.filter(adminId => adminId !== actor.id);
  const teacherIds = await listClassTeacherIds(context, actor.id);
  return [...adminIds, ...teacherIds, ...(await listDormManagerIds(context, actor.id))];
}

/**
 * Leaves the caller with an open, unacknowledged request. An acknowledged one is superseded, because
 * its acknowledgement says nothing about the new call for help. Call it in a transaction.
 */
export async function openHelpRequest(
  context: UserContext,
  source: AlertDetailsOf<'helpRequest'>['source'],
  { note, position }: HelpRequestUpdate = {},
): Promise<HelpRequest> {
  await lockUser(context, context.actor.id);
  const key = getAlertKey(context);
  const previous = await findActiveHelpRequest(context);
  if (previous?.acknowledgement) await resolveAlertBySubject(context, key, 'superseded');
  const keptNote = previous && !previous.acknowledgement ? previous.note : null;

  const { id } = await openAlert(context, {
    ...key,
    subjectUserId: context.actor.id,
    recipientIds: await listRecipientIds(context),
    details: { note: note ?? keptNote, source },
    position,
  });
  return getHelpRequest(context, id);
}

export function createHelpRequest(context: UserContext, input: CreateHelpRequestInput): Promise<HelpRequest> {
  return executeIdempotently(context, input, helpRequestSchema, transaction =>
    openHelpRequest(transaction, 'button', input),
  );
}

async function lockHelpRequest(context: UserContext, helpRequestId: string): Promise<HelpRequest> {
  await lockUser(context, context.actor.id);
  return getHelpRequest(context, helpRequestId);
}

/** The app sends the request first and the position once the phone has one. */
export function updateHelpRequest(
  outerContext: UserContext,
  helpRequestId: string,
  { note, position }: HelpRequestUpdate,
): Promise<HelpRequest> {
  return runInTransaction(outerContext, async context => {
    const { resolution } = await lockHelpRequest(context, helpRequestId);
    if (resolution) throw new ApiError('ALERT_RESOLVED', 'Help request is already resolved');
    await updateAlertDetails(context, { ...getAlertKey(context), details: { note }, position });
    return getHelpRequest(context, helpRequestId);
  });
}

/** Withdrawing a resolved request succeeds and changes nothing, so that a retry is harmless. */
export function withdrawHelpRequest(outerContext: UserContext, helpRequestId: string): Promise<HelpRequest> {
  return runInTransaction(outerContext, async context => {
    const { canWithdraw } = await lockHelpRequest(context, helpRequestId);
    const alert = canWithdraw && (await resolveAlertBySubject(context, getAlertKey(context), 'withdrawn'));
    if (alert) {
      await notifyUsers(context, await listAlertRecipientIds(context, alert.id), {
        kind: 'helpRequestWithdrawn',
        subjectId: alert.id,
        params: { name: context.actor.name },
      });
    }
    return getHelpRequest(context, helpRequestId);
  });
}
