export default {
  newOffer: 'New ride · {{fare}}',
  offerUnconfirmed: 'We couldn’t confirm that ride in time.',
  completeReminder: {
    title: 'The meter is still running',
    body: 'You reached the drop-off. Tap Complete if the trip is over.',
  },
  trip: {
    cancelled: 'You cancelled the trip.',
    noShow: 'No-show recorded. It doesn’t count against you.',
    noShowWithFee: 'No-show recorded. {{amount}} goes to your earnings.',
    problemReported: 'Reported. Dispatch will answer in your inbox.',
    reportedUnpaid: 'Reported as unpaid. Dispatch will answer in your inbox.',
    sentForReview: 'Sent for review. Dispatch will answer in your inbox.',
    reportQueued: 'Saved. Dispatch will get it when your signal is back.',
    extraAdded: '{{amount}} was added to the bill.',
  },
  lastRide: {
    enabled: 'You’ll go offline after this trip.',
    disabled: 'You’ll stay online after this trip.',
    ended: 'That was your last ride. You’re offline now.',
  },
  storage: {
    full: 'Your phone’s storage is full. Keep Flagfall open until it has synced.',
    damaged:
      'Part of your saved work was damaged. Check your last trip, and report a problem if it’s wrong.',
    missingFile: 'We can’t find {{name}} on this phone. Add that document again.',
  },
  signOut: {
    deletionRequested: 'We’ve received your request to delete your account.',
    unsentAlarm: 'Your alarm hasn’t been sent yet. Try again when you have signal.',
    unsentTrip: 'Your last trip hasn’t synced yet. Try again when you have signal.',
  },
};
