import type { NotificationCategory } from '../../services/push/content';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export const CATEGORY_APPEARANCE: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  safety: { icon: 'shield', tone: 'red' },
  notices: { icon: 'megaphone', tone: 'blue' },
  messages: { icon: 'chatbubbles', tone: 'teal' },
  bookings: { icon: 'calendar', tone: 'violet' },
  approvals: { icon: 'checkmark-done', tone: 'orange' },
  health: { icon: 'heart', tone: 'red' },
  dorm: { icon: 'bed', tone: 'amber' },
  card: { icon: 'card', tone: 'green' },
  account: { icon: 'person', tone: 'neutral' },
};
