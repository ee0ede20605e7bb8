import { millisecondsInDay } from 'date-fns/constants';
import type { UserContext } from '../../context.ts';
import { ApiError, createFieldError } from '../../http/errors.ts';
import { listClassTeacherIds } from '../classes/queries.ts';
import { findBed } from '../dorm/queries.ts';
import { countCoveredNights } from '../dorm/rules.ts';
import { getUserSummary } from '../users/queries.ts';
import { listApprovers } from './queries.ts';
import { getStepRoles, MAX_DURATION_DAYS, MAX_REASON_LENGTH } from './rules.ts';
import type { ApprovalPlan, ApprovalPlanQuery } from './schemas.ts';
import type { ApproverRole } from './tables.ts';

function assertValidPeriod({ startsAt, endsAt }: ApprovalPlanQuery): void {
  const durationMs = endsAt.getTime() - startsAt.getTime();
  if (durationMs <= 0) throw createFieldError('endsAt', 'Expected a time after startsAt');
  if (durationMs > MAX_DURATION_DAYS * millisecondsInDay) {
    throw new ApiError('OA_PERIOD_TOO_LONG', `endsAt is more than ${MAX_DURATION_DAYS} days after startsAt`, {
      limit: MAX_DURATION_DAYS,
    });
  }
}

async function assertCanFileFor(context: UserContext, studentId: string, type: string): Promise<void> {
  const student = await getUserSummary(context, studentId);
  const teacherIds = await listClassTeacherIds(context, studentId);
  if (student.role !== 'student' || !teacherIds.includes(context.actor.id)) {
    throw new ApiError('FORBIDDEN', "studentId is not a student of the caller's classes");
  }
  if (type !== 'leave') throw createFieldError('type', 'Expected leave when studentId is set');
}

/** Validates a request, and returns the role of each step along with who could decide it now. */
export async function planApproval(
  context: UserContext,
  query: ApprovalPlanQuery,
): Promise<{ stepRoles: ApproverRole[]; plan: ApprovalPlan }> {
  const { actor, school } = context;
  const { type, startsAt, endsAt, studentId } = query;
  assertValidPeriod(query);
  if (studentId) await assertCanFileFor(context, studentId, type);

  const requesterId = studentId ?? actor.id;
  const isResident = (await findBed(context, requesterId)) !== undefined;
  const stepRoles = getStepRoles(query, { role: studentId ? 'student' : actor.role, isResident });
  const steps: ApprovalPlan['steps'] = [];
  for (const stepRole of stepRoles) {
    const isFilingStep = studentId !== undefined && stepRole === 'teacher';
    const approvers = isFilingStep
      ? [{ name: actor.name, role: stepRole }]
      : await listApprovers(context, requesterId, stepRole);
    steps.push({
      approverRole: approvers[0]?.role ?? 'admin',
      approverNames: approvers.map(user => user.name),
    });
  }
  const plan = {
    steps,
    dormNightCount:
      type === 'leave' && isResident ? countCoveredNights(startsAt, endsAt, school.timezone) : 0,
    maxReasonLength: MAX_REASON_LENGTH,
    canSubmit: steps.every(step => step.approverNames.length > 0),
  };
  return { stepRoles, plan };
}
