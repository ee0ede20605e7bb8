import type { ServerModule } from '../module.ts';

export const terminalsModule: ServerModule = { name: 'terminals', routes: [], jobs: [] };
