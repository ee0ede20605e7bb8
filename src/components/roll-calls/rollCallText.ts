import i18next from 'i18next';
import type { RollCall, RollCallEntry } from '../../services/rollCalls';
import type { GradientName, Tone } from '../../theme';
import type { Schema } from '../../types/api';

export type EntryStatus = RollCallEntry['status'];

/** In the order in which staff need them. */
export const ENTRY_STATUSES: EntryStatus[] = ['needsHelp', 'unaccounted', 'safe', 'onLeave'];

export const STATUS_TONES: Record<EntryStatus, Tone> = {
  needsHelp: 'red',
  unaccounted: 'amber',
  safe: 'green',
  onLeave: 'blue',
};

export function getStatusCount(totals: Schema<'RollCallTotals'>, status: EntryStatus): number {
  return status === 'safe' ? totals.safeSelfReported + totals.safeStaffMarked : totals[status];
}

export function getRollCallGradient({ kind, endedAt }: RollCall): GradientName {
  if (endedAt) return 'frozen';
  return kind === 'emergency' ? 'alert' : 'booking';
}

/** "Emergency roll call" or "Roll call drill". */
export function getRollCallTitle({ kind }: RollCall): string {
  return i18next.t(`safety.rollCall.titles.${kind}`);
}

/** "Maple Hall" or "Whole school". */
export function getRollCallScope({ buildingName }: RollCall): string {
  return buildingName ?? i18next.t('safety.rollCall.wholeSchool');
}
