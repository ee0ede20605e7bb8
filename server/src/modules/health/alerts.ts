import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import {
  findAlertDetails,
  openAlert,
  resolveAlertBySubject,
  updateAlertDetails,
  type Coordinates,
} from '../alerts/service.ts';
import { listAdminIds } from '../users/queries.ts';
import { listOwnTeacherIds } from './queries.ts';
import { getFlagLevel, isMoreSevere } from './rules.ts';
import type { HealthCheckIn } from './schemas.ts';
import { healthCheckIns, type FlagLevel } from './tables.ts';

type Position = Coordinates | null | undefined;

async function listRecipientIds(context: UserContext): Promise<string[]> {
  const teacherIds = await listOwnTeacherIds(context);
  if (teacherIds.length > 0) return teacherIds;
  return (await listAdminIds(context)).filter(adminId => adminId !== context.actor.id);
}

async function openHealthAlert(
  context: UserContext,
  checkIn: HealthCheckIn,
  level: FlagLevel,
  position: Position,
): Promise<void> {
  if (level === 'fever') {
    await resolveAlertBySubject(context, { kind: 'symptoms', subjectId: checkIn.id }, 'superseded');
  }
  await openAlert(context, {
    kind: level,
    subjectId: checkIn.id,
    subjectUserId: context.actor.id,
    recipientIds: await listRecipientIds(context),
    details: { date: checkIn.date, temperatureCelsius: checkIn.tempC, symptoms: checkIn.symptoms },
    position,
  });
  await context.db
    .update(healthCheckIns)
    .set({ alertedLevel: level })
    .where(eq(healthCheckIns.id, checkIn.id));
}

/** A resubmission of the reading that the alert already shows is not an edit. */
async function recordEditOnAlert(
  context: UserContext,
  checkIn: HealthCheckIn,
  kind: FlagLevel,
  position: Position,
): Promise<void> {
  const alertKey = { kind, subjectId: checkIn.id };
  const details = await findAlertDetails(context, alertKey);
  if (!details) return;

  const { temperatureCelsius, symptoms } = details.latestEdit ?? details;
  const reading = { temperatureCelsius: checkIn.tempC, symptoms: checkIn.symptoms };
  const latestEdit = { ...reading, flagged: checkIn.flagged, editedAt: context.now };
  const isEdited = !isDeepStrictEqual(reading, { temperatureCelsius, symptoms });
  await updateAlertDetails(context, { ...alertKey, position, details: isEdited ? { latestEdit } : {} });
}

/** Opens an alert for a first flag and for symptoms that become a fever. Any other edit is added to the alert. */
export async function updateHealthAlert(
  context: UserContext,
  checkIn: HealthCheckIn & { alertedLevel: FlagLevel | null },
  position: Position,
): Promise<void> {
  const level = getFlagLevel(checkIn);
  if (level && isMoreSevere(level, checkIn.alertedLevel)) {
    await openHealthAlert(context, checkIn, level, position);
  } else if (checkIn.alertedLevel) {
    await recordEditOnAlert(context, checkIn, checkIn.alertedLevel, position);
  }
}
