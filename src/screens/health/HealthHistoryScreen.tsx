import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryList, ScreenLayout } from '../../components/common';
import { describeCheckIn, TemperatureBadge } from '../../components/health/checkInDisplay';
import { HealthReminderSettings } from '../../components/health/HealthReminderSettings';
import { useHealthHistory } from '../../services/health';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

export function HealthHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatPattern } = useFormatters();
  const navigation = useNavigation();
  const query = useHealthHistory();

  return (
    <ScreenLayout title={t('health.history')}>
      <QueryList
        query={query}
        items={query.data}
        header={<HealthReminderSettings />}
        getKey={checkIn => checkIn.id}
        getSectionTitle={checkIn => formatPattern(checkIn.date, t('health.monthPattern'))}
        renderItem={checkIn => (
          <ListRow
            title={joinDetails(formatDay(checkIn.date), checkIn.flagged && t('health.statuses.flagged'))}
            subtitle={describeCheckIn(t, checkIn, formatTime(checkIn.updatedAt))}
            trailing={<TemperatureBadge checkIn={checkIn} />}
          />
        )}
        empty={{
          icon: 'heart',
          tone: 'red',
          title: t('health.noHistory'),
          message: t('health.noHistoryMessage'),
          action: {
            label: t('health.checkInNow'),
            onPress: () => navigation.navigate('HealthCheckIn', undefined, { pop: true }),
          },
        }}
      />
    </ScreenLayout>
  );
}
