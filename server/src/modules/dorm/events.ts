import type { SchoolContext } from '../../context.ts';
import { publishChange } from '../../realtime/events.ts';
import { listClassTeacherIds } from '../classes/queries.ts';
import { STAFF_ROLES } from '../users/tables.ts';
import { listDormManagerIds } from './queries.ts';

/** Refreshes the screens of one resident and of the staff who see that resident on a roster. */
export async function publishResidentChange(context: SchoolContext, studentId: string): Promise<void> {
  const managerIds = await listDormManagerIds(context, studentId);
  const teacherIds = await listClassTeacherIds(context, studentId);
  publishChange(context, 'dorm', { userIds: [studentId, ...managerIds, ...teacherIds], roles: ['admin'] });
}

/** Refreshes every roster of the school, and the screens of `studentIds`. */
export function publishRosterChange(context: SchoolContext, studentIds: string[] = []): void {
  publishChange(context, 'dorm', { userIds: studentIds, roles: STAFF_ROLES });
}
