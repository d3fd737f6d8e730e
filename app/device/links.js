import { Linking, Platform, Share } from 'react-native';
import { MAPS_APPS } from '../constants/mapsApps.js';

export const links = {
  openSettings: () => Linking.openSettings(),
  openWebPage: (url) => Linking.openURL(url),
  callNumber: (phone) => Linking.openURL(`tel:${phone}`),
  shareText: (message) => Share.share({ message }),
  openNavigation: (mapsAppId, destination) =>
    Linking.openURL(MAPS_APPS[mapsAppId].getUrl(destination)),
  mapsAppIds: ['google', 'waze', Platform.select({ ios: 'apple', android: 'other' })],
};
