export default {
  connection: {
    meterRunning: 'No connection. The meter keeps running.',
    tripSaved: 'No connection. Your trip is saved.',
    reconnecting: 'No connection. Reconnecting…',
    slowSync: 'Syncing. Saved on this phone.',
    syncing: 'Syncing',
  },
  contacts: {
    confirmEmail: 'Confirm your email',
    confirmPhone: 'Confirm your phone',
    emailWarning: 'Confirm your email, so you can reset a forgotten password.',
    phoneWarning: 'Confirm your phone, so you can reset a forgotten password.',
    lockoutTitle: 'Don’t get locked out',
    lockoutMessage: 'A forgotten password can only be reset through a contact you have confirmed.',
  },
  crash: {
    startupTitle: 'Flagfall couldn’t start',
    startupMessage: 'If this keeps happening, restart your phone and free some storage.',
    screenTitle: 'This screen stopped working',
    screenMessage: 'Your trip and your earnings are safe, and the meter keeps running.',
  },
  links: {
    callFailed: 'We couldn’t call {{phone}}.',
    mapsFailed: 'We couldn’t open a maps app.',
    pageFailed: 'We couldn’t open {{url}}.',
    sharingFailed: 'We couldn’t open sharing.',
    mapsApp: 'Maps app',
    privacyPolicy: 'Privacy policy',
  },
  loading: {
    failed: 'We couldn’t load this',
    accountFailed: 'We couldn’t load your account',
    nextPageFailed: 'We couldn’t load more.',
    outOfDate: 'This may be out of date.',
    updatedToday: 'Updated at {{time}}',
    updatedOnDate: 'Updated {{date}} at {{time}}',
  },
  locationDisclosure: {
    title: 'Flagfall needs your location',
    message:
      'We collect your location to send you nearby rides, show passengers where you are and measure each fare, even when the app is closed or not in use. It is never shared while you’re offline.',
  },
  map: {
    noGps: 'No GPS signal. Check that location is on.',
    recentre: 'Recentre the map',
    position: 'Your position',
    pickup: 'Pickup point',
    dropOff: 'Drop-off point',
  },
  rating: {
    driver: 'Rated {{rating, number}}',
    stars: '{{rating, number}} of 5 stars',
  },
  unreadLabel_one: '{{label}}, {{count}} unread',
  unreadLabel_other: '{{label}}, {{count}} unread',
};
