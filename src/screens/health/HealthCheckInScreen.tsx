import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  IconButton,
  QueryFallback,
  ResultView,
  ScreenContent,
  ScreenLayout,
  Text,
} from '../../components/common';
import { describeCheckIn, formatTemperature } from '../../components/health/checkInDisplay';
import { HealthForm } from '../../components/health/HealthForm';
import { useHealthToday } from '../../services/health';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

function CheckInResult(props: {
  checkIn: Schema<'HealthCheckIn'>;
  today: Schema<'HealthToday'>;
}): ReactElement {
  const { checkIn, today } = props;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Text variant="small" color="muted" centered>
        {t('health.editableUntil', { time: formatTime(today.editableUntil) })}
      </Text>
    </>
  );
  return (
    <ScreenLayout title={t('health.title')} footer={footer}>
      <ScreenContent>
        <ResultView
          icon="checkmark"
          title={t('health.checkedIn')}
          message={joinDetails(formatTemperature(t, checkIn.tempC), describeCheckIn(t, checkIn))}
        />
        {checkIn.flagged && (
          <Banner
            tone="amber"
            icon="warning-outline"
            message={t(`health.flagResults.${today.flagRecipients}`)}
          />
        )}
      </ScreenContent>
    </ScreenLayout>
  );
}

function HistoryButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="time-outline"
      label={t('health.history')}
      onPress={() => navigation.navigate('HealthHistory')}
    />
  );
}

export function HealthCheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHealthToday();
  const [submittedCheckIn, setSubmittedCheckIn] = useState<Schema<'HealthCheckIn'> | null>(null);

  if (!query.data) {
    return (
      <ScreenLayout title={t('health.title')} actions={<HistoryButton />}>
        <ScreenContent>
          <QueryFallback query={query} skeleton="detail" />
        </ScreenContent>
      </ScreenLayout>
    );
  }
  if (submittedCheckIn) return <CheckInResult checkIn={submittedCheckIn} today={query.data} />;
  return (
    <HealthForm
      today={query.data}
      query={query}
      headerActions={<HistoryButton />}
      onSubmitted={setSubmittedCheckIn}
    />
  );
}
