import type { Position } from './geolocation';
import type { Failed } from './results';

/** `failed` includes a device with no app for the link, such as a tablet asked to call. */
export type OpenLinkResult = { status: 'opened' } | Failed;

export interface Links {
  /** Opens this app's page in the phone's Settings. */
  openSettings(): Promise<OpenLinkResult>;
  openUrl(url: string): Promise<OpenLinkResult>;
  callPhone(phoneNumber: string): Promise<OpenLinkResult>;
  openMap(position: Position, label: string): Promise<OpenLinkResult>;
}
