import type { Tone } from '../../theme';
import type { IconName } from '../common';

/** The icon and tone that identify a feature on Home and in the Services grid. */
export const FEATURE_ICONS = {
  piano: { icon: 'musical-notes', tone: 'violet' },
  labs: { icon: 'flask', tone: 'teal' },
  card: { icon: 'card', tone: 'green' },
  dorm: { icon: 'moon', tone: 'amber' },
  locate: { icon: 'location', tone: 'blue' },
  oa: { icon: 'document-text', tone: 'orange' },
  health: { icon: 'heart', tone: 'red' },
  classHealth: { icon: 'pulse', tone: 'red' },
  notices: { icon: 'megaphone', tone: 'blue' },
  approvals: { icon: 'checkmark-done', tone: 'orange' },
  terminals: { icon: 'hardware-chip', tone: 'teal' },
  alerts: { icon: 'shield', tone: 'red' },
  rollCall: { icon: 'people', tone: 'amber' },
  help: { icon: 'alert-circle', tone: 'red' },
  admin: { icon: 'settings', tone: 'blue' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type Feature = keyof typeof FEATURE_ICONS;
