import { useTranslation } from 'react-i18next';
import { ApiError, NetworkError } from '../services/api/errors';
import { useFormatters } from './useFormatters';

/** Returns a function that translates a failure. A message can use any detail of the error body as a variable. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  return error => {
    if (error instanceof NetworkError) return t('common.networkError');
    if (!(error instanceof ApiError)) return t('common.unexpectedError');
    const { code, limit, lockedUntil, blockedUntil, opensAt, closesAt } = error.body;
    return t(`errors.${code}`, {
      defaultValue: t('common.unexpectedError'),
      limit,
      lockedUntil: lockedUntil && formatTime(lockedUntil),
      blockedUntil: blockedUntil && formatDateTime(blockedUntil),
      opensAt: opensAt && formatTime(opensAt),
      closesAt: closesAt && formatTime(closesAt),
    });
  };
}
