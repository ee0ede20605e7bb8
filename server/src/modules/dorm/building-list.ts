import { and, count, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { buildManagedBuildingCondition } from './queries.ts';
import { buildRosterSource, sumTotals } from './roster-source.ts';
import { getCurrentNight, getFirstOpenNightDate, MAX_BEDS_PER_ROOM } from './rules.ts';
import type { BuildingList } from './schemas.ts';
import { dormBuildings } from './tables.ts';

// Written with literal names because Drizzle drops table names in a single-table select list.
const buildingColumns = {
  id: dormBuildings.id,
  name: dormBuildings.name,
  checkInStartDate: dormBuildings.checkInStartDate,
  managers: sql<{ id: string; name: string }[]>`(
    select coalesce(json_agg(json_build_object('id', users.id, 'name', users.name) order by users.name), '[]')
    from dorm_managers join users on users.id = dorm_managers.user_id
    where building_id = dorm_buildings.id and users.role = 'dormManager' and users.status = 'active')`,
  roomCount: sql<number>`(select count(*)::int from dorm_rooms where building_id = dorm_buildings.id)`,
  bedCount: sql<number>`(
    select coalesce(sum(bed_count), 0)::int from dorm_rooms where building_id = dorm_buildings.id)`,
  residentCount: sql<number>`(
    select count(*)::int from dorm_assignments join dorm_rooms on dorm_rooms.id = dorm_assignments.dorm_room_id
    where building_id = dorm_buildings.id)`,
};

/** Lists a dorm manager's buildings, or all for an administrator, with occupancy and tonight's totals. */
export async function listDormBuildings(context: UserContext): Promise<BuildingList> {
  const { db, actor, school } = context;
  const buildings = await db
    .select(buildingColumns)
    .from(dormBuildings)
    .where(
      and(
        eq(dormBuildings.schoolId, school.id),
        actor.role === 'admin' ? undefined : buildManagedBuildingCondition(dormBuildings.id, actor.id),
      ),
    )
    .orderBy(dormBuildings.name);

  const night = getCurrentNight(context);
  const roster = buildRosterSource(context, night);
  const statusCounts = await db
    .select({ buildingId: roster.buildingId, status: roster.status, count: count() })
    .from(roster)
    .where(
      matchAnyId(
        roster.buildingId,
        buildings.map(building => building.id),
      ),
    )
    .groupBy(roster.buildingId, roster.status);

  return {
    date: night.date,
    opensAt: night.opensAt,
    closesAt: night.closesAt,
    earliestStartDate: getFirstOpenNightDate(context),
    maxBedsPerRoom: MAX_BEDS_PER_ROOM,
    items: buildings.map(building => ({
      ...building,
      totals: sumTotals(statusCounts.filter(row => row.buildingId === building.id)),
    })),
  };
}
