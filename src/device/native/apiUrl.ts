/** Validates the `API_URL` build setting and removes its trailing slash. */
export function parseApiUrl(setting: string | undefined, isDebugBuild: boolean): string {
  if (!setting || !/^https?:\/\/[^/\s]+/.test(setting)) {
    throw new Error(`API_URL must be an absolute URL, got "${setting ?? ''}". Copy .env.example to .env.`);
  }
  if (!isDebugBuild && !setting.startsWith('https://')) {
    throw new Error(`API_URL must use HTTPS in a release build, got "${setting}"`);
  }
  return setting.replace(/\/+$/, '');
}
