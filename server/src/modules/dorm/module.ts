import type { ServerModule } from '../module.ts';

export const dormModule: ServerModule = { name: 'dorm', routes: [], jobs: [] };
