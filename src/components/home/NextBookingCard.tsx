import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters, useNow } from '../../utils/useFormatters';
import { ROOM_ICONS } from '../bookings/appearance';
import { HeroCard } from './HeroCard';

export function NextBookingCard({ booking }: { booking: Schema<'Booking'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { formatDay, formatTimeRange } = useFormatters();
  const { room, status } = booking;
  const openBooking = (): void => navigation.navigate('BookingDetail', { bookingId: booking.id });

  function describeStart(): string {
    const minutes = Math.ceil((Date.parse(booking.startsAt) - now) / 60_000);
    if (minutes > 60) return formatDay(booking.date);
    return minutes > 0 ? t('home.startsIn', { minutes }) : t('home.started');
  }

  const isInWindow = now >= Date.parse(booking.checkInOpensAt) && now < Date.parse(booking.checkInClosesAt);
  const canScan = booking.terminalStatus === 'online' && status === 'confirmed' && isInWindow;
  const scanAction = {
    label: t('home.checkIn'),
    icon: 'qr-code-outline',
    onPress: () => navigation.navigate('CheckIn', { method: 'scan' }),
  } as const;

  return (
    <HeroCard
      gradient="booking"
      icon={ROOM_ICONS[room.kind].icon}
      caption={
        status === 'checkedIn'
          ? t('bookings.statuses.checkedIn')
          : joinDetails(t('home.nextBooking'), describeStart())
      }
      title={t(`bookings.roomTitles.${room.kind}`, { name: room.name })}
      subtitle={joinDetails(formatTimeRange(booking.startsAt, booking.endsAt), room.location)}
      onPress={openBooking}
      action={canScan ? scanAction : { label: t('home.viewBooking'), onPress: openBooking }}
    />
  );
}
