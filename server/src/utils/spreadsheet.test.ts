import { expect, test } from 'vitest';
import { buildSpreadsheet } from './spreadsheet.ts';
import { xlsxTasks } from './xlsx.ts';

test.each([1, 5000])('a workbook of %i rows reads back as it was written', async rowCount => {
  const rows = Array.from({ length: rowCount }, (_, index) => [`00${index}`, '陈雨']);
  const { content } = await buildSpreadsheet('Roster', [{ name: '10A', headers: ['Account', 'Name'], rows }]);
  expect(await xlsxTasks.read(content)).toEqual([{ name: '10A', rows: [['Account', 'Name'], ...rows] }]);
});
