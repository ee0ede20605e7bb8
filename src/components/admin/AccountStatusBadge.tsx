import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { Badge } from '../common';

const STATUS_TONES: Record<Schema<'AccountStatus'>, Tone> = {
  active: 'green',
  notActivated: 'amber',
  locked: 'red',
  disabled: 'neutral',
};

export function AccountStatusBadge({ status }: { status: Schema<'AccountStatus'> }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`admin.statuses.${status}`)} />;
}
