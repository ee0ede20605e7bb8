import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '../types/api';
import { getData } from './api/errors';
import { PERSISTED } from './query/queryClient';
import { useApi } from './runtime';

type Home = Schema<'Home'>;

/** An alert's summary can name a student, and other users' alert data is kept in memory only. */
function removeAlertDetails(home: Home): Home {
  const { staff } = home;
  return { ...home, staff: staff && { ...staff, alerts: { ...staff.alerts, mostUrgent: null } } };
}

/** One request for Home, the Services grid and the tab badges. */
export function useHome(): UseQueryResult<Home> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    meta: { ...PERSISTED.meta, redactData: removeAlertDetails },
    queryKey: ['home'],
    queryFn: () => getData(api.GET('/home')),
  });
}
