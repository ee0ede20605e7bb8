import type { ServerModule } from '../module.ts';
import { oaRoutes } from './routes.ts';

export const oaModule: ServerModule = { name: 'oa', routes: oaRoutes, jobs: [] };
