import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RollCall } from '../../services/rollCalls';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, GradientCard, Icon, Row, Text } from '../common';
import { getRollCallGradient, getRollCallScope, getRollCallTitle } from './rollCallText';

export function RollCallHeader({ rollCall }: { rollCall: RollCall }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatPeriod } = useFormatters();
  const { kind, startedAt, endedAt, message } = rollCall;
  return (
    <GradientCard gradient={getRollCallGradient(rollCall)}>
      <Row justify="space-between">
        <Row gap="sm" fill>
          <Icon name={kind === 'emergency' ? 'warning' : 'megaphone'} size={16} color="inverse" />
          <Text variant="captionStrong" color="inverse">
            {getRollCallTitle(rollCall)}
          </Text>
        </Row>
        <Badge
          tone="inverse"
          label={endedAt ? t('safety.rollCall.ended') : t('safety.rollCall.inProgress')}
        />
      </Row>
      <Text role="heading" variant="title" color="inverse">
        {getRollCallScope(rollCall)}
      </Text>
      <Text variant="caption" color="inverse">
        {endedAt ? formatPeriod(startedAt, endedAt) : formatDateTime(startedAt)}
      </Text>
      {!!message && <Text color="inverse">{message}</Text>}
    </GradientCard>
  );
}
