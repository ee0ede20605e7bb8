import type { ServerModule } from '../module.ts';
import { messageRoutes } from './routes.ts';

export const messagesModule: ServerModule = { name: 'messages', routes: messageRoutes, jobs: [] };
