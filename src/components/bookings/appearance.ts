import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import type { IconName } from '../common';

export const ROOM_ICONS: Record<Schema<'RoomKind'>, { icon: IconName; tone: Tone }> = {
  piano: { icon: 'musical-notes', tone: 'violet' },
  lab: { icon: 'flask', tone: 'teal' },
};

export const BOOKING_STATUS_TONES: Record<Schema<'BookingStatus'>, Tone> = {
  pending: 'amber',
  confirmed: 'blue',
  rejected: 'red',
  cancelled: 'neutral',
  checkedIn: 'green',
  noShow: 'red',
  completed: 'green',
};
