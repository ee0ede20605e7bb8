import type { ServerModule } from '../module.ts';
import { homeRoutes } from './routes.ts';

export const homeModule: ServerModule = { name: 'home', routes: homeRoutes, jobs: [] };
