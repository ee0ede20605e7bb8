import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, Card, Column, IconTile, Row, Text } from '../common';
import { RemoteImage } from '../files/RemoteImage';
import { formatRequestTitle, OA_STATUS_TONES, OA_TYPE_ICONS } from './appearance';

function PeriodEnd({ label, instant }: { label: string; instant: string }): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  return (
    <Column gap="none" fill accessible>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{formatDate(instant)}</Text>
      <Text variant="caption" color="muted">
        {formatTime(instant)}
      </Text>
    </Column>
  );
}

export function RequestSummary({ request }: { request: Schema<'OaRequest'> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatDate, formatTime } = useFormatters();
  const { type, status, createdAt } = request;

  return (
    <Card>
      <Row>
        <IconTile {...OA_TYPE_ICONS[type]} size={44} />
        <Column gap="none" fill>
          <Text variant="headline">{formatRequestTitle(t, request)}</Text>
          <Text variant="caption" color="muted">
            {t('oa.sentAt', { date: formatDate(createdAt), time: formatTime(createdAt) })}
          </Text>
        </Column>
        <Badge tone={OA_STATUS_TONES[status]} label={t(`oa.statuses.${status}`)} />
      </Row>
      <Row align="flex-start" style={styles.period}>
        <PeriodEnd label={t('oa.from')} instant={request.startsAt} />
        <PeriodEnd label={t('oa.until')} instant={request.endsAt} />
      </Row>
      <Text selectable>{request.reason}</Text>
      {request.hasPhoto && (
        <RemoteImage path={`/oa/requests/${request.id}/photo`} fileName={`${t('oa.photo')}.jpg`} />
      )}
    </Card>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    period: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: palette.raised },
  });
