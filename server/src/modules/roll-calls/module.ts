import type { ServerModule } from '../module.ts';

export const rollCallsModule: ServerModule = { name: 'roll-calls', routes: [], jobs: [] };
