import type { TFunction } from 'i18next';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import type { IconName } from '../common';

const HOUR_MS = 3_600_000;

export const OA_TYPE_ICONS: Record<Schema<'OaType'>, { icon: IconName; tone: Tone }> = {
  leave: { icon: 'document-text', tone: 'orange' },
  purchase: { icon: 'cart', tone: 'violet' },
  repair: { icon: 'construct', tone: 'blue' },
};

export const OA_STATUS_TONES: Record<Schema<'OaStatus'>, Tone> = {
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
  withdrawn: 'neutral',
  cancelled: 'neutral',
};

/** "Leave · 5 days", "Leave · 39 hours", "Purchase". */
export function formatRequestTitle(
  t: TFunction,
  { type, startsAt, endsAt }: Pick<Schema<'OaRequest'>, 'type' | 'startsAt' | 'endsAt'>,
): string {
  if (type !== 'leave') return t(`oa.types.${type}`);
  const hours = Math.max(1, Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / HOUR_MS));
  const isInDays = hours % 24 === 0 || hours > 96;
  return isInDays
    ? t('oa.leaveDays', { count: Math.round(hours / 24) })
    : t('oa.leaveHours', { count: hours });
}
