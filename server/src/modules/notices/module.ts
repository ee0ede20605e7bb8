import type { ServerModule } from '../module.ts';
import { noticeRoutes } from './routes.ts';

export const noticesModule: ServerModule = { name: 'notices', routes: noticeRoutes, jobs: [] };
