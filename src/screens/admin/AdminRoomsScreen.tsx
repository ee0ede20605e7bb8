import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROOM_ICONS } from '../../components/bookings/appearance';
import { Badge, IconButton, ListRow, QueryList, ScreenLayout } from '../../components/common';
import { useAdminRooms } from '../../services/rooms';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';

const KIND_ORDER: Schema<'RoomKind'>[] = ['piano', 'lab'];

function RoomRow({ room }: { room: Schema<'AdminRoom'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderBadge(): ReactElement | null {
    if (!room.open) return <Badge tone="red" label={t('bookings.closed')} />;
    if (room.terminalStatus === 'offline') return <Badge tone="amber" label={t('rooms.terminalOffline')} />;
    return room.terminalStatus === 'none' ? <Badge tone="neutral" label={t('rooms.noTerminal')} /> : null;
  }

  return (
    <ListRow
      {...ROOM_ICONS[room.kind]}
      title={room.name}
      subtitle={joinDetails(room.location, t('bookings.capacity', { count: room.capacity }))}
      trailing={renderBadge()}
      onPress={() => navigation.navigate('RoomForm', { roomId: room.id })}
    />
  );
}

export function AdminRoomsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAdminRooms();
  const rooms = KIND_ORDER.flatMap(kind => query.data?.items.filter(room => room.kind === kind) ?? []);
  const addAction = {
    icon: 'add' as const,
    label: t('rooms.add'),
    onPress: () => navigation.navigate('RoomForm'),
  };

  return (
    <ScreenLayout title={t('rooms.title')} actions={rooms.length > 0 && <IconButton {...addAction} />}>
      <QueryList
        query={query}
        items={rooms}
        empty={{
          ...ROOM_ICONS.piano,
          title: t('bookings.noRooms'),
          message: t('rooms.emptyMessage'),
          action: addAction,
        }}
        getKey={room => room.id}
        getSectionTitle={room => (room.kind === 'piano' ? t('bookings.pianoRooms') : t('bookings.labs'))}
        renderItem={room => <RoomRow room={room} />}
      />
    </ScreenLayout>
  );
}
