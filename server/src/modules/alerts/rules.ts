import type { AlertKind } from './tables.ts';

export const ESCALATION_DELAY_MINUTES = 10;
export const POSITION_RETENTION_DAYS = 30;
export const MAX_RESOLUTION_NOTE_LENGTH = 500;

/** An alert of this priority or higher is escalated when nobody acknowledges it. */
export const URGENT_PRIORITY = 2;

/** The kind itself is a health or location detail, so its notification does not name it. */
export const CONFIDENTIAL_KINDS: AlertKind[] = ['fever', 'symptoms', 'restrictedZone'];

/** Lists show higher priorities first. */
export const ALERT_PRIORITIES: Record<AlertKind, number> = {
  helpRequest: 3,
  fever: 2,
  dormAbsence: 2,
  restrictedZone: 2,
  symptoms: 1,
  frozenCardUse: 1,
  terminalsOffline: 1,
};
