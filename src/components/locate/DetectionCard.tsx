import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters, useNow } from '../../utils/useFormatters';
import { GradientCard, Icon, Row, Text } from '../common';

function useAgeLabel(at: string): string {
  const { t } = useTranslation();
  const minutes = Math.floor((useNow() - Date.parse(at)) / 60_000);
  if (minutes < 1) return t('locate.lastSeen.justNow');
  if (minutes < 60) return t('locate.lastSeen.minutes', { minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 48
    ? t('locate.lastSeen.hours', { hours })
    : t('locate.lastSeen.days', { days: Math.floor(hours / 24) });
}

export function DetectionCard({
  detection,
  isStale,
}: {
  detection: Schema<'ZoneDetection'>;
  isStale?: boolean;
}): ReactElement {
  const { formatTime, formatDateTime, getSchoolDate } = useFormatters();
  const { zoneName, terminalName, at } = detection;
  const ageLabel = useAgeLabel(at);
  const time = getSchoolDate(at) === getSchoolDate() ? formatTime(at) : formatDateTime(at);
  return (
    <GradientCard gradient={isStale ? 'frozen' : 'booking'}>
      <Row gap="xs">
        <Icon name="location" size={15} color="inverse" />
        <Text variant="captionStrong" color="inverse">
          {ageLabel}
        </Text>
      </Row>
      <Text variant="title" color="inverse">
        {zoneName}
      </Text>
      <Text color="inverse">{joinDetails(time, terminalName)}</Text>
    </GradientCard>
  );
}
