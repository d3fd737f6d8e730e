import { DOCUMENT_NAMES, DOCUMENT_TYPES, EXPIRY_WARNING_DAYS } from '@flagfall/rules/documents.js';
import { formatClockTime, formatDate, toLocalDate } from './dates.js';
import { formatCount } from './units.js';

const FIRST_WARNING_DAYS = Math.max(...EXPIRY_WARNING_DAYS);

/** Returns each type's newest document: a renewal if there is one. */
export function getLatestDocuments(documents) {
  return DOCUMENT_TYPES.map((type) => documents.findLast((document) => document.type === type));
}

/** Returns the props of a Badge, and a `message` if the driver must upload a new file. */
export function describeDocument({ type, state, daysUntilExpiry }) {
  const name = DOCUMENT_NAMES[type];
  if (state === 'submitted') return { label: 'Submitted', tone: 'warning' };
  if (state === 'rejected') {
    return { label: 'Rejected', tone: 'bad', message: `${name} needs another try.` };
  }
  if (daysUntilExpiry === null || daysUntilExpiry > FIRST_WARNING_DAYS) {
    return { label: 'Approved', tone: 'good' };
  }
  if (daysUntilExpiry < 0) {
    return { label: 'Expired', tone: 'bad', message: `${name} has expired.` };
  }
  const deadline = daysUntilExpiry === 0 ? 'today' : `in ${formatCount(daysUntilExpiry, 'day')}`;
  return { label: 'Expires soon', tone: 'warning', message: `${name} expires ${deadline}.` };
}

/** `today` is the city's date, as YYYY-MM-DD. */
export function describeDocumentDates({ state, expiresOn, submittedAt, reviewedAt }, city, today) {
  if (state === 'approved' && expiresOn) {
    return `${expiresOn < today ? 'Ended' : 'Valid until'} ${formatDate(expiresOn)}`;
  }
  const time = reviewedAt ?? submittedAt;
  const date = toLocalDate(time, city);
  const timeText = date === today ? `at ${formatClockTime(time, city)}` : formatDate(date);
  return `${reviewedAt ? 'Reviewed' : 'Sent'} ${timeText}`;
}

/** Describes the most urgent document that needs a new file, if any. */
export function describeDocumentProblem(documents) {
  const problems = getLatestDocuments(documents)
    .map(describeDocument)
    .filter(({ message }) => message);
  return problems.find(({ tone }) => tone === 'bad') ?? problems[0];
}

export const CAPTURE_HINTS = {
  licence: 'Show the front, with all four corners.',
  registration: 'Make sure the plate is readable.',
  photo: 'Face the camera in good light.',
};
