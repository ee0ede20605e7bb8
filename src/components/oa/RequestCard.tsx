import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, Card, Column, Icon, IconTile, Row, Text } from '../common';
import { formatRequestTitle, OA_STATUS_TONES, OA_TYPE_ICONS } from './appearance';

export function RequestCard({ request }: { request: Schema<'OaRequest'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const { formatPeriod } = useFormatters();
  const { id, type, status, requester, waitingForRole } = request;

  return (
    <Card onPress={() => navigation.navigate('OaRequestDetail', { requestId: id })}>
      <Row>
        <IconTile {...OA_TYPE_ICONS[type]} />
        <Column gap="none" fill>
          <Text variant="bodyStrong">
            {joinDetails(requester.id !== user.id && requester.name, formatRequestTitle(t, request))}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {request.reason}
          </Text>
        </Column>
        <Badge tone={OA_STATUS_TONES[status]} label={t(`oa.statuses.${status}`)} />
      </Row>
      <Column gap="xs">
        <Row gap="sm">
          <Icon name="calendar-outline" size={15} color="muted" />
          <Text variant="caption">{formatPeriod(request.startsAt, request.endsAt)}</Text>
        </Row>
        {waitingForRole && (
          <Row gap="sm">
            <Icon name="time-outline" size={15} color="amber" />
            <Text variant="caption" color="amber">
              {t(`oa.waitingFor.${waitingForRole}`)}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}
