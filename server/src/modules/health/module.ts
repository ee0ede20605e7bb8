import type { ServerModule } from '../module.ts';

export const healthModule: ServerModule = { name: 'health', routes: [], jobs: [] };
