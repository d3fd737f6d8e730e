export default {
  markAllRead: 'Mark all read',
  unread: 'Unread',
  filter: 'Show',
  updates: {
    label: 'Updates',
    emptyTitle: 'Nothing new',
    emptyMessage: 'Payouts, ratings and news about your documents will be listed here.',
  },
  offers: {
    label: 'Offers',
    emptyTitle: 'No offers yet',
    emptyMessage: 'Each ride that you’re offered will be listed here, with what became of it.',
    accepted: 'Accepted',
    declined: 'Declined',
    expired: 'Missed',
    withdrawn: 'Withdrawn',
  },
};
