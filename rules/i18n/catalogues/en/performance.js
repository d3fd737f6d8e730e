export default {
  period: 'Period',
  lastDays: 'Last {{days}} days',
  previousDays: 'Previous {{days}} days: {{value}}',
  completedTrips: 'Completed trips',
  onlineHours: 'Online hours',
  rating: {
    title: 'Average rating',
    none: 'No ratings',
    count_one: '{{count, number}} rating',
    count_other: '{{count, number}} ratings',
    stars_one: '{{count, number}} star: {{ratingCount}}',
    stars_other: '{{count, number}} stars: {{ratingCount}}',
  },
  acceptance: {
    title: 'Acceptance rate',
    none: 'No offers in this period',
    accepted_one: 'Accepted {{acceptedCount}} of {{count, number}} offer',
    accepted_other: 'Accepted {{acceptedCount}} of {{count, number}} offers',
    notAccepted: '{{declinedCount}} declined, {{expiredCount}} missed',
  },
  cancellation: {
    title: 'Cancellation rate',
    none: 'No accepted rides in this period',
    cancelled: 'You cancelled {{cancelledCount}} of {{acceptedCount}} accepted',
  },
  bestHours: {
    title: 'Your best hours',
    subtitle: 'Earned per hour online, in the last {{weekCount}} weeks',
    empty: 'Drive for a few weeks, and you’ll see which hours pay you most.',
    loadFailed: 'We couldn’t load your best hours.',
  },
};
