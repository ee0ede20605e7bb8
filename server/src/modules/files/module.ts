import type { ServerModule } from '../module.ts';
import { fileRoutes } from './routes.ts';
import { purgeUnattachedFiles } from './service.ts';

export const filesModule: ServerModule = { name: 'files', routes: fileRoutes, jobs: [purgeUnattachedFiles] };
