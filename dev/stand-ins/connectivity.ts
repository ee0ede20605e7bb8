import type { Connectivity } from '../../src/device/connectivity';

const OFFLINE_KEY = 'preview.offline';
const CHANGE_EVENT = 'preview-connectivity';

/** Stored, so that a reload is an offline launch. */
export function isPreviewOffline(): boolean {
  return sessionStorage.getItem(OFFLINE_KEY) === 'true';
}

export function setPreviewOffline(isOffline: boolean): void {
  sessionStorage.setItem(OFFLINE_KEY, String(isOffline));
  window.dispatchEvent(new Event(CHANGE_EVENT));
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(!isPreviewOffline());
    reportState();
    window.addEventListener(CHANGE_EVENT, reportState);
    return () => window.removeEventListener(CHANGE_EVENT, reportState);
  },
};
