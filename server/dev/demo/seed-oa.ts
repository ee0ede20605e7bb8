import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { createOaRequest } from '../../src/modules/oa/create-request.ts';
import { decideOaRequest } from '../../src/modules/oa/decide-request.ts';
import type { OaRequestRow } from '../../src/modules/oa/tables.ts';
import type { User } from '../../src/modules/users/tables.ts';
import { addCalendarDays, getLocalInstant } from '../../src/utils/school-time.ts';
import { getItem } from './random.ts';
import type { DemoSchool } from './types.ts';

interface RequestPlan {
  requester: User;
  type: OaRequestRow['type'];
  reason: string;
  /** Days after today and the hour, for the start and for the end. */
  period: [number, number, number, number];
  ageHours: number;
  decisions?: { approver: User; decision: 'approved' | 'rejected'; comment?: string }[];
}

function listRequestPlans({ accounts, students }: DemoSchool): RequestPlan[] {
  const { student, classmate, teacher, dormManager, admin } = accounts;
  const approve = (approver: User, comment?: string) => ({
    approver,
    decision: 'approved' as const,
    comment,
  });
  const leavesInProgress = [2, 9, 23, 41, 58].map((index): RequestPlan => ({
    requester: getItem(students, index),
    type: 'leave',
    reason: 'Travelling to the provincial athletics meet.',
    period: [-1, 17, 1, 18 - (index % 4)],
    ageHours: 60 + index,
    decisions: [approve(teacher)],
  }));
  return [
    ...leavesInProgress,
    {
      requester: student,
      type: 'leave',
      reason:
        'National youth piano competition. I will travel with my mother and catch up on classwork online.',
      period: [7, 8, 12, 8],
      ageHours: 22,
      decisions: [approve(teacher, 'Good luck! Send me the programme.')],
    },
    {
      requester: student,
      type: 'repair',
      reason: 'The desk lamp by bed 1 flickers.',
      period: [-5, 9, -4, 17],
      ageHours: 146,
      decisions: [approve(dormManager), approve(admin, 'An electrician will come in the morning.')],
    },
    {
      requester: student,
      type: 'purchase',
      reason: 'A metronome for the practice rooms.',
      period: [-11, 9, -8, 17],
      ageHours: 290,
      decisions: [{ approver: teacher, decision: 'rejected', comment: 'The music office lends them out.' }],
    },
    {
      requester: classmate,
      type: 'leave',
      reason: 'Home for a family wedding.',
      period: [4, 17, 6, 18],
      ageHours: 2,
    },
    {
      requester: getItem(students, 13),
      type: 'purchase',
      reason: 'Sheet music for the winter concert, 12 copies.',
      period: [1, 9, 3, 17],
      ageHours: 23,
    },
    {
      requester: getItem(students, 17),
      type: 'repair',
      reason: 'The window in our room does not close.',
      period: [1, 9, 2, 17],
      ageHours: 5,
    },
    {
      requester: teacher,
      type: 'purchase',
      reason: 'Whiteboard markers and two erasers for Class 10A.',
      period: [1, 9, 5, 17],
      ageHours: 26,
    },
  ];
}

export async function seedOa(demo: DemoSchool): Promise<void> {
  const { now, school } = demo.context;
  const getInstant = (dayOffset: number, hour: number): Date =>
    getLocalInstant(addCalendarDays(demo.today, dayOffset), hour * 60, school.timezone);

  for (const { requester, type, reason, period, ageHours, decisions = [] } of listRequestPlans(demo)) {
    const [startDay, startHour, endDay, endHour] = period;
    const ageMinutes = ageHours * 60;
    const request = await createOaRequest(demo.getUserContext(requester, subMinutes(now, ageMinutes)), {
      idempotencyKey: randomUUID(),
      type,
      reason,
      startsAt: getInstant(startDay, startHour),
      endsAt: getInstant(endDay, endHour),
    });
    for (const [index, { approver, ...decision }] of decisions.entries()) {
      const decidedAt = subMinutes(now, ageMinutes - 95 * (index + 1));
      await decideOaRequest(demo.getUserContext(approver, decidedAt), request.id, decision);
    }
  }
}
