import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { Badge } from '../common';
import { NIGHT_STATUS_TONES } from './appearance';

export function NightStatusBadge({
  status,
  isLate,
}: Pick<Schema<'DormOwnCheck'>, 'status' | 'isLate'>): ReactElement {
  const { t } = useTranslation();
  if (isLate) return <Badge tone="amber" label={t('dorm.lateReturn')} />;
  return <Badge tone={NIGHT_STATUS_TONES[status]} label={t(`dorm.statuses.${status}`)} />;
}
