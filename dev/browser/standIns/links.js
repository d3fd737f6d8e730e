import { MAPS_APPS } from '@flagfall/app/constants/mapsApps.js';
import { showSystemDialog } from './systemDialog.js';

export const links = {
  openSettings: () =>
    showSystemDialog(
      'The phone would open Settings. Here, the dispatch desk sets the permissions.',
    ),
  openWebPage: (url) => showSystemDialog(`The phone’s browser would open ${url}.`),
  callNumber: (phone) => showSystemDialog(`The phone would call ${phone}.`),
  shareText: (text) => showSystemDialog(`The phone would share: ${text}`),
  mapsAppIds: ['google', 'waze', 'apple'],

  openNavigation(mapsAppId, { position, address }) {
    const destination = position ? `${position.lat}, ${position.lng}` : address;
    return showSystemDialog(`${MAPS_APPS[mapsAppId].getName()} would navigate to ${destination}.`);
  },
};
