import { subHours, subMinutes } from 'date-fns';
import { createLookup } from '../../src/modules/locate/lookups.ts';
import { locationEvents } from '../../src/modules/locate/tables.ts';
import { createZone } from '../../src/modules/locate/zones.ts';
import { getItem, getSeededInteger } from './random.ts';
import type { DemoSchool } from './types.ts';

const DEMO_ACCOUNT_MINUTES_AGO = [14, 95, 170, 260, 1180, 1400, 1560, 1690, 2750, 2980];
const NEVER_DETECTED_INTERVAL = 17;
const TERMINAL_NAMES = [
  'East entrance reader',
  'Lobby reader',
  'North Canteen till',
  'Gate reader',
  'Track reader',
  'Maple Hall entrance',
];

async function seedDetections({ context, accounts, students, terminals }: DemoSchool): Promise<void> {
  const route = TERMINAL_NAMES.flatMap(name => terminals.filter(terminal => terminal.name === name));
  const buildEvent = (userId: string, routeIndex: number, minutesAgo: number) => {
    const { id: terminalId, zoneId } = getItem(route, routeIndex);
    return {
      schoolId: context.school.id,
      userId,
      terminalId,
      zoneId,
      at: subMinutes(context.now, minutesAgo),
    };
  };

  const events = students.flatMap((student, studentIndex) => {
    if (student.id === accounts.student.id || student.id === accounts.classmate.id) {
      return DEMO_ACCOUNT_MINUTES_AGO.map((minutesAgo, index) => buildEvent(student.id, index, minutesAgo));
    }
    if (studentIndex % NEVER_DETECTED_INTERVAL === 0) return [];
    return [buildEvent(student.id, studentIndex, 3 + getSeededInteger(student.accountNo, 200))];
  });
  await context.db.insert(locationEvents).values(events).onConflictDoNothing();
}

export async function seedLocate(demo: DemoSchool): Promise<void> {
  const { student, teacher, admin } = demo.accounts;
  const getPastContext = (user: typeof admin, hoursAgo: number) =>
    demo.getUserContext(user, subHours(demo.context.now, hoursAgo));

  await seedDetections(demo);
  await createLookup(getPastContext(teacher, 26), { userId: student.id, reason: 'missingFromClass' });
  await createLookup(getPastContext(admin, 216), { userId: student.id, reason: 'emergency' });
  await createZone(getPastContext(admin, 120), {
    name: 'Science Building roof',
    building: 'Science Building',
    restriction: { kind: 'always' },
  });
  await createZone(getPastContext(admin, 119), {
    name: 'Swimming pool',
    building: 'Sports Centre',
    restriction: { kind: 'daily', startMinute: 21 * 60, endMinute: 6 * 60 },
  });
}
