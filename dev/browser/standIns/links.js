import { showSystemDialog } from './systemDialog.js';

export const links = {
  openSettings: () =>
    showSystemDialog(
      'The phone would open Settings. Here, the dispatch desk sets the permissions.',
    ),
  openWebPage: (url) => showSystemDialog(`The phone’s browser would open ${url}.`),
  callNumber: (phone) => showSystemDialog(`The phone would call ${phone}.`),
  shareText: (text) => showSystemDialog(`The phone would share: ${text}`),
  openNavigation: ({ lat, lng }) =>
    showSystemDialog(`The phone’s maps app would navigate to ${lat}, ${lng}.`),
};
