import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import i18next from 'i18next';
import type { Schema } from '../types/api';
import { UtcDate } from './UtcDate';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** An ISO timestamp, epoch milliseconds or a `Date`. Where noted, also a calendar date (YYYY-MM-DD). */
export type Instant = string | number | Date;

export type SchoolSettings = Pick<Schema<'School'>, 'utcOffsetPeriods' | 'currencySymbol'>;

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function isCalendarDate(value: Instant): value is string {
  return typeof value === 'string' && value.length === 10;
}

/** Formats in the school's timezone and currency and the current language. `getNow` returns server time. */
export function createFormatters({ utcOffsetPeriods, currencySymbol }: SchoolSettings, getNow: () => number) {
  const { t } = i18next;

  function getUtcOffsetMinutes(instant: Instant): number {
    const time = new Date(instant).getTime();
    const startedPeriods = utcOffsetPeriods.filter(period => Date.parse(period.startsAt) <= time);
    return (startedPeriods.at(-1) ?? utcOffsetPeriods[0])?.offsetMinutes ?? 0;
  }

  /** Formats an instant or a calendar date with a date-fns `pattern`. */
  function formatPattern(value: Instant, pattern: string): string {
    const offsetMinutes = isCalendarDate(value) ? 0 : getUtcOffsetMinutes(value);
    const schoolTime = new UtcDate(new Date(value).getTime() + offsetMinutes * MINUTE_MS);
    return format(schoolTime, pattern, { locale: i18next.language === 'zh' ? zhCN : enGB });
  }

  /** Returns YYYY-MM-DD. Without an argument, today. */
  function getSchoolDate(value: Instant = getNow()): string {
    return formatPattern(value, 'yyyy-MM-dd');
  }

  /** Returns the instant at which the school's clocks show `minuteOfDay` on `date`. */
  function getSchoolInstant(date: string, minuteOfDay: number): Date {
    const wallTime = Date.parse(date) + minuteOfDay * MINUTE_MS;
    const estimate = wallTime - getUtcOffsetMinutes(wallTime) * MINUTE_MS;
    return new Date(wallTime - getUtcOffsetMinutes(estimate) * MINUTE_MS);
  }

  /** "Wed 13 Jan", with the year when it is not this year. Accepts a calendar date. */
  function formatDate(value: Instant): string {
    const isThisYear = getSchoolDate(value).slice(0, 4) === getSchoolDate().slice(0, 4);
    return formatPattern(value, isThisYear ? t('common.patterns.date') : t('common.patterns.dateWithYear'));
  }

  /** "Today", "Tomorrow", "Yesterday" or "Wed 13 Jan". Accepts a calendar date. */
  function formatDay(value: Instant): string {
    const dayOffset = (Date.parse(getSchoolDate(value)) - Date.parse(getSchoolDate())) / DAY_MS;
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    return dayOffset === -1 ? t('common.yesterday') : formatDate(value);
  }

  const formatTime = (instant: Instant): string => formatPattern(instant, 'HH:mm');
  const formatTimeRange = (start: Instant, end: Instant): string =>
    `${formatTime(start)} – ${formatTime(end)}`;
  const formatDateTime = (instant: Instant): string => `${formatDay(instant)} ${formatTime(instant)}`;

  /** "Today 18:00 – 19:00", or both ends in full when they are on different days. */
  function formatPeriod(start: Instant, end: Instant): string {
    const isSameDay = getSchoolDate(start) === getSchoolDate(end);
    return `${formatDateTime(start)} – ${isSameDay ? formatTime(end) : formatDateTime(end)}`;
  }

  /** "Just now", "12 min ago", "2 h ago", and the day from 24 hours on. */
  function formatRelativeTime(instant: Instant): string {
    const minutes = Math.floor((getNow() - new Date(instant).getTime()) / MINUTE_MS);
    if (minutes < 1) return t('common.justNow');
    if (minutes < 60) return t('common.minutesAgo', { minutes });
    return minutes < 24 * 60 ? t('common.hoursAgo', { hours: Math.floor(minutes / 60) }) : formatDay(instant);
  }

  /** "30 min", "1 h", "1 h 30". */
  function formatDuration(totalMinutes: number): string {
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (hours === 0) return t('common.minutes', { minutes });
    return minutes === 0 ? t('common.hours', { hours }) : t('common.hoursAndMinutes', { hours, minutes });
  }

  /** "¥1,014.50", "−¥14.50", and "+¥200.00" with `showsPlus`. */
  function formatMoney(cents: number, showsPlus = false): string {
    const amount = (Math.abs(cents) / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
    const positiveSign = showsPlus && cents > 0 ? '+' : '';
    return `${cents < 0 ? '−' : positiveSign}${currencySymbol}${amount}`;
  }

  return {
    getNow,
    getUtcOffsetMinutes,
    getSchoolDate,
    getSchoolInstant,
    formatPattern,
    formatDate,
    formatDay,
    formatTime,
    formatTimeRange,
    formatDateTime,
    formatPeriod,
    formatRelativeTime,
    formatDuration,
    formatMoney,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
