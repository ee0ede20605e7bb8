import type { ServerModule } from '../module.ts';

export const rosterImportModule: ServerModule = { name: 'roster-import', routes: [], jobs: [] };
