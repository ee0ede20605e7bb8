import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { getAlertTitle } from '../alerts/alertText';
import { BookingRow } from '../bookings/BookingRow';
import { Banner, ListGroup, SectionHeader } from '../common';
import { DormBuildingCards } from './DormBuildingCards';
import { HeroCard } from './HeroCard';
import { SetupChecklist } from './SetupChecklist';
import {
  summarizeAlerts,
  summarizeApprovals,
  summarizeCard,
  summarizeClassHealth,
  summarizeHealth,
  summarizeNotices,
  summarizeTerminals,
} from './summaries';
import { SummaryCards, SummaryRows } from './SummaryCards';

function OpenAlertsCard({ alerts }: { alerts: Schema<'AlertSummary'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const { mostUrgent } = alerts;
  const openAlerts = (): void => navigation.navigate('Alerts');
  return (
    <HeroCard
      gradient="alert"
      icon="warning"
      caption={t('home.openSafetyAlerts', { count: alerts.openCount })}
      title={mostUrgent ? getAlertTitle(mostUrgent) : t('home.features.alerts')}
      subtitle={joinDetails(mostUrgent && formatRelativeTime(mostUrgent.openedAt), t('home.notAcknowledged'))}
      onPress={openAlerts}
      action={{ label: t('home.reviewAlerts'), onPress: openAlerts }}
    />
  );
}

export function StaffHome({
  home,
  staff,
}: {
  home: Schema<'Home'>;
  staff: Schema<'StaffHome'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { admin, nextBooking } = home;
  const { alerts, approvals, classHealth, dormBuildings } = staff;
  const summaries = [
    classHealth && summarizeClassHealth(classHealth),
    admin && summarizeTerminals(admin.terminals),
    summarizeApprovals(approvals, formatters),
    summarizeNotices(home),
  ].filter(summary => summary !== null);
  // Safety alerts are also in the Services grid, so their card only completes a row.
  if (summaries.length % 2 === 1) summaries.push(summarizeAlerts(alerts));

  return (
    <>
      {alerts.openCount > 0 && <OpenAlertsCard alerts={alerts} />}
      {admin && <SetupChecklist setup={admin.setup} />}
      {admin && admin.passwordResetCount > 0 && (
        <Banner
          tone="amber"
          icon="key-outline"
          message={t('home.passwordResets', { count: admin.passwordResetCount })}
          onPress={() => navigation.navigate('PasswordResets')}
        />
      )}
      {dormBuildings && <DormBuildingCards buildings={dormBuildings} />}
      <SummaryCards summaries={summaries} />
      <SectionHeader title={t('home.mine')} />
      {nextBooking && (
        <ListGroup>
          <BookingRow booking={nextBooking} />
        </ListGroup>
      )}
      <SummaryRows summaries={[summarizeHealth(home, formatters), summarizeCard(home, formatters)]} />
    </>
  );
}
