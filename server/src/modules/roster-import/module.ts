import type { ServerModule } from '../module.ts';
import { purgeExpiredImports } from './jobs.ts';
import { rosterImportRoutes } from './routes.ts';

export const rosterImportModule: ServerModule = {
  name: 'roster-import',
  routes: rosterImportRoutes,
  jobs: [purgeExpiredImports],
};
