import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { Refusal } from './core';

const GROUPS = ['added', 'changed', 'removedFromClass', 'unchanged', 'errors'];

export function buildPreviewUser(overrides = {}): Schema<'RosterPreviewUser'> {
  const identity = { accountNo: 'S1', name: 'Chen Yu', role: 'student', classNames: ['10A'] };
  return {
    sheetName: null,
    rowNumber: 2,
    ...identity,
    removedClassNames: [],
    changes: [],
    note: null,
    ...overrides,
  };
}

/** Parses no file: `server.roster` holds what the next upload is found to contain. */
export function registerRosterImportRoutes(server) {
  const imports = new Map();
  server.roster = {
    encoding: 'utf-8',
    added: [buildPreviewUser()],
    changed: [],
    removedFromClass: [],
    unchanged: [],
    errors: [],
  };

  server.createRosterImport = (overrides = {}): Schema<'RosterImport'> => {
    const counts = Object.fromEntries(GROUPS.map(group => [group, server.roster[group].length]));
    const rosterImport = {
      id: randomUUID(),
      fileName: 'roster.csv',
      status: 'previewed',
      progress: 0,
      summary: { ...counts, newClasses: 0, regradedClasses: 0, newDormRooms: 0, ignoredHeaders: [] },
      canApply: counts.errors === 0 && counts.added + counts.changed > 0,
      appliedAt: null,
      hasIssuedCodes: false,
      ...overrides,
    };
    imports.set(rosterImport.id, rosterImport);
    return rosterImport;
  };

  const buildPage = group => ({ items: server.roster[group], nextCursor: null });
  const updateImport = (id, values) => Object.assign(imports.get(id), values);

  server.route('GET', '/roster-imports', (): Schema<'RosterImportOverview'> => ({
    maxFileBytes: 10 * 1024 * 1024,
    maxRowCount: 50_000,
    recentImports: [...imports.values()].filter(rosterImport => rosterImport.appliedAt),
  }));
  server.route('POST', '/roster-imports', ({ query }) => {
    if (query.encoding !== server.roster.encoding) throw new Refusal(422, 'ROSTER_ENCODING_INVALID');
    return server.createRosterImport({ fileName: query.name });
  });
  server.route('GET', '/roster-imports/:id', ({ params }) => imports.get(params.id));
  server.route('GET', '/roster-imports/template', () => 'template');
  server.route('GET', '/roster-imports/:id/users', ({ query }) => buildPage(query.group));
  server.route('GET', '/roster-imports/:id/errors', () => buildPage('errors'));
  server.route('POST', '/roster-imports/:id/preview', () => server.createRosterImport());
  server.route('POST', '/roster-imports/:id/apply', ({ params }) =>
    updateImport(params.id, {
      status: 'applied',
      progress: 1,
      canApply: false,
      appliedAt: server.now.toISOString(),
    }),
  );
  server.route('POST', '/roster-imports/:id/activation-codes', ({ params }) =>
    updateImport(params.id, { hasIssuedCodes: true }),
  );
}
