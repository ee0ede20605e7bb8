import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { Refusal } from './core';

const PENDING_STEP = {
  approverRole: 'teacher',
  decision: 'pending',
  approver: null,
  comment: null,
  decidedAt: null,
};

/** Every request has one step, which any teacher can decide. */
export function registerOaRoutes(server) {
  server.oaRequests = [];
  const findRequest = id => server.oaRequests.find(request => request.id === id);

  server.toOaRequest = (user, request): Schema<'OaRequest'> => {
    const isPending = request.status === 'pending';
    const isOwner = request.requester.id === user.id;
    const isOwnLeave = isOwner && request.status === 'approved' && !request.originalEndsAt;
    const hasStarted = new Date(request.startsAt) <= server.now;
    return {
      ...request,
      currentStepIndex: isPending ? 0 : null,
      waitingForRole: isPending ? 'teacher' : null,
      canDecide: isPending && !isOwner && user.role === 'teacher',
      canWithdraw: isPending && isOwner,
      canCancel: isOwnLeave && !hasStarted,
      canEndEarly: isOwnLeave && hasStarted,
    };
  };

  /** By default, pending leave from Monday 17:00 to Tuesday 08:00. */
  server.createOaRequest = (requester, overrides = {}) => {
    server.oaRequests.push({
      id: randomUUID(),
      requester,
      type: 'leave',
      status: 'pending',
      startsAt: '2027-03-01T09:00:00.000Z',
      endsAt: '2027-03-02T00:00:00.000Z',
      originalEndsAt: null,
      filedByName: null,
      reason: 'Family wedding',
      hasPhoto: false,
      dormNightCount: 1,
      createdAt: server.now.toISOString(),
      closedAt: null,
      steps: [PENDING_STEP],
      ...overrides,
    });
    return server.oaRequests.at(-1);
  };

  server.decideOaRequest = (approver, id, { decision, comment = null }) => {
    if (findRequest(id).status !== 'pending') throw new Refusal(409, 'ALREADY_DECIDED');
    const step = { ...PENDING_STEP, decision, comment, approver, decidedAt: server.now.toISOString() };
    Object.assign(findRequest(id), { status: decision, steps: [step] });
  };

  server.listApprovedLeaves = () =>
    server.oaRequests.filter(({ type, status }) => type === 'leave' && status === 'approved');

  function createRequest({ user, body: { studentId, photoFileId, ...fields } }) {
    const requester = server.users.find(({ id }) => id === studentId) ?? user;
    const isOverlap = server.oaRequests.some(
      other =>
        other.requester === requester && other.startsAt < fields.endsAt && other.endsAt > fields.startsAt,
    );
    if (isOverlap) throw new Refusal(409, 'OA_LEAVE_OVERLAP');
    const filedByName = studentId ? user.name : null;
    return server.toOaRequest(
      user,
      server.createOaRequest(requester, { ...fields, filedByName, hasPhoto: !!photoFileId }),
    );
  }

  function registerOwnerAction(action, getChanges) {
    server.route('POST', `/oa/requests/:id/${action}`, ({ user, params }) => {
      const request = findRequest(params.id);
      return server.toOaRequest(user, Object.assign(request, getChanges(request, server.now.toISOString())));
    });
  }

  server.route('GET', '/oa/approval-plan', (): Schema<'OaApprovalPlan'> => {
    const approverNames = server.users.filter(user => user.role === 'teacher').map(user => user.name);
    return {
      steps: [{ approverRole: 'teacher', approverNames }],
      dormNightCount: 1,
      maxReasonLength: 500,
      canSubmit: approverNames.length > 0,
    };
  });
  server.route('GET', '/oa/leaves-today', () => ({
    items: server
      .listApprovedLeaves()
      .map(({ id, requester, startsAt, endsAt }) => ({ id, student: requester, startsAt, endsAt })),
    nextCursor: null,
  }));
  server.route('POST', '/oa/requests', createRequest);
  server.route('GET', '/oa/requests', ({ user }) => ({
    items: server.oaRequests
      .filter(request => request.requester.id === user.id)
      .map(request => server.toOaRequest(user, request)),
    nextCursor: null,
  }));
  server.route('GET', '/oa/requests/:id', ({ user, params }) =>
    server.toOaRequest(user, findRequest(params.id)),
  );
  server.route('GET', '/oa/requests/:id/photo', () => 'image');
  registerOwnerAction('withdraw', (_request, now) => ({ status: 'withdrawn', closedAt: now }));
  registerOwnerAction('cancel', (_request, now) => ({ status: 'cancelled', closedAt: now }));
  registerOwnerAction('end', (request, now) => ({ endsAt: now, originalEndsAt: request.endsAt }));
}
