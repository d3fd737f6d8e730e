export default {
  close: 'Close the menu',
  profile: 'Profile and settings',
  notifications: 'Notifications',
  documents: 'Documents',
  payouts: 'Payouts',
  readiness: 'Ready to drive?',
  tabs: {
    home: 'Home',
    earnings: 'Earnings',
    history: 'History',
    performance: 'Performance',
  },
};
