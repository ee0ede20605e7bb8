import { Linking, Platform } from 'react-native';
import type { Links, OpenLinkResult } from '../links';
import { createFailure } from '../results';

function toResult(opening: Promise<unknown>): Promise<OpenLinkResult> {
  return opening.then(() => ({ status: 'opened' }), createFailure);
}

export const links: Links = {
  openSettings: () => toResult(Linking.openSettings()),
  openUrl: url => toResult(Linking.openURL(url)),
  callPhone: phoneNumber => toResult(Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`)),
  openMap({ latitude, longitude }, label) {
    const coordinates = `${latitude},${longitude}`;
    const url =
      Platform.OS === 'ios'
        ? `maps://?ll=${coordinates}&q=${encodeURIComponent(label)}`
        : `geo:${coordinates}?q=${coordinates}(${encodeURIComponent(label)})`;
    return toResult(Linking.openURL(url));
  },
};
