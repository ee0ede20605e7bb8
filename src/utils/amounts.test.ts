import { parseAmountCents } from './amounts';

test.each([
  ['14', 1400],
  ['14.5', 1450],
  ['14,50', 1450],
  [' 19.99 ', 1999],
  ['0.07', 7],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each(['', '-5', '1.234', '1,000', '1e3', '5 yuan'])('rejects %j', text => {
  expect(parseAmountCents(text)).toBeNull();
});
