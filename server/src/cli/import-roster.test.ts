import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { buildCsv, createRosterFixture, readWorkbook } from '../../test/support/roster.ts';

vi.setConfig({ testTimeout: 90_000 });

async function createFixture(...rows) {
  const fixture = await createRosterFixture();
  const directory = await mkdtemp(join(tmpdir(), 'roster-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'roster.csv'), buildCsv('Account,Name,Role,Class,Grade', ...rows));
  const runCommand = (...options) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', 'src/cli/import-roster.ts', '--school', fixture.school.code, ...options],
      {
        env: { ...process.env, DATABASE_URL: inject('databaseUrl'), INIT_CWD: directory },
        encoding: 'utf8',
      },
    );
  return { ...fixture, directory, runCommand };
}

test('a previewed file is applied by its id, and its activation codes are written', async () => {
  const { runCommand, getUser, directory } = await createFixture('S1,Chen Yu,Student,10A,10');
  const [, importId] = runCommand('--file', 'roster.csv').stdout.match(/--apply (\S+)/);
  expect(await getUser('S1')).toBeUndefined();

  runCommand('--apply', importId);
  const sheets = await readWorkbook(await readFile(join(directory, 'activation-codes.xlsx')));
  expect(sheets['10A'][1]).toContain('Chen Yu');
});

test('row errors are printed with their row and column, and the command fails', async () => {
  const { runCommand } = await createFixture('2.02401E+11,Chen Yu,Student');
  expect(runCommand('--file', 'roster.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Row 2, column A, accountNo: "2.02401E+11": the spreadsheet reformatted'),
  });
});
