import { render } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { CodeScanner } from './CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));
resetNativeMocksBeforeEach();

function renderScanner(cameras = { back: { hasTorch: true } }) {
  useCameraDevice.mockImplementation(position => cameras[position]);
  const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<CodeScanner isActive isTorchOn {...handlers} />);
  return { ...handlers, cameraProps: Camera.mock.lastCall?.[0] };
}

test('the first readable code is reported', () => {
  const { cameraProps, onScan } = renderScanner();
  cameraProps.codeScanner.onCodeScanned([{ value: undefined }, { value: 'payload' }]);
  expect(onScan.mock.calls).toEqual([['payload']]);
});

test('a tablet with only a front camera scans without the torch', () => {
  expect(renderScanner({ front: { hasTorch: false } }).cameraProps.torch).toBe('off');
});

test('a device without a camera is unavailable', () => {
  expect(renderScanner({}).onUnavailable).toHaveBeenCalled();
});

test('a camera error is unavailable', () => {
  const { cameraProps, onUnavailable } = renderScanner();
  cameraProps.onError({ code: 'system/camera-is-restricted' });
  expect(onUnavailable).toHaveBeenCalled();
});
