import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnLocation } from '../../services/locate';
import { useFormatters } from '../../utils/useFormatters';
import { ListGroup, ListRow, QueryList, Text } from '../common';
import { DetectionCard } from './DetectionCard';

export function OwnLocationList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormatters();
  const query = useOwnLocation();
  const latestDetection = query.data?.detections[0];

  return (
    <QueryList
      query={query}
      items={query.data?.detections}
      header={
        <>
          {latestDetection && <DetectionCard detection={latestDetection} />}
          <ListGroup>
            <ListRow
              icon="eye"
              tone="violet"
              title={t('locate.lookups.title')}
              subtitle={t('locate.lookups.subtitle')}
              onPress={() => navigation.navigate('LocateLookups')}
            />
          </ListGroup>
        </>
      }
      footer={
        <Text variant="caption" color="muted" centered>
          {t('locate.retention', { days: query.data?.retentionDays })}
        </Text>
      }
      empty={{
        icon: 'location',
        tone: 'blue',
        title: t('locate.noOwnZones'),
        message: t('locate.noOwnZonesMessage'),
      }}
      getKey={({ at, zoneName, terminalName }) => `${at} ${zoneName} ${terminalName}`}
      getSectionTitle={detection => formatDay(detection.at)}
      renderItem={({ zoneName, terminalName, at }) => (
        <ListRow
          icon="location"
          tone="blue"
          title={zoneName}
          subtitle={terminalName}
          value={formatTime(at)}
        />
      )}
    />
  );
}
