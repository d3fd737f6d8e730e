import { DOCUMENT_TYPES, EXPIRY_WARNING_DAYS } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatClockTime, formatDate, toLocalDate } from './dates.js';
import { DOCUMENT_TEXTS } from './documentTexts.js';

const FIRST_WARNING_DAYS = Math.max(...EXPIRY_WARNING_DAYS);

/** Returns each type's newest document: a renewal if there is one. */
export function getLatestDocuments(documents) {
  return DOCUMENT_TYPES.map((type) => documents.findLast((document) => document.type === type));
}

/** Returns the props of a Badge, and a `message` if the driver must upload a new file. */
export function describeDocument({ type, state, daysUntilExpiry }) {
  const texts = DOCUMENT_TEXTS[type];
  if (state === 'submitted') return { label: t('documents.states.submitted'), tone: 'warning' };
  if (state === 'rejected') {
    return {
      label: t('documents.states.rejected'),
      tone: 'bad',
      message: texts.getRejectedMessage(),
    };
  }
  if (daysUntilExpiry === null || daysUntilExpiry > FIRST_WARNING_DAYS) {
    return { label: t('documents.states.approved'), tone: 'good' };
  }
  if (daysUntilExpiry < 0) {
    return {
      label: t('documents.states.expired'),
      tone: 'bad',
      message: texts.getExpiredMessage(),
    };
  }
  const message =
    daysUntilExpiry === 0
      ? texts.getExpiresTodayMessage()
      : texts.getExpiresInDaysMessage(daysUntilExpiry);
  return { label: t('documents.states.expiresSoon'), tone: 'warning', message };
}

/** `today` is the city's date, as YYYY-MM-DD. */
export function describeDocumentDates({ state, expiresOn, submittedAt, reviewedAt }, city, today) {
  if (state === 'approved' && expiresOn) {
    const date = formatDate(expiresOn);
    return expiresOn < today
      ? t('documents.dates.ended', { date })
      : t('documents.dates.validUntil', { date });
  }
  const changedAt = reviewedAt ?? submittedAt;
  const changedOn = toLocalDate(changedAt, city);
  if (changedOn === today) {
    const time = formatClockTime(changedAt, city);
    return reviewedAt
      ? t('documents.dates.reviewedAt', { time })
      : t('documents.dates.sentAt', { time });
  }
  const date = formatDate(changedOn);
  return reviewedAt
    ? t('documents.dates.reviewedOn', { date })
    : t('documents.dates.sentOn', { date });
}

/** Describes the most urgent document that needs a new file, if any. */
export function describeDocumentProblem(documents) {
  const problems = getLatestDocuments(documents)
    .map(describeDocument)
    .filter(({ message }) => message);
  return problems.find(({ tone }) => tone === 'bad') ?? problems[0];
}
