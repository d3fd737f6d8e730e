import { t } from '@flagfall/rules/i18n/translate.js';

const STATUS_TEXTS = {
  approved: () => ({
    title: t('notifications.status.approved'),
    body: t('notifications.status.approvedBody'),
  }),
  pending_review: () => ({
    title: t('notifications.status.inReview'),
    body: t('notifications.status.inReviewBody'),
  }),
  rejected: () => ({
    title: t('notifications.status.rejected'),
    body: t('notifications.status.contactSupport'),
  }),
  suspended: () => ({
    title: t('notifications.status.suspended'),
    body: t('notifications.status.contactSupport'),
  }),
};

export const ACCOUNT_TEMPLATES = {
  statusChanged({ status, reason }) {
    const { title, body } = STATUS_TEXTS[status]();
    return { title, body: reason ?? body };
  },

  offlineForSilence: () => ({
    title: t('notifications.offline.title'),
    body: t('notifications.offline.silentPhone'),
  }),

  offlineForDocument: () => ({
    title: t('notifications.offline.title'),
    body: t('notifications.offline.invalidDocument'),
  }),

  offlineForTakeover: () => ({
    title: t('notifications.offline.title'),
    body: t('notifications.offline.vehicleTaken'),
  }),
};
