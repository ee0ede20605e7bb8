import { FLAG_LEVELS, type FlagLevel, type Symptom } from './tables.ts';

export const TEMPERATURE_LIMITS = { minTempC: 35, maxTempC: 42, feverTempC: 37.3 } as const;
export const POSITION_RETENTION_DAYS = 30;
export const REMINDER_INTERVAL_MINUTES = 30;

/** Returns null for a reading that is not flagged. */
export function getFlagLevel({ tempC, symptoms }: { tempC: number; symptoms: Symptom[] }): FlagLevel | null {
  if (tempC >= TEMPERATURE_LIMITS.feverTempC) return 'fever';
  return symptoms.length > 0 ? 'symptoms' : null;
}

export function isMoreSevere(level: FlagLevel, previousLevel: FlagLevel | null): boolean {
  return previousLevel === null || FLAG_LEVELS.indexOf(level) > FLAG_LEVELS.indexOf(previousLevel);
}
