import type { Schema } from '../../src/types/api';
import { Refusal } from './core';

/** Lists only lab bookings. A test that needs an OA request in the list overrides the routes. */
export function registerApprovalsRoutes(server) {
  const listPendingBookings = () => server.bookings.filter(booking => booking.status === 'pending');
  const toApproval = (user, booking): Schema<'Approval'> => ({
    kind: 'lab',
    id: booking.id,
    booking: server.viewBooking(user, booking),
  });

  function decideBooking(user, { id, decision, comment = null }) {
    const booking = server.getBooking(id);
    if (decision === 'rejected' && !comment?.trim()) throw new Refusal(422, 'VALIDATION_FAILED');
    if (booking.status !== 'pending') throw new Refusal(409, 'ALREADY_DECIDED');
    Object.assign(booking, {
      status: decision === 'approved' ? 'confirmed' : 'rejected',
      approverName: user.name,
      comment,
      decidedAt: server.now.toISOString(),
    });
    server.notifyUser(booking.holder.id, {
      kind: decision === 'approved' ? 'labBookingApproved' : 'labBookingRejected',
      category: 'bookings',
      subjectId: id,
      params: { name: user.name, roomName: booking.room.name },
    });
  }

  server.route('GET', '/approvals', ({ user, query }) => ({
    items: query.kind === 'oa' ? [] : listPendingBookings().map(booking => toApproval(user, booking)),
    nextCursor: null,
  }));
  server.route('GET', '/approvals/summary', (): Schema<'ApprovalOverview'> => {
    const { length: count, 0: oldestBooking } = listPendingBookings();
    return {
      count,
      labCount: count,
      oaCount: 0,
      oldestCreatedAt: oldestBooking?.createdAt ?? null,
      maxBatchSize: 50,
    };
  });
  server.route('GET', '/approvals/history', ({ user }) => ({
    items: server.bookings
      .filter(booking => booking.approverName === user.name)
      .map(booking => ({
        approval: toApproval(user, booking),
        decision: booking.status === 'rejected' ? 'rejected' : 'approved',
        comment: booking.comment,
        decidedAt: booking.decidedAt,
      })),
    nextCursor: null,
  }));
  server.route('POST', '/approvals/decision', ({ user, body }) =>
    body.kind === 'lab' ? decideBooking(user, body) : server.decideOaRequest(user, body.id, body),
  );
  server.route('POST', '/approvals/batch', ({ user, body: { items } }) => {
    const isPending = ({ id }) => server.getBooking(id).status === 'pending';
    const failures = items
      .filter(item => !isPending(item))
      .map(({ id }) => ({ id, code: 'ALREADY_DECIDED' }));
    items.filter(isPending).forEach(({ id }) => decideBooking(user, { id, decision: 'approved' }));
    return { approvedCount: items.length - failures.length, failures };
  });
}
