import type { Device } from '../../device/device';
import type { AppStore } from '../../store';
import { updateConnection } from '../../store/slices/connectionSlice';
import { NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_MS = 2000;

export type Transport = (request: Request, timeoutMs?: number) => Promise<Response>;

async function fetchWithTimeout(device: Device, request: Request, timeoutMs: number): Promise<Response> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await device.fetch(new Request(request, { signal: controller.signal }));
  } finally {
    clearTimeout(timer);
  }
}

/** Sends a request with a timeout, and records in `store` whether the API answered and what its clock reads. */
export function createTransport(device: Device, store: AppStore): Transport {
  return async (request, timeoutMs = REQUEST_TIMEOUT_MS) => {
    const sentAt = Date.now();
    const response = await fetchWithTimeout(device, request, timeoutMs).catch(() => null);

    // A response without this header came from a proxy or a captive portal.
    const serverTime = response?.headers.get('X-Server-Time');
    if (!response || !serverTime) {
      store.dispatch(updateConnection({ isReachable: false }));
      throw new NetworkError(`No response to ${request.method} from the API`);
    }

    // The server read its clock between `sentAt` and now. An offset consistent with that is kept.
    const [minOffsetMs, maxOffsetMs] = [Date.parse(serverTime) - Date.now(), Date.parse(serverTime) - sentAt];
    const { clockOffsetMs } = store.getState().connection;
    const isAccurate =
      clockOffsetMs > minOffsetMs - CLOCK_TOLERANCE_MS && clockOffsetMs < maxOffsetMs + CLOCK_TOLERANCE_MS;
    store.dispatch(
      updateConnection({ isReachable: true, clockOffsetMs: isAccurate ? clockOffsetMs : minOffsetMs }),
    );
    return response;
  };
}
