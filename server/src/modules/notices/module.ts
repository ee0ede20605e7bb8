import type { ServerModule } from '../module.ts';

export const noticesModule: ServerModule = { name: 'notices', routes: [], jobs: [] };
