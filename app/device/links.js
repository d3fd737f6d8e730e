import { Linking, Platform, Share } from 'react-native';

export const links = {
  openSettings: () => Linking.openSettings(),
  openWebPage: (url) => Linking.openURL(url),
  callNumber: (phone) => Linking.openURL(`tel:${phone}`),
  shareText: (message) => Share.share({ message }),

  openNavigation({ lat, lng }) {
    const url = Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
      // A geo: link opens whichever maps app the driver prefers.
      android: `geo:${lat},${lng}?q=${lat},${lng}`,
    });
    return Linking.openURL(url);
  },
};
