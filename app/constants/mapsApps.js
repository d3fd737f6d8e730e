import { t } from '@flagfall/rules/i18n/translate.js';

// A destination is {position, address}. Without a position, the app is given the address to find.

function formatDestination({ position, address }) {
  return position
    ? `${position.lat.toFixed(6)},${position.lng.toFixed(6)}`
    : encodeURIComponent(address);
}

/** An https link opens the app, or its web page on a phone that lacks it. */
export const MAPS_APPS = {
  google: {
    getName: () => 'Google Maps',
    getUrl: (destination) =>
      `https://www.google.com/maps/dir/?api=1&destination=${formatDestination(destination)}&travelmode=driving&dir_action=navigate`,
  },
  waze: {
    getName: () => 'Waze',
    getUrl: (destination) =>
      `https://waze.com/ul?${destination.position ? 'll' : 'q'}=${formatDestination(destination)}&navigate=yes`,
  },
  apple: {
    getName: () => 'Apple Maps',
    getUrl: (destination) =>
      `https://maps.apple.com/?daddr=${formatDestination(destination)}&dirflg=d`,
  },
  // Android offers every installed app that handles geo: links.
  other: {
    getName: () => t('guidance.mapsApp.other'),
    getUrl: (destination) => `geo:0,0?q=${formatDestination(destination)}`,
  },
};
