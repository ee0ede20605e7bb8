import { expect, test } from 'vitest';
import {
  buildStudentLines,
  buildWorkbook,
  createRosterFixture,
  ROSTER_HEADER,
} from '../../../test/support/roster.ts';

test('a workbook of 20,000 students is applied in full', { timeout: 180_000 }, async () => {
  const { upload, apply } = await createRosterFixture();
  const rows = [ROSTER_HEADER, ...buildStudentLines(20_000)].map(line => line.split(','));
  const content = await buildWorkbook({ Roster: rows });

  await apply((await upload(content)).body);

  expect((await upload(content)).body.summary).toMatchObject({ added: 0, changed: 0, unchanged: 20_000 });
});
