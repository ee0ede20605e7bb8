import type { ServerModule } from '../module.ts';
import { purgeLocationEvents } from './detections.ts';
import { locateRoutes } from './routes.ts';
import { zoneRoutes } from './zone-routes.ts';

export const locateModule: ServerModule = {
  name: 'locate',
  routes: [...locateRoutes, ...zoneRoutes],
  jobs: [purgeLocationEvents],
};
