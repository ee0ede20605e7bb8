import type { ServerModule } from '../module.ts';
import { closeDueNights } from './close-nights.ts';
import { dormManageRoutes } from './manage-routes.ts';
import { dormRoutes } from './routes.ts';

export const dormModule: ServerModule = {
  name: 'dorm',
  routes: [...dormRoutes, ...dormManageRoutes],
  jobs: [closeDueNights],
};
