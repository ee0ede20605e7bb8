import type { TFunction } from 'i18next';
import type { Schema } from '../../types/api';
import type { Formatters } from '../../utils/formatters';
import type { TimelineStep } from '../common';

interface StepInput {
  booking: Schema<'Booking'>;
  t: TFunction;
  formatters: Formatters;
}

function needsApproval({ room, isLesson }: Schema<'Booking'>): boolean {
  return room.kind === 'lab' && !isLesson;
}

function buildApprovalStep({ booking, t, formatters }: StepInput): TimelineStep | null {
  const { status, approverName: name, comment, decidedAt, startsAt } = booking;
  if (status === 'pending') {
    const subtitle = t('bookings.steps.decideBy', { time: formatters.formatDateTime(startsAt) });
    return { state: 'waiting', title: t('bookings.steps.waiting'), subtitle };
  }
  if (name && decidedAt) {
    const details = { comment, subtitle: formatters.formatDateTime(decidedAt) };
    return status === 'rejected'
      ? { ...details, state: 'failed', title: t('bookings.steps.rejected', { name }) }
      : { ...details, state: 'done', title: t('bookings.steps.approved', { name }) };
  }
  if (status !== 'rejected') return null;
  return { state: 'failed', title: t('bookings.steps.expired'), subtitle: t('bookings.steps.expiredHint') };
}

function buildCheckInStep({ booking, t, formatters }: StepInput): TimelineStep | null {
  const { status, checkedInAt, checkedInByName: name, checkInOpensAt, checkInClosesAt } = booking;
  if (checkedInAt) {
    const title = name ? t('bookings.steps.checkedInBy', { name }) : t('bookings.statuses.checkedIn');
    return { state: 'done', title, subtitle: formatters.formatTime(checkedInAt) };
  }
  if (status === 'noShow') {
    const subtitle = t('bookings.steps.missedHint', { time: formatters.formatTime(checkInClosesAt) });
    return { state: 'failed', title: t('bookings.steps.missed'), subtitle };
  }
  if (status !== 'pending' && status !== 'confirmed') return null;
  const period = formatters.formatTimeRange(checkInOpensAt, checkInClosesAt);
  return {
    state: status === 'confirmed' ? 'current' : 'upcoming',
    title: t('bookings.steps.checkIn'),
    subtitle:
      booking.terminalStatus === 'none'
        ? t('bookings.steps.withStaff', { period })
        : t('bookings.steps.atTerminal', { period }),
  };
}

function buildFinalStep({ booking, t, formatters }: StepInput): TimelineStep | null {
  const { status, cancelReason, completedAt, endsAt } = booking;
  if (status === 'rejected' || status === 'noShow') return null;
  if (status === 'cancelled') {
    const subtitle =
      cancelReason && cancelReason !== 'holder' ? t(`bookings.cancelReasons.${cancelReason}`) : undefined;
    return { state: 'skipped', title: t('bookings.statuses.cancelled'), subtitle };
  }
  const subtitle = formatters.formatTime(completedAt ?? endsAt);
  if (status === 'completed') {
    return {
      state: 'done',
      title: completedAt ? t('bookings.steps.endedEarly') : t('bookings.steps.finished'),
      subtitle,
    };
  }
  return {
    state: status === 'checkedIn' ? 'current' : 'upcoming',
    title: t('bookings.steps.finish'),
    subtitle,
  };
}

/** Returns the booking's past and remaining steps, in order. */
export function buildBookingSteps(input: StepInput): TimelineStep[] {
  const { booking, t, formatters } = input;
  const firstStep: TimelineStep = {
    state: 'done',
    title: needsApproval(booking) ? t('bookings.steps.requested') : t('bookings.steps.booked'),
    subtitle: formatters.formatDateTime(booking.createdAt),
  };
  return [firstStep, buildApprovalStep(input), buildCheckInStep(input), buildFinalStep(input)].filter(
    step => step !== null,
  );
}
