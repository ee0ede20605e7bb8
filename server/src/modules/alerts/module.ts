import type { ServerModule } from '../module.ts';
import { escalateAlerts, purgeAlertPositions } from './jobs.ts';
import { alertRoutes } from './routes.ts';

export const alertsModule: ServerModule = {
  name: 'alerts',
  routes: alertRoutes,
  jobs: [escalateAlerts, purgeAlertPositions],
};
