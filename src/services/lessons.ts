import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RequestBody, Schema } from '../types/api';
import { getData } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi } from './runtime';

export function useLessonOccurrences(
  plan: RequestBody<'previewLesson'>,
): UseQueryResult<Schema<'LessonOccurrence'>[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['rooms', 'lessonPreview', plan],
    queryFn: async () => (await getData(api.POST('/lessons/preview', { body: plan }))).occurrences,
  });
}

export function useCreateLesson(): ApiMutation<RequestBody<'createLesson'>, Schema<'Booking'>> {
  const api = useApi();
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request, idempotencyKey) =>
      getData(api.POST('/lessons', { body: { ...request, idempotencyKey } })),
    invalidates: ['bookings'],
    offlineMessage: t('bookings.offline'),
  });
}

export function useCancelLesson(id: string): ApiMutation<RequestBody<'cancelLesson'>, Schema<'Booking'>> {
  const api = useApi();
  return useApiMutation({
    mutationFn: body => getData(api.POST('/bookings/{id}/cancel-lesson', { params: { path: { id } }, body })),
    invalidates: ['bookings'],
  });
}
