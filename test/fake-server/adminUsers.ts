import type { Schema } from '../../src/types/api';
import { FAKE_ACTIVATION_CODE } from './auth';
import { Refusal } from './core';

export function registerAdminUserRoutes(server) {
  const getUser = id => server.users.find(user => user.id === id);
  const getClassNames = classIds =>
    classIds.map(classId => server.classes.find(({ id }) => id === classId).name);
  const toDetail = (user): Schema<'AdminUserDetail'> => ({
    status: 'active',
    lockedUntil: null,
    activationCodeExpiresAt: null,
    passwordResetRequestedAt: null,
    isLastAdmin: user.role === 'admin' && server.findUsers({ role: 'admin' }).length === 1,
    classIds: server.classes.filter(({ name }) => user.classNames.includes(name)).map(({ id }) => id),
    ...user,
  });
  const closeResetRequest = userId => {
    server.passwordResetRequests = server.passwordResetRequests.filter(request => request.user.id !== userId);
  };

  server.route('GET', '/admin/users', ({ query }) => ({
    items: server
      .findUsers(query)
      .map(toDetail)
      .filter(user => !query.status || user.status === query.status),
    nextCursor: null,
  }));
  server.route('GET', '/admin/users/:id', ({ params }) => toDetail(getUser(params.id)));
  server.route('POST', '/admin/users', ({ body: { role, name, accountNo, classIds } }) => {
    if (server.users.some(user => user.accountNo === accountNo)) throw new Refusal(409, 'ACCOUNT_NO_IN_USE');
    return toDetail(
      server.createUser(role, {
        name,
        accountNo,
        classNames: getClassNames(classIds),
        status: 'notActivated',
      }),
    );
  });
  server.route('PATCH', '/admin/users/:id', ({ params, body: { phone, classIds, ...fields } }) => {
    const user = Object.assign(getUser(params.id), fields, { classNames: getClassNames(classIds) });
    if (phone !== undefined) user.phoneMasked = phone && `**** ${phone.slice(-4)}`;
    return toDetail(user);
  });
  for (const [action, status] of Object.entries({
    disable: 'disabled',
    enable: 'active',
    unlock: 'active',
  })) {
    server.route('POST', `/admin/users/:id/${action}`, ({ params }) =>
      toDetail(Object.assign(getUser(params.id), { status, lockedUntil: null })),
    );
  }

  server.route('POST', '/admin/users/:id/activation-code', ({ params }): Schema<'ActivationCode'> => {
    closeResetRequest(params.id);
    return { userId: params.id, code: FAKE_ACTIVATION_CODE, expiresAt: '2027-03-15T01:00:00.000Z' };
  });
  server.route('GET', '/admin/password-reset-requests', () => ({
    items: server.passwordResetRequests,
    nextCursor: null,
  }));
  server.route('DELETE', '/admin/users/:id/password-reset-request', ({ params }) =>
    closeResetRequest(params.id),
  );

  server.countedNoShows = [];
  server.route('GET', '/admin/users/:id/no-shows', () => {
    const items: Schema<'NoShow'>[] = server.countedNoShows;
    return {
      items,
      summary: { count: items.length, limit: 3, periodDays: 30, blockDays: 7, blockedUntil: null },
    };
  });
  server.route('POST', '/admin/bookings/:id/waive-no-show', ({ params }) => {
    server.countedNoShows = server.countedNoShows.filter(noShow => noShow.bookingId !== params.id);
  });
}
