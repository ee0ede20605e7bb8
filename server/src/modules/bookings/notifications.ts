import { eq } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import type { bookingsContract } from '../../contract/bookings.ts';
import { getOnlyRow } from '../../db/client.ts';
import { publishChange } from '../../realtime/events.ts';
import { notifyUsers, type NotificationInput } from '../notifications/service.ts';
import { SUPERVISOR_ROLES } from './rules.ts';
import { rooms, type BookingRow } from './tables.ts';

type BookingNotificationKind = keyof typeof bookingsContract.notificationKinds;

/** Refreshes the open screens that show `rows`. Pass the rows as they were while pending to refresh Approvals. */
export function publishBookingChange(context: SchoolContext, rows: BookingRow[]): void {
  const userIds = [...new Set(rows.map(booking => booking.userId))];
  publishChange(context, 'bookings', { userIds, roles: SUPERVISOR_ROLES });
  if (rows.some(booking => booking.status === 'pending')) {
    publishChange(context, 'approvals', { roles: SUPERVISOR_ROLES });
  }
}

/** Sends a notification that names the booking's room. It goes to the holder unless `recipientIds` is given. */
export async function sendBookingNotification(
  context: SchoolContext,
  booking: BookingRow,
  kind: BookingNotificationKind,
  {
    params,
    recipientIds = [booking.userId],
  }: Pick<NotificationInput, 'params'> & { recipientIds?: string[] } = {},
): Promise<void> {
  const { roomName } = getOnlyRow(
    await context.db.select({ roomName: rooms.name }).from(rooms).where(eq(rooms.id, booking.roomId)),
  );
  await notifyUsers(context, recipientIds, {
    kind,
    subjectId: booking.id,
    params: { roomName, ...params },
  });
}
