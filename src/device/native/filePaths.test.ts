import { convertPathToUri, convertUriToPath, sanitizeFileName } from './filePaths';

test('a Chinese name with a space and a hash survives the round trip', () => {
  const path = '/cache/名单 #1.xlsx';
  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
});

test('a name cannot leave its directory', () => {
  expect(sanitizeFileName('../../tokens.json')).toBe('__.._tokens.json');
});

test('a long name fits a file system and keeps its extension', () => {
  const name = sanitizeFileName(`${'名'.repeat(200)}.pdf`);
  expect(Buffer.byteLength(name)).toBeLessThan(255);
  expect(name).toMatch(/\.pdf$/);
});
