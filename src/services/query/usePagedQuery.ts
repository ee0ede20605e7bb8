import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { PERSISTED } from './queryClient';
import type { Topic } from './topics';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: [Topic, ...unknown[]];
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  isPersisted?: boolean;
  enabled?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** A cursor-paged list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  const { queryKey, fetchPage, isPersisted, enabled } = options;
  return useInfiniteQuery({
    ...(isPersisted && PERSISTED),
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
  });
}
