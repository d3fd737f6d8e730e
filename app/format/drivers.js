/** The props of a Badge for each driver status. */
export const DRIVER_STATUS_BADGES = {
  pending_review: { label: 'In review', tone: 'warning' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Not approved', tone: 'bad' },
  suspended: { label: 'Suspended', tone: 'bad' },
};
