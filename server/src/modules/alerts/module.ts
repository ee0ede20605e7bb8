import type { ServerModule } from '../module.ts';

export const alertsModule: ServerModule = { name: 'alerts', routes: [], jobs: [] };
