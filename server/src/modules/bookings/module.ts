import type { ServerModule } from '../module.ts';
import { closeOverdueBookings } from './deadlines.ts';
import { lessonRoutes } from './lesson-routes.ts';
import { roomRoutes } from './room-routes.ts';
import { bookingRoutes } from './routes.ts';

export const bookingsModule: ServerModule = {
  name: 'bookings',
  routes: [...bookingRoutes, ...lessonRoutes, ...roomRoutes],
  jobs: [closeOverdueBookings],
};
