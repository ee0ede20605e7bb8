import type { ServerModule } from '../module.ts';

export const terminalEventsModule: ServerModule = { name: 'terminal-events', routes: [], jobs: [] };
