import { findPinFailure } from '@flagfall/rules/pin.js';
import { saveTransition } from './transitions.js';

/** Returns null for the right PIN. A wrong one is counted, and its refusal is returned. */
export async function checkPin(tx, trip, pin) {
  const failure = findPinFailure(trip, pin, tx.now);
  if (!failure) return null;
  await saveTransition(tx, trip, { ...trip, ...failure.changes });
  return failure.refusal;
}
