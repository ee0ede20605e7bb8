import { t } from 'i18next';
import type { ScreenTarget } from '../../navigation/types';
import type { Schema } from '../../types/api';
import type { Formatters } from '../../utils/formatters';
import type { ContentColor } from '../common';
import type { Feature } from './features';

type Home = Schema<'Home'>;

/** One feature's state, as a Home card or row shows it. */
export interface Summary {
  feature: Feature;
  value: string;
  valueColor?: ContentColor;
  detail: string;
  target: ScreenTarget;
}

export function summarizeHealth({ healthCheckIn }: Home, { formatTime }: Formatters): Summary {
  const link = { feature: 'health', target: { name: 'HealthCheckIn' } } as const;
  if (!healthCheckIn)
    return { ...link, value: t('home.healthPending'), valueColor: 'amber', detail: t('home.healthPrompt') };
  const { tempC, updatedAt, flagged } = healthCheckIn;
  const detail = t('home.healthReading', { temperature: tempC.toFixed(1), time: formatTime(updatedAt) });
  return { ...link, value: t('home.healthDone'), valueColor: flagged ? 'amber' : 'green', detail };
}

export function summarizeCard({ card }: Home, { formatMoney }: Formatters): Summary {
  const spendDetail =
    card.spendTodayCents > 0
      ? t('home.spendToday', { amount: formatMoney(card.spendTodayCents) })
      : t('home.noSpendToday');
  return {
    feature: 'card',
    target: { name: 'Card' },
    value: formatMoney(card.balanceCents),
    valueColor: card.status === 'frozen' ? 'muted' : 'default',
    detail: card.status === 'frozen' ? t('home.cardFrozen') : spendDetail,
  };
}

export function summarizeNotices({ unreadNoticeCount, latestNoticeTitle }: Home): Summary {
  return {
    feature: 'notices',
    target: { name: 'Tabs', params: { screen: 'Messages' } },
    value: t('home.unread', { total: unreadNoticeCount }),
    detail: latestNoticeTitle ?? t('home.noNotices'),
  };
}

export function summarizeDorm(dorm: Schema<'DormTonight'>, { formatTime, getNow }: Formatters): Summary {
  const summary = {
    feature: 'dorm',
    target: { name: 'Dorm' },
    detail: `${dorm.buildingName} · ${dorm.roomName}`,
  } as const;
  if (dorm.status !== 'pending') {
    const valueColor = (
      { checkedIn: 'green', absent: 'red', leave: 'blue', notRequired: 'default' } as const
    )[dorm.status];
    return { ...summary, value: t(`home.dormStatuses.${dorm.status}`), valueColor };
  }
  const detail = t('home.dormDeadline', { time: formatTime(dorm.closesAt) });
  return getNow() < Date.parse(dorm.opensAt)
    ? { ...summary, detail, value: t('home.dormOpens', { time: formatTime(dorm.opensAt) }) }
    : { ...summary, detail, value: t('home.dormOpen'), valueColor: 'amber' };
}

export function summarizeClassHealth(health: NonNullable<Schema<'StaffHome'>['classHealth']>): Summary {
  const { studentCount, submittedCount, flaggedCount } = health;
  return {
    feature: 'classHealth',
    target: { name: 'ClassHealth' },
    value: `${Math.floor((100 * submittedCount) / Math.max(studentCount, 1))}%`,
    detail: t('home.flaggedToday', { total: flaggedCount }),
  };
}

export function summarizeApprovals(
  { count, oldestCreatedAt }: Schema<'ApprovalSummary'>,
  formatters: Formatters,
): Summary {
  return {
    feature: 'approvals',
    target: { name: 'Tabs', params: { screen: 'Approvals' } },
    value: t('home.waiting', { total: count }),
    detail: oldestCreatedAt
      ? t('home.oldest', { time: formatters.formatRelativeTime(oldestCreatedAt) })
      : t('home.nothingToDecide'),
  };
}

export function summarizeAlerts({ openCount, acknowledgedCount }: Schema<'AlertSummary'>): Summary {
  return {
    feature: 'alerts',
    target: { name: 'Alerts' },
    value: openCount > 0 ? t('home.openAlerts', { total: openCount }) : t('home.noOpenAlerts'),
    valueColor: openCount > 0 ? 'red' : 'green',
    detail: t('home.acknowledgedAlerts', { total: acknowledgedCount }),
  };
}

export function summarizeTerminals({
  totalCount,
  onlineCount,
  offlineName,
}: Schema<'AdminHome'>['terminals']): Summary {
  const offlineCount = totalCount - onlineCount;
  const onlineDetail = totalCount > 0 ? t('home.allOnline') : t('home.noTerminals');
  return {
    feature: 'terminals',
    target: { name: 'AdminTerminals' },
    value: t('home.fraction', { part: onlineCount, total: totalCount }),
    detail:
      offlineCount > 0
        ? t('home.terminalsOffline', { count: offlineCount, name: offlineName })
        : onlineDetail,
  };
}
