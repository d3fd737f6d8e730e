import { Refusal } from '@flagfall/rules/refusals.js';
import { MAX_PIN_ATTEMPTS, PIN_LOCK_MS } from '@flagfall/rules/stages.js';
import { addMs } from '@flagfall/rules/time.js';
import { saveTransition } from './transitions.js';

/** Returns null for the right PIN. A wrong one is counted, and its refusal is returned. */
export async function checkPin(tx, trip, pin) {
  if (trip.pinLockedUntil && tx.now < new Date(trip.pinLockedUntil)) {
    throw new Refusal('pin_locked', { pinLockedUntil: trip.pinLockedUntil });
  }
  if (pin === trip.pin) return null;

  const wrongPinCount = trip.wrongPinCount + 1;
  if (wrongPinCount < MAX_PIN_ATTEMPTS) {
    await saveTransition(tx, trip, { ...trip, wrongPinCount });
    return new Refusal('wrong_pin', { attemptsLeft: MAX_PIN_ATTEMPTS - wrongPinCount });
  }
  const pinLockedUntil = addMs(tx.now, PIN_LOCK_MS).toISOString();
  await saveTransition(tx, trip, { ...trip, wrongPinCount: 0, pinLockedUntil });
  return new Refusal('pin_locked', { pinLockedUntil });
}
