import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Heartbeat } from './schemas.ts';
import type { Terminal } from './tables.ts';

// Codes are derived from the key and real time, so every server process computes the same ones.
const CODE_INTERVAL_MS = 15_000;
const CODE_BYTES = 8;
const SERVICE_DATA_VERSION = '01';
/** A prime. It spreads the code changes of consecutive terminals, and so their heartbeats, over the interval. */
const PHASE_STEP_MS = 7919;

type CodeSource = Pick<Terminal, 'number' | 'keyHash'>;

function getShiftedTime({ number }: CodeSource, realTimeMs: number): number {
  return realTimeMs + ((number * PHASE_STEP_MS) % CODE_INTERVAL_MS);
}

function computeCode(terminal: CodeSource, realTimeMs: number): Buffer {
  if (terminal.keyHash === null) throw new Error(`Terminal ${terminal.number} is retired and has no keyHash`);
  const intervalIndex = Math.floor(getShiftedTime(terminal, realTimeMs) / CODE_INTERVAL_MS);
  return createHmac('sha256', terminal.keyHash).update(`${intervalIndex}`).digest().subarray(0, CODE_BYTES);
}

export function buildHeartbeat(terminal: CodeSource, realTimeMs: number): Heartbeat {
  const code = computeCode(terminal, realTimeMs).toString('hex');
  return {
    code,
    qrPayload: `campanile:check-in:${terminal.number}:${code}`,
    serviceData: SERVICE_DATA_VERSION + terminal.number.toString(16).padStart(8, '0') + code,
    refreshInMs: CODE_INTERVAL_MS - (getShiftedTime(terminal, realTimeMs) % CODE_INTERVAL_MS),
    intervalMs: CODE_INTERVAL_MS,
  };
}

/** Accepts the current code and the previous one, so a code is valid for 30 s from its first display. */
export function isCheckInCodeValid(terminal: CodeSource, code: string, realTimeMs: number): boolean {
  const presentedCode = Buffer.from(code, 'hex');
  return (
    presentedCode.length === CODE_BYTES &&
    [realTimeMs, realTimeMs - CODE_INTERVAL_MS].some(timeMs =>
      timingSafeEqual(computeCode(terminal, timeMs), presentedCode),
    )
  );
}
