export default {
  title: 'Profile',
  submitForReview: 'Submit for review',
  status: {
    inReview: 'In review',
    approved: 'Approved',
    rejected: 'Not approved',
    suspended: 'Suspended',
  },
  alerts: {
    title: 'Alert settings',
    offer: {
      title: 'Ride offers',
      subtitle: 'Ring and vibrate',
    },
    message: {
      title: 'Messages',
      subtitle: 'From your passenger',
    },
    tripUpdate: {
      title: 'Trip updates',
      subtitle: 'Cancellations and ratings',
    },
    document: {
      title: 'Documents',
      subtitle: 'Reviews and expiry',
    },
    payout: {
      title: 'Money',
      subtitle: 'Payouts and balance changes',
    },
    permissionNeeded: 'Allow notifications to hear offers while Flagfall is in the background.',
    permissionDenied:
      'Your phone blocks Flagfall’s alerts, so offers show only while the app is open. Turn on Notifications for Flagfall in Settings.',
    explanation:
      'Whatever you turn off still shows in the app, silently. You’re always alerted when dispatch answers you or changes a trip, and when you’re taken offline, suspended or approved.',
  },
  deletion: {
    title: 'Delete account',
    settlement: 'The network has 30 days to settle this with you.',
    pendingPayout: 'Your payout of {{amount}} will still be sent.',
    takeMoney: 'Take your money first',
    start: 'Delete my account',
    signedOut: {
      title: 'You’re signed out at once',
      subtitle: 'Location sharing stops, and this phone is cleared.',
    },
    erased: {
      title: 'Your details are erased',
      subtitle: 'Contacts, documents, routes and chats go once your money is settled.',
    },
    kept: {
      title: 'Amounts stay',
      subtitle: 'The network keeps them for its books, without your name.',
    },
    question: 'Delete your account?',
    warning: 'This can’t be undone.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
  },
  navigation: {
    title: 'Navigation',
    voice: 'Voice',
    voiceHint: 'Turns, offers, messages and cancellations',
    map: 'Map',
    mapHint: 'Automatic shows the day map from sunrise to sunset.',
    automatic: 'Automatic',
    day: 'Day',
    night: 'Night',
    mapsApp: 'Your maps app',
    mapsAppHint:
      'The amber arrow on a trip opens it. Flagfall is then quiet about turns until the next stop.',
  },
  password: {
    changed: 'Your password is changed.',
    change: 'Change password',
    current: 'Current password',
    new: 'New password',
  },
  details: {
    title: 'Personal details',
    nameInReview: 'Your new name is in review.',
    saved: 'Your details are saved.',
    nameWarning: 'A new name goes to review, and you can’t go online until it’s approved.',
    passwordHint: 'Needed to make this change.',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message: 'You’ll go offline, and your details will be removed from this phone.',
  },
  vehicle: {
    title: 'Vehicle',
    renewalHint:
      'A renewed registration alone doesn’t take you offline. Changing a detail sends you back to review.',
    changeHint: 'A change goes back to review, and you can’t go online until it’s approved.',
    inReview: 'Your vehicle is in review.',
    renewalInReview: 'Your new registration is in review.',
    missingRegistration: 'Add this vehicle’s registration.',
  },
};
