import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../device/files';
import type { Schema } from '../types/api';
import { getData } from './api/errors';
import { downloadFile } from './files';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi, useRuntime } from './runtime';

type ClassDetail = Schema<'ClassDetail'>;

export function useClassDetail(id: string): UseQueryResult<ClassDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'class', id],
    queryFn: () => getData(api.GET('/admin/classes/{id}', { params: { path: { id } } })),
  });
}

/** Updates the class with `id`, or creates one without it. */
export function useSaveClass(id: string | undefined): ApiMutation<Schema<'ClassInput'>, ClassDetail> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body =>
      getData(
        id
          ? api.PUT('/admin/classes/{id}', { params: { path: { id } }, body })
          : api.POST('/admin/classes', { body }),
      ),
    invalidates: ['admin'],
  });
}

export function useDeleteClass(id: string): ApiMutation<void, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.DELETE('/admin/classes/{id}', { params: { path: { id } } })),
    invalidates: ['admin'],
  });
}

/** Takes the user's id. */
export function useAddClassMember(id: string): ApiMutation<string, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: userId =>
      getData(api.PUT('/admin/classes/{id}/members/{userId}', { params: { path: { id, userId } } })),
    invalidates: ['admin'],
  });
}

export function useRemoveClassMember(id: string, userId: string): ApiMutation<void, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () =>
      getData(api.DELETE('/admin/classes/{id}/members/{userId}', { params: { path: { id, userId } } })),
    invalidates: ['admin'],
  });
}

/** Reissues the codes and downloads them as a spreadsheet. */
export function useIssueClassActivationCodes({ id, name }: ClassDetail): ApiMutation<void, LocalFile> {
  const runtime = useRuntime();
  const { t, i18n } = useTranslation();
  return useApiMutation({
    mutationFn: () =>
      downloadFile(runtime, {
        method: 'POST',
        path: `/admin/classes/${id}/activation-codes`,
        query: { language: i18n.language },
        fileName: `${t('admin.classes.codesFileName', { name })}.xlsx`,
      }),
    invalidates: ['admin'],
  });
}
