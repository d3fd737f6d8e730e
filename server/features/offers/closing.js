import { publishEvent } from '../../infrastructure/events/events.js';
import { runInBatches } from '../../infrastructure/tasks/batches.js';
import { lockDriver } from '../drivers/queries.js';
import {
  markDueForMatching,
  listPendingTripOffers,
  lockOverdueOffers,
  updatePendingOffer,
} from './queries.js';

/**
 * Closes the driver's pending offer and returns it, or null. `options` are updatePendingOffer's.
 * Without `options.offerId` the driver must be locked already, or a concurrent offer is missed.
 */
export async function closeDriverOffer(tx, driverId, response, options = {}) {
  const offer = await updatePendingOffer(tx.db, driverId, response, { ...options, now: tx.now });
  if (offer?.response === 'expired' || offer?.response === 'withdrawn') {
    publishEvent(tx, driverId, 'offer.expired', offer.id, offer);
  }
  return offer;
}

/** Leaving with an offer open counts as a decline, and the trip goes to the next driver. */
export async function declineOfferOnLeaving(tx, driverId, filters) {
  await lockDriver(tx.db, driverId);
  const offer = await closeDriverOffer(tx, driverId, 'declined', filters);
  if (offer) await markDueForMatching(tx.db, offer.tripId, tx.now);
}

export async function withdrawTripOffers(tx, tripId) {
  for (const offer of await listPendingTripOffers(tx.db, tripId)) {
    await closeDriverOffer(tx, offer.driverId, 'withdrawn', { offerId: offer.id });
  }
}

function expireOffer(tx, offer) {
  return closeDriverOffer(tx, offer.driverId, 'expired', { offerId: offer.id });
}

export function expireOffers(context) {
  const lockBatch = (tx, excludedIds) => lockOverdueOffers(tx.db, tx.now, excludedIds);
  return runInBatches(context, lockBatch, expireOffer);
}
