import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Banner } from '../common';

/** The student's no-show count, and the end of their block. Renders nothing when there is neither. */
export function NoShowBanner({ noShows }: { noShows: Schema<'NoShowSummary'> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { count, limit, periodDays, blockDays, blockedUntil } = noShows;
  if (blockedUntil) {
    const message = t('bookings.noShows.blocked', {
      limit,
      periodDays,
      blockedUntil: formatDateTime(blockedUntil),
    });
    return <Banner tone="red" icon="ban-outline" message={message} />;
  }
  if (count === 0) return null;
  const message = t('bookings.noShows.count', { count, limit, periodDays, blockDays });
  return <Banner tone="amber" icon="warning-outline" message={message} />;
}
