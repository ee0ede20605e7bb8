import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { Refusal } from './core';

function countEntries(entries): Schema<'RollCallTotals'> {
  const countWhere = isIncluded => entries.filter(isIncluded).length;
  return {
    studentCount: entries.length,
    safeSelfReported: countWhere(entry => entry.status === 'safe' && !entry.markedByName),
    safeStaffMarked: countWhere(entry => entry.status === 'safe' && entry.markedByName),
    needsHelp: countWhere(entry => entry.status === 'needsHelp'),
    onLeave: 0,
    unaccounted: countWhere(entry => entry.status === 'unaccounted'),
    received: countWhere(entry => entry.receivedAt),
  };
}

/** Holds one roll call, of every student, in `server.rollCall`. */
export function registerRollCallRoutes(server) {
  const getTime = () => server.now.toISOString();
  const listStudents = () => server.users.filter(user => user.role === 'student');
  const findEntry = userId => server.rollCall.entries.find(entry => entry.userId === userId);
  const publishChange = () => server.users.forEach(user => server.publishChange(user.id, 'rollCalls'));

  server.startRollCall = ({ kind = 'emergency', message = null } = {}) => {
    const entries = listStudents().map(({ id, name, accountNo, classNames }): Schema<'RollCallEntry'> => ({
      userId: id,
      name,
      accountNo,
      classNames,
      status: 'unaccounted',
      statusChangedAt: null,
      markedByName: null,
      answer: null,
      receivedAt: null,
      canLocate: true,
    }));
    server.rollCall = {
      id: randomUUID(),
      kind,
      message,
      buildingName: null,
      startedAt: getTime(),
      endedAt: null,
      entries,
    };
    publishChange();
    return server.rollCall;
  };

  server.endRollCall = () => {
    server.rollCall.endedAt = getTime();
    publishChange();
    return server.rollCall;
  };

  server.answerRollCall = (student, answer) => {
    Object.assign(findEntry(student.id), { answer, status: answer, statusChangedAt: getTime() });
    if (answer === 'needsHelp') server.createHelpRequest(student, { source: 'rollCall' });
    publishChange();
  };

  server.route('POST', '/roll-calls', ({ body }) => server.startRollCall(body));
  server.route('GET', '/roll-calls', () => ({
    items: server.rollCall ? [server.rollCall] : [],
    nextCursor: null,
  }));
  server.route('GET', '/roll-calls/:id', ({ user }): Schema<'RollCallReport'> => {
    const { entries, ...rollCall } = server.rollCall;
    const totals = countEntries(entries);
    return {
      ...rollCall,
      startedByName: 'Gao Lan',
      endedByName: null,
      totals,
      classes: [{ className: 'Class 10A', totals }],
      canMark: !rollCall.endedAt,
      canEnd: !rollCall.endedAt && user.role === 'admin',
    };
  });
  server.route('GET', '/roll-calls/options', () => ({
    studentCount: listStudents().length,
    buildings: [],
    maxMessageLength: 200,
  }));
  server.route('GET', '/roll-calls/active', ({ user }) => {
    if (!server.rollCall || server.rollCall.endedAt) return { items: [] };
    const entry = findEntry(user.id);
    const ownEntry = entry && {
      status: entry.status,
      isReceived: !!entry.receivedAt,
      awaitsAnswer: !entry.answer,
    };
    return { items: [{ ...server.rollCall, ownEntry: ownEntry ?? null }] };
  });
  server.route('GET', '/roll-calls/:id/entries', ({ query }) => ({
    items: server.rollCall.entries.filter(entry =>
      query.search ? entry.name.includes(query.search) : entry.status === query.status,
    ),
    nextCursor: null,
  }));
  server.route('PUT', '/roll-calls/:id/entries/:userId', ({ user, params, body }) => {
    const entry = findEntry(params.userId);
    if (entry.status === 'needsHelp' && body.previousStatus !== 'needsHelp') {
      throw new Refusal(409, 'ROLL_CALL_ENTRY_CHANGED');
    }
    return Object.assign(entry, { status: body.status, statusChangedAt: getTime(), markedByName: user.name });
  });
  server.route(
    'POST',
    '/roll-calls/:id/receipt',
    ({ user }) => void (findEntry(user.id).receivedAt = getTime()),
  );
  server.route('POST', '/roll-calls/:id/answer', ({ user, body }) =>
    server.answerRollCall(user, body.answer),
  );
  server.route('POST', '/roll-calls/:id/end', () => server.endRollCall());
}
