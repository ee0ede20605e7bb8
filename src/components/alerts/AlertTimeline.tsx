import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert } from '../../services/alerts';
import { useFormatters } from '../../utils/useFormatters';
import { Timeline, type TimelineStep } from '../common';

export function AlertTimeline({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const { openedAt, escalatesAt, escalatedAt, acknowledgement, resolution } = alert;

  const steps: TimelineStep[] = [
    { state: 'done', title: t('alerts.steps.opened'), subtitle: formatDateTime(openedAt) },
  ];
  if (escalatedAt) {
    steps.push({ state: 'done', title: t('alerts.steps.escalated'), subtitle: formatDateTime(escalatedAt) });
  }
  if (acknowledgement) {
    steps.push({
      state: 'done',
      title: t('alerts.steps.acknowledged', { name: acknowledgement.userName }),
      subtitle: formatDateTime(acknowledgement.at),
    });
  } else if (!resolution) {
    steps.push({
      state: 'waiting',
      title: t('alerts.steps.unacknowledged'),
      subtitle: escalatesAt ? t('alerts.steps.escalatesAt', { time: formatTime(escalatesAt) }) : undefined,
    });
  }
  if (resolution) {
    steps.push({
      state: resolution.type === 'manual' || resolution.type === 'automatic' ? 'done' : 'skipped',
      title: t(`alerts.steps.${resolution.type}`, { name: resolution.userName }),
      subtitle: formatDateTime(resolution.at),
      comment: resolution.note,
    });
  } else {
    steps.push({ state: acknowledgement ? 'waiting' : 'upcoming', title: t('alerts.steps.unresolved') });
  }
  return <Timeline steps={steps} />;
}
