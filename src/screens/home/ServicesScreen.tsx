import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, IconTile, ScreenContent, ScreenLayout, Text } from '../../components/common';
import { FEATURE_ICONS, type Feature } from '../../components/home/features';
import { TileGrid } from '../../components/home/TileGrid';
import type { ScreenTarget } from '../../navigation/types';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useAccount } from '../../services/account';
import { useHome } from '../../services/home';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

type Service = Exclude<Feature, 'notices' | 'approvals' | 'terminals'>;

const SERVICES_BY_ROLE: Record<Schema<'Role'>, Service[]> = {
  student: ['piano', 'labs', 'card', 'dorm', 'locate', 'oa', 'health', 'help'],
  teacher: [
    'piano',
    'labs',
    'card',
    'dorm',
    'locate',
    'oa',
    'health',
    'classHealth',
    'alerts',
    'rollCall',
    'help',
  ],
  dormManager: ['dorm', 'card', 'oa', 'health', 'alerts', 'rollCall', 'help'],
  admin: [
    'admin',
    'piano',
    'labs',
    'card',
    'dorm',
    'locate',
    'oa',
    'health',
    'classHealth',
    'alerts',
    'rollCall',
    'help',
  ],
};

const SERVICE_TARGETS: Record<Service, ScreenTarget> = {
  piano: { name: 'PianoRooms' },
  labs: { name: 'Labs' },
  card: { name: 'Card' },
  dorm: { name: 'Dorm' },
  locate: { name: 'Locate' },
  oa: { name: 'OaRequests' },
  health: { name: 'HealthCheckIn' },
  classHealth: { name: 'ClassHealth' },
  alerts: { name: 'Alerts' },
  rollCall: { name: 'RollCalls' },
  help: { name: 'HelpRequest' },
  admin: { name: 'Admin' },
};

/** Returns the tiles' subtitles that depend on the role or on current data. The others have a fixed description. */
function useServiceStatuses(isStudent: boolean): Partial<Record<Service, string | false | null>> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const home = useHome().data;
  const describePending = (total = 0): string | false => total > 0 && t('home.pendingApproval', { total });
  const sharedStatuses = {
    card: home && formatMoney(home.card.balanceCents),
    oa: describePending(home?.pendingRequests.length),
    health: home?.healthCheckIn && t('home.doneToday'),
  };
  if (!isStudent) {
    const openCount = home?.staff?.alerts.openCount ?? 0;
    return {
      ...sharedStatuses,
      piano: t('home.staffDescriptions.rooms'),
      labs: t('home.staffDescriptions.rooms'),
      dorm: t('home.staffDescriptions.dorm'),
      locate: t('home.staffDescriptions.locate'),
      alerts: openCount > 0 && t('home.openAlerts', { total: openCount }),
    };
  }
  return {
    ...sharedStatuses,
    piano:
      home &&
      t('home.bookingsHeld', { part: home.pianoBookings.heldCount, total: home.pianoBookings.maxCount }),
    labs: describePending(home?.pendingBookings.length),
    dorm: home?.dorm && joinDetails(home.dorm.buildingName, home.dorm.roomName),
  };
}

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { role } = useAccount().user;
  const statuses = useServiceStatuses(role === 'student');

  return (
    <ScreenLayout variant="tab" title={t('common.tabs.Services')}>
      <ScreenContent>
        <TileGrid>
          {SERVICES_BY_ROLE[role].map(service => (
            <Card key={service} onPress={() => openScreen(SERVICE_TARGETS[service])} style={styles.tile}>
              <IconTile {...FEATURE_ICONS[service]} size={48} />
              <Column gap="none">
                <Text variant="bodyStrong">{t(`home.features.${service}`)}</Text>
                <Text variant="caption" color="muted">
                  {statuses[service] || t(`home.descriptions.${service}`)}
                </Text>
              </Column>
            </Card>
          ))}
        </TileGrid>
      </ScreenContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg } });
