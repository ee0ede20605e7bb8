import type { ServerModule } from '../module.ts';
import { cardAdminRoutes } from './admin-routes.ts';
import { purgePayCodes } from './pay-codes.ts';
import { cardRoutes } from './routes.ts';

export const cardModule: ServerModule = {
  name: 'card',
  routes: [...cardRoutes, ...cardAdminRoutes],
  jobs: [purgePayCodes],
};
