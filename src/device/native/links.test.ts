import { Linking } from 'react-native';
import { resetNativeMocksBeforeEach, simulateAndroid } from '../../../test/nativeModules';
import { links } from './links';

resetNativeMocksBeforeEach();
beforeEach(() => Linking.openURL.mockResolvedValue(true));

const position = { latitude: 31.3, longitude: 121.5 };

test('a phone number is dialled without its punctuation', async () => {
  await links.callPhone('+86 (21) 5555-0110');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+862155550110');
});

test('a call fails on a device that cannot make one', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  expect(await links.callPhone('110')).toMatchObject({ status: 'failed' });
});

test('a position opens in Maps on iOS', async () => {
  await links.openMap(position, 'Li Na');
  expect(Linking.openURL).toHaveBeenCalledWith('maps://?ll=31.3,121.5&q=Li%20Na');
});

test('a position opens as a geo link on Android', async () => {
  simulateAndroid();
  await links.openMap(position, 'Li Na');
  expect(Linking.openURL).toHaveBeenCalledWith('geo:31.3,121.5?q=31.3,121.5(Li%20Na)');
});
