import { initializeI18n } from '../i18n';
import { createFormatters } from './formatters';

const LONDON = {
  currencySymbol: '£',
  utcOffsetPeriods: [
    { startsAt: '2026-10-25T01:00:00Z', offsetMinutes: 0 },
    { startsAt: '2027-03-28T01:00:00Z', offsetMinutes: 60 },
  ],
};
const formatters = createFormatters(LONDON, () => Date.parse('2027-03-28T12:00Z'));

beforeEach(() => initializeI18n('en'));

test.each([
  ['2027-03-27T18:00Z', 'Yesterday 18:00'],
  ['2027-03-28T17:00Z', 'Today 18:00'],
  ['2027-03-28T23:30Z', 'Tomorrow 00:30'],
  ['2027-04-02T08:00Z', 'Fri 2 Apr 09:00'],
  ['2026-12-31T08:00Z', 'Thu 31 Dec 2026 08:00'],
])("formats %s in the school's timezone as %s", (instant, expected) => {
  expect(formatters.formatDateTime(instant)).toBe(expected);
});

test('does not shift a calendar date in a zone west of UTC', () => {
  const utcOffsetPeriods = [{ startsAt: '2026-01-01T00:00:00Z', offsetMinutes: -210 }];
  expect(createFormatters({ ...LONDON, utcOffsetPeriods }, formatters.getNow).formatDate('2027-04-02')).toBe(
    'Fri 2 Apr',
  );
});

test('converts a wall time on the day that the clocks change', () => {
  expect(formatters.getSchoolInstant('2027-03-28', 18 * 60).toISOString()).toBe('2027-03-28T17:00:00.000Z');
});

test.each([
  [-1450, '−£14.50'],
  [5, '£0.05'],
  [123456789, '£1,234,567.89'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatters.formatMoney(cents)).toBe(expected);
});

test('formats a date in Chinese', async () => {
  await initializeI18n('zh');
  expect(formatters.formatDate('2027-04-02')).toBe('4月2日 周五');
});
