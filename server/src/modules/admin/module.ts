import type { ServerModule } from '../module.ts';
import { adminClassRoutes } from './class-routes.ts';
import { adminNoShowRoutes } from './no-show-routes.ts';
import { adminSchoolRoutes } from './school-routes.ts';
import { adminUserRoutes } from './user-routes.ts';

export const adminModule: ServerModule = {
  name: 'admin',
  routes: [...adminUserRoutes, ...adminNoShowRoutes, ...adminClassRoutes, ...adminSchoolRoutes],
  jobs: [],
};
