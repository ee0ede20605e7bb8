import type { SchoolContext } from '../../context.ts';
import { publishChange } from '../../realtime/events.ts';
import { STAFF_ROLES } from './tables.ts';

/**
 * Refreshes the staff's approvals and requests. Approvers are derived from users' status, role, classes,
 * beds and managed buildings, so call it after changing any of those.
 */
export function publishApproverChange(context: SchoolContext): void {
  publishChange(context, 'approvals', { roles: STAFF_ROLES });
  publishChange(context, 'oa', { roles: STAFF_ROLES });
}
