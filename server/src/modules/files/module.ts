import type { ServerModule } from '../module.ts';

export const filesModule: ServerModule = { name: 'files', routes: [], jobs: [] };
