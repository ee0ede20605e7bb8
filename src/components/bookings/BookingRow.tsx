import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, ListRow } from '../common';
import { BOOKING_STATUS_TONES, ROOM_ICONS } from './appearance';

type BookingSummary = Pick<Schema<'Booking'>, 'id' | 'startsAt' | 'endsAt' | 'status'> &
  Partial<Pick<Schema<'Booking'>, 'isLesson' | 'purpose'>> & {
    room: Pick<Schema<'Room'>, 'kind' | 'name'>;
  };

export function BookingRow({ booking }: { booking: BookingSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();
  const { room, status } = booking;
  return (
    <ListRow
      {...ROOM_ICONS[room.kind]}
      title={joinDetails(
        booking.isLesson && booking.purpose,
        t(`bookings.roomTitles.${room.kind}`, { name: room.name }),
      )}
      subtitle={formatPeriod(booking.startsAt, booking.endsAt)}
      trailing={<Badge label={t(`bookings.statuses.${status}`)} tone={BOOKING_STATUS_TONES[status]} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
