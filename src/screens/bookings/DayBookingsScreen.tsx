import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BOOKING_STATUS_TONES, ROOM_ICONS } from '../../components/bookings/appearance';
import { ManualCheckInSheet } from '../../components/bookings/BookingActionSheets';
import { useDeadlineRefetch } from '../../components/bookings/useDeadlineRefetch';
import {
  Avatar,
  Badge,
  Button,
  IconButton,
  ListRow,
  QueryList,
  Row,
  ScreenLayout,
  Text,
} from '../../components/common';
import { useDayBookings } from '../../services/bookings';
import { useIsLargeText } from '../../theme';
import type { Schema } from '../../types/api';
import { addCalendarDays } from '../../utils/formatters';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

function HolderRow({ booking, onCheckIn }: { booking: Schema<'Booking'>; onCheckIn(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatters();
  const { holder, room, status, isLesson, canCheckInManually } = booking;
  // Large text leaves no room for the button, which the booking's own screen also has.
  const hasCheckInButton = !useIsLargeText() && canCheckInManually;
  const badge = isLesson ? (
    <Badge label={t('bookings.lesson.label')} tone="violet" />
  ) : (
    <Badge label={t(`bookings.statuses.${status}`)} tone={BOOKING_STATUS_TONES[status]} />
  );
  const checkInButton = (
    <Button
      compact
      label={t('bookings.manualCheckIn.confirm')}
      accessibilityLabel={t('bookings.manualCheckIn.label', { name: holder.name })}
      onPress={onCheckIn}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={holder.name} />}
      title={holder.name}
      subtitle={joinDetails(
        room.name,
        formatTimeRange(booking.startsAt, booking.endsAt),
        isLesson && booking.purpose,
      )}
      trailing={!hasCheckInButton && badge}
      action={hasCheckInButton && checkInButton}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

export function DayBookingsScreen({
  route,
}: StaticScreenProps<{ kind: Schema<'RoomKind'>; date: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { kind } = route.params;
  const [date, setDate] = useState(route.params.date);
  const query = useDayBookings(kind, date);
  useDeadlineRefetch(query, query.data ?? []);
  const [checkInBooking, setCheckInBooking] = useState<Schema<'Booking'> | null>(null);

  const header = (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back-circle-outline"
        label={t('bookings.dayList.previousDay')}
        onPress={() => setDate(addCalendarDays(date, -1))}
      />
      <Text variant="headline" aria-live="polite">
        {formatDay(date)}
      </Text>
      <IconButton
        icon="chevron-forward-circle-outline"
        label={t('bookings.dayList.nextDay')}
        onPress={() => setDate(addCalendarDays(date, 1))}
      />
    </Row>
  );

  return (
    <ScreenLayout title={t(`bookings.dayList.titles.${kind}`)}>
      <QueryList
        query={query}
        items={query.data}
        header={header}
        empty={{
          ...ROOM_ICONS[kind],
          title: t('bookings.dayList.empty'),
          message: t('bookings.pickAnotherDay'),
        }}
        getKey={booking => booking.id}
        getSectionTitle={booking => formatTime(booking.startsAt)}
        renderItem={booking => <HolderRow booking={booking} onCheckIn={() => setCheckInBooking(booking)} />}
      />
      {checkInBooking && (
        <ManualCheckInSheet booking={checkInBooking} onClose={() => setCheckInBooking(null)} />
      )}
    </ScreenLayout>
  );
}
