import type { BeaconScanner } from '../../src/device/beaconScanner';
import { CANCELLED, DENIED } from '../../src/device/results';
import { getPreviewCondition } from './conditions';
import { getNearbyTerminalName, listSimulatedTerminals } from './simulatorLink';

const SCAN_DURATION_MS = 1500;

export const beaconScanner: BeaconScanner = {
  async scan(signal) {
    const bluetooth = getPreviewCondition('bluetooth');
    if (bluetooth === 'denied') return DENIED;
    if (bluetooth === 'off') return { status: 'bluetoothOff' };

    await new Promise(resolve => setTimeout(resolve, SCAN_DURATION_MS));
    if (signal?.aborted) return CANCELLED;
    const terminals = await listSimulatedTerminals();
    const heartbeat = terminals.find(terminal => terminal.name === getNearbyTerminalName())?.heartbeat;
    if (!heartbeat) return { status: 'noneFound' };
    const serviceData = Uint8Array.from(heartbeat.serviceData.match(/../g) ?? [], pair => parseInt(pair, 16));
    return { status: 'found', beacons: [{ serviceData, rssi: -50 }] };
  },
};
