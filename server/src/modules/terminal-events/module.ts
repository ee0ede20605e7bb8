import type { ServerModule } from '../module.ts';
import { detectionRoutes } from './detection-routes.ts';
import { scanRoutes } from './scan-routes.ts';
import { spendRoutes } from './spend-routes.ts';

export const terminalEventsModule: ServerModule = {
  name: 'terminal-events',
  routes: [...scanRoutes, ...spendRoutes, ...detectionRoutes],
  jobs: [],
};
