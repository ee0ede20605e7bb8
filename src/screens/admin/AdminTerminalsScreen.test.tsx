import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture() {
  const server = createFakeServer();
  const admin = server.createUser('admin');
  return {
    server,
    admin,
    openScreen: link => renderApp(server, admin, link),
    async openTerminal() {
      const terminal = server.createTerminal();
      await renderApp(server, admin, `terminal-detail?terminalId=${terminal.view.id}`);
      return terminal;
    },
    async fillForm() {
      await fillField('Name', 'Gate reader');
      fireEvent(screen.getByLabelText('Zone'), 'valueChange', server.terminalOptions.zones[0].id);
    },
  };
}

test('offers to add the first terminal', async () => {
  const { openScreen } = createFixture();
  await openScreen('admin-terminals');
  await screen.findByText('No terminals yet');
  await pressControl('Add terminal');
  expect(await screen.findByRole('button', { name: 'Register terminal' })).toBeOnTheScreen();
});

test('shows when an offline terminal was last seen', async () => {
  const { server, openScreen } = createFixture();
  server.createTerminal({ view: { status: 'offline', lastSeenAt: '2027-03-01T00:47:30Z' } });
  await openScreen('admin-terminals');
  expect(await screen.findByText('Last seen · 12 min ago')).toBeOnTheScreen();
});

test("shows a new terminal's key once", async () => {
  const { openScreen, fillForm } = createFixture();
  await openScreen('register-terminal');
  await fillForm();
  await pressControl('Register terminal');
  await screen.findByText(/shown only once/);
  await pressControl('Done');
  await screen.findByText('Gate reader');
  expect(screen.queryByText(/shown only once/)).toBeNull();
});

test('requires a zone', async () => {
  const { openScreen } = createFixture();
  await openScreen('register-terminal');
  await fillField('Name', 'Gate reader');
  await pressControl('Register terminal');
  expect(await screen.findByText('Choose the zone that the terminal is in.')).toBeOnTheScreen();
});

test('keeps the form when the name is in use', async () => {
  const { server, openScreen, fillForm } = createFixture();
  server.route('POST', '/terminals', () => {
    throw new Refusal(409, 'NAME_IN_USE');
  });
  await openScreen('register-terminal');
  await fillForm();
  await pressControl('Register terminal');
  await screen.findByText('That name is already in use.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gate reader');
});

test('shows the new name after an edit', async () => {
  const { openTerminal } = createFixture();
  await openTerminal();
  await pressControl('Edit');
  await fillField('Name', 'P1 east door');
  await pressControl('Save');
  expect(await screen.findByText('P1 east door')).toBeOnTheScreen();
});

test('replaces the key only after a confirmation, then shows it', async () => {
  const terminal = await createFixture().openTerminal();
  const previousKey = terminal.key;
  await pressControl('Replace key');
  await screen.findByText('Replace the key of P1 door?');
  expect(terminal.key).toBe(previousKey);
  await pressControl('Replace key');
  await screen.findByText(/shown only once/);
  expect(screen.getByText(terminal.key)).toBeOnTheScreen();
});

test('offers no action for a retired terminal', async () => {
  await createFixture().openTerminal();
  await pressControl('Retire terminal');
  await screen.findByText('Retire P1 door?');
  await pressControl('Retire terminal');
  await screen.findByText('Retired');
  expect(screen.queryByRole('button', { name: 'Replace key' })).toBeNull();
});

test('replaces the pairing code with a confirmation once it is used', async () => {
  const { server, admin, openTerminal } = createFixture();
  const terminal = await openTerminal();
  await pressControl('Pair a phone or tablet');
  await pressControl('Show pairing code');
  await screen.findByLabelText('Pairing code');
  terminal.view.pairedAt = server.now.toISOString();
  server.publishChange(admin.id, 'terminals');
  expect(await screen.findByText('The device is now P1 door.')).toBeOnTheScreen();
});
