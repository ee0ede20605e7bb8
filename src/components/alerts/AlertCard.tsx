import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alert } from '../../services/alerts';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, Card, Column, Icon, IconTile, Row, Text } from '../common';
import { ALERT_APPEARANCE, getAlertExcerpt, getAlertSubtitle, getAlertTitle } from './alertText';

export function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isOpen = alert.status === 'open';
  const openSubtitle = joinDetails(
    alert.subjectUser?.classNames[0],
    formatters.formatRelativeTime(alert.openedAt),
  );
  const excerpt = getAlertExcerpt(alert, formatters);
  return (
    <Card onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}>
      <Row>
        <IconTile {...ALERT_APPEARANCE[alert.details.kind]} />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{getAlertTitle(alert)}</Text>
          <Text variant="caption" color="muted">
            {isOpen ? openSubtitle : getAlertSubtitle(alert, formatters)}
          </Text>
        </Column>
        {isOpen && alert.urgent ? (
          <Badge tone="red" label={t('alerts.urgent')} />
        ) : (
          <Icon name="chevron-forward" size={17} color="muted" />
        )}
      </Row>
      {!!excerpt && (
        <Text variant="caption" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
    </Card>
  );
}
