/** A restricted driver has only the status screen. */
export function isDriverRestricted({ status }) {
  return status !== 'pending_review' && status !== 'approved';
}

export function isContactConfirmed(driver, channel) {
  return channel === 'email' ? driver.isEmailConfirmed : driver.isPhoneConfirmed;
}
