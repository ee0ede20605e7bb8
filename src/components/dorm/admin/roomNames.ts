export const MAX_ROOMS_AT_ONCE = 100;
export const MAX_ROOM_NAME_LENGTH = 20;

/** Counts up from the last number in `firstName`: "A09" gives A09, A10, A11. Without a number it returns one name. */
export function listRoomNames(firstName: string, roomCount: number): string[] {
  const [, prefix, digits, suffix] = /^(.*?)(\d{1,6})(\D*)$/.exec(firstName) ?? [];
  if (digits === undefined) return [firstName];
  return Array.from(
    { length: roomCount },
    (_, index) => `${prefix}${String(Number(digits) + index).padStart(digits.length, '0')}${suffix}`,
  );
}
