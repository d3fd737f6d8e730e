import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { bookingSchema } from './schemas.js';

const FIELD_NAMES = Object.keys(bookingSchema.shape);
const REQUIRED_FIELD_NAMES = FIELD_NAMES.filter(
  (name) => !bookingSchema.shape[name].safeParse(undefined).success,
);

function pickFields(source, names) {
  return Object.fromEntries(names.map((name) => [name, source[name] ?? null]));
}

/** Returns the value of `trips.booking`, which later changes to the trip leave alone. */
export function toStoredBooking(booking) {
  const route = booking.route && hash('sha256', JSON.stringify(booking.route));
  return pickFields({ ...booking, route }, FIELD_NAMES);
}

/** Returns `trip` if `booking` repeats the one that made it, and otherwise names what differs. */
export function requireSameBooking(trip, booking) {
  // A trip that 1.0.0 booked has no stored booking.
  const firstBooking = trip.booking ?? pickFields(trip, REQUIRED_FIELD_NAMES);
  const repeatedBooking = toStoredBooking(booking);
  const changedNames = Object.keys(firstBooking).filter(
    (name) => !isDeepStrictEqual(firstBooking[name], repeatedBooking[name]),
  );
  if (changedNames.length === 0) return trip;
  const message = `This reference was already booked with other values: ${changedNames.join(', ')}.`;
  throw createFieldRefusal('reference_reused', 'reference', message);
}
