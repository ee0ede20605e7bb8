import type { ServerModule } from '../module.ts';

export const cardModule: ServerModule = { name: 'card', routes: [], jobs: [] };
