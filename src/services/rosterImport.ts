import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { LocalFile } from '../device/files';
import { getCurrentLanguage } from '../i18n';
import type { Schema } from '../types/api';
import { createUserClient, type ApiClient } from './api/client';
import { getData } from './api/errors';
import { downloadFile, postFile } from './files';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi, useRuntime } from './runtime';

export type RosterImport = Schema<'RosterImport'>;
export type PreviewGroup = Schema<'RosterUserGroup'> | 'errors';
export type PreviewEntry = Schema<'RosterPreviewUser'> | Schema<'RosterRowError'>;

export interface RosterUpload {
  file: LocalFile;
  encoding: Schema<'RosterEncoding'>;
}

const IMPORT_TIMEOUT_MS = 120_000;

/** A large roster takes longer than the usual request timeout. */
function useLongTimeoutApi(): ApiClient {
  const { device, transport, tokens } = useRuntime();
  return createUserClient(device.apiUrl, request => transport(request, IMPORT_TIMEOUT_MS), tokens);
}

/** Returns a function that caches a write's response, so that its screen shows it without a request. */
function useCacheImport(): (rosterImport: RosterImport) => RosterImport {
  const queryClient = useQueryClient();
  return rosterImport => {
    queryClient.setQueryData(['rosterImports', rosterImport.id], rosterImport);
    return rosterImport;
  };
}

export function useImportOverview(): UseQueryResult<Schema<'RosterImportOverview'>> {
  const api = useApi();
  return useQuery({ queryKey: ['rosterImports'], queryFn: () => getData(api.GET('/roster-imports')) });
}

export function useRosterImport(id: string): UseQueryResult<RosterImport> {
  const api = useApi();
  return useQuery({
    queryKey: ['rosterImports', id],
    queryFn: () => getData(api.GET('/roster-imports/{id}', { params: { path: { id } } })),
  });
}

export function usePreviewEntries(id: string, group: PreviewGroup): PagedQuery<PreviewEntry> {
  const api = useApi();
  const path = { id };
  return usePagedQuery<PreviewEntry>({
    queryKey: ['rosterImports', id, group],
    fetchPage: cursor =>
      group === 'errors'
        ? getData(api.GET('/roster-imports/{id}/errors', { params: { path, query: { cursor } } }))
        : getData(api.GET('/roster-imports/{id}/users', { params: { path, query: { cursor, group } } })),
  });
}

export function useUploadRoster(
  onProgress: (fraction: number) => void,
): ApiMutation<RosterUpload, RosterImport> {
  const runtime = useRuntime();
  const cacheImport = useCacheImport();
  return useApiMutation({
    mutationFn: async ({ file, encoding }) => {
      const route = { path: '/roster-imports', query: { name: file.name, encoding } };
      return cacheImport(await postFile(runtime, route, file, { onProgress }));
    },
  });
}

export function useRepeatPreview(id: string): ApiMutation<void, RosterImport> {
  const api = useLongTimeoutApi();
  const cacheImport = useCacheImport();
  return useApiMutation({
    mutationFn: () =>
      getData(api.POST('/roster-imports/{id}/preview', { params: { path: { id } } })).then(cacheImport),
  });
}

export function useApplyImport(id: string): ApiMutation<void, RosterImport> {
  const api = useLongTimeoutApi();
  const cacheImport = useCacheImport();
  return useApiMutation({
    mutationFn: () =>
      getData(api.POST('/roster-imports/{id}/apply', { params: { path: { id } } })).then(cacheImport),
    invalidates: ['rosterImports', 'admin'],
  });
}

/** The input is the name of the downloaded file. */
export function useIssueImportCodes(id: string): ApiMutation<string, LocalFile> {
  const runtime = useRuntime();
  return useApiMutation({
    mutationFn: fileName =>
      downloadFile(runtime, {
        method: 'POST',
        path: `/roster-imports/${id}/activation-codes`,
        query: { language: getCurrentLanguage() },
        fileName,
      }),
    invalidates: ['rosterImports'],
  });
}
