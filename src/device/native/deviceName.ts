import { Platform } from 'react-native';

/** The model, such as `Google Pixel 9`. iOS exposes only the device family to React Native. */
export function getDeviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
