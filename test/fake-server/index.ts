import { registerAccountRoutes } from './account';
import { registerAdminRoutes } from './admin';
import { registerApprovalsRoutes } from './approvals';
import { registerBookingsRoutes } from './bookings';
import { registerCardRoutes } from './card';
import { registerDormRoutes } from './dorm';
import { registerHealthRoutes } from './health';
import { registerHomeRoutes } from './home';
import { registerLocateRoutes } from './locate';
import { registerMessagesRoutes } from './messages';
import { registerOaRoutes } from './oa';
import { registerRosterImportRoutes } from './rosterImport';
import { registerSafetyRoutes } from './safety';
import { registerTerminalsRoutes } from './terminals';
import { registerAuthRoutes } from './auth';
import { createServerCore } from './core';

/** An in-memory API that implements only the rules that the app's tests need. */
export function createFakeServer(options = {}) {
  const server = createServerCore(options);
  registerAuthRoutes(server);
  registerAccountRoutes(server);
  registerAdminRoutes(server);
  registerApprovalsRoutes(server);
  registerBookingsRoutes(server);
  registerCardRoutes(server);
  registerDormRoutes(server);
  registerHealthRoutes(server);
  registerHomeRoutes(server);
  registerLocateRoutes(server);
  registerMessagesRoutes(server);
  registerOaRoutes(server);
  registerRosterImportRoutes(server);
  registerSafetyRoutes(server);
  registerTerminalsRoutes(server);
  return server;
}
