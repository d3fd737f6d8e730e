import { t } from '@flagfall/rules/i18n/translate.js';

/** The texts that name a document, by its type. Each is whole, since the names differ in gender. */
export const DOCUMENT_TEXTS = {
  licence: {
    getName: () => t('documents.licence.name'),
    getFileName: () => t('documents.licence.fileName'),
    getCaptureHint: () => t('documents.licence.captureHint'),
    getReplaceLabel: () => t('documents.licence.replace'),
    getRejectedMessage: () => t('documents.licence.rejected'),
    getExpiredMessage: () => t('documents.licence.expired'),
    getExpiresTodayMessage: () => t('documents.licence.expiresToday'),
    getExpiresInDaysMessage: (count) => t('documents.licence.expiresIn', { count }),
  },
  registration: {
    getName: () => t('documents.registration.name'),
    getFileName: () => t('documents.registration.fileName'),
    getCaptureHint: () => t('documents.registration.captureHint'),
    getReplaceLabel: () => t('documents.registration.replace'),
    getRejectedMessage: () => t('documents.registration.rejected'),
    getExpiredMessage: () => t('documents.registration.expired'),
    getExpiresTodayMessage: () => t('documents.registration.expiresToday'),
    getExpiresInDaysMessage: (count) => t('documents.registration.expiresIn', { count }),
  },
  photo: {
    getName: () => t('documents.photo.name'),
    getFileName: () => t('documents.photo.fileName'),
    getCaptureHint: () => t('documents.photo.captureHint'),
    getReplaceLabel: () => t('documents.photo.replace'),
    getRejectedMessage: () => t('documents.photo.rejected'),
    getExpiredMessage: () => t('documents.photo.expired'),
    getExpiresTodayMessage: () => t('documents.photo.expiresToday'),
    getExpiresInDaysMessage: (count) => t('documents.photo.expiresIn', { count }),
  },
};
