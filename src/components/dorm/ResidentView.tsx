import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnDormChecks, useResidence } from '../../services/dorm';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Avatar, ListGroup, ListRow, QueryContent, ScreenLayout, SectionHeader, StatusView } from '../common';
import { OwnCheckRow } from './OwnCheckRow';
import { TonightCard } from './TonightCard';

const RECENT_NIGHT_COUNT = 5;

function RecentNights(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: checks = [] } = useOwnDormChecks();
  if (checks.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('dorm.earlierNights')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('DormNights') }}
      />
      <ListGroup>
        {checks.slice(0, RECENT_NIGHT_COUNT).map(check => (
          <OwnCheckRow key={check.date} check={check} />
        ))}
      </ListGroup>
    </>
  );
}

function Residence({ residence }: { residence: Schema<'DormResidence'> }): ReactElement {
  const { t } = useTranslation();
  const { tonight, roommates, isTerminalAvailable } = residence;
  if (!tonight)
    return <StatusView icon="bed" tone="amber" title={t('dorm.noBed')} message={t('dorm.noBedMessage')} />;
  return (
    <>
      <TonightCard tonight={tonight} isTerminalAvailable={isTerminalAvailable} />
      <SectionHeader title={t('dorm.myRoom')} />
      <ListGroup>
        <ListRow
          icon="bed"
          tone="amber"
          title={tonight.buildingName}
          subtitle={joinDetails(
            t('dorm.room', { name: tonight.roomName }),
            t('dorm.bed', { bed: tonight.bed }),
          )}
        />
        {roommates.map(({ id, name, bed }) => (
          <ListRow key={id} leading={<Avatar name={name} />} title={name} subtitle={t('dorm.bed', { bed })} />
        ))}
      </ListGroup>
      <RecentNights />
    </>
  );
}

export function ResidentView(): ReactElement {
  const { t } = useTranslation();
  const query = useResidence();
  return (
    <ScreenLayout title={t('dorm.title')}>
      <QueryContent query={query}>{residence => <Residence residence={residence} />}</QueryContent>
    </ScreenLayout>
  );
}
