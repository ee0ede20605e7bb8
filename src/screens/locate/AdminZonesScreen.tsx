import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getNoMatchesStatus,
  IconButton,
  ListRow,
  QueryList,
  ScreenLayout,
  SearchField,
  type StatusViewProps,
} from '../../components/common';
import { formatMinuteRange } from '../../components/locate/minuteOfDay';
import { useZones } from '../../services/zones';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';

type Zone = Schema<'Zone'>;

const isRestricted = (zone: Zone): boolean => zone.restriction.kind !== 'none';

function ZoneRow({ zone }: { zone: Zone }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, building, restriction, terminalCount } = zone;
  return (
    <ListRow
      icon={isRestricted(zone) ? 'lock-closed' : 'location'}
      tone={isRestricted(zone) ? 'red' : 'blue'}
      title={name}
      subtitle={joinDetails(
        restriction.kind === 'none' && building !== name && building,
        restriction.kind === 'always' && t('locate.zones.restrictions.always'),
        restriction.kind === 'daily' && formatMinuteRange(restriction.startMinute, restriction.endMinute),
        terminalCount === 0
          ? t('locate.zones.noTerminals')
          : t('locate.zones.terminals', { count: terminalCount }),
      )}
      onPress={() => navigation.navigate('ZoneForm', { zoneId: id })}
    />
  );
}

export function AdminZonesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useZones();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim().toLowerCase();
  const zones = query.data
    ?.filter(({ name, building }) => `${name} ${building}`.toLowerCase().includes(search))
    .sort((first, second) => Number(isRestricted(second)) - Number(isRestricted(first)));

  const addAction = {
    icon: 'add',
    label: t('locate.zones.add'),
    onPress: () => navigation.navigate('ZoneForm'),
  } as const;
  const empty: StatusViewProps = search
    ? getNoMatchesStatus()
    : {
        icon: 'map',
        tone: 'blue',
        title: t('locate.zones.empty'),
        message: t('locate.zones.emptyMessage'),
        action: addAction,
      };

  return (
    <ScreenLayout title={t('locate.zones.title')} actions={<IconButton {...addAction} />}>
      <QueryList
        query={query}
        items={zones}
        header={
          query.data?.length !== 0 && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('locate.zones.search')}
            />
          )
        }
        empty={empty}
        getKey={zone => zone.id}
        getSectionTitle={zone =>
          isRestricted(zone) ? t('locate.zones.restricted') : t('locate.zones.unrestricted')
        }
        renderItem={zone => <ZoneRow zone={zone} />}
      />
    </ScreenLayout>
  );
}
