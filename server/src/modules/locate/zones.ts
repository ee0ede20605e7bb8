import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import pg from 'pg';
import { runInTransaction, type UserContext } from '../../context.ts';
import { getOnlyRow, isConstraintViolation } from '../../db/client.ts';
import { ApiError, requireRow } from '../../http/errors.ts';
import { publishChange } from '../../realtime/events.ts';
import { recordAudit } from '../audit/service.ts';
import type { AuditDetails } from '../audit/tables.ts';
import { terminals } from '../terminals/tables.ts';
import type { Zone, ZoneInput, ZoneRestriction } from './schemas.ts';
import { zones, type ZoneRow } from './tables.ts';

/** Keeps the unpaged list bounded. */
const MAX_ZONE_COUNT = 1000;
const FOREIGN_KEY_VIOLATION = '23503';

function getRestriction({
  restricted,
  restrictedStartMinute,
  restrictedEndMinute,
}: ZoneRow): ZoneRestriction {
  if (!restricted) return { kind: 'none' };
  if (restrictedStartMinute === null || restrictedEndMinute === null) return { kind: 'always' };
  return { kind: 'daily', startMinute: restrictedStartMinute, endMinute: restrictedEndMinute };
}

function toColumns({ name, building, restriction }: ZoneInput): Omit<ZoneRow, 'id' | 'schoolId'> {
  return {
    name,
    building,
    restricted: restriction.kind !== 'none',
    restrictedStartMinute: restriction.kind === 'daily' ? restriction.startMinute : null,
    restrictedEndMinute: restriction.kind === 'daily' ? restriction.endMinute : null,
  };
}

function toAuditDetails({ building, restriction: { kind, ...period } }: ZoneInput): AuditDetails {
  return { building, restriction: kind, ...period };
}

function rethrowNameConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'zones_name_unique')) throw error;
  throw new ApiError('NAME_IN_USE', 'Another zone has this name');
}

function rethrowReferenceConflict(error: unknown): never {
  const cause = error instanceof Error ? error.cause : undefined;
  if (!(cause instanceof pg.DatabaseError && cause.code === FOREIGN_KEY_VIOLATION)) throw error;
  throw new ApiError('ZONE_IN_USE', 'A terminal, location event or alert references the zone');
}

function buildZoneCondition(context: UserContext, zoneId: string): SQL | undefined {
  return and(eq(zones.id, zoneId), eq(zones.schoolId, context.school.id));
}

async function selectZones(context: UserContext, condition: SQL | undefined): Promise<Zone[]> {
  const rows = await context.db
    .select({
      zone: zones,
      terminalCount: sql<number>`count(${terminals.id}) filter (where ${terminals.retiredAt} is null)::integer`,
      canDelete: sql<boolean>`count(${terminals.id}) = 0`,
    })
    .from(zones)
    .leftJoin(terminals, and(eq(terminals.schoolId, zones.schoolId), eq(terminals.zoneId, zones.id)))
    .where(condition)
    .groupBy(zones.id)
    .orderBy(asc(zones.name));
  return rows.map(({ zone, ...usage }) => ({
    id: zone.id,
    name: zone.name,
    building: zone.building,
    restriction: getRestriction(zone),
    ...usage,
  }));
}

export function listZones(context: UserContext): Promise<Zone[]> {
  return selectZones(context, eq(zones.schoolId, context.school.id));
}

export function createZone(outerContext: UserContext, input: ZoneInput): Promise<Zone> {
  return runInTransaction(outerContext, async context => {
    const schoolId = context.school.id;
    const limit = MAX_ZONE_COUNT;
    if ((await context.db.$count(zones, eq(zones.schoolId, schoolId))) >= limit) {
      throw new ApiError('ZONE_LIMIT_EXCEEDED', `The school already has ${limit} zones`, { limit });
    }
    const zone = getOnlyRow(
      await context.db
        .insert(zones)
        .values({ ...toColumns(input), schoolId })
        .returning()
        .catch(rethrowNameConflict),
    );
    await recordAudit(context, 'zoneCreated', zone, toAuditDetails(input));
    publishChange(context, 'admin', { roles: ['admin'] });
    return getOnlyRow(await selectZones(context, buildZoneCondition(context, zone.id)));
  });
}

export function updateZone(outerContext: UserContext, zoneId: string, input: ZoneInput): Promise<Zone> {
  return runInTransaction(outerContext, async context => {
    const condition = buildZoneCondition(context, zoneId);
    const rows = await context.db
      .update(zones)
      .set(toColumns(input))
      .where(condition)
      .returning()
      .catch(rethrowNameConflict);
    await recordAudit(context, 'zoneUpdated', requireRow(rows, 'Zone'), toAuditDetails(input));
    publishChange(context, 'admin', { roles: ['admin'] });
    return getOnlyRow(await selectZones(context, condition));
  });
}

export function deleteZone(outerContext: UserContext, zoneId: string): Promise<void> {
  return runInTransaction(outerContext, async context => {
    const rows = await context.db
      .delete(zones)
      .where(buildZoneCondition(context, zoneId))
      .returning()
      .catch(rethrowReferenceConflict);
    await recordAudit(context, 'zoneDeleted', requireRow(rows, 'Zone'));
    publishChange(context, 'admin', { roles: ['admin'] });
  });
}
