import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomForm } from '../../components/bookings/RoomForm';
import { QueryContent, ScreenLayout, StatusView } from '../../components/common';
import { useAdminRooms } from '../../services/rooms';
import type { Schema } from '../../types/api';

/** With `roomId` it edits that room. Otherwise it adds one of `kind`. */
type RoomFormParams = { roomId?: string; kind?: Schema<'RoomKind'> } | undefined;

export function RoomFormScreen({ route }: StaticScreenProps<RoomFormParams>): ReactElement {
  const { t } = useTranslation();
  const { roomId, kind = 'piano' } = route.params ?? {};
  const query = useAdminRooms();
  const room = query.data?.items.find(({ id }) => id === roomId);
  const title = roomId ? t('rooms.edit') : t('rooms.add');

  if (query.data && (room || !roomId)) {
    return <RoomForm title={title} room={room} defaultKind={kind} maxCapacity={query.data.maxCapacity} />;
  }
  return (
    <ScreenLayout title={title}>
      <QueryContent query={query} skeleton="rows">
        {() => <StatusView icon="alert-circle" tone="amber" title={t('common.errors.NOT_FOUND')} />}
      </QueryContent>
    </ScreenLayout>
  );
}
