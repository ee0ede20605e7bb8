import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROOM_ICONS } from '../../components/bookings/appearance';
import { BookingSheet } from '../../components/bookings/BookingSheet';
import { RoomCard } from '../../components/bookings/RoomCard';
import { SlotLegend } from '../../components/bookings/SlotGrid';
import { DateStrip, IconButton, QueryList, Row, ScreenLayout, Text } from '../../components/common';
import { useAvailability } from '../../services/bookings';
import type { Schema } from '../../types/api';
import { useFormatters, useNow } from '../../utils/useFormatters';

export function PianoRoomsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = useFormatters().getSchoolDate(now);
  const [pickedDate, setPickedDate] = useState(today);
  const date = pickedDate < today ? today : pickedDate;
  const query = useAvailability('piano', date);
  // Today's response keeps the date strip in view while another date loads.
  const todayAvailability = useAvailability('piano', today).data;
  const overview = query.data ?? todayAvailability;
  const rooms = query.data?.rooms;

  const [expandedRoomId, setExpandedRoomId] = useState<string | null>();
  const openRoomId = expandedRoomId === undefined ? rooms?.find(room => room.open)?.id : expandedRoomId;
  const [selection, setSelection] = useState<{ roomId: string; startSlot: number } | null>(null);
  const selectedRoom = rooms?.find(room => room.id === selection?.roomId);

  function openBooking(bookingId: string): void {
    setSelection(null);
    navigation.navigate('BookingDetail', { bookingId });
  }

  function selectSlot(room: Schema<'RoomAvailability'>, startSlot: number): void {
    const bookingId = room.slots[startSlot]?.bookingId;
    if (bookingId) openBooking(bookingId);
    else if (query.data?.canBook) setSelection({ roomId: room.id, startSlot });
  }

  const header = overview && overview.rooms.length > 0 && (
    <>
      <DateStrip
        dates={overview.bookableDates.filter(day => day >= today)}
        value={date}
        onChange={setPickedDate}
      />
      <Row wrap justify="space-between" gap="xs">
        <SlotLegend />
        {overview.canBook && (
          <Text variant="small" color="muted">
            {t('bookings.held', { held: overview.heldBookingCount, limit: overview.maxBookingCount })}
          </Text>
        )}
      </Row>
    </>
  );

  return (
    <ScreenLayout
      title={t('bookings.pianoRooms')}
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
        header={header}
        empty={{ ...ROOM_ICONS.piano, title: t('bookings.noRooms'), message: t('bookings.noRoomsMessage') }}
        getKey={room => room.id}
        renderItem={room => (
          <RoomCard
            room={room}
            daySlots={query.data?.slots ?? []}
            now={now}
            isExpanded={room.id === openRoomId}
            onToggle={() => setExpandedRoomId(room.id === openRoomId ? null : room.id)}
            onPressSlot={slotIndex => selectSlot(room, slotIndex)}
          />
        )}
      />
      {query.data && selection && selectedRoom && (
        <BookingSheet
          availability={query.data}
          room={selectedRoom}
          startSlot={selection.startSlot}
          onBooked={booking => openBooking(booking.id)}
          onClose={() => setSelection(null)}
        />
      )}
    </ScreenLayout>
  );
}
