import type { ServerModule } from '../module.ts';
import { rollCallRoutes } from './routes.ts';

export const rollCallsModule: ServerModule = { name: 'roll-calls', routes: rollCallRoutes, jobs: [] };
