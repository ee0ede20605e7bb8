import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Timeline, type TimelineStep } from '../common';

export function ApprovalTrail({ request }: { request: Schema<'OaRequest'> }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { type, status, filedByName, closedAt, originalEndsAt, currentStepIndex, waitingForRole } = request;

  function describeStep(step: Schema<'OaStep'>, index: number): TimelineStep[] {
    const { approverRole, decision, approver, comment, decidedAt } = step;
    if (approver && decidedAt && decision !== 'pending') {
      return [
        {
          state: decision === 'approved' ? 'done' : 'failed',
          title: t(`oa.decidedBy.${decision}`, { name: approver.name }),
          subtitle: joinDetails(
            t(`oa.approverRoles.${approver.role === 'admin' ? 'admin' : approverRole}`),
            formatDateTime(decidedAt),
          ),
          comment,
        },
      ];
    }
    if (!waitingForRole) return [];
    const subtitle = type === 'leave' && index > 0 ? t('oa.longLeaveReason') : undefined;
    return index === currentStepIndex
      ? [{ state: 'waiting', title: t(`oa.waitingFor.${waitingForRole}`), subtitle }]
      : [{ state: 'upcoming', title: t(`oa.approverRoles.${approverRole}`), subtitle }];
  }

  const steps: TimelineStep[] = [
    {
      state: 'done',
      title: filedByName ? t('oa.filedBy', { name: filedByName }) : t('oa.sent'),
      subtitle: formatDateTime(request.createdAt),
    },
    ...request.steps.flatMap(describeStep),
  ];
  if (closedAt && (status === 'withdrawn' || status === 'cancelled')) {
    steps.push({ state: 'skipped', title: t(`oa.statuses.${status}`), subtitle: formatDateTime(closedAt) });
  }
  if (originalEndsAt) {
    const plannedEnd = t('oa.plannedEnd', { time: formatDateTime(originalEndsAt) });
    steps.push({
      state: 'done',
      title: t('oa.endedEarly'),
      subtitle: joinDetails(formatDateTime(request.endsAt), plannedEnd),
    });
  }
  return <Timeline steps={steps} />;
}
