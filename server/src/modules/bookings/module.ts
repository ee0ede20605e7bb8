import type { ServerModule } from '../module.ts';
import { bookingRoutes } from './routes.ts';

export const bookingsModule: ServerModule = { name: 'bookings', routes: bookingRoutes, jobs: [] };
