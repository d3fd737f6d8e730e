export default {
  retryInSeconds: 'Too many tries. Try again in {{seconds}} s.',
  retryInMinutes: 'Too many tries. Try again in {{minutes}} min.',
  unreadableUpload: 'The upload couldn’t be read: {{cause}}.',
  wrongEmailCredentials: 'That email and password don’t match.',
  wrongPhoneCredentials: 'That phone number and password don’t match.',
  contactInUse: 'Another account already uses this.',
  phoneTaken: 'This phone number already has an account. Sign in instead.',
  emailTaken: 'This email already has an account. Sign in instead.',
  chatFull: 'This chat has reached its limit of messages.',
  alreadyCancelled: 'This trip had already been cancelled. Dispatch will review it.',
  alreadyPaid: 'This fare was already recorded as paid. Dispatch will review it.',
  alreadyCompleted: 'Dispatch had already ended this trip, and will review its fare.',
};
