/**
 * The outcome of each simulated capability, such as `denied`. Stored in `sessionStorage` under
 * `preview.<name>`, so that the dev panel and Playwright can both set it and a reload keeps it.
 */
interface PreviewConditions {
  camera: 'granted' | 'denied';
  bluetooth: 'on' | 'off' | 'denied';
  location: 'granted' | 'denied' | 'unavailable' | 'timeout';
  notifications: 'granted' | 'denied';
  biometrics: 'succeeded' | 'cancelled' | 'failed' | 'unavailable';
}

const DEFAULT_CONDITIONS: PreviewConditions = {
  camera: 'granted',
  bluetooth: 'on',
  location: 'granted',
  notifications: 'granted',
  biometrics: 'succeeded',
};

export function getPreviewCondition<Name extends keyof PreviewConditions>(
  name: Name,
): PreviewConditions[Name] {
  const stored = sessionStorage.getItem(`preview.${name}`) as PreviewConditions[Name] | null;
  return stored ?? DEFAULT_CONDITIONS[name];
}
