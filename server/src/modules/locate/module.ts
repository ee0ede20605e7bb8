import type { ServerModule } from '../module.ts';

export const locateModule: ServerModule = { name: 'locate', routes: [], jobs: [] };
