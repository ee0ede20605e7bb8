import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { useLookup } from '../../services/locate';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, Banner, Button, Card, QueryFallback, Row, StatusView, Text } from '../common';
import { AlertLocationCard } from './AlertLocationCard';
import { DetectionCard } from './DetectionCard';
import { UserHeading } from './UserHeading';

/** Mounting it sends one logged lookup. */
export function LookupResultView({ request }: { request: Schema<'LookupRequest'> }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const isTeacher = useAccount().user.role === 'teacher';
  const query = useLookup(request);
  if (!query.data) return <QueryFallback query={query} skeleton="detail" />;

  const { user, reason, lastDetection, isStale, leaveEndsAt, alertLocation, retentionDays } = query.data;
  return (
    <>
      <Card>
        <UserHeading user={user} />
        {alertLocation && <AlertLocationCard location={alertLocation} />}
        {lastDetection ? (
          <DetectionCard detection={lastDetection} isStale={isStale} />
        ) : (
          <StatusView
            icon="location-outline"
            tone="neutral"
            title={t('locate.neverDetected')}
            message={t('locate.neverDetectedMessage', { name: user.name, days: retentionDays })}
          />
        )}
        <Row justify="space-between" wrap>
          <Text variant="caption" color="muted">
            {t('locate.yourReason')}
          </Text>
          <Badge
            tone={reason === 'missingFromClass' ? 'amber' : 'red'}
            label={t(`locate.reasons.${reason}`)}
          />
        </Row>
      </Card>
      {leaveEndsAt && (
        <Banner
          tone="green"
          icon="calendar-outline"
          message={t('locate.onLeave', { time: formatDateTime(leaveEndsAt) })}
        />
      )}
      {isStale && (
        <Banner tone="amber" icon="time-outline" message={t('locate.stale', { name: user.name })} />
      )}
      <Banner tone="blue" icon="eye-outline" message={t('locate.recorded', { name: user.name })} />
      {isTeacher && (
        <Button
          variant="secondary"
          icon="chatbubble-outline"
          label={t('locate.message', { name: user.name })}
          onPress={() => navigation.navigate('Chat', { userId: user.id })}
        />
      )}
    </>
  );
}
