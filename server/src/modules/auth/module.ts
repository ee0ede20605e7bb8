import type { ServerModule } from '../module.ts';
import { authRoutes } from './routes.ts';

export const authModule: ServerModule = { name: 'auth', routes: authRoutes, jobs: [] };
