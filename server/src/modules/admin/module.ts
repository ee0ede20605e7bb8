import type { ServerModule } from '../module.ts';

export const adminModule: ServerModule = { name: 'admin', routes: [], jobs: [] };
