import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CountBadge,
  ListGroup,
  ListRow,
  ScreenContent,
  ScreenLayout,
  SectionHeader,
  type IconName,
} from '../../components/common';
import { usePasswordResetRequests } from '../../services/adminUsers';
import type { Tone } from '../../theme';

const SECTIONS = [
  {
    name: 'users',
    entries: [
      { screen: 'AdminUsers', icon: 'people', tone: 'blue' },
      { screen: 'AdminClasses', icon: 'school', tone: 'violet' },
      { screen: 'RosterImport', icon: 'cloud-upload', tone: 'green' },
      { screen: 'PasswordResets', icon: 'key', tone: 'amber' },
    ],
  },
  {
    name: 'campus',
    entries: [
      { screen: 'AdminRooms', icon: 'musical-notes', tone: 'violet' },
      { screen: 'AdminZones', icon: 'location', tone: 'blue' },
      { screen: 'AdminDorms', icon: 'moon', tone: 'amber' },
      { screen: 'AdminTerminals', icon: 'hardware-chip', tone: 'teal' },
    ],
  },
  {
    name: 'school',
    entries: [
      { screen: 'AdminSchool', icon: 'business', tone: 'green' },
      { screen: 'AuditLog', icon: 'receipt', tone: 'orange' },
    ],
  },
] as const satisfies { name: string; entries: { screen: string; icon: IconName; tone: Tone }[] }[];

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resetRequestCount = usePasswordResetRequests().data?.length ?? 0;

  return (
    <ScreenLayout title={t('admin.title')}>
      <ScreenContent>
        {SECTIONS.map(({ name, entries }) => (
          <Fragment key={name}>
            <SectionHeader title={t(`admin.sections.${name}`)} />
            <ListGroup>
              {entries.map(({ screen, icon, tone }) => (
                <ListRow
                  key={screen}
                  icon={icon}
                  tone={tone}
                  title={t(`admin.entries.${screen}.title`)}
                  subtitle={t(`admin.entries.${screen}.subtitle`)}
                  trailing={
                    screen === 'PasswordResets' &&
                    resetRequestCount > 0 && <CountBadge count={resetRequestCount} />
                  }
                  onPress={() => navigation.navigate(screen)}
                />
              ))}
            </ListGroup>
          </Fragment>
        ))}
      </ScreenContent>
    </ScreenLayout>
  );
}
