import type { Links, OpenLinkResult } from '../../src/device/links';

declare global {
  interface Window {
    /** The links that a phone would have opened, oldest first. */
    previewOpenedLinks: string[];
  }
}

window.previewOpenedLinks = [];

async function recordLink(url: string): Promise<OpenLinkResult> {
  window.previewOpenedLinks.push(url);
  console.info(`A phone would open ${url}`);
  return { status: 'opened' };
}

export const links: Links = {
  openSettings: () => recordLink('app-settings:'),
  openUrl: recordLink,
  callPhone: phoneNumber => recordLink(`tel:${phoneNumber}`),
  openMap: ({ latitude, longitude }) => recordLink(`geo:${latitude},${longitude}`),
};
