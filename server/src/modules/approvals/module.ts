import type { ServerModule } from '../module.ts';
import { approvalRoutes } from './routes.ts';

export const approvalsModule: ServerModule = { name: 'approvals', routes: approvalRoutes, jobs: [] };
