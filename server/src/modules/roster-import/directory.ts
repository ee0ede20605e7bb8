import { eq, sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { cards, retiredCardNumbers } from '../card/tables.ts';
import { classes, classMembers } from '../classes/tables.ts';
import { dormAssignments, dormBuildings, dormRooms } from '../dorm/tables.ts';
import { users, type Role, type User } from '../users/tables.ts';
import { iterateBatches } from './batches.ts';
import { foldName } from './cell-values.ts';

export interface Bed {
  buildingName: string;
  roomName: string;
  bed: number;
}

/** Everything about a user that an import can set. */
export interface UserState {
  accountNo: string;
  name: string;
  role: Role;
  phone: string | null;
  /** Sorted. */
  classNames: string[];
  bed: Bed | null;
  cardNo: string | null;
}

export type ExistingUser = UserState & Pick<User, 'id' | 'status'>;

/** Gives every variant of a name the spelling that the school stores, or else the first one in the file. */
export class NameIndex {
  private readonly storedNames = new Set<string>();
  private readonly spellings = new Map<string, string>();

  addStored(name: string): void {
    this.storedNames.add(name);
    this.resolve(name);
  }

  findStored(name: string): string | undefined {
    if (this.storedNames.has(name)) return name;
    const spelling = this.spellings.get(foldName(name));
    return spelling !== undefined && this.storedNames.has(spelling) ? spelling : undefined;
  }

  resolve(name: string): string {
    const key = foldName(name);
    const spelling = this.spellings.get(key) ?? name;
    this.spellings.set(key, spelling);
    return this.storedNames.has(name) ? name : spelling;
  }
}

/** The school's current users, classes and dorm rooms, for one comparison with a file. */
export class Directory {
  readonly retiredCardNos = new Set<string>();
  readonly users = new Map<string, ExistingUser>();
  readonly classGrades = new Map<string, number>();
  readonly accountNos = new NameIndex();
  readonly classNames = new NameIndex();
  readonly buildingNames = new NameIndex();
  private readonly roomNamesByBuilding = new Map<string, NameIndex>();

  getRoomNames(buildingName: string): NameIndex {
    const roomNames = this.roomNamesByBuilding.get(buildingName) ?? new NameIndex();
    this.roomNamesByBuilding.set(buildingName, roomNames);
    return roomNames;
  }
}

/** Separate queries, because a join's plan is poor until PostgreSQL has analysed a large import. */
async function listUsers({ db, school }: SchoolContext): Promise<ExistingUser[]> {
  const memberships = await db
    .select({ userId: classMembers.userId, classNames: sql<string[]>`array_agg(${classes.name})` })
    .from(classMembers)
    .innerJoin(classes, eq(classes.id, classMembers.classId))
    .where(eq(classMembers.schoolId, school.id))
    .groupBy(classMembers.userId);
  const assignments = await db
    .select({
      userId: dormAssignments.userId,
      buildingName: dormBuildings.name,
      roomName: dormRooms.name,
      bed: dormAssignments.bed,
    })
    .from(dormAssignments)
    .innerJoin(dormRooms, eq(dormRooms.id, dormAssignments.dormRoomId))
    .innerJoin(dormBuildings, eq(dormBuildings.id, dormRooms.buildingId))
    .where(eq(dormAssignments.schoolId, school.id));
  const cardRows = await db
    .select({ userId: cards.userId, cardNo: cards.cardNo })
    .from(cards)
    .where(eq(cards.schoolId, school.id));
  const { id, accountNo, name, role, phone, status } = users;
  const userRows = await db
    .select({ id, accountNo, name, role, phone, status })
    .from(users)
    .where(eq(users.schoolId, school.id))
    .orderBy(accountNo);

  const classNames = new Map(memberships.map(row => [row.userId, row.classNames.sort()]));
  const beds = new Map(assignments.map(({ userId, ...bed }) => [userId, bed]));
  const cardNos = new Map(cardRows.map(row => [row.userId, row.cardNo]));
  return userRows.map(user =>
    Object.assign(user, {
      classNames: classNames.get(user.id) ?? [],
      bed: beds.get(user.id) ?? null,
      cardNo: cardNos.get(user.id) ?? null,
    }),
  );
}

export async function loadDirectory(context: SchoolContext): Promise<Directory> {
  const { db, school } = context;
  const directory = new Directory();

  for await (const batch of iterateBatches(await listUsers(context))) {
    for (const user of batch) {
      directory.users.set(user.accountNo, user);
      directory.accountNos.addStored(user.accountNo);
    }
  }

  const classRows = await db
    .select()
    .from(classes)
    .where(eq(classes.schoolId, school.id))
    .orderBy(classes.name);
  for (const { name, grade } of classRows) {
    directory.classGrades.set(name, grade);
    directory.classNames.addStored(name);
  }

  const roomRows = await db
    .select({ buildingName: dormBuildings.name, roomName: dormRooms.name })
    .from(dormBuildings)
    .leftJoin(dormRooms, eq(dormRooms.buildingId, dormBuildings.id))
    .where(eq(dormBuildings.schoolId, school.id))
    .orderBy(dormBuildings.name, dormRooms.name);
  for (const { buildingName, roomName } of roomRows) {
    directory.buildingNames.addStored(buildingName);
    if (roomName !== null) directory.getRoomNames(buildingName).addStored(roomName);
  }

  const retiredRows = await db
    .select()
    .from(retiredCardNumbers)
    .where(eq(retiredCardNumbers.schoolId, school.id));
  for (const { cardNo } of retiredRows) directory.retiredCardNos.add(cardNo);
  return directory;
}
