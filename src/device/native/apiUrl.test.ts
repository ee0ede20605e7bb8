import { parseApiUrl } from './apiUrl';

test('a release build refuses an HTTP address', () => {
  expect(() => parseApiUrl('http://api.school.test', false)).toThrow('must use HTTPS');
});

test('a debug build accepts an HTTP address', () => {
  expect(parseApiUrl('http://localhost:3000', true)).toBe('http://localhost:3000');
});

test('a trailing slash is removed', () => {
  expect(parseApiUrl('https://api.school.test/', false)).toBe('https://api.school.test');
});

test.each([undefined, '', 'api.school.test'])('the setting %p is refused', setting => {
  expect(() => parseApiUrl(setting, true)).toThrow('must be an absolute URL');
});
