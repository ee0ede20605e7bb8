import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ToastHost } from './toast';

const getBottomOffset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset;

test('a toast rises by the height of the keyboard', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 24, left: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
  const initialOffset = getBottomOffset();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 276 } }));

  expect(getBottomOffset()).toBe(initialOffset + 276);
});
