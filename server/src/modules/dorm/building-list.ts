import { and, count, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { matchAnyId } from '../../db/columns.ts';
import { addCalendarDays } from '../../utils/school-time.ts';
import { buildManagedBuildingCondition } from './queries.ts';
import { buildRosterSource, sumTotals } from './roster-source.ts';
import { getCurrentNight, getFirstOpenNightDate, getNight, MAX_BEDS_PER_ROOM, type Night } from './rules.ts';
import type { BuildingList, NightStatus } from './schemas.ts';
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
    select count(*)::int from dorm_assignments
    where dorm_room_id = any(array(select id from dorm_rooms where building_id = dorm_buildings.id)))`,
};

function countResidents(
  context: UserContext,
  night: Night,
  buildingIds: string[],
): Promise<{ buildingId: string; status: NightStatus; count: number }[]> {
  const roster = buildRosterSource(context, night);
  return context.db
    .select({ buildingId: roster.buildingId, status: roster.status, count: count() })
    .from(roster)
    .where(matchAnyId(roster.buildingId, buildingIds))
    .groupBy(roster.buildingId, roster.status);
}

/** Lists a dorm manager's buildings, or all for an administrator, with occupancy and totals. */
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
  const lastNight = getNight(addCalendarDays(night.date, -1), school.timezone);
  const buildingIds = buildings.map(building => building.id);
  const tonightCounts = await countResidents(context, night, buildingIds);
  const lastNightCounts =
    context.now < night.opensAt ? await countResidents(context, lastNight, buildingIds) : [];

  return {
    date: night.date,
    opensAt: night.opensAt,
    closesAt: night.closesAt,
    lastNight: { date: lastNight.date, opensAt: lastNight.opensAt, closesAt: lastNight.closesAt },
    earliestStartDate: getFirstOpenNightDate(context),
    maxBedsPerRoom: MAX_BEDS_PER_ROOM,
    items: buildings.map(building => {
      const isInBuilding = (row: { buildingId: string }): boolean => row.buildingId === building.id;
      const lastNightTotals = sumTotals(lastNightCounts.filter(isInBuilding));
      const hadCheckIn = lastNightTotals.checkedIn + lastNightTotals.absent > 0;
      return {
        ...building,
        totals: sumTotals(tonightCounts.filter(isInBuilding)),
        lastNightTotals: hadCheckIn ? lastNightTotals : null,
      };
    }),
  };
}
