import type { ReactElement } from 'react';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Chip, ChipGroup } from '../common';
import { isRangeAvailable } from './slotRange';

interface LengthChipsProps {
  availability: Schema<'Availability'>;
  room: Schema<'RoomAvailability'>;
  startSlot: number;
  endSlot: number;
  onChange(endSlot: number): void;
}

/** The lengths that a booking from `startSlot` can have. One that reaches an occupied slot is disabled. */
export function LengthChips({
  availability,
  room,
  startSlot,
  endSlot,
  onChange,
}: LengthChipsProps): ReactElement {
  const { formatDuration } = useFormatters();
  const slots = availability.slots.slice(startSlot, startSlot + availability.maxSlotCount);
  return (
    <ChipGroup>
      {slots.map(({ startsAt, endsAt }, offset) => {
        const optionEndSlot = startSlot + offset + 1;
        const slotMinutes = (Date.parse(endsAt) - Date.parse(startsAt)) / 60_000;
        return (
          <Chip
            key={optionEndSlot}
            label={formatDuration(slotMinutes * (offset + 1))}
            isSelected={optionEndSlot === endSlot}
            disabled={!isRangeAvailable(room, startSlot, optionEndSlot)}
            onPress={() => onChange(optionEndSlot)}
          />
        );
      })}
    </ChipGroup>
  );
}
