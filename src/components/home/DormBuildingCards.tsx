import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { useNow } from '../../utils/useFormatters';
import { Banner, Column, SectionHeader } from '../common';
import { RosterSummary } from '../dorm/RosterSummary';

/** Tonight's totals and the occupancy of each of a dorm manager's buildings. */
export function DormBuildingCards({ buildings }: { buildings: Schema<'DormBuildingList'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, opensAt, closesAt } = buildings;
  const isClosed = useNow() >= Date.parse(closesAt);
  if (items.length === 0) return <Banner tone="amber" icon="moon-outline" message={t('home.noBuildings')} />;
  return (
    <>
      {items.map(building => (
        <Column key={building.id}>
          <SectionHeader
            title={building.name}
            action={{
              label: t('home.openRoster'),
              accessibilityLabel: t('home.openRosterOf', { name: building.name }),
              onPress: () => navigation.navigate('DormRoster', { buildingId: building.id }),
            }}
          />
          <RosterSummary
            night={{ totals: building.totals, opensAt, closesAt, isClosed }}
            building={building}
          />
        </Column>
      ))}
    </>
  );
}
