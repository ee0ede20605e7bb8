import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffectedRoomBookings, useCloseRoom } from '../../services/rooms';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, Button, ErrorBanner, ListGroup, ListRow, QueryFallback, Sheet, Text } from '../common';

function AffectedBookingList({ items, totalCount }: Schema<'AffectedBookings'>): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  if (totalCount === 0) return <Text color="muted">{t('rooms.noAffectedBookings')}</Text>;
  return (
    <>
      <Text color="muted">{t('rooms.affectedBookings', { count: totalCount })}</Text>
      <ListGroup>
        {items.map(({ id, holder, startsAt, endsAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={holder.name} />}
            title={holder.name}
            subtitle={formatPeriod(startsAt, endsAt)}
          />
        ))}
      </ListGroup>
      {totalCount > items.length && (
        <Text variant="caption" color="muted" centered>
          {t('rooms.moreBookings', { remainingCount: totalCount - items.length })}
        </Text>
      )}
    </>
  );
}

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
          <AffectedBookingList {...affectedBookings} />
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
