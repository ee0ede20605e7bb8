import type { ServerModule } from '../module.ts';
import { purgeNotifications } from './inbox.ts';
import { notificationRoutes } from './routes.ts';

export const notificationsModule: ServerModule = {
  name: 'notifications',
  routes: notificationRoutes,
  jobs: [purgeNotifications],
};
