import type { ServerModule } from '../module.ts';

export const messagesModule: ServerModule = { name: 'messages', routes: [], jobs: [] };
