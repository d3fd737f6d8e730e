export default {
  permissions: {
    location:
      'Flagfall shows you on the map and, while you are online, shares your precise location with dispatch to send you nearby rides and measure fares.',
    backgroundLocation:
      'While you are online, Flagfall keeps sharing your location with dispatch while you use other apps, so that offers and the meter don’t stop.',
    camera:
      'Flagfall uses the camera to photograph your licence, your vehicle registration and you.',
    motion: 'Flagfall does not use your motion data, and works without it.',
  },
  channels: {
    offers: 'Ride offers',
    updates: 'Messages and updates',
  },
  tracking: {
    title: 'You’re online',
    body: 'Flagfall is using your location for offers and the meter.',
  },
};
