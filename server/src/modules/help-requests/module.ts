import type { ServerModule } from '../module.ts';
import { helpRequestRoutes } from './routes.ts';

export const helpRequestsModule: ServerModule = {
  name: 'help-requests',
  routes: helpRequestRoutes,
  jobs: [],
};
