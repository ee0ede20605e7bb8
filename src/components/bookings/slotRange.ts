import type { RequestBody, Schema } from '../../types/api';

export type SlotRange = Pick<RequestBody<'createBooking'>, 'roomId' | 'date' | 'startSlot' | 'endSlot'>;

/** The slot that was tapped, as the params of a form screen. */
export type SlotParams = { roomId: string; date: string; startSlot: string };

export function parseSlotParams({ roomId, date, startSlot }: SlotParams): SlotRange {
  return { roomId, date, startSlot: Number(startSlot), endSlot: Number(startSlot) + 1 };
}

export function isRangeAvailable(
  room: Schema<'RoomAvailability'>,
  startSlot: number,
  endSlot: number,
): boolean {
  return room.slots.slice(startSlot, endSlot).every(slot => slot.state === 'available');
}
