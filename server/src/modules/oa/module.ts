import type { ServerModule } from '../module.ts';

export const oaModule: ServerModule = { name: 'oa', routes: [], jobs: [] };
