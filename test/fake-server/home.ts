import type { Schema } from '../../src/types/api';

function createEmptyHome(role): Schema<'Home'> {
  const staff = {
    alerts: { openCount: 0, acknowledgedCount: 0, mostUrgent: null },
    approvals: { count: 0, labCount: 0, oaCount: 0, oldestCreatedAt: null },
    classHealth: null,
    dormBuildings: null,
  };
  const admin = {
    terminals: { totalCount: 0, onlineCount: 0, offlineName: null },
    passwordResetCount: 0,
    setup: { users: false, rooms: false, terminals: false, emergencyPhone: false },
  };
  return {
    healthCheckIn: null,
    card: { balanceCents: 0, status: 'active', spendTodayCents: 0 },
    unreadNoticeCount: 0,
    latestNoticeTitle: null,
    unreadMessageCount: 0,
    unreadNotificationCount: 0,
    nextBooking: null,
    pendingBookings: [],
    pianoBookings: { heldCount: 0, maxCount: 2 },
    pendingRequests: [],
    dorm: null,
    activeRollCall: null,
    hasActiveHelpRequest: false,
    staff: role === 'student' ? null : staff,
    admin: role === 'admin' ? admin : null,
  };
}

export function registerHomeRoutes(server) {
  server.route('GET', '/home', ({ user }) => {
    const home = createEmptyHome(user.role);
    server.homeSections.forEach(addSection => addSection(user, home));
    return home;
  });
}
