import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { FAKE_PASSWORD } from '../../../test/fake-server/core';
import { createSignedInDevice, fillField, launchApp, pressControl, renderApp } from '../../../test/renderApp';

const findUnlockSwitch = () => screen.findByLabelText('Biometric unlock');

async function openScreen(link, server = createFakeServer()) {
  return { server, device: await renderApp(server, server.createUser(), link) };
}

async function submitEnrolment(password = FAKE_PASSWORD) {
  fireEvent(await findUnlockSwitch(), 'valueChange', true);
  await fillField('Password', password);
  await pressControl('Turn on');
}

async function enableBiometricUnlock() {
  await submitEnrolment();
  await waitFor(async () => expect(await findUnlockSwitch()).toHaveProp('value', true));
}

async function submitPasswordChange(currentPassword) {
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a new password');
  await pressControl('Save new password');
}

test('shows the app version', async () => {
  await openScreen('me');
  expect(await screen.findByText('Hillside School · Campanile 1.0.0')).toBeOnTheScreen();
});

test("turning biometric unlock on enrols the phone's key", async () => {
  const { server } = await openScreen('me');
  await enableBiometricUnlock();

  expect(server.biometricPublicKey).toBe('public-key');
});

test('a wrong password leaves biometric unlock off', async () => {
  await openScreen('me');
  await submitEnrolment('wrong');

  await screen.findByText('That password is not right.');
  expect(screen.getByLabelText('Biometric unlock', { includeHiddenElements: true })).toHaveProp(
    'value',
    false,
  );
});

test('turning biometric unlock off removes the key from the phone and the server', async () => {
  const { server, device } = await openScreen('me');
  await enableBiometricUnlock();
  fireEvent(await findUnlockSwitch(), 'valueChange', false);

  await waitFor(() => expect([device.biometrics.hasKey, server.biometricPublicKey]).toEqual([false, null]));
});

test("signing out deletes the phone's biometric key", async () => {
  const { device } = await openScreen('me');
  await enableBiometricUnlock();
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(device.biometrics.hasKey).toBe(false);
});

test('a phone without a sensor is told how to get biometric unlock', async () => {
  const server = createFakeServer();
  const device = await createSignedInDevice(server, server.createUser());
  device.biometrics.getSensor.mockResolvedValue(null);
  launchApp(device, 'me');

  expect(await screen.findByText(/^Set up a face or fingerprint/)).toBeOnTheScreen();
});

test('the password can be changed', async () => {
  const { server } = await openScreen('password-change');
  await submitPasswordChange(FAKE_PASSWORD);

  await screen.findByText('Password changed');
  expect(server.password).toBe('a new password');
});

test('a wrong current password keeps the new one in the form', async () => {
  await openScreen('password-change');
  await submitPasswordChange('wrong');

  await screen.findByText('That password is not right.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('a device that is signed out leaves the list', async () => {
  const server = createFakeServer();
  server.createOtherSession('iPad');
  await openScreen('security', server);
  await pressControl('Sign out iPad');
  await pressControl('Sign out');

  await waitFor(() => expect(screen.queryByText('iPad', { includeHiddenElements: true })).toBeNull());
});
