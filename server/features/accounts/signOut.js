import { declineOfferOnLeaving } from '../offers/closing.js';
import { endSession } from '../sessions/sessions.js';
import { closeShift } from '../shifts/shifts.js';

export function signOut(context, driverId) {
  return context.runTransaction(async (tx) => {
    await declineOfferOnLeaving(tx, driverId);
    await closeShift(tx, driverId);
    await endSession(tx, driverId, 'sign_out');
  });
}
