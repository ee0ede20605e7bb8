import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { registerAdminUserRoutes } from './adminUsers';
import { Refusal } from './core';

function registerClassRoutes(server) {
  server.classes = [];
  server.createClass = (overrides = {}): Schema<'ClassSummary'> => {
    const defaults = { id: randomUUID(), name: 'Class 10A', grade: 10, studentCount: 0, teacherNames: [] };
    server.classes.push({ ...defaults, ...overrides });
    return server.classes.at(-1);
  };
  const getClass = classId => server.classes.find(({ id }) => id === classId);
  const getUser = userId => server.users.find(({ id }) => id === userId);
  const toDetail = (schoolClass): Schema<'ClassDetail'> => {
    const students = server.findUsers({ classId: schoolClass.id, role: 'student' });
    const notActivatedCount = students.filter(student => student.status === 'notActivated').length;
    return {
      ...schoolClass,
      studentCount: students.length,
      notActivatedCount,
      canDelete: students.length === 0,
    };
  };

  server.route('GET', '/classes', () => ({ items: server.classes }));
  server.route('POST', '/admin/classes', ({ body }) => toDetail(server.createClass(body)));
  server.route('GET', '/admin/classes/:id', ({ params }) => {
    if (!getClass(params.id)) throw new Refusal(404, 'NOT_FOUND');
    return toDetail(getClass(params.id));
  });
  server.route('PUT', '/admin/classes/:id', ({ params, body }) =>
    toDetail(Object.assign(getClass(params.id), body)),
  );
  server.route('DELETE', '/admin/classes/:id', ({ params }) => {
    server.classes = server.classes.filter(({ id }) => id !== params.id);
  });
  server.route('PUT', '/admin/classes/:id/members/:userId', ({ params }) => {
    getUser(params.userId).classNames.push(getClass(params.id).name);
  });
  server.route('DELETE', '/admin/classes/:id/members/:userId', ({ params }) => {
    const user = getUser(params.userId);
    user.classNames = user.classNames.filter(name => name !== getClass(params.id).name);
  });
}

function registerSchoolRoutes(server) {
  server.closures = [];
  server.auditEntries = [];
  server.createAuditEntry = fields => {
    const defaults = { id: randomUUID(), actorName: 'Gao Lan', details: {}, at: server.now.toISOString() };
    server.auditEntries.push({ ...defaults, ...fields });
  };

  server.route('PUT', '/admin/school', ({ body }) => Object.assign(server.school, body));
  server.route('GET', '/admin/closures', () => ({ items: server.closures }));
  server.route('GET', '/admin/closures/affected-bookings', () => ({ totalCount: 0, items: [] }));
  server.route('POST', '/admin/closures', ({ body }): Schema<'Closure'> => {
    server.closures.push({ id: randomUUID(), ...body });
    return server.closures.at(-1);
  });
  server.route('DELETE', '/admin/closures/:id', ({ params }) => {
    server.closures = server.closures.filter(({ id }) => id !== params.id);
  });
  server.route('GET', '/admin/audit-entries', ({ query: { action, startDate = '' } }) => ({
    items: server.auditEntries.filter(entry => (!action || entry.action === action) && entry.at >= startDate),
    nextCursor: null,
  }));
}

export function registerAdminRoutes(server) {
  server.findUsers = ({ search = '', role, classId }) => {
    const className = server.classes.find(({ id }) => id === classId)?.name;
    return server.users.filter(
      user =>
        `${user.name} ${user.accountNo}`.toLowerCase().includes(search.toLowerCase()) &&
        (!role || user.role === role) &&
        (!classId || user.classNames.includes(className)),
    );
  };
  server.route('GET', '/users', ({ query }) => ({ items: server.findUsers(query), nextCursor: null }));

  registerAdminUserRoutes(server);
  registerClassRoutes(server);
  registerSchoolRoutes(server);
}
