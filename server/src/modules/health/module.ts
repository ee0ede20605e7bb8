import type { ServerModule } from '../module.ts';
import { purgeHealthCoordinates } from './jobs.ts';
import { healthRoutes } from './routes.ts';

export const healthModule: ServerModule = {
  name: 'health',
  routes: healthRoutes,
  jobs: [purgeHealthCoordinates],
};
