import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { usePagedQuery, type PagedQuery } from './query/usePagedQuery';
import { useApi } from './runtime';

/** Creates a building when `id` is undefined. Resolves to the building's id. */
export function useSaveDormBuilding(
  id: string | undefined,
): ApiMutation<RequestBody<'createDormBuilding'>, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: async body => {
      if (id === undefined) return (await getData(api.POST('/dorm/buildings', { body }))).id;
      await getData(api.PUT('/dorm/buildings/{id}', { params: { path: { id } }, body }));
      return id;
    },
    invalidates: ['dorm'],
  });
}

export function useDeleteDormBuilding(): ApiMutation<string, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: id => getData(api.DELETE('/dorm/buildings/{id}', { params: { path: { id } } })),
    invalidates: ['dorm'],
  });
}

export function useDormRooms(id: string): PagedQuery<Schema<'DormRoom'>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['dorm', 'rooms', id],
    fetchPage: cursor =>
      getData(api.GET('/dorm/buildings/{id}/rooms', { params: { path: { id }, query: { cursor } } })),
  });
}

export function useCreateDormRooms(id: string): ApiMutation<RequestBody<'createDormRooms'>, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/dorm/buildings/{id}/rooms', { params: { path: { id } }, body })),
    invalidates: ['dorm'],
  });
}

export function useUpdateDormRoom(id: string): ApiMutation<RequestBody<'updateDormRoom'>, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.PUT('/dorm/rooms/{id}', { params: { path: { id } }, body })),
    invalidates: ['dorm'],
  });
}

export function useDeleteDormRoom(id: string): ApiMutation<void, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => getData(api.DELETE('/dorm/rooms/{id}', { params: { path: { id } } })),
    invalidates: ['dorm'],
  });
}

/** Assigns the bed to the student with the submitted id, or vacates it for null. */
export function useSetBedResident(id: string, bed: number): ApiMutation<string | null, void> {
  const api = useApi();
  const params = { path: { id, bed } };
  return useApiMutation({
    mutationFn: studentId =>
      studentId === null
        ? getData(api.DELETE('/dorm/rooms/{id}/beds/{bed}', { params }))
        : getData(api.PUT('/dorm/rooms/{id}/beds/{bed}', { params, body: { studentId } })),
    invalidates: ['dorm'],
  });
}
