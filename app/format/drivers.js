import { t } from '@flagfall/rules/i18n/translate.js';

const STATUS_BADGES = {
  pending_review: { getLabel: () => t('profile.status.inReview'), tone: 'warning' },
  approved: { getLabel: () => t('profile.status.approved'), tone: 'good' },
  rejected: { getLabel: () => t('profile.status.rejected'), tone: 'bad' },
  suspended: { getLabel: () => t('profile.status.suspended'), tone: 'bad' },
};

/** Returns the props of a Badge for a driver's status. */
export function describeDriverStatus(status) {
  const { getLabel, tone } = STATUS_BADGES[status];
  return { label: getLabel(), tone };
}
