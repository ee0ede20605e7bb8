import type { ServerModule } from '../module.ts';

export const homeModule: ServerModule = { name: 'home', routes: [], jobs: [] };
