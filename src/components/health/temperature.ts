import type { Schema } from '../../types/api';

export type TemperatureLimits = Pick<Schema<'HealthToday'>, 'minTempC' | 'maxTempC' | 'feverTempC'>;
export type TemperatureError = 'missing' | 'malformed' | 'outOfRange';

/** Where the first press of a step button starts, since the field has no default value. */
const FIRST_STEP_TEMP_C = 36.5;

/** Accepts a comma, and the full-width digits and punctuation of a Chinese keyboard. */
export function parseTemperature(text: string): number | null {
  const asciiText = text.normalize('NFKC').trim().replace(/[,。]/, '.');
  return /^\d+(\.\d*)?$/.test(asciiText) ? Number(asciiText) : null;
}

export function validateTemperature(text: string, limits: TemperatureLimits): TemperatureError | null {
  if (text.trim() === '') return 'missing';
  const tempC = parseTemperature(text);
  if (tempC === null) return 'malformed';
  if (tempC < limits.minTempC || tempC > limits.maxTempC) return 'outOfRange';
  return Number(tempC.toFixed(1)) === tempC ? null : 'malformed';
}

/** Returns the field's text for a value from a step button or the scale. A typed value never passes through here. */
export function formatWithinLimits(tempC: number, limits: TemperatureLimits): string {
  return Math.min(Math.max(tempC, limits.minTempC), limits.maxTempC).toFixed(1);
}

export function stepTemperature(text: string, direction: 1 | -1, limits: TemperatureLimits): string {
  const tempC = parseTemperature(text);
  return formatWithinLimits(tempC === null ? FIRST_STEP_TEMP_C : tempC + direction / 10, limits);
}
