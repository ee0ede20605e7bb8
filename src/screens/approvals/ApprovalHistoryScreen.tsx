import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequesterRow } from '../../components/approvals/RequesterRow';
import { useApprovalDescription } from '../../components/approvals/useApprovalDescription';
import { Card, Column, QueryList, ScreenLayout, Text } from '../../components/common';
import { useApprovalHistory } from '../../services/approvals';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

function HistoryCard({ entry }: { entry: Schema<'ApprovalHistoryEntry'> }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { requester, badge, title, openDetail } = useApprovalDescription(entry.approval);
  return (
    <Card onPress={openDetail}>
      <RequesterRow
        name={requester.name}
        caption={joinDetails(badge.label, formatTime(entry.decidedAt))}
        badge={{
          label: t(`approvals.decisions.${entry.decision}`),
          tone: entry.decision === 'approved' ? 'green' : 'red',
        }}
      />
      <Column gap="none">
        <Text numberOfLines={2}>{title}</Text>
        {!!entry.comment && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            “{entry.comment}”
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function ApprovalHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useApprovalHistory();
  return (
    <ScreenLayout title={t('approvals.history')}>
      <QueryList
        query={query}
        items={query.data}
        variant="cards"
        empty={{
          icon: 'time',
          tone: 'blue',
          title: t('approvals.noHistory'),
          message: t('approvals.noHistoryMessage'),
        }}
        getKey={entry => entry.approval.id}
        getSectionTitle={entry => formatDay(entry.decidedAt)}
        renderItem={entry => <HistoryCard entry={entry} />}
      />
    </ScreenLayout>
  );
}
