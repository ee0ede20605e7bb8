import { useTranslation } from 'react-i18next';
import type { Schema } from '../types/api';
import type { CheckInCode } from '../utils/terminalCodes';
import type { ApiClient } from './api/client';
import { getData, getErrorCode } from './api/errors';
import { useApiMutation, type ApiMutation } from './query/useApiMutation';
import { useApi } from './runtime';

const MAX_CANDIDATE_COUNT = 3;
const WRONG_TERMINAL_CODES: (Schema<'ErrorCode'> | undefined)[] = [
  'BOOKING_REQUIRED',
  'BOOKING_WRONG_ROOM',
  'DORM_WRONG_BUILDING',
  'TERMINAL_HAS_NO_CHECK_IN',
  'NOT_FOUND',
];

/** The strongest beacon can be the next room's, so each is tried until one is the student's own. */
async function scanCandidates(api: ApiClient, candidates: CheckInCode[]): Promise<Schema<'ScanResult'>> {
  let firstRefusal: unknown;
  for (const { terminalNumber, code } of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    try {
      const params = { path: { id: String(terminalNumber) } };
      return await getData(api.POST('/terminals/{id}/scan', { params, body: { code } }));
    } catch (error) {
      if (!WRONG_TERMINAL_CODES.includes(getErrorCode(error))) throw error;
      firstRefusal ??= error;
    }
  }
  throw firstRefusal;
}

/** The input has at least one code, the most likely first. */
export function useCheckIn(): ApiMutation<CheckInCode[], Schema<'ScanResult'>> {
  const api = useApi();
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: candidates => scanCandidates(api, candidates),
    invalidates: ['bookings', 'dorm', 'locate'],
    offlineMessage: t('terminals.checkIn.offline'),
  });
}
