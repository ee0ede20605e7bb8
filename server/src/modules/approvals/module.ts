import type { ServerModule } from '../module.ts';

export const approvalsModule: ServerModule = { name: 'approvals', routes: [], jobs: [] };
