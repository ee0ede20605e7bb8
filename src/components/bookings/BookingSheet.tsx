import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateBooking } from '../../services/bookings';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  Column,
  ErrorBanner,
  IconTile,
  Row,
  SectionHeader,
  Sheet,
  Text,
} from '../common';
import { ROOM_ICONS } from './appearance';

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
  const { formatPattern, formatTime, formatTimeRange, formatDuration } = useFormatters();
  const createBooking = useCreateBooking();
  const [endSlot, setEndSlot] = useState(startSlot + 1);
  const { date, slots, maxSlotCount } = availability;
  const [firstSlot, lastSlot] = [slots[startSlot], slots[endSlot - 1]];
  if (!firstSlot || !lastSlot) return null;

  const lengthOptions = slots.slice(startSlot, startSlot + maxSlotCount).map((slot, offset) => ({
    endSlot: startSlot + offset + 1,
    label: formatDuration((Date.parse(slot.endsAt) - Date.parse(firstSlot.startsAt)) / 60_000),
    isAvailable: room.slots
      .slice(startSlot, startSlot + offset + 1)
      .every(({ state }) => state === 'available'),
  }));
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
      <ChipGroup>
        {lengthOptions.map(option => (
          <Chip
            key={option.endSlot}
            label={option.label}
            isSelected={option.endSlot === endSlot}
            disabled={!option.isAvailable}
            onPress={() => setEndSlot(option.endSlot)}
          />
        ))}
      </ChipGroup>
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
