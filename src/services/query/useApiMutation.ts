import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { showToast } from '../../components/common/toast';
import { useDevice } from '../../device/DeviceContext';
import { selectIsOnline, useAppSelector } from '../../store';
import { ApiError } from '../api/errors';
import { invalidateTopics, type Topic } from './topics';

interface ApiMutationOptions<Input, Result> {
  /** `idempotencyKey` is repeated for the same input until the server reports an outcome. */
  mutationFn(input: Input, idempotencyKey: string): Promise<Result>;
  /** Refetched after a success and after a refusal. */
  invalidates?: Topic[];
  /** The toast for an attempt while offline. */
  offlineMessage?: string;
}

export interface ApiMutation<Input, Result> {
  /** Returns false, and sends nothing, when offline or while a previous call is pending. */
  submit(
    input: Input,
    callbacks?: { onSuccess?(result: Result): void; onError?(error: Error): void },
  ): boolean;
  reset(): void;
  isPending: boolean;
  error: Error | null;
  data: Result | undefined;
}

/** Returns a check that is true when online, and otherwise shows the "blocked" toast. */
export function useOnlineGuard(offlineMessage?: string): () => boolean {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return () => {
    if (!isOnline) showToast(offlineMessage ?? t('common.offlineWrite'), 'cloud-offline');
    return isOnline;
  };
}

/** Every write goes through this hook. */
export function useApiMutation<Input = void, Result = void>(
  options: ApiMutationOptions<Input, Result>,
): ApiMutation<Input, Result> {
  const { mutationFn, invalidates = [], offlineMessage } = options;
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  const checkOnline = useOnlineGuard(offlineMessage);
  const unresolvedAttempt = useRef<{ inputJson: string; key: string } | null>(null);
  const isInFlight = useRef(false);

  const { mutate, reset, isPending, error, data } = useMutation({
    mutationFn: (input: Input) => {
      const inputJson = JSON.stringify(input ?? null);
      if (unresolvedAttempt.current?.inputJson !== inputJson)
        unresolvedAttempt.current = { inputJson, key: uuid.v4() };
      return mutationFn(input, unresolvedAttempt.current.key);
    },
    onSettled: (_result, failure) => {
      isInFlight.current = false;
      const isOutcomeKnown = !failure || (failure instanceof ApiError && failure.status < 500);
      if (isOutcomeKnown) unresolvedAttempt.current = null;
      haptics.trigger(failure ? 'failure' : 'success');
      void invalidateTopics(queryClient, invalidates);
    },
  });

  const submit: ApiMutation<Input, Result>['submit'] = (input, callbacks) => {
    if (isInFlight.current || !checkOnline()) return false;
    isInFlight.current = true;
    mutate(input, callbacks);
    return true;
  };
  return { submit, reset, isPending, error, data };
}
