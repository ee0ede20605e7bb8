import { adminModule } from './admin/module.ts';
import { alertsModule } from './alerts/module.ts';
import { approvalsModule } from './approvals/module.ts';
import { authModule } from './auth/module.ts';
import { bookingsModule } from './bookings/module.ts';
import { cardModule } from './card/module.ts';
import { classesModule } from './classes/module.ts';
import { dormModule } from './dorm/module.ts';
import { filesModule } from './files/module.ts';
import { healthModule } from './health/module.ts';
import { helpRequestsModule } from './help-requests/module.ts';
import { homeModule } from './home/module.ts';
import { locateModule } from './locate/module.ts';
import { messagesModule } from './messages/module.ts';
import { noticesModule } from './notices/module.ts';
import { notificationsModule } from './notifications/module.ts';
import { oaModule } from './oa/module.ts';
import { rollCallsModule } from './roll-calls/module.ts';
import { rosterImportModule } from './roster-import/module.ts';
import { terminalEventsModule } from './terminal-events/module.ts';
import { terminalsModule } from './terminals/module.ts';
import { usersModule } from './users/module.ts';
import type { ServerModule } from './module.ts';

/** Routes are matched, and jobs run, in this order. */
export const modules: ServerModule[] = [
  authModule,
  usersModule,
  classesModule,
  notificationsModule,
  filesModule,
  alertsModule,
  terminalsModule,
  bookingsModule,
  cardModule,
  dormModule,
  healthModule,
  noticesModule,
  messagesModule,
  oaModule,
  locateModule,
  helpRequestsModule,
  homeModule,
  approvalsModule,
  adminModule,
  rosterImportModule,
  terminalEventsModule,
  rollCallsModule,
];
