import { runInTransaction, type UserContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { channels, publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import { cancelBookingsOnDates } from '../bookings/bulk-cancel.ts';
import { endClosure, insertClosure } from '../schools/closures.ts';
import type { Closure, ClosureRequest } from '../schools/schemas.ts';
import { lockSchool } from '../schools/service.ts';

function publishClosureChange(context: UserContext): void {
  publishChange(context, 'admin', { roles: ['admin'] });
  for (const topic of ['rooms', 'dorm'] as const) {
    context.events.publish([channels.school(context.school.id)], 'changed', { topic });
  }
}

/** Refuses to cancel more bookings than the `expectedBookingCount` that the administrator reviewed. */
export function createClosure(
  outerContext: UserContext,
  { expectedBookingCount = Infinity, ...input }: ClosureRequest,
): Promise<Closure> {
  return runInTransaction(outerContext, async context => {
    await lockSchool(context);
    const closure = await insertClosure(context, input);
    const cancelledBookingCount = await cancelBookingsOnDates(context, input);
    if (cancelledBookingCount > expectedBookingCount) {
      throw new ApiError(
        'ROOM_BOOKINGS_CHANGED',
        `${cancelledBookingCount} bookings are affected, but expectedBookingCount is ${expectedBookingCount}`,
      );
    }
    const { startDate, endDate } = closure;
    await recordAudit(context, 'closureCreated', closure, { startDate, endDate, cancelledBookingCount });
    publishClosureChange(context);
    return closure;
  });
}

export function deleteClosure(outerContext: UserContext, closureId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const { startDate, endDate, ...subject } = await endClosure(context, closureId);
    await recordAudit(context, 'closureDeleted', subject, { startDate, endDate });
    publishClosureChange(context);
  });
}
