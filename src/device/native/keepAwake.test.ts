import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { keepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays on until the last holder releases it', () => {
  const [releaseFirst, releaseSecond] = [keepAwake.activate(), keepAwake.activate()];
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
