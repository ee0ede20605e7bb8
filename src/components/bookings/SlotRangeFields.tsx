import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Field, ListGroup, ListRow, OptionSheet } from '../common';
import { ROOM_ICONS } from './appearance';
import { LengthChips } from './LengthChips';
import { isRangeAvailable, type SlotRange } from './slotRange';

interface SlotRangeFieldsProps {
  availability: Schema<'Availability'>;
  value: SlotRange;
  onChange(value: SlotRange): void;
}

/** Room, date, start and length. */
export function SlotRangeFields({
  availability,
  value,
  onChange,
}: SlotRangeFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatTimeRange, getNow } = useFormatters();
  const [openField, setOpenField] = useState<'room' | 'date' | 'start' | null>(null);
  const { roomId, date, startSlot, endSlot } = value;
  const { rooms, slots, bookableDates } = availability;
  const room = rooms.find(({ id }) => id === roomId);
  const [firstSlot, lastSlot] = [slots[startSlot], slots[endSlot - 1]];
  if (!room || !firstSlot || !lastSlot) return null;

  const closeSheet = (): void => setOpenField(null);
  const describeRoom = ({ location, capacity }: Schema<'RoomAvailability'>): string =>
    joinDetails(location, t('bookings.capacity', { count: capacity }));
  const startOptions = slots
    .map(({ startsAt }, slot) => ({ value: slot, label: formatTime(startsAt), startsAt }))
    .filter(
      option =>
        Date.parse(option.startsAt) > getNow() && isRangeAvailable(room, option.value, option.value + 1),
    );
  const getRangeError = (): string | undefined => {
    // The previous date's availability stays in view while `date` loads.
    if (availability.date !== date) return undefined;
    if (availability.isSchoolClosed) return t('bookings.form.schoolClosed');
    return isRangeAvailable(room, startSlot, endSlot) ? undefined : t('bookings.form.timeTaken');
  };

  return (
    <>
      <ListGroup>
        <ListRow
          {...ROOM_ICONS[room.kind]}
          title={room.name}
          subtitle={describeRoom(room)}
          onPress={() => setOpenField('room')}
        />
        <ListRow
          title={t('bookings.form.date')}
          value={formatDay(date)}
          onPress={() => setOpenField('date')}
        />
        <ListRow
          title={t('bookings.form.time')}
          value={formatTimeRange(firstSlot.startsAt, lastSlot.endsAt)}
          onPress={startOptions.length > 0 ? () => setOpenField('start') : undefined}
        />
      </ListGroup>
      <Field label={t('bookings.howLong')} error={getRangeError()}>
        <LengthChips
          availability={availability}
          room={room}
          startSlot={startSlot}
          endSlot={endSlot}
          onChange={slot => onChange({ ...value, endSlot: slot })}
        />
      </Field>
      {openField === 'room' && (
        <OptionSheet
          title={t('bookings.form.room')}
          options={rooms
            .filter(option => option.open)
            .map(option => ({ value: option.id, label: option.name, subtitle: describeRoom(option) }))}
          value={roomId}
          onChange={id => onChange({ ...value, roomId: id })}
          onClose={closeSheet}
        />
      )}
      {openField === 'date' && (
        <OptionSheet
          title={t('bookings.form.date')}
          options={bookableDates.map(day => ({ value: day, label: formatDay(day) }))}
          value={date}
          onChange={day => onChange({ ...value, date: day })}
          onClose={closeSheet}
        />
      )}
      {openField === 'start' && (
        <OptionSheet
          title={t('bookings.form.start')}
          options={startOptions}
          value={startSlot}
          onChange={slot =>
            onChange({
              ...value,
              startSlot: slot,
              endSlot: Math.min(slot + endSlot - startSlot, slots.length),
            })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
