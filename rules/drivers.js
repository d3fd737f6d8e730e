/** A restricted driver has only the status screen. */
export function isDriverRestricted({ status }) {
  return status !== 'pending_review' && status !== 'approved';
}
