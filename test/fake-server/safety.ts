import { registerAlertRoutes } from './alerts';
import { registerNotificationRoutes } from './notifications';
import { registerRollCallRoutes } from './rollCalls';

export function registerSafetyRoutes(server) {
  registerNotificationRoutes(server);
  registerAlertRoutes(server);
  registerRollCallRoutes(server);
}
