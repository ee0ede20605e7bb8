import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffectedRoomBookings, useCloseRoom } from '../../services/rooms';
import type { Schema } from '../../types/api';
import { Button, ErrorBanner, QueryFallback, Sheet, Text } from '../common';
import { AffectedBookingList } from './AffectedBookingList';

/** Shows the bookings that closing `room` cancels, then closes it. */
export function CloseRoomSheet({
  room,
  onClose,
}: {
  room: Schema<'AdminRoom'>;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useAffectedRoomBookings(room.id);
  const closeRoom = useCloseRoom(room.id);
  const affectedBookings = query.data;

  return (
    <Sheet title={t('rooms.closeTitle', { name: room.name })} onClose={onClose}>
      {affectedBookings ? (
        <>
          {affectedBookings.totalCount > 0 ? (
            <AffectedBookingList {...affectedBookings} />
          ) : (
            <Text color="muted">{t('rooms.noAffectedBookings')}</Text>
          )}
          <ErrorBanner error={closeRoom.error} />
          <Button
            variant="danger"
            label={t('rooms.close')}
            isPending={closeRoom.isPending}
            onPress={() =>
              closeRoom.submit({ expectedBookingCount: affectedBookings.totalCount }, { onSuccess: onClose })
            }
          />
        </>
      ) : (
        <QueryFallback query={query} skeleton="rows" />
      )}
      <Button variant="secondary" label={t('rooms.keepOpen')} onPress={onClose} />
    </Sheet>
  );
}
