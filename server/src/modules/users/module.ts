import type { ServerModule } from '../module.ts';
import { userRoutes } from './routes.ts';

export const usersModule: ServerModule = { name: 'users', routes: userRoutes, jobs: [] };
