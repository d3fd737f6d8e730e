import { t } from '@flagfall/rules/i18n/translate.js';

// Each type has its own sentences, because their words agree with the document's gender.
const TITLES = {
  licence: {
    approved: () => t('notifications.documents.licence.approved'),
    rejected: () => t('notifications.documents.licence.rejected'),
    expired: () => t('notifications.documents.licence.expired'),
    expiresToday: () => t('notifications.documents.licence.expiresToday'),
    expiresTomorrow: () => t('notifications.documents.licence.expiresTomorrow'),
    expiresInDays: (count) => t('notifications.documents.licence.expiresInDays', { count }),
  },
  registration: {
    approved: () => t('notifications.documents.registration.approved'),
    rejected: () => t('notifications.documents.registration.rejected'),
    expired: () => t('notifications.documents.registration.expired'),
    expiresToday: () => t('notifications.documents.registration.expiresToday'),
    expiresTomorrow: () => t('notifications.documents.registration.expiresTomorrow'),
    expiresInDays: (count) => t('notifications.documents.registration.expiresInDays', { count }),
  },
  photo: {
    approved: () => t('notifications.documents.photo.approved'),
    rejected: () => t('notifications.documents.photo.rejected'),
    expired: () => t('notifications.documents.photo.expired'),
    expiresToday: () => t('notifications.documents.photo.expiresToday'),
    expiresTomorrow: () => t('notifications.documents.photo.expiresTomorrow'),
    expiresInDays: (count) => t('notifications.documents.photo.expiresInDays', { count }),
  },
};

function describeExpiry(titles, daysUntilExpiry) {
  if (daysUntilExpiry < 0) return titles.expired();
  if (daysUntilExpiry === 0) return titles.expiresToday();
  return daysUntilExpiry === 1 ? titles.expiresTomorrow() : titles.expiresInDays(daysUntilExpiry);
}

export const DOCUMENT_TEMPLATES = {
  documentReviewed: ({ type, state, rejectReason }) => ({
    title: TITLES[type][state](),
    body: state === 'approved' ? t('notifications.documents.passedReview') : rejectReason,
  }),

  documentExpiry: ({ type, daysUntilExpiry, hasRenewal }) => ({
    title: describeExpiry(TITLES[type], daysUntilExpiry),
    body: hasRenewal
      ? t('notifications.documents.renewalInReview')
      : t('notifications.documents.uploadRenewal'),
  }),
};
