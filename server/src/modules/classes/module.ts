import type { ServerModule } from '../module.ts';
import { classRoutes } from './routes.ts';

export const classesModule: ServerModule = { name: 'classes', routes: classRoutes, jobs: [] };
