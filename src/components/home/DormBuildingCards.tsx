import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters, useNow } from '../../utils/useFormatters';
import { Banner, Column, ListGroup, ListRow, SectionHeader } from '../common';
import { RosterSummary } from '../dorm/RosterSummary';

interface BuildingProps {
  building: Schema<'DormBuilding'>;
  buildings: Schema<'DormBuildingList'>;
}

function TonightRow({ building: { id, totals }, buildings }: BuildingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatters();
  const hours = formatTimeRange(buildings.opensAt, buildings.closesAt);
  return (
    <ListGroup>
      <ListRow
        icon="moon"
        tone="amber"
        title={t('dorm.tonight')}
        subtitle={joinDetails(
          totals.notRequired > 0 && totals.pending === 0
            ? t('dorm.noCheckIn')
            : t('dorm.checkInHours', { hours }),
          totals.leave > 0 && t('dorm.onLeaveCount', { total: totals.leave }),
        )}
        onPress={() => navigation.navigate('DormRoster', { buildingId: id })}
      />
    </ListGroup>
  );
}

/** Last night's outcome leads until tonight's check-in opens. */
function BuildingSection({ building, buildings }: BuildingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { id, name, totals, lastNightTotals } = building;
  const { opensAt, closesAt, lastNight } = buildings;
  const showsLastNight = !!lastNightTotals && now < Date.parse(opensAt);
  const night = showsLastNight
    ? { ...lastNight, totals: lastNightTotals, isClosed: true }
    : { opensAt, closesAt, totals, isClosed: now >= Date.parse(closesAt) };
  const date = showsLastNight ? lastNight.date : undefined;
  return (
    <Column>
      <SectionHeader
        title={joinDetails(name, showsLastNight && t('dorm.lastNight'))}
        action={{
          label: t('home.openRoster'),
          accessibilityLabel: t('home.openRosterOf', { name }),
          onPress: () => navigation.navigate('DormRoster', { buildingId: id, date }),
        }}
      />
      <RosterSummary night={night} building={building} />
      {showsLastNight && <TonightRow building={building} buildings={buildings} />}
    </Column>
  );
}

/** The night's totals and the occupancy of each of a dorm manager's buildings. */
export function DormBuildingCards({ buildings }: Pick<BuildingProps, 'buildings'>): ReactElement {
  const { t } = useTranslation();
  if (buildings.items.length === 0)
    return <Banner tone="amber" icon="moon-outline" message={t('home.noBuildings')} />;
  return (
    <>
      {buildings.items.map(building => (
        <BuildingSection key={building.id} building={building} buildings={buildings} />
      ))}
    </>
  );
}
