import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { createFakeDevice } from './fakes/device';

/** Returns a device on which `user` is signed in. */
export async function createSignedInDevice(server, user) {
  const device = createFakeDevice(server);
  const { account, ...tokens } = server.createSession(user);
  await device.secureStorage.setItem('tokens', JSON.stringify(tokens));
  await device.keyValueStorage.setItem('session', JSON.stringify({ account }));
  await device.keyValueStorage.setItem(
    'connection',
    JSON.stringify({ clockOffsetMs: server.now - Date.now() }),
  );
  return device;
}

/** Launches the whole app on `device`, at a deep link such as `piano-rooms`. */
export function launchApp(device, link = undefined) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `campanile://${link}` : null);
  render(<App device={device} />);
  return device;
}

/** Launches the app signed in as `user`, and returns its device. */
export async function renderApp(server, user, link = undefined) {
  return launchApp(await createSignedInDevice(server, user), link);
}

/** Waits for a control and presses it. Of several matches, it takes the last, which is in the top sheet. */
export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
