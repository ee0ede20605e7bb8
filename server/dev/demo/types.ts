import type { SchoolContext, UserContext } from '../../src/context.ts';
import type { Room } from '../../src/modules/bookings/tables.ts';
import type { classes } from '../../src/modules/classes/tables.ts';
import type { dormBuildings } from '../../src/modules/dorm/tables.ts';
import type { zones } from '../../src/modules/locate/tables.ts';
import type { Terminal } from '../../src/modules/terminals/tables.ts';
import type { User } from '../../src/modules/users/tables.ts';
import type { DEMO_ACCOUNTS } from './credentials.ts';

export interface DemoUsers {
  /** `student` and `classmate` are in `teacher`'s Class 10A and live in `dormManager`'s Maple Hall. */
  accounts: Record<keyof typeof DEMO_ACCOUNTS, User>;
  students: User[];
  staff: User[];
  classes: (typeof classes.$inferSelect & { students: User[]; teachers: User[] })[];
}

export interface DemoCampus {
  rooms: Room[];
  zones: (typeof zones.$inferSelect)[];
  terminals: Terminal[];
  buildings: (typeof dormBuildings.$inferSelect & { residents: User[] })[];
}

export interface DemoSchool extends DemoUsers, DemoCampus {
  context: SchoolContext;
  today: string;
  /** Returns a context for calling a service as `user`, at `now` if given. */
  getUserContext(user: User, now?: Date): UserContext;
}
