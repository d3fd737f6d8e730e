import { Refusal } from './refusals.js';
import { MAX_PIN_ATTEMPTS, PIN_LOCK_MS } from './stages.js';
import { addMs, toEpochMs } from './time.js';

/**
 * Returns null if `pin` is the trip's, and otherwise {refusal, changes}, where `changes` counts the
 * attempt on the trip. Throws while Start is locked, so that such an attempt is not counted.
 */
export function findPinFailure(trip, pin, now) {
  if (trip.pinLockedUntil && toEpochMs(now) < toEpochMs(trip.pinLockedUntil)) {
    throw new Refusal('pin_locked', { pinLockedUntil: trip.pinLockedUntil });
  }
  if (pin === trip.pin) return null;

  const wrongPinCount = trip.wrongPinCount + 1;
  if (wrongPinCount < MAX_PIN_ATTEMPTS) {
    const refusal = new Refusal('wrong_pin', { attemptsLeft: MAX_PIN_ATTEMPTS - wrongPinCount });
    return { refusal, changes: { wrongPinCount } };
  }
  const pinLockedUntil = addMs(now, PIN_LOCK_MS).toISOString();
  const refusal = new Refusal('pin_locked', { pinLockedUntil });
  return { refusal, changes: { wrongPinCount: 0, pinLockedUntil } };
}
