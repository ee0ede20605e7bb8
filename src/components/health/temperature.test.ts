import { parseTemperature, stepTemperature, validateTemperature } from './temperature';

const LIMITS = { minTempC: 35, maxTempC: 42, feverTempC: 37.3 };

test.each(['36.5', '36,5', ' 36.50 ', '３６．５', '36。5', '36，5'])('parses "%s" as 36.5', text => {
  expect(parseTemperature(text)).toBe(36.5);
});

test.each([
  ['35', null],
  ['42.0', null],
  ['', 'missing'],
  ['34.9', 'outOfRange'],
  ['43.0', 'outOfRange'],
  ['365', 'outOfRange'],
  ['37.25', 'malformed'],
  ['36.5.1', 'malformed'],
])('validates "%s" as %s', (text, expectedError) => {
  expect(validateTemperature(text, LIMITS)).toBe(expectedError);
});

test.each([
  ['', 1, '36.5'],
  ['37,2', 1, '37.3'],
  ['36.0', -1, '35.9'],
  ['42.0', 1, '42.0'],
  ['35.0', -1, '35.0'],
])('steps "%s" by %i to %s', (text, direction, expectedText) => {
  expect(stepTemperature(text, direction, LIMITS)).toBe(expectedText);
});
