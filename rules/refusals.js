import { t } from './i18n/translate.js';

// The catalogue of API errors, as code: [HTTP status, message shown to the caller].
// A message that only dispatch receives is not translated.
const REFUSALS = {
  invalid_input: [400, () => t('refusals.invalidInput')],
  malformed_request: [400, () => t('refusals.malformedRequest')],
  unknown_frame: [400, () => t('refusals.unknownFrame')],
  too_large: [413, () => t('refusals.tooLarge')],
  not_found: [404, () => t('refusals.notFound')],
  rate_limited: [429, () => t('refusals.rateLimited')],
  internal_error: [500, () => t('refusals.internalError')],
  unavailable: [503, () => t('refusals.unavailable')],
  no_connection: [0, () => t('refusals.noConnection')],

  signed_out: [401, () => t('refusals.signedOut')],
  missing_token: [401, () => t('refusals.missingToken')],
  invalid_dispatch_key: [401, 'The bearer token is not the dispatch API key.'],
  wrong_credentials: [403, () => t('refusals.wrongCredentials')],
  wrong_password: [403, () => t('refusals.wrongPassword')],
  wrong_code: [403, () => t('refusals.wrongCode')],
  sms_unavailable: [409, () => t('refusals.smsUnavailable')],
  contact_taken: [409, () => t('refusals.contactTaken')],
  contact_missing: [409, () => t('refusals.contactMissing')],
  account_deleted: [403, () => t('refusals.accountDeleted')],
  account_restricted: [403, () => t('refusals.accountRestricted')],

  not_approved: [403, () => t('refusals.notApproved')],
  update_required: [403, () => t('refusals.updateRequired')],
  document_expired: [403, () => t('refusals.documentExpired')],
  documents_not_approved: [409, 'All three documents must be approved first.'],
  invalid_file: [400, () => t('refusals.invalidFile')],
  file_too_large: [413, () => t('refusals.fileTooLarge')],
  driver_offline: [409, () => t('refusals.driverOffline')],
  vehicle_in_use: [409, () => t('refusals.vehicleInUse')],
  trip_active: [409, () => t('refusals.tripActive')],

  ride_unavailable: [409, () => t('refusals.rideUnavailable')],
  wrong_stage: [409, () => t('refusals.wrongStage')],
  trip_cancelled: [409, () => t('refusals.tripCancelled')],
  too_far_from_pickup: [409, () => t('refusals.tooFarFromPickup')],
  no_gps: [409, () => t('refusals.noGps')],
  wrong_pin: [403, () => t('refusals.wrongPin')],
  pin_locked: [423, () => t('refusals.pinLocked')],
  no_show_too_early: [409, () => t('refusals.noShowTooEarly')],
  extras_over_limit: [400, () => t('refusals.extrasOverLimit')],
  chat_closed: [409, () => t('refusals.chatClosed')],

  balance_below_minimum: [409, () => t('refusals.balanceBelowMinimum')],
  balance_changed: [409, () => t('refusals.balanceChanged')],
  payout_method_missing: [409, () => t('refusals.payoutMethodMissing')],
  payout_pending: [409, () => t('refusals.payoutPending')],
  payout_settled: [409, 'The payout is already settled with another outcome.'],
  reference_reused: [409, 'This reference was already used with other values.'],
  currency_locked: [409, 'A city’s currency can’t change once it has drivers or trips.'],
};

function renderText(text) {
  return typeof text === 'function' ? text() : text;
}

/**
 * An expected failure. The options may override `message`, or add `fields` and other details.
 * `message` and `fields` may be functions, which the server calls in the language of the request.
 */
export class Refusal extends Error {
  #message;
  #details;

  constructor(code, { message = REFUSALS[code][1], status, ...details } = {}) {
    super(renderText(message));
    this.name = 'Refusal';
    this.code = code;
    this.status = status ?? REFUSALS[code][0];
    this.#message = message;
    this.#details = details;
  }

  get details() {
    const { fields } = this.#details;
    return fields ? { ...this.#details, fields: renderText(fields) } : this.#details;
  }

  /** True when the same request may succeed later. */
  get isTransient() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }

  toJSON() {
    return { code: this.code, message: renderText(this.#message), ...this.details };
  }
}

/** Creates a refusal that a form shows beside `field`. */
export function createFieldRefusal(code, field, message = REFUSALS[code][1]) {
  return new Refusal(code, { message, fields: () => ({ [field]: renderText(message) }) });
}

/** Returns the first message of each field in a zod error. */
export function getFieldMessages({ issues }) {
  const fields = {};
  for (const issue of issues.slice(0, 20)) fields[issue.path.join('.') || 'body'] ??= issue.message;
  return fields;
}

/** Returns `input` parsed by the zod `schema`, or throws `invalid_input` with a message per field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // zod writes its messages as it parses, so it parses again once the language is known.
  throw new Refusal('invalid_input', {
    fields: () => getFieldMessages(schema.safeParse(input).error),
  });
}

export function requireFound(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}
