import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { isDrivenCancellation } from '@flagfall/rules/stages.js';
import { applyTripAction } from '@flagfall/rules/tripActions.js';
import { findCityCurrency } from '../cities/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { changeLatestTrip, isTripAnonymized, requireStatus } from './dispatchChanges.js';
import { saveTransition } from './transitions.js';

/** Returns who has the money, or is the only one who can receive it. Pending cash gives null. */
function getKnownRecipient({ paymentMethod, paymentState }) {
  if (paymentMethod === 'online' || paymentState === 'paid') return 'network';
  return paymentState === 'cash_collected' ? 'driver' : null;
}

function checkRecipient(trip, receivedBy) {
  if (!receivedBy && trip.isReportedUnpaid) {
    const message = 'The trip is reported unpaid, so receivedBy must be "driver" or "network".';
    throw createFieldRefusal('invalid_input', 'receivedBy', message);
  }
  const knownRecipient = getKnownRecipient(trip);
  if (receivedBy && knownRecipient && receivedBy !== knownRecipient) {
    const message = `The payment is booked to the ${knownRecipient}. Set the bill’s cashKept to change what the driver holds.`;
    throw createFieldRefusal('wrong_stage', 'receivedBy', message);
  }
}

async function notifyOfPayment(tx, trip, receivedBy) {
  const currency = await findCityCurrency(tx.db, trip.city);
  await notifyDriver(tx, trip.driverId, {
    kind: 'trip_update',
    refId: trip.id,
    template: 'paymentRecorded',
    values: { receivedBy, amountDue: trip.amountDue, currency },
  });
}

async function recordCashTripPayment(tx, trip, receivedBy = 'driver') {
  if (!isDrivenCancellation(trip)) requireStatus(trip, ['completed']);
  const paidTrip =
    receivedBy === 'network'
      ? { ...trip, paymentState: 'paid', isReportedUnpaid: false, cashKept: 0 }
      : applyTripAction(trip, { type: 'collect-cash', at: tx.now });
  const savedTrip = await saveTransition(tx, trip, paidTrip);
  const isUnexpected = trip.isReportedUnpaid || receivedBy === 'network';
  if (isUnexpected && trip.finalFare > 0 && !isTripAnonymized(trip)) {
    await notifyOfPayment(tx, trip, receivedBy);
  }
  return savedTrip;
}

export function recordPayment(context, tripId, { receivedBy } = {}) {
  return changeLatestTrip(context, tripId, (tx, trip) => {
    checkRecipient(trip, receivedBy);
    if (trip.paymentState !== 'pending') return trip;
    if (trip.paymentMethod === 'cash') return recordCashTripPayment(tx, trip, receivedBy);
    return saveTransition(tx, trip, { ...trip, paymentState: 'paid' });
  });
}
