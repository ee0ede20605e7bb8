import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardAvoider } from './KeyboardAvoider';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

async function renderOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<KeyboardAvoider />);
  const layoutEvent = { persist() {}, nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } } };
  await act(async () => fireEvent(screen.root, 'layout', layoutEvent));
}

const emitKeyboardEvent = (name, endCoordinates) =>
  act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));

test('pads the content by the height of the keyboard on Android', async () => {
  await renderOnAndroid();

  await emitKeyboardEvent('keyboardDidShow', { screenY: WINDOW_HEIGHT - 300, height: 276 });

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

test('leaves no padding after the keyboard closes on Android', async () => {
  await renderOnAndroid();
  await emitKeyboardEvent('keyboardDidShow', { screenY: WINDOW_HEIGHT - 300, height: 276 });

  await emitKeyboardEvent('keyboardDidHide', { screenY: WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT, height: 0 });

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
