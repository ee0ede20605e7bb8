import type { QueryClient } from '@tanstack/react-query';
import { invalidateTopics, type Topic } from './topics';

/** Events of one change arrive together and cause one refetch. */
const COALESCE_DELAY_MS = 50;
/** A stream of changes, such as a school's morning check-ins, causes one refetch a second. */
const MIN_INTERVAL_MS = 1000;

export interface InvalidationScheduler {
  schedule(topic: Topic, spreadMs: number): void;
  cancelAll(): void;
}

/** Collects the topics of socket events and invalidates them together, at the earliest time that any is due. */
export function createInvalidationScheduler(queryClient: QueryClient): InvalidationScheduler {
  const pendingTopics = new Set<Topic>();
  let pendingFlush: { timer: ReturnType<typeof setTimeout>; dueAt: number } | null = null;
  let lastFlushAt = 0;
  let isRefetching = false;

  function cancelAll(): void {
    if (pendingFlush) clearTimeout(pendingFlush.timer);
    pendingFlush = null;
    pendingTopics.clear();
  }

  async function flushTopics(): Promise<void> {
    pendingFlush = null;
    // A new invalidation cancels the refetch in progress, so on a slow network none would ever finish.
    if (isRefetching) return;
    const topics = [...pendingTopics];
    pendingTopics.clear();
    lastFlushAt = Date.now();
    isRefetching = true;
    await invalidateTopics(queryClient, topics);
    isRefetching = false;
    if (!pendingFlush) pendingTopics.forEach(topic => scheduleTopic(topic, 0));
  }

  function scheduleTopic(topic: Topic, spreadMs: number): void {
    pendingTopics.add(topic);
    const dueAt = Math.max(
      Date.now() + COALESCE_DELAY_MS + Math.random() * spreadMs,
      lastFlushAt + MIN_INTERVAL_MS,
    );
    if (pendingFlush && pendingFlush.dueAt <= dueAt) return;
    if (pendingFlush) clearTimeout(pendingFlush.timer);
    pendingFlush = { dueAt, timer: setTimeout(flushTopics, dueAt - Date.now()) };
  }

  return { schedule: scheduleTopic, cancelAll };
}
