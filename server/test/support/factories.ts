import { randomUUID } from 'node:crypto';
import { getDemoTerminalKey } from '../../dev/demo/credentials.ts';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import { rooms } from '../../src/modules/bookings/tables.ts';
import { classes, classMembers } from '../../src/modules/classes/tables.ts';
import { dormAssignments, dormBuildings, dormManagers, dormRooms } from '../../src/modules/dorm/tables.ts';
import { zones } from '../../src/modules/locate/tables.ts';
import { schools } from '../../src/modules/schools/tables.ts';
import { terminals } from '../../src/modules/terminals/tables.ts';
import { users } from '../../src/modules/users/tables.ts';
import { hashToken } from '../../src/utils/tokens.ts';

export const TEST_PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(TEST_PASSWORD);
const TERM_START = new Date('2026-09-01T00:00:00Z');

const generateSuffix = () => randomUUID().slice(0, 8).toUpperCase();

async function insertRow(db, table, values) {
  const [row] = await db.insert(table).values(values).returning();
  return row;
}

export function insertSchool(db, overrides = {}) {
  const defaults = {
    code: `S${generateSuffix()}`,
    name: 'Hillside School',
    timezone: 'Asia/Shanghai',
    currency: 'CNY',
  };
  return insertRow(db, schools, { ...defaults, ...overrides });
}

/** Returns functions that insert rows of one school. Each takes column overrides. */
export function createFactories(db, schoolId) {
  const insert = (table, values) => insertRow(db, table, { schoolId, ...values });
  const createZone = (overrides = {}) =>
    insert(zones, { name: `Zone ${generateSuffix()}`, building: 'Main', ...overrides });

  return {
    insert,
    createZone,

    createUser(role = 'student', overrides = {}) {
      const accountNo = generateSuffix();
      return insert(users, {
        role,
        accountNo,
        name: `User ${accountNo}`,
        passwordHash,
        createdAt: TERM_START,
        ...overrides,
      });
    },

    async createClass(members = [], overrides = {}) {
      const row = await insert(classes, { name: `Class ${generateSuffix()}`, grade: 10, ...overrides });
      for (const member of members) await insert(classMembers, { classId: row.id, userId: member.id });
      return row;
    },

    createRoom(overrides = {}) {
      return insert(rooms, {
        kind: 'piano',
        name: `P${generateSuffix()}`,
        location: 'Music Building 2F',
        capacity: 2,
        ...overrides,
      });
    },

    /** The terminal starts online. */
    async createTerminal(overrides = {}) {
      const id = randomUUID();
      const key = getDemoTerminalKey(id);
      const zoneId = overrides.zoneId ?? (await createZone()).id;
      const defaults = {
        id,
        zoneId,
        name: `Terminal ${generateSuffix()}`,
        type: 'doorLock',
        lastSeenAt: new Date(),
      };
      return { ...(await insert(terminals, { ...defaults, keyHash: hashToken(key), ...overrides })), key };
    },

    /** One building with one room, in which `residents` occupy beds 1, 2, and so on. */
    async createDorm({ residents = [], managers = [], ...overrides } = {}) {
      const building = await insert(dormBuildings, { name: `Hall ${generateSuffix()}`, ...overrides });
      const room = await insert(dormRooms, {
        buildingId: building.id,
        name: '304',
        bedCount: Math.max(4, residents.length),
      });
      for (const manager of managers)
        await insert(dormManagers, { buildingId: building.id, userId: manager.id });
      for (const [index, resident] of residents.entries()) {
        await insert(dormAssignments, {
          userId: resident.id,
          dormRoomId: room.id,
          bed: index + 1,
          assignedAt: TERM_START,
        });
      }
      return { building, room };
    },
  };
}
