import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import type { SchoolContext } from '../../src/context.ts';
import { rooms, type Room } from '../../src/modules/bookings/tables.ts';
import { dormAssignments, dormBuildings, dormManagers, dormRooms } from '../../src/modules/dorm/tables.ts';
import { zones } from '../../src/modules/locate/tables.ts';
import { terminals } from '../../src/modules/terminals/tables.ts';
import { hashToken } from '../../src/utils/tokens.ts';
import { getDemoTerminalKey } from './credentials.ts';
import { getItem } from './random.ts';
import type { DemoCampus, DemoUsers } from './types.ts';

const BEDS_PER_ROOM = 4;
const ROOMS_PER_BUILDING = 30;
const RESIDENTS_PER_BUILDING = 114;

const ROOMS: [Room['kind'], string, string, number][] = [
  ['piano', 'P1', 'Music Building 2F', 2],
  ['piano', 'P2', 'Music Building 2F', 2],
  ['piano', 'P3', 'Music Building 3F', 2],
  ['piano', 'P4', 'Music Building 3F', 4],
  ['piano', 'P5', 'Music Building 3F', 2],
  ['lab', 'Biology Lab', 'Science Building 1F', 30],
  ['lab', 'Chemistry Lab 2', 'Science Building 2F', 24],
  ['lab', 'Physics Lab 1', 'Science Building 2F', 28],
  ['lab', 'Robotics Workshop', 'Science Building 1F', 12],
];
const MERCHANT_NAMES = ['North Canteen', 'Library Café', 'Campus Store'];
const READERS = [
  { name: 'East entrance reader', zoneName: 'Library, 2nd floor' },
  { name: 'Gate reader', zoneName: 'Main Gate' },
  { name: 'Track reader', zoneName: 'Sports Field' },
  { name: 'Lobby reader', zoneName: 'Teaching Block A' },
];

async function seedDormBuildings(
  { db, school, now }: SchoolContext,
  users: DemoUsers,
): Promise<DemoCampus['buildings']> {
  const schoolId = school.id;
  const managers = users.staff.filter(user => user.role === 'dormManager');
  const buildingRows = await db
    .insert(dormBuildings)
    .values(['Maple Hall', 'Cedar Hall'].map(name => ({ schoolId, name })))
    .returning();

  const buildings: DemoCampus['buildings'] = [];
  for (const [buildingIndex, building] of buildingRows.entries()) {
    const buildingId = building.id;
    await db
      .insert(dormManagers)
      .values(
        managers.slice(0, buildingIndex + 1).map(manager => ({ schoolId, buildingId, userId: manager.id })),
      );
    const roomNames = Array.from(
      { length: ROOMS_PER_BUILDING },
      (_, index) => `${101 + Math.floor(index / 10) * 100 + (index % 10)}`,
    );
    const roomRows = await db
      .insert(dormRooms)
      .values(roomNames.map(name => ({ schoolId, buildingId, name, bedCount: BEDS_PER_ROOM })))
      .returning();
    const residents = users.students
      .slice(buildingIndex * RESIDENTS_PER_BUILDING)
      .slice(0, RESIDENTS_PER_BUILDING);
    await db.insert(dormAssignments).values(
      residents.map((resident, index) => ({
        schoolId,
        userId: resident.id,
        dormRoomId: getItem(roomRows, Math.floor(index / BEDS_PER_ROOM)).id,
        bed: (index % BEDS_PER_ROOM) + 1,
        assignedAt: subDays(now, 120),
      })),
    );
    buildings.push({ ...building, residents });
  }
  return buildings;
}

export async function seedCampus(context: SchoolContext, users: DemoUsers): Promise<DemoCampus> {
  const { db } = context;
  const schoolId = context.school.id;
  const buildings = await seedDormBuildings(context, users);
  const roomRows = await db
    .insert(rooms)
    .values(ROOMS.map(([kind, name, location, capacity]) => ({ schoolId, kind, name, location, capacity })))
    .returning();

  const terminalPlans = [
    ...roomRows.map(room => ({
      name: `${room.name} door`,
      type: 'doorLock' as const,
      zoneName: room.location,
      roomId: room.id,
    })),
    ...buildings.map(({ id, name }) => ({
      name: `${name} entrance`,
      type: 'reader' as const,
      zoneName: name,
      dormBuildingId: id,
    })),
    ...MERCHANT_NAMES.map(name => ({
      name: `${name} till`,
      type: 'posMachine' as const,
      zoneName: name,
      merchantName: name,
    })),
    ...READERS.map(reader => ({ ...reader, type: 'reader' as const })),
  ];
  const zoneNames = [...new Set(terminalPlans.map(plan => plan.zoneName))];
  const zoneRows = await db
    .insert(zones)
    .values(zoneNames.map(name => ({ schoolId, name, building: name.replace(/( \dF|,.*)$/, '') })))
    .returning();
  const terminalRows = await db
    .insert(terminals)
    .values(
      terminalPlans.map(({ zoneName, ...plan }) => {
        const id = randomUUID();
        const zoneId = getItem(zoneRows, zoneNames.indexOf(zoneName)).id;
        return {
          ...plan,
          id,
          schoolId,
          zoneId,
          keyHash: hashToken(getDemoTerminalKey(id)),
          lastSeenAt: new Date(),
        };
      }),
    )
    .returning();

  return { rooms: roomRows, zones: zoneRows, terminals: terminalRows, buildings };
}
