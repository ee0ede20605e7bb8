import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { useAvailability } from '../../services/bookings';
import type { Schema } from '../../types/api';
import { useFormatters, useNow } from '../../utils/useFormatters';
import { IconButton, QueryList, ScreenLayout, showToast, type StatusViewProps } from '../common';
import { ROOM_ICONS } from './appearance';
import { AvailabilityHeader } from './AvailabilityHeader';
import { BookingSheet } from './BookingSheet';
import { RoomCard } from './RoomCard';

function useEmptyState(kind: Schema<'RoomKind'>, isSchoolClosed: boolean): StatusViewProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useAccount().user.role === 'admin';
  if (isSchoolClosed) {
    return {
      icon: 'calendar',
      tone: 'amber',
      title: t('bookings.schoolClosed'),
      message: t('bookings.pickAnotherDay'),
    };
  }
  const emptyState = { ...ROOM_ICONS[kind], title: t('bookings.noRooms') };
  if (!isAdmin) return { ...emptyState, message: t('bookings.noRoomsMessage') };
  return {
    ...emptyState,
    message: t('rooms.emptyMessage'),
    action: { label: t('rooms.add'), icon: 'add', onPress: () => navigation.navigate('RoomForm', { kind }) },
  };
}

/** The rooms of one kind with their slots. A free slot starts a booking for a student and a lesson for staff. */
export function RoomBrowser({ kind }: { kind: Schema<'RoomKind'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { getSchoolDate, formatDateTime } = useFormatters();
  const today = getSchoolDate(now);
  const [pickedDate, setPickedDate] = useState(today);
  const date = pickedDate < today ? today : pickedDate;
  const query = useAvailability(kind, date);
  const availability = query.data;
  // Today's response keeps the date strip in view while another date loads.
  const todayAvailability = useAvailability(kind, today).data;
  const overview = availability ?? todayAvailability;
  const isSchoolClosed = !!availability?.isSchoolClosed && availability.rooms.length > 0;
  const emptyState = useEmptyState(kind, isSchoolClosed);
  const rooms = isSchoolClosed ? [] : availability?.rooms;

  const [expandedRoomId, setExpandedRoomId] = useState<string | null>();
  const openRoomId = expandedRoomId === undefined ? rooms?.find(room => room.open)?.id : expandedRoomId;
  const [selection, setSelection] = useState<{ roomId: string; startSlot: number } | null>(null);
  const selectedRoom = availability?.rooms.find(room => room.id === selection?.roomId);

  function openBooking(bookingId: string): void {
    setSelection(null);
    navigation.navigate('BookingDetail', { bookingId });
  }

  function selectSlot(room: Schema<'RoomAvailability'>, startSlot: number): void {
    const bookingId = room.slots[startSlot]?.bookingId;
    const blockedUntil = availability?.noShows.blockedUntil;
    const formParams = { roomId: room.id, date, startSlot: String(startSlot) };
    if (bookingId) openBooking(bookingId);
    else if (availability?.canReserveLesson) navigation.navigate('LessonForm', { ...formParams, kind });
    else if (kind === 'lab') navigation.navigate('LabBookingForm', formParams);
    else if (availability?.canBook) setSelection({ roomId: room.id, startSlot });
    else if (blockedUntil)
      showToast(t('bookings.errors.BOOKING_BLOCKED', { blockedUntil: formatDateTime(blockedUntil) }), 'ban');
  }

  return (
    <ScreenLayout
      title={kind === 'piano' ? t('bookings.pianoRooms') : t('bookings.labs')}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t('bookings.myBookings')}
          onPress={() => navigation.navigate('MyBookings')}
        />
      }
    >
      <QueryList
        query={query}
        items={rooms}
        variant="cards"
        header={
          overview &&
          overview.rooms.length > 0 && (
            <AvailabilityHeader
              kind={kind}
              availability={overview}
              date={date}
              onChangeDate={setPickedDate}
            />
          )
        }
        empty={emptyState}
        getKey={room => room.id}
        renderItem={room => (
          <RoomCard
            room={room}
            daySlots={availability?.slots ?? []}
            now={now}
            isExpanded={room.id === openRoomId}
            onToggle={() => setExpandedRoomId(room.id === openRoomId ? null : room.id)}
            onPressSlot={slotIndex => selectSlot(room, slotIndex)}
          />
        )}
      />
      {availability && selection && selectedRoom && (
        <BookingSheet
          availability={availability}
          room={selectedRoom}
          startSlot={selection.startSlot}
          onBooked={booking => openBooking(booking.id)}
          onClose={() => setSelection(null)}
        />
      )}
    </ScreenLayout>
  );
}
