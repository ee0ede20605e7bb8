import type { BeaconScanner } from '../../src/device/beaconScanner';
import { DENIED } from '../../src/device/results';
import { getPreviewCondition } from './conditions';

export const beaconScanner: BeaconScanner = {
  async scan() {
    const bluetooth = getPreviewCondition('bluetooth');
    if (bluetooth === 'denied') return DENIED;
    return { status: bluetooth === 'off' ? 'bluetoothOff' : 'noneFound' };
  },
};
