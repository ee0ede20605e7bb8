import type { ServerModule } from '../module.ts';
import { monitorTerminals, purgeOutages } from './outages.ts';
import { terminalRoutes } from './routes.ts';

export const terminalsModule: ServerModule = {
  name: 'terminals',
  routes: terminalRoutes,
  jobs: [monitorTerminals, purgeOutages],
};
