/** What a terminal's QR code or BLE advertisement carries. See docs/terminals.md. */
export interface CheckInCode {
  terminalNumber: number;
  code: string;
}

const CHECK_IN_PATTERN = /^campanile:check-in:(\d{1,9}):([0-9a-f]{16})$/;
const PAIRING_PATTERN = /^campanile:pair:([\w-]{1,64})$/;
const PAY_CODE_PATTERN = /^campanile:pay:[\w-]{1,64}$/;
/** Format version 1, a 4-byte terminal number and an 8-byte code. */
const SERVICE_DATA_PATTERN = /^01([0-9a-f]{8})([0-9a-f]{16})$/;

export function parseCheckInPayload(payload: string): CheckInCode | null {
  const [, number, code] = CHECK_IN_PATTERN.exec(payload) ?? [];
  return number && code ? { terminalNumber: Number(number), code } : null;
}

export function parseServiceData(serviceData: Uint8Array): CheckInCode | null {
  const hexDigits = Array.from(serviceData, byte => byte.toString(16).padStart(2, '0')).join('');
  const [, number, code] = SERVICE_DATA_PATTERN.exec(hexDigits) ?? [];
  return number && code ? { terminalNumber: parseInt(number, 16), code } : null;
}

export function parsePairingPayload(payload: string): string | null {
  return PAIRING_PATTERN.exec(payload)?.[1] ?? null;
}

export function isPayCode(payload: string): boolean {
  return PAY_CODE_PATTERN.test(payload);
}
