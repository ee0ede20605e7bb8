import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import type { Topic } from './query/topics';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

export const MAX_COMMENT_LENGTH = 500;
const DECISION_TOPICS: Topic[] = ['approvals', 'bookings', 'oa'];

export interface ApprovalBatchResult {
  approvedCount: number;
  failures: { id: string; code: Schema<'ErrorCode'> }[];
}

/** The step index keeps a repeated decision from being applied to the request's next step. */
export function getApprovalReference(approval: Schema<'Approval'>): Schema<'ApprovalReference'> {
  const { kind, id } = approval;
  return kind === 'lab'
    ? { kind, id }
    : { kind, id, stepIndex: approval.request.currentStepIndex ?? undefined };
}

export function useApprovals(kind: Schema<'ApprovalKind'> | undefined): PagedQuery<Schema<'Approval'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['approvals', 'pending', kind],
    fetchPage: cursor => getData(api.GET('/approvals', { params: { query: { kind, cursor } } })),
  });
}

export function useApprovalOverview(): UseQueryResult<Schema<'ApprovalOverview'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['approvals', 'summary'],
    queryFn: () => getData(api.GET('/approvals/summary')),
  });
}

export function useApprovalHistory(): PagedQuery<Schema<'ApprovalHistoryEntry'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['approvals', 'history'],
    fetchPage: cursor => getData(api.GET('/approvals/history', { params: { query: { cursor } } })),
  });
}

export function useDecideApproval(): ApiMutation<RequestBody<'decideApproval'>, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: async body => void (await getData(api.POST('/approvals/decision', { body }))),
    invalidates: DECISION_TOPICS,
  });
}

export function useApproveBatch(): ApiMutation<RequestBody<'approveBatch'>, ApprovalBatchResult> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/approvals/batch', { body })),
    invalidates: DECISION_TOPICS,
  });
}
