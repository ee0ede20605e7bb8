import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { isAccessWithdrawn, NetworkError } from '../../services/api/errors';
import { selectIsOnline, useAppSelector } from '../../store';
import { useTheme } from '../../theme';
import { useErrorMessage } from '../../utils/useErrorMessage';
import { useFormatters } from '../../utils/useFormatters';
import { Banner } from './Banner';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { StatusView } from './StatusView';

/** The part of a React Query result that the state components read. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Cached data stays visible through a failed refetch, unless the server has withdrawn access to it. */
export function getVisibleData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  return isAccessWithdrawn(error) ? undefined : data;
}

/** What a query shows without data: a skeleton, or the failure with a retry. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryResult<unknown>;
  skeleton: SkeletonShape;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!query.error) return <Skeleton shape={skeleton} />;
  const isOffline = query.error instanceof NetworkError;
  return (
    <StatusView
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone="amber"
      title={isOffline ? t('common.offlineTitle') : t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{
        label: t('common.tryAgain'),
        icon: 'refresh',
        isPending: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}

/** "Last updated", shown while the visible data cannot be refreshed. */
export function StaleDataBanner({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, formatDateTime, getSchoolDate } = useFormatters();
  const isOnline = useAppSelector(selectIsOnline);
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  if (getVisibleData(query) === undefined || query.dataUpdatedAt === 0 || (isOnline && !query.error))
    return null;

  const updatedAt = query.dataUpdatedAt + clockOffsetMs;
  const time =
    getSchoolDate(updatedAt) === getSchoolDate() ? formatTime(updatedAt) : formatDateTime(updatedAt);
  const message = isOnline ? t('common.refreshFailedSince', { time }) : t('common.offlineSince', { time });
  return <Banner tone="amber" icon="cloud-offline-outline" message={message} />;
}

/** The spinner shows for a pull only, not for a background refetch. */
export function useRefreshControl(query: QueryResult<unknown>): ReactElement<RefreshControlProps> {
  const palette = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshQuery = async (): Promise<void> => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={refreshQuery} tintColor={palette.mutedText} />;
}
