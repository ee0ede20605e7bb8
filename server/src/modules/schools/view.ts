import { tzOffset, tzScan } from '@date-fns/tz';
import type { SchoolView } from './schemas.ts';
import type { School } from './tables.ts';

const OFFSET_RANGE_YEARS = 2;

export function getCurrencySymbol(currency: string): string {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return format.formatToParts(0).find(part => part.type === 'currency')?.value ?? currency;
}

function listUtcOffsetPeriods(timezone: string, now: Date): SchoolView['utcOffsetPeriods'] {
  const start = new Date(Date.UTC(now.getUTCFullYear() - OFFSET_RANGE_YEARS, 0));
  const end = new Date(Date.UTC(now.getUTCFullYear() + OFFSET_RANGE_YEARS, 0));
  const changes = tzScan(timezone, { start, end });
  return [
    { startsAt: start, offsetMinutes: tzOffset(timezone, start) },
    ...changes.map(change => ({ startsAt: change.date, offsetMinutes: change.offset })),
  ];
}

export function toSchoolView(school: School, now: Date): SchoolView {
  return {
    id: school.id,
    code: school.code,
    name: school.name,
    timezone: school.timezone,
    currency: school.currency,
    currencySymbol: getCurrencySymbol(school.currency),
    emergencyPhone: school.emergencyPhone,
    utcOffsetPeriods: listUtcOffsetPeriods(school.timezone, now),
  };
}
