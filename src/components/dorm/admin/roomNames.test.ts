import { listRoomNames } from './roomNames';

test.each([
  ['301', ['301', '302']],
  ['A09', ['A09', 'A10']],
  ['2-101室', ['2-101室', '2-102室']],
  ['Attic', ['Attic']],
])('lists two rooms from %s', (firstName, expectedNames) => {
  expect(listRoomNames(firstName, 2)).toEqual(expectedNames);
});
