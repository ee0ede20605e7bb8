import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { RejectSheet } from '../../components/approvals/RejectSheet';
import { useApprovalSelection } from '../../components/approvals/useApprovalSelection';
import {
  Banner,
  Button,
  IconButton,
  QueryList,
  Row,
  ScreenLayout,
  SegmentedControl,
  showToast,
} from '../../components/common';
import { useAccount } from '../../services/account';
import {
  getApprovalReference,
  useApprovalOverview,
  useApprovals,
  useApproveBatch,
  useDecideApproval,
  type ApprovalBatchResult,
} from '../../services/approvals';
import type { Schema } from '../../types/api';
import { useBackButton } from '../../utils/useBackButton';
import { useErrorMessage } from '../../utils/useErrorMessage';

const FILTERS = ['all', 'oa', 'lab'] as const;

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const decidesLabs = useAccount().user.role !== 'dormManager';
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useApprovals(filter === 'all' ? undefined : filter);
  const approvals = query.data ?? [];
  const overview = useApprovalOverview().data;
  const selection = useApprovalSelection(approvals, overview?.maxBatchSize ?? 0);
  useBackButton(useIsFocused() && selection.isActive, selection.endSelection);
  const decide = useDecideApproval();
  const approveBatch = useApproveBatch();
  const [approvingId, setApprovingId] = useState<string | null>(null);
  const [rejectingApproval, setRejectingApproval] = useState<Schema<'Approval'> | null>(null);
  // Kept here because a refused item usually leaves the list, and its card with it.
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const showFailure = (error: Error): void => setFailureMessage(getErrorMessage(error));

  function approveOne(approval: Schema<'Approval'>): void {
    const isSent = decide.submit(
      { ...getApprovalReference(approval), decision: 'approved' },
      { onSuccess: () => showToast(t('approvals.approvedToast', { count: 1 })), onError: showFailure },
    );
    if (!isSent) return;
    setApprovingId(approval.id);
    setFailureMessage(null);
  }

  function finishBatch({ approvedCount, failures }: ApprovalBatchResult): void {
    selection.endSelection();
    if (failures.length === 0) showToast(t('approvals.approvedToast', { count: approvedCount }));
    else setFailureMessage(t('approvals.batchFailures', { approvedCount, count: failures.length }));
  }

  function approveSelected(): void {
    setFailureMessage(null);
    const items = selection.selectedApprovals.map(getApprovalReference);
    approveBatch.submit({ items }, { onSuccess: finishBatch, onError: showFailure });
  }

  const counts = { all: overview?.count, oa: overview?.oaCount, lab: overview?.labCount };
  const filterOptions = FILTERS.map(value => ({
    value,
    label: [t(`approvals.filters.${value}`), counts[value]].filter(Boolean).join(' '),
  }));
  const selectedCount = selection.selectedApprovals.length;

  const actions = selection.isActive ? (
    <IconButton icon="close" label={t('approvals.endSelection')} onPress={selection.endSelection} />
  ) : (
    <>
      {approvals.length > 1 && overview && (
        <IconButton
          icon="checkbox-outline"
          label={t('approvals.select')}
          onPress={selection.startSelection}
        />
      )}
      <IconButton
        icon="time-outline"
        label={t('approvals.history')}
        onPress={() => navigation.navigate('ApprovalHistory')}
      />
    </>
  );
  const footer = (failureMessage || selection.isActive) && (
    <>
      {!!failureMessage && <Banner tone="red" icon="alert-circle-outline" message={failureMessage} />}
      {selection.isActive ? (
        <Row gap="sm" align="stretch">
          <Button fill variant="secondary" label={t('approvals.selectAll')} onPress={selection.selectAll} />
          <Button
            fill
            label={
              selectedCount > 0 ? t('approvals.approveSelected', { selectedCount }) : t('approvals.approve')
            }
            disabled={selectedCount === 0}
            isPending={approveBatch.isPending}
            onPress={approveSelected}
          />
        </Row>
      ) : (
        <Button
          compact
          variant="secondary"
          label={t('common.close')}
          onPress={() => setFailureMessage(null)}
        />
      )}
    </>
  );

  return (
    <ScreenLayout variant="tab" title={t('common.tabs.Approvals')} actions={actions} footer={footer}>
      <QueryList
        query={query}
        items={approvals}
        variant="cards"
        header={
          decidesLabs && <SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />
        }
        empty={{
          icon: 'checkmark-done',
          tone: 'green',
          title: t('approvals.empty'),
          message: t('approvals.emptyMessage'),
        }}
        getKey={approval => approval.id}
        renderItem={approval => (
          <ApprovalCard
            approval={approval}
            isApproving={decide.isPending && approvingId === approval.id}
            onApprove={() => approveOne(approval)}
            onReject={() => setRejectingApproval(approval)}
            selection={
              selection.isActive
                ? {
                    isSelected: selection.selectedApprovals.includes(approval),
                    onToggle: () => selection.toggleApproval(approval.id),
                  }
                : undefined
            }
          />
        )}
      />
      {rejectingApproval && (
        <RejectSheet approval={rejectingApproval} onClose={() => setRejectingApproval(null)} />
      )}
    </ScreenLayout>
  );
}
