import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';

export function registerAdminRoutes(server) {
  server.classes = [];
  server.createClass = (overrides = {}): Schema<'ClassSummary'> => {
    const defaults = { id: randomUUID(), name: 'Class 10A', grade: 10, studentCount: 0, teacherNames: [] };
    server.classes.push({ ...defaults, ...overrides });
    return server.classes.at(-1);
  };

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
  server.route('GET', '/classes', () => ({ items: server.classes }));
}
