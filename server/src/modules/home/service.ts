import type { UserContext } from '../../context.ts';
import { listUpcomingBookings } from '../bookings/queries.ts';
import { BOOKING_LIMITS } from '../bookings/rules.ts';
import { findDormTonight } from '../dorm/residence.ts';
import { listOwnPendingOaRequests } from '../oa/requests.ts';
import { findActiveRollCall } from '../roll-calls/queries.ts';
import { getPersonalSummary } from './personal-summary.ts';
import type { Home } from './schemas.ts';
import { getAdminHome, getStaffHome } from './staff-home.ts';

const MAX_UPCOMING_BOOKINGS = 20;
const MAX_PENDING_REQUESTS = 3;

export async function getHome(context: UserContext): Promise<Home> {
  const { role } = context.actor;
  const summary = await getPersonalSummary(context);
  const { card, spendTodayCents, hasBooking, hasPendingRequest, hasBed, hasRollCall } = summary;
  const [bookings, pendingRequests, dorm, activeRollCall, staff, admin] = await Promise.all([
    hasBooking ? listUpcomingBookings(context, MAX_UPCOMING_BOOKINGS) : [],
    hasPendingRequest ? listOwnPendingOaRequests(context, MAX_PENDING_REQUESTS) : [],
    hasBed ? findDormTonight(context) : null,
    hasRollCall ? findActiveRollCall(context) : null,
    role === 'student' ? null : getStaffHome(context),
    role === 'admin' ? getAdminHome(context) : null,
  ]);
  const heldPianoBookings = bookings.filter(
    ({ room, startsAt }) => room.kind === 'piano' && startsAt > context.now,
  );

  return {
    healthCheckIn: summary.healthCheckIn,
    unreadNoticeCount: summary.unreadNoticeCount,
    latestNoticeTitle: summary.latestNoticeTitle,
    unreadMessageCount: summary.unreadMessageCount,
    unreadNotificationCount: summary.unreadNotificationCount,
    hasActiveHelpRequest: summary.hasActiveHelpRequest,
    card: { balanceCents: card?.balanceCents ?? 0, status: card?.status ?? 'active', spendTodayCents },
    nextBooking: bookings.find(booking => booking.status !== 'pending') ?? null,
    pendingBookings: bookings.filter(booking => booking.status === 'pending'),
    pianoBookings: { heldCount: heldPianoBookings.length, maxCount: BOOKING_LIMITS.piano.maxBookingCount },
    pendingRequests,
    dorm,
    activeRollCall,
    staff,
    admin,
  };
}
