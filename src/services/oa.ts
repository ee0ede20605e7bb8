import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../device/files';
import type { RequestBody, Schema } from '../types/api';
import { useAccount } from './account';
import { getData } from './api/errors';
import { uploadFile } from './files';
import { PERSISTED } from './query/queryClient';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi, useRuntime } from './runtime';

type OaRequest = Schema<'OaRequest'>;
type NewRequest = Omit<RequestBody<'createOaRequest'>, 'photoFileId'> & { photo: LocalFile | null };
export type OwnerAction = 'withdraw' | 'cancel' | 'end';

export function useOaRequests(): PagedQuery<OaRequest> {
  const api = useApi();
  const { role } = useAccount().user;
  return usePagedQuery({
    // A teacher's list includes the leave that they filed for students.
    isPersisted: role !== 'teacher',
    queryKey: ['oa', 'list'],
    fetchPage: cursor => getData(api.GET('/oa/requests', { params: { query: { cursor } } })),
  });
}

export function useOaRequest(id: string): UseQueryResult<OaRequest> {
  const api = useApi();
  const { role } = useAccount().user;
  return useQuery({
    // Only a student never sees another user's request.
    ...(role === 'student' && PERSISTED),
    queryKey: ['oa', 'detail', id],
    queryFn: () => getData(api.GET('/oa/requests/{id}', { params: { path: { id } } })),
  });
}

export function useApprovalPlan(
  query: Pick<NewRequest, 'type' | 'startsAt' | 'endsAt' | 'studentId'>,
  enabled: boolean,
): UseQueryResult<Schema<'OaApprovalPlan'>> {
  const api = useApi();
  return useQuery({
    enabled,
    placeholderData: keepPreviousData,
    queryKey: ['oa', 'plan', query],
    queryFn: () => getData(api.GET('/oa/approval-plan', { params: { query } })),
  });
}

export function useLeavesToday(): PagedQuery<Schema<'StudentLeave'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['oa', 'leavesToday'],
    fetchPage: cursor => getData(api.GET('/oa/leaves-today', { params: { query: { cursor } } })),
  });
}

export function useCreateOaRequest(): ApiMutation<NewRequest, OaRequest> {
  const runtime = useRuntime();
  const { t } = useTranslation();
  // A retry reuses the upload, so that its body matches the first attempt's.
  const lastUpload = useRef<{ uri: string; fileId: string } | null>(null);

  async function uploadPhoto(photo: LocalFile): Promise<string> {
    if (lastUpload.current?.uri !== photo.uri) {
      lastUpload.current = { uri: photo.uri, fileId: (await uploadFile(runtime, photo)).id };
    }
    return lastUpload.current.fileId;
  }

  return useApiMutation({
    mutationFn: async ({ photo, ...request }, idempotencyKey) => {
      const photoFileId = photo ? await uploadPhoto(photo) : undefined;
      return getData(runtime.api.POST('/oa/requests', { body: { ...request, photoFileId, idempotencyKey } }));
    },
    invalidates: ['oa'],
    offlineMessage: t('oa.offline'),
  });
}

export function useOwnerAction(id: string, action: OwnerAction): ApiMutation<void, OaRequest> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.POST(`/oa/requests/{id}/${action}`, { params: { path: { id } } })),
    invalidates: ['oa'],
  });
}
