import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateBooking } from '../../services/bookings';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, Button, Column, ErrorBanner, IconTile, Row, SectionHeader, Sheet, Text } from '../common';
import { ROOM_ICONS } from './appearance';
import { LengthChips } from './LengthChips';

interface BookingSheetProps {
  availability: Schema<'Availability'>;
  room: Schema<'RoomAvailability'>;
  startSlot: number;
  onBooked(booking: Schema<'Booking'>): void;
  onClose(): void;
}

export function BookingSheet({
  availability,
  room,
  startSlot,
  onBooked,
  onClose,
}: BookingSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPattern, formatTime, formatTimeRange } = useFormatters();
  const createBooking = useCreateBooking();
  const [endSlot, setEndSlot] = useState(startSlot + 1);
  const { date, slots } = availability;
  const [firstSlot, lastSlot] = [slots[startSlot], slots[endSlot - 1]];
  if (!firstSlot || !lastSlot) return null;

  const checkInHint = t('bookings.checkInHint', {
    opensAt: formatTime(firstSlot.checkInOpensAt),
    closesAt: formatTime(firstSlot.checkInClosesAt),
  });

  return (
    <Sheet onClose={onClose}>
      <Row>
        <IconTile {...ROOM_ICONS[room.kind]} size={48} />
        <Column gap="none" fill>
          <Text role="heading" variant="headline">
            {t('bookings.bookRoom', { name: room.name })}
          </Text>
          <Text variant="caption" color="muted">
            {formatPattern(date, t('common.patterns.longDate'))}
          </Text>
        </Column>
      </Row>
      <Text variant="display">{formatTimeRange(firstSlot.startsAt, lastSlot.endsAt)}</Text>
      <SectionHeader title={t('bookings.howLong')} />
      <LengthChips
        availability={availability}
        room={room}
        startSlot={startSlot}
        endSlot={endSlot}
        onChange={setEndSlot}
      />
      {createBooking.error ? (
        <ErrorBanner error={createBooking.error} />
      ) : (
        <Banner tone="blue" icon="time-outline" message={checkInHint} />
      )}
      <Button
        label={t('bookings.confirm')}
        isPending={createBooking.isPending}
        onPress={() =>
          createBooking.submit({ roomId: room.id, date, startSlot, endSlot }, { onSuccess: onBooked })
        }
      />
    </Sheet>
  );
}
