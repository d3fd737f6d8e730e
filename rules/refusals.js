// The catalogue of API errors, as code: [HTTP status, message shown to the caller].
const REFUSALS = {
  invalid_input: [400, 'Some details need correcting.'],
  malformed_request: [400, 'The request couldn’t be read.'],
  unknown_frame: [400, 'That kind of message isn’t supported.'],
  too_large: [413, 'The request is too large.'],
  not_found: [404, 'We couldn’t find that.'],
  rate_limited: [429, 'Too many tries. Wait a little and try again.'],
  internal_error: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'Flagfall is unavailable for a moment. Try again.'],
  no_connection: [0, 'No connection. Check your signal and try again.'],

  signed_out: [401, 'You were signed out because your account was opened on another phone.'],
  missing_token: [401, 'Sign in to continue.'],
  invalid_dispatch_key: [401, 'The bearer token is not the dispatch API key.'],
  wrong_credentials: [403, 'That phone or email and password don’t match.'],
  wrong_password: [403, 'That isn’t your password.'],
  wrong_code: [403, 'That code is wrong, used or expired. Check it, or ask for a new one.'],
  sms_unavailable: [409, 'We can’t send text messages. Use your email instead.'],
  contact_taken: [409, 'An account already uses these details. Sign in instead.'],
  contact_missing: [409, 'The account has no email address.'],
  account_deleted: [403, 'This account is being deleted.'],
  account_restricted: [403, 'Your account can’t use this right now.'],

  not_approved: [403, 'You can go online once your account is approved.'],
  update_required: [403, 'Update Flagfall in your phone’s app store to go online.'],
  document_expired: [
    403,
    'One of your documents is no longer valid. You can go online once a new one is approved.',
  ],
  documents_not_approved: [409, 'All three documents must be approved first.'],
  invalid_file: [400, 'That file can’t be used.'],
  file_too_large: [413, 'That file is over 10 MB.'],
  driver_offline: [409, 'You’re offline.'],
  vehicle_in_use: [
    409,
    'Another driver is on a trip in this car. Try again when it ends, or call dispatch.',
  ],
  trip_active: [409, 'Finish your trip first.'],

  ride_unavailable: [409, 'Ride no longer available'],
  wrong_stage: [409, 'That step isn’t possible at this point of the trip.'],
  trip_cancelled: [409, 'This trip was cancelled.'],
  too_far_from_pickup: [409, 'Get within 200 m of the pickup first.'],
  no_gps: [409, 'This needs a GPS signal at the pickup.'],
  wrong_pin: [403, 'Wrong PIN. Ask the passenger again.'],
  pin_locked: [423, 'Too many wrong PINs. Start is locked for 60 seconds.'],
  no_show_too_early: [409, 'Wait five minutes at the pickup before reporting a no-show.'],
  extras_over_limit: [400, 'That is more than you can add to one trip in tolls and parking.'],
  chat_closed: [409, 'Chat is closed because the trip has ended.'],

  balance_below_minimum: [409, 'Your balance is below the minimum payout.'],
  balance_changed: [409, 'Your balance has changed. Check the new amount and confirm again.'],
  payout_method_missing: [409, 'Add a payout method first.'],
  payout_pending: [409, 'Your last payout is still on its way.'],
  payout_settled: [409, 'The payout is already settled with another outcome.'],
  reference_reused: [409, 'This reference was already used with other values.'],
  currency_locked: [409, 'A city’s currency can’t change once it has drivers or trips.'],
};

/** An expected failure. `details` may override `message`, or add `fields` and other properties. */
export class Refusal extends Error {
  constructor(code, { message, status, ...details } = {}) {
    super(message ?? REFUSALS[code][1]);
    this.name = 'Refusal';
    this.code = code;
    this.status = status ?? REFUSALS[code][0];
    this.details = details;
  }

  /** True when the same request may succeed later. */
  get isTransient() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Creates a refusal that a form shows beside `field`. */
export function createFieldRefusal(code, field, message = REFUSALS[code][1]) {
  return new Refusal(code, { message, fields: { [field]: message } });
}

/** Returns `input` parsed by the zod `schema`, or throws `invalid_input` with a message per field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = {};
  for (const issue of result.error.issues.slice(0, 20)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new Refusal('invalid_input', { fields });
}

export function requireFound(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}
