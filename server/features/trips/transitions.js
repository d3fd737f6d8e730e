import { isWrittenOff, totalBill } from '@flagfall/rules/bill.js';
import { getCashDue, isTripActive } from '@flagfall/rules/stages.js';
import { getCancellationChanges } from '@flagfall/rules/tripActions.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { closeFlag, flagTrip } from '../flags/flags.js';
import { freezeTripDetails, markLateBooking } from '../ledger/closedMonths.js';
import { postTripEntries } from '../ledger/tripEntries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { withdrawTripOffers } from '../offers/closing.js';
import { releaseDriver } from '../shifts/shifts.js';
import { updateTrip } from './queries.js';
import { billChangeSchema } from './schemas.js';

async function applyStatusEffects(tx, previousTrip, trip, options) {
  if (previousTrip.status === 'requested') await withdrawTripOffers(tx, trip.id);
  if (isTripActive(previousTrip) && !isTripActive(trip)) {
    await releaseDriver(tx, trip, options);
  }
  const { id: tripId, reference, status, driverId, finalFare, amountDue, cancelledBy } = trip;
  await queueWebhook(tx, 'trip.updated', {
    tripId,
    reference,
    status,
    driverId,
    finalFare,
    amountDue,
    cancelledBy,
    ...(trip.nextTripId && { nextTripId: trip.nextTripId }),
  });
}

export function queueBillWebhook(tx, previousTrip, trip) {
  const event = { ...trip, tripId: trip.id, previousAmountDue: previousTrip.amountDue };
  return queueWebhook(tx, 'trip.bill_changed', billChangeSchema.parse(event));
}

/** The flag is open while dispatch has an unpaid fare to collect. */
async function updateUnpaidFlag(tx, previousTrip, trip) {
  const wasDue = getCashDue(previousTrip) > 0;
  if (getCashDue(trip) > 0) {
    if (!wasDue && trip.isReportedUnpaid) await flagTrip(tx, trip, 'unpaid');
  } else if (wasDue || trip.isReportedUnpaid) {
    await closeFlag(tx, trip, 'unpaid', isWrittenOff(trip) ? 'writtenOff' : 'paid');
  }
}

/**
 * Stores a change to a locked trip. Every change goes through here, with all of its effects.
 * `options.isDriverAction` says that the phone made the change, and so has sent its pings.
 * `options.skipsEvent` says that the caller sends the trip on the driver's socket itself.
 * `options.note` goes on the ledger entries that the change causes.
 */
export async function saveTransition(tx, previousTrip, changedTrip, options = {}) {
  const billedTrip = await markLateBooking(tx, previousTrip, totalBill(changedTrip));
  const trip = await updateTrip(tx.db, previousTrip, billedTrip);
  if (trip.driverId && !options.skipsEvent) {
    publishEvent(tx, trip.driverId, 'trip.updated', trip.id, trip);
  }
  if (trip.status !== previousTrip.status) {
    await applyStatusEffects(tx, previousTrip, trip, options);
  }
  await freezeTripDetails(tx, previousTrip, trip);
  await postTripEntries(tx, previousTrip, trip, options.note);
  await updateUnpaidFlag(tx, previousTrip, trip);
  return trip;
}

/** Cancels a locked trip for the passenger or for dispatch, and tells its driver. */
export async function cancelTrip(tx, trip, { cancelledBy, reason }) {
  const changes = getCancellationChanges(trip, { at: tx.now, cancelledBy, reason });
  const cancelledTrip = await saveTransition(tx, trip, { ...trip, ...changes });
  if (trip.driverId) {
    await notifyDriver(tx, trip.driverId, {
      kind: 'trip_update',
      topic: 'cancellation',
      refId: trip.id,
      template: 'tripCancelled',
      values: { cancelledBy },
    });
  }
  return cancelledTrip;
}
