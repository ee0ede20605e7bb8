import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { ListRow } from '../common';
import { NightStatusBadge } from './NightStatusBadge';

export function OwnCheckRow({ check }: { check: Schema<'DormOwnCheck'> }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { date, at, markedByName } = check;
  return (
    <ListRow
      title={formatDate(date)}
      subtitle={joinDetails(at && formatTime(at), markedByName && t('dorm.markedBy', { name: markedByName }))}
      trailing={<NightStatusBadge {...check} />}
    />
  );
}
