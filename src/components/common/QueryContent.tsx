import type { ReactElement, ReactNode } from 'react';
import {
  getVisibleData,
  QueryFallback,
  StaleDataBanner,
  useRefreshControl,
  type QueryResult,
} from './QueryState';
import { ScreenContent } from './ScreenLayout';
import type { SkeletonShape } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton?: SkeletonShape;
  /** Shown in every state, above the content. */
  header?: ReactNode;
  children(data: Data): ReactNode;
}

/** A scrolling screen body for one query, with its loading, failure and "Last updated" states. */
export function QueryContent<Data>({
  query,
  skeleton = 'detail',
  header,
  children,
}: QueryContentProps<Data>): ReactElement {
  const data = getVisibleData(query);
  return (
    <ScreenContent refreshControl={useRefreshControl(query)}>
      <StaleDataBanner query={query} />
      {header}
      {data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data)}
    </ScreenContent>
  );
}
