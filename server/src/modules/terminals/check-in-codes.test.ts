import { expect, test } from 'vitest';
import { buildHeartbeat, isCheckInCodeValid } from './check-in-codes.ts';

const terminal = { number: 258, keyHash: 'key-hash' };
const initialTime = Date.parse('2027-03-01T01:00:00Z');
const changeTime = initialTime + buildHeartbeat(terminal, initialTime).refreshInMs;
const { code } = buildHeartbeat(terminal, changeTime);

test('keeps a code for 15 seconds', () => {
  expect(buildHeartbeat(terminal, changeTime + 14_999).code).toBe(code);
  expect(buildHeartbeat(terminal, changeTime + 15_000).code).not.toBe(code);
});

test('accepts a code for 30 seconds', () => {
  expect(isCheckInCodeValid(terminal, code, changeTime + 29_999)).toBe(true);
  expect(isCheckInCodeValid(terminal, code, changeTime + 30_000)).toBe(false);
});

test('refuses a code once the key has changed', () => {
  expect(isCheckInCodeValid({ ...terminal, keyHash: 'other-hash' }, code, changeTime)).toBe(false);
});

test('packs the version, terminal number and code into 13 bytes of service data', () => {
  const { serviceData } = buildHeartbeat(terminal, changeTime);
  expect(serviceData).toBe(`0100000102${code}`);
  expect(Buffer.from(serviceData, 'hex')).toHaveLength(13);
});
