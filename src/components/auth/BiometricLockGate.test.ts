import { screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { emitAppState, simulateBackground } from '../../../test/appState';
import { createFakeServer } from '../../../test/fake-server';
import { FAKE_PASSWORD } from '../../../test/fake-server/core';
import { createSignedInDevice, fillField, launchApp, pressControl } from '../../../test/renderApp';

const MINUTE_MS = 60_000;
const LOCK_TITLE = 'Campanile is locked';

async function createDevice({ promptStatus = 'succeeded', isBiometricUnlockEnabled = true } = {}) {
  const server = createFakeServer();
  const device = await createSignedInDevice(server, server.createUser());
  await device.keyValueStorage.setItem('preferences', JSON.stringify({ isBiometricUnlockEnabled }));
  device.biometrics.prompt.mockResolvedValue({ status: promptStatus });
  return device;
}

const findContent = () => screen.findByRole('tab', { name: 'Home' });
const queryContent = () => screen.queryByRole('tab', { name: 'Home' });

/** Launches and unlocks the app. Later prompts are cancelled. */
async function launchUnlockedApp(options = {}) {
  const device = launchApp(await createDevice(options));
  await findContent();
  device.biometrics.prompt.mockResolvedValue({ status: 'cancelled' });
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a launch hides the content until the prompt succeeds', async () => {
  const device = launchApp(await createDevice({ promptStatus: 'cancelled' }));
  await screen.findByRole('button', { name: 'Use Face ID', disabled: false });
  expect(queryContent()).toBeNull();

  device.biometrics.prompt.mockResolvedValue({ status: 'succeeded' });
  await pressControl('Use Face ID');

  expect(await findContent()).toBeOnTheScreen();
});

test('biometrics unlock the app offline', async () => {
  const device = await createDevice();
  device.connectivity.setConnected(false);
  launchApp(device);

  expect(await findContent()).toBeOnTheScreen();
});

test('the password unlocks the app after a failed prompt', async () => {
  launchApp(await createDevice({ promptStatus: 'failed' }));
  await pressControl('Use password');
  await fillField('Password', FAKE_PASSWORD);
  await pressControl('Unlock');

  expect(await findContent()).toBeOnTheScreen();
});

test('a wrong password keeps the app locked', async () => {
  launchApp(await createDevice({ promptStatus: 'cancelled' }));
  await pressControl('Use password');
  await fillField('Password', 'wrong');
  await pressControl('Unlock');

  await screen.findByText('That password is not right.');
  expect(queryContent()).toBeNull();
});

test('a phone without a sensor asks for the password', async () => {
  const device = await createDevice({ promptStatus: 'failed' });
  device.biometrics.getSensor.mockResolvedValue(null);
  launchApp(device);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('signing out from the lock opens sign-in', async () => {
  launchApp(await createDevice({ promptStatus: 'cancelled' }));
  await pressControl('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the content is hidden in the background', async () => {
  await launchUnlockedApp();
  emitAppState('background');

  expect(queryContent()).toBeNull();
});

test('5 minutes in the background lock the app', async () => {
  await launchUnlockedApp();
  simulateBackground(5 * MINUTE_MS);

  await screen.findByText(LOCK_TITLE);
  expect(queryContent()).toBeNull();
});

test('less than 5 minutes in the background do not lock the app', async () => {
  await launchUnlockedApp();
  simulateBackground(5 * MINUTE_MS - 1);

  expect(queryContent()).toBeOnTheScreen();
});

test('the app never locks while biometric unlock is off', async () => {
  await launchUnlockedApp({ isBiometricUnlockEnabled: false });
  simulateBackground(60 * MINUTE_MS);

  expect(queryContent()).toBeOnTheScreen();
});

test('the back button leaves a locked app instead of navigating under the lock', async () => {
  await launchUnlockedApp();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  simulateBackground(5 * MINUTE_MS);
  await screen.findByText(LOCK_TITLE);

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});
