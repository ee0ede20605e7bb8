import { expect, test } from 'vitest';
import { schoolCreationSchema } from './schemas.ts';

const SCHOOL = { code: 'HILLSIDE', name: 'Hillside School', timezone: 'Europe/London', currency: 'GBP' };

test('upper-cases the code and the currency', () => {
  expect(schoolCreationSchema.parse({ ...SCHOOL, code: 'hillside', currency: 'gbp' })).toEqual(SCHOOL);
});

test.each([
  ['code', 'two words'],
  ['timezone', 'Mars/Olympus'],
  ['timezone', '+08:00'],
  ['currency', 'pounds'],
  ['currency', 'ABC'],
  ['currency', 'JPY'],
  ['currency', 'KWD'],
])('refuses the %s %s', (field, value) => {
  const { error } = schoolCreationSchema.safeParse({ ...SCHOOL, [field]: value });
  expect(error.issues).toMatchObject([{ path: [field] }]);
});
