import { parseCheckInPayload, parsePairingPayload, parseServiceData } from './terminalCodes';

const CODE = '9f2c41d07be3a518';
const decodeHex = hexDigits => Uint8Array.from(hexDigits.match(/../g), pair => parseInt(pair, 16));

test('reads the terminal number and code from a QR payload', () => {
  expect(parseCheckInPayload(`campanile:check-in:258:${CODE}`)).toEqual({ terminalNumber: 258, code: CODE });
});

test.each(['', 'https://example.com', `campanile:check-in:../me:${CODE}`, 'campanile:check-in:258:9f'])(
  'rejects the QR payload "%s"',
  payload => {
    expect(parseCheckInPayload(payload)).toBeNull();
  },
);

test('reads the terminal number and code from service data', () => {
  expect(parseServiceData(decodeHex(`0100000102${CODE}`))).toEqual({ terminalNumber: 258, code: CODE });
});

test.each([`0200000102${CODE}`, '0100000102'])('rejects the service data %s', hexDigits => {
  expect(parseServiceData(decodeHex(hexDigits))).toBeNull();
});

test('does not read a check-in code as a pairing code', () => {
  expect(parsePairingPayload(`campanile:check-in:258:${CODE}`)).toBeNull();
});
