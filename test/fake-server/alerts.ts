import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';

/** Every staff member sees every alert. A help request is an alert whose subject is its sender. */
export function registerAlertRoutes(server) {
  server.alerts = [];
  const getTime = () => server.now.toISOString();
  const findAlert = id => server.alerts.find(alert => alert.id === id);
  const listAlerts = status => server.alerts.filter(alert => alert.status === status);

  function updateAlert(id, changes) {
    const alert = Object.assign(findAlert(id), changes);
    if (alert.subjectUser) server.publishChange(alert.subjectUser.id, 'helpRequests');
    return alert;
  }

  server.createAlert = (details: Schema<'AlertDetails'>, overrides = {}): Schema<'Alert'> => {
    server.alerts.push({
      id: randomUUID(),
      status: 'open',
      urgent: false,
      subjectUser: null,
      details,
      openedAt: getTime(),
      escalatesAt: null,
      escalatedAt: null,
      acknowledgement: null,
      resolution: null,
      hasPosition: false,
      canLocate: false,
      canAcknowledge: true,
      canResolve: true,
      maxNoteLength: 500,
      ...overrides,
    });
    return server.alerts.at(-1);
  };

  server.acknowledgeAlert = (user, id) =>
    updateAlert(id, {
      status: 'acknowledged',
      canAcknowledge: false,
      acknowledgement: { at: getTime(), userName: user.name },
    });

  const resolveAlert = (id, resolution) =>
    updateAlert(id, {
      status: 'resolved',
      canAcknowledge: false,
      canResolve: false,
      resolution: { at: getTime(), userName: null, note: null, ...resolution },
    });

  const toHelpRequest = (alert): Schema<'HelpRequest'> => ({
    id: alert.id,
    note: alert.details.note,
    hasPosition: alert.hasPosition,
    recipientCount: 3,
    sentAt: alert.openedAt,
    callSuggestedAt: new Date(Date.parse(alert.openedAt) + 60_000).toISOString(),
    acknowledgement: alert.acknowledgement,
    resolution: alert.resolution,
    canWithdraw: !alert.resolution,
  });

  server.createHelpRequest = (user, { note = null, source = 'button' } = {}) =>
    toHelpRequest(
      server.createAlert({ kind: 'helpRequest', note, source }, { subjectUser: user, urgent: true }),
    );

  server.route('GET', '/alerts', ({ query }) => ({ items: listAlerts(query.status), nextCursor: null }));
  server.route('GET', '/alerts/:id', ({ params }) => findAlert(params.id));
  server.route('GET', '/alerts/summary', (): Schema<'AlertSummary'> => ({
    openCount: listAlerts('open').length,
    acknowledgedCount: listAlerts('acknowledged').length,
    mostUrgent: listAlerts('open')[0] ?? null,
  }));
  server.route('POST', '/alerts/:id/acknowledge', ({ user, params }) =>
    server.acknowledgeAlert(user, params.id),
  );
  server.route('POST', '/alerts/:id/resolve', ({ user, params, body }) =>
    resolveAlert(params.id, { type: 'manual', userName: user.name, note: body.note }),
  );

  server.route('POST', '/help-requests', ({ user, body }) => server.createHelpRequest(user, body));
  server.route('GET', '/help-requests/current', ({ user }) => {
    const alert = server.alerts.findLast(
      ({ details, subjectUser }) => details.kind === 'helpRequest' && subjectUser.id === user.id,
    );
    return { helpRequest: alert && alert.resolution?.type !== 'withdrawn' ? toHelpRequest(alert) : null };
  });
  server.route('PATCH', '/help-requests/:id', ({ params, body }) => {
    const alert = findAlert(params.id);
    if (body.note) alert.details.note = body.note;
    if (body.position) alert.hasPosition = true;
    return toHelpRequest(alert);
  });
  server.route('POST', '/help-requests/:id/withdraw', ({ params }) =>
    toHelpRequest(resolveAlert(params.id, { type: 'withdrawn' })),
  );
}
