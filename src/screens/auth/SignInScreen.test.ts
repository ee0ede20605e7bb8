import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { FAKE_ACTIVATION_CODE } from '../../../test/fake-server/auth';
import { Refusal } from '../../../test/fake-server/core';
import { createFakeDevice } from '../../../test/fakes/device';
import { fillField, launchApp, pressControl } from '../../../test/renderApp';

async function createFixture() {
  const server = createFakeServer();
  const user = server.createUser();
  launchApp(createFakeDevice(server));
  await fillField('School code', server.school.code);
  await fillField('Student or staff ID', user.accountNo);
  return { server, user };
}

async function submitActivation({ code = FAKE_ACTIVATION_CODE, password = 'a new password' } = {}) {
  await pressControl('I have an activation code');
  await fillField('Activation code', code);
  await fillField('New password', password);
  await pressControl('Activate and sign in');
}

test('a lockout shows a countdown', async () => {
  const { server } = await createFixture();
  const refuseSignIn = () => {
    throw new Refusal(423, 'ACCOUNT_LOCKED', { lockedUntil: '2027-03-01T01:10:30.000Z' });
  };
  server.route('POST', '/auth/login', refuseSignIn, { isPublic: true });
  await fillField('Password', 'wrong');
  await pressControl('Sign in');

  expect(await screen.findByText(/Try again in 10:[0-3]\d/)).toBeOnTheScreen();
});

test('activation uses the identifiers typed at sign-in and opens the app', async () => {
  await createFixture();
  await submitActivation();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a refused activation code stays in the form with the reason', async () => {
  await createFixture();
  await submitActivation({ code: 'AAAA-BBBB-CCCC' });

  expect(await screen.findByText(/^That code does not match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Activation code')).toHaveDisplayValue('AAAA-BBBB-CCCC');
});

test.each([
  [{ code: 'AAAA-BBBB' }, 'The code has 12 letters and digits.'],
  [{ password: '1234567' }, 'Use at least 8 characters.'],
])('activation with %j is not sent', async (input, expectedMessage) => {
  const { server } = await createFixture();
  await submitActivation(input);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.requests).not.toContain('POST /auth/activate');
});

test('"Forgot password?" files a request and explains the next step', async () => {
  const { server, user } = await createFixture();
  await pressControl('Forgot password?');
  await pressControl('Send request');

  expect(await screen.findByText(/collect an activation code/)).toBeOnTheScreen();
  expect(server.passwordResetRequests).toMatchObject([{ user }]);
});
