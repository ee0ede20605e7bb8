import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../common';
import { STATUS_TONES } from './appearance';

export function ConnectionBadge({ isOnline }: { isOnline: boolean }): ReactElement {
  const { t } = useTranslation();
  const status = isOnline ? 'online' : 'offline';
  return (
    <Row justify="center">
      <Badge tone={STATUS_TONES[status]} label={t(`terminals.statuses.${status}`)} />
    </Row>
  );
}
