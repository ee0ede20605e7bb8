import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { buildPreviewUser } from '../../../test/fake-server/rosterImport';
import { buildLocalFile } from '../../../test/fakes/files';
import { pressControl, renderApp } from '../../../test/renderApp';

const APPLIED = { status: 'applied', appliedAt: '2027-03-01T01:00:00.000Z' };

function createFixture(roster = {}) {
  const server = createFakeServer();
  const admin = server.createUser('admin');
  Object.assign(server.roster, roster);
  return {
    server,
    admin,
    countRequests: suffix => server.requests.filter(request => request.endsWith(suffix)).length,
    openImport: ({ id }) => renderApp(server, admin, `roster-import-detail?importId=${id}`),
    async chooseFile(pickResult = { status: 'picked', file: buildLocalFile({ name: 'spring.csv' }) }) {
      const device = await renderApp(server, admin, 'roster-import');
      device.pickers.pickDocument.mockResolvedValue(pickResult);
      await pressControl('Choose file');
      return device;
    },
  };
}

test('a chosen file is previewed and then applied', async () => {
  await createFixture().chooseFile();
  await screen.findByText('Chen Yu');
  await pressControl('Apply import');
  expect(await screen.findByText('Roster imported')).toBeOnTheScreen();
});

test('a file that is not UTF-8 is read as GB18030 in one tap', async () => {
  await createFixture({ encoding: 'gb18030' }).chooseFile();
  await screen.findByText(/not saved as UTF-8/);
  await pressControl('Read as GB18030');
  expect(await screen.findByText('Chen Yu')).toBeOnTheScreen();
});

test('a file over the limit is refused without an upload', async () => {
  const file = buildLocalFile({ size: 11 * 1024 * 1024 });
  const device = await createFixture().chooseFile({ status: 'picked', file });
  await screen.findByText(/larger than 10 MB/);
  expect(device.fileTransfer.upload).not.toHaveBeenCalled();
});

test('a refused file stays on screen with the cause', async () => {
  const { server, chooseFile } = createFixture();
  server.route('POST', '/roster-imports', () => {
    throw new Refusal(422, 'ROSTER_HEADER_MISSING');
  });
  await chooseFile();
  await screen.findByText(/No header row was found/);
  expect(screen.getByText('spring.csv')).toBeOnTheScreen();
});

test('an error shows its row and column, and blocks the import', async () => {
  const location = { sheetName: null, rowNumber: 7, columnLetter: 'A', field: 'accountNo' };
  await createFixture({
    errors: [{ ...location, code: 'duplicate', value: 'S1', otherRowNumber: 2 }],
  }).chooseFile();
  await screen.findByText('Row 7 · Column A');
  expect(screen.getByText(/Row 2 has the same one/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply import' })).toBeNull();
});

test("a change of role is described in the user's words", async () => {
  const user = buildPreviewUser({ changes: [{ field: 'role', from: 'teacher', to: 'dormManager' }] });
  await createFixture({ changed: [user] }).chooseFile();
  await pressControl('Changed 1', 'radio');
  expect(await screen.findByText(/Role: Teacher → Dorm manager/)).toBeOnTheScreen();
});

test('removing people from a class asks first', async () => {
  const user = buildPreviewUser({ removedClassNames: ['9A'] });
  const { chooseFile, countRequests } = createFixture({ changed: [user], removedFromClass: [user] });
  await chooseFile();
  await pressControl('Apply import');
  await screen.findByText('Remove 1 person from a class?');
  expect(countRequests('/apply')).toBe(0);
});

test('a stale preview is replaced by a new one', async () => {
  const { server, openImport } = createFixture();
  server.route('POST', '/roster-imports/:id/apply', () => {
    throw new Refusal(409, 'ROSTER_PREVIEW_STALE');
  });
  await openImport(server.createRosterImport());
  await pressControl('Apply import');
  server.roster.added = [buildPreviewUser({ name: 'Li Na' })];
  await pressControl('Preview again');
  await screen.findByRole('button', { name: 'Apply import' });
  expect(await screen.findByText('Li Na')).toBeOnTheScreen();
});

test('progress follows the server', async () => {
  const { server, admin, openImport } = createFixture();
  const rosterImport = server.createRosterImport({ status: 'applying', progress: 0.2 });
  await openImport(rosterImport);
  await screen.findByText('20%');
  rosterImport.progress = 0.6;
  act(() => server.publishChange(admin.id, 'rosterImports'));
  expect(await screen.findByText('60%')).toBeOnTheScreen();
});

test('sharing the codes twice issues them once', async () => {
  const { server, openImport, countRequests } = createFixture();
  const device = await openImport(server.createRosterImport(APPLIED));
  for (const shareCount of [1, 2]) {
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Download activation codes' })).toBeEnabled(),
    );
    await pressControl('Download activation codes');
    await waitFor(() => expect(device.fileViewer.share).toHaveBeenCalledTimes(shareCount));
  }
  expect(countRequests('/activation-codes')).toBe(1);
});

test('replacing codes that were downloaded earlier asks first', async () => {
  const { server, openImport, countRequests } = createFixture();
  await openImport(server.createRosterImport({ ...APPLIED, hasIssuedCodes: true }));
  await pressControl('Download activation codes');
  await screen.findByText('Issue new codes?');
  expect(countRequests('/activation-codes')).toBe(0);
});
