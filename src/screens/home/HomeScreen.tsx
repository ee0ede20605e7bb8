import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Banner,
  Column,
  IconButton,
  QueryContent,
  Row,
  ScreenLayout,
  Text,
} from '../../components/common';
import { PendingApprovalList } from '../../components/home/PendingApprovalList';
import { StaffHome } from '../../components/home/StaffHome';
import { StudentHome } from '../../components/home/StudentHome';
import { useAccount } from '../../services/account';
import { useHome } from '../../services/home';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters, useNow } from '../../utils/useFormatters';

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

function Greeting({ now }: { now: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPattern, formatDate } = useFormatters();
  const { name } = useAccount().user;
  return (
    <Row gap="sm">
      <Avatar name={name} size={42} />
      <Column gap="none" fill>
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {joinDetails(t(`home.greetings.${getPartOfDay(Number(formatPattern(now, 'H')))}`), formatDate(now))}
        </Text>
        <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      </Column>
    </Row>
  );
}

function EmergencyBanners({ home }: { home: Schema<'Home'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeRollCall, hasActiveHelpRequest } = home;
  return (
    <>
      {hasActiveHelpRequest && (
        <Banner
          tone="red"
          icon="alert-circle"
          message={t('home.helpRequestOpen')}
          onPress={() => navigation.navigate('HelpRequest')}
        />
      )}
      {activeRollCall && (
        <Banner
          tone={activeRollCall.kind === 'drill' ? 'amber' : 'red'}
          icon="people"
          message={t(`home.rollCallActive.${activeRollCall.kind}`)}
          onPress={() => navigation.navigate('RollCallDetail', { rollCallId: activeRollCall.id })}
        />
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount().user;
  const query = useHome();
  const now = useNow();
  const actions = (
    <>
      {role === 'student' && (
        <IconButton
          icon="scan-outline"
          label={t('home.scan')}
          onPress={() => navigation.navigate('CheckIn', { method: 'scan' })}
        />
      )}
      <IconButton
        icon="notifications-outline"
        label={t('home.inbox')}
        badgeCount={query.data?.unreadNotificationCount}
        onPress={() => navigation.navigate('Inbox')}
      />
    </>
  );

  return (
    <ScreenLayout variant="tab" title={<Greeting now={now} />} actions={actions}>
      <QueryContent query={query}>
        {home => (
          <>
            <EmergencyBanners home={home} />
            {home.staff ? <StaffHome home={home} staff={home.staff} /> : <StudentHome home={home} />}
            <PendingApprovalList home={home} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
