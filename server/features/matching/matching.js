import { randomUUID } from 'node:crypto';
import { MAX_FIX_AGE_MS } from '@flagfall/rules/pings.js';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { addMs, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { publishEvent } from '../../infrastructure/events/events.js';
import { runInBatches } from '../../infrastructure/tasks/batches.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { findCity } from '../cities/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { insertOffer, listPendingTripOffers } from '../offers/queries.js';
import { cancelTrip } from '../trips/transitions.js';
import {
  lockTripsDueForMatching,
  updateNextMatchTime,
  lockNearestAvailableDriver,
} from './queries.js';

// The search widens in steps, so that a dense city center sorts only the closest drivers.
const SEARCH_RADII_M = [250, 750, 2500, 7000];
const MAX_PENDING_OFFERS = 3;
export const NEXT_DRIVER_DELAY_MS = 5 * SECOND_MS;
const SEARCH_RETRY_DELAY_MS = SECOND_MS;
const ADVANCE_MATCHING_MS = 15 * MINUTE_MS;

function listSearchRadiiM({ searchRadiusKm }) {
  const maxRadiusM = searchRadiusKm * 1000;
  return [...SEARCH_RADII_M.filter((radiusM) => radiusM < maxRadiusM), maxRadiusM];
}

function createOffer(trip, driver, now) {
  return {
    id: randomUUID(),
    tripId: trip.id,
    driverId: driver.id,
    originLat: driver.lat,
    originLng: driver.lng,
    sentAt: now.toISOString(),
    expiresAt: addMs(now, OFFER_DURATION_MS).toISOString(),
    response: 'pending',
  };
}

async function offerToNearestDriver(tx, trip, city) {
  const { db, now } = tx;
  const search = {
    radiiM: listSearchRadiiM(city),
    oldestFixTime: addMs(now, -MAX_FIX_AGE_MS),
    now,
  };
  const driver = await lockNearestAvailableDriver(db, trip, search);
  if (!driver) return false;

  const offer = createOffer(trip, driver, now);
  insertOffer(db, offer);
  publishEvent(tx, driver.id, 'offer.new', offer.id, { ...trip, ...offer });
  const currency = { currencySymbol: city.currencySymbol, currencyDecimals: city.currencyDecimals };
  await notifyDriver(tx, driver.id, {
    kind: 'offer',
    refId: offer.id,
    read: true,
    template: 'offer',
    values: { estFare: trip.estFare, currency, pickupAddress: trip.pickupAddress },
  });
  return true;
}

/**
 * Offers a locked, requested trip to one more driver, and schedules the next attempt. `preloaded`
 * holds the trip's {city, pendingOffers}, if the caller has them.
 */
export async function matchTrip(tx, trip, preloaded = {}) {
  const pickupTime = max([trip.requestedAt, trip.pickupAt ?? trip.requestedAt]);
  const firstMatchAt = addMs(pickupTime, -ADVANCE_MATCHING_MS);
  if (tx.now < firstMatchAt) {
    updateNextMatchTime(tx.db, trip.id, firstMatchAt);
    return;
  }
  const city = preloaded.city ?? (await findCity(tx.db, trip.city));
  if (tx.now >= addMs(pickupTime, city.matchTimeoutMin * MINUTE_MS)) {
    await cancelTrip(tx, trip, { cancelledBy: 'dispatch', reason: 'no_driver' });
    await queueWebhook(tx, 'trip.unmatched', { tripId: trip.id, reference: trip.reference });
    return;
  }
  const pendingOffers = preloaded.pendingOffers ?? (await listPendingTripOffers(tx.db, trip.id));
  const isOffered =
    pendingOffers.length < MAX_PENDING_OFFERS && (await offerToNearestDriver(tx, trip, city));
  const nextMatchAt = addMs(tx.now, isOffered ? NEXT_DRIVER_DELAY_MS : SEARCH_RETRY_DELAY_MS);
  if (nextMatchAt.toISOString() !== trip.nextMatchAt) {
    updateNextMatchTime(tx.db, trip.id, nextMatchAt);
  }
}

export function matchDueTrips(context) {
  // The run must end when retries fall due faster than they are processed, or the clock is set back.
  const startTime = context.clock.now();
  const lockBatch = (tx, excludedIds) =>
    lockTripsDueForMatching(tx.db, min([startTime, tx.now]), excludedIds);
  return runInBatches(context, lockBatch, matchTrip);
}
