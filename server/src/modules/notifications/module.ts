import type { ServerModule } from '../module.ts';

export const notificationsModule: ServerModule = { name: 'notifications', routes: [], jobs: [] };
