import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';

export const NIGHT_STATUS_TONES: Record<Schema<'DormNightStatus'>, Tone> = {
  checkedIn: 'green',
  leave: 'blue',
  absent: 'red',
  pending: 'neutral',
  notRequired: 'neutral',
};

export function isAttentionNeeded({ status }: Schema<'DormRosterEntry'>): boolean {
  return status === 'pending' || status === 'absent';
}
