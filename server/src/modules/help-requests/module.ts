import type { ServerModule } from '../module.ts';

export const helpRequestsModule: ServerModule = { name: 'help-requests', routes: [], jobs: [] };
