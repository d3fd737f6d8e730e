// Each function compares what is stored with the parsed values of a form.

export function listChangedContacts(driver, details) {
  return ['email', 'phone'].filter((channel) => details[channel] !== driver[channel]);
}

/** An approved name was checked against the licence, so a new one takes the password and a review. */
export function needsNameReview(driver, { fullName }) {
  return driver.status === 'approved' && fullName !== driver.fullName;
}

export function isRegistrationRenewal(driver, storedVehicle, vehicle) {
  const isUnchanged = Object.entries(vehicle).every(([key, value]) => storedVehicle[key] === value);
  return driver.status === 'approved' && isUnchanged;
}
