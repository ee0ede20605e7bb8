import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../keepAwake';

const holders = new Set<symbol>();

/** The native flag is a boolean, so it is cleared only when the last holder releases it. */
export const keepAwake: KeepAwake = {
  activate() {
    const holder = Symbol('keepAwake');
    holders.add(holder);
    activateKeepAwake();
    return () => {
      holders.delete(holder);
      if (holders.size === 0) deactivateKeepAwake();
    };
  },
};
