import { millisecondsInHour } from 'date-fns/constants';
import type { Role } from '../users/tables.ts';
import type { ApproverRole, OaRequestRow } from './tables.ts';

export const MAX_REASON_LENGTH = 500;
export const MAX_DURATION_DAYS = 366;
/** Longer student leave also needs an administrator. */
const MAX_TEACHER_ONLY_LEAVE_HOURS = 72;

type Schedule = Pick<OaRequestRow, 'type' | 'startsAt' | 'endsAt'>;

/** Returns the approver role of each step, in order. */
export function getStepRoles(
  { type, startsAt, endsAt }: Schedule,
  requester: { role: Role; isResident: boolean },
): ApproverRole[] {
  if (type === 'repair') return requester.isResident ? ['dormManager', 'admin'] : ['admin'];
  if (requester.role !== 'student') return ['admin'];
  const durationHours = (endsAt.getTime() - startsAt.getTime()) / millisecondsInHour;
  return type === 'leave' && durationHours <= MAX_TEACHER_ONLY_LEAVE_HOURS
    ? ['teacher']
    : ['teacher', 'admin'];
}

/** The requester, and a teacher who filed for them, can withdraw, cancel or end a request. */
export function isOwnedBy(request: OaRequestRow, userId: string): boolean {
  return request.requesterId === userId || request.filedById === userId;
}

function isApprovedLeave({ type, status }: OaRequestRow): boolean {
  return type === 'leave' && status === 'approved';
}

export function isUpcomingLeave(request: OaRequestRow, now: Date): boolean {
  return isApprovedLeave(request) && now < request.startsAt;
}

export function isLeaveInProgress(request: OaRequestRow, now: Date): boolean {
  return isApprovedLeave(request) && request.startsAt <= now && now < request.endsAt;
}
