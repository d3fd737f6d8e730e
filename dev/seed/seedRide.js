import { randomUUID } from 'node:crypto';
import { createRuler, getPathLengthM, getPickup, toPosition } from '@flagfall/rules/geo.js';
import { buildRoute } from '@flagfall/rules/routes.js';
import { NO_SHOW_REASON, NO_SHOW_WAIT_MS, OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { bookTrip } from '@flagfall/server/features/bookings/bookings.js';
import {
  sendDriverMessage,
  sendPassengerMessage,
} from '@flagfall/server/features/chat/messages.js';
import { getPendingOffer } from '@flagfall/server/features/matching/pendingOffers.js';
import { acceptOffer, declineOffer } from '@flagfall/server/features/matching/responses.js';
import { expireOffers } from '@flagfall/server/features/offers/closing.js';
import { markOfferDelivered } from '@flagfall/server/features/offers/queries.js';
import { recordPings } from '@flagfall/server/features/pings/pings.js';
import { hashToken } from '@flagfall/server/features/sessions/sessions.js';
import { correctBill } from '@flagfall/server/features/trips/corrections.js';
import { cancelBooking, recordRating } from '@flagfall/server/features/trips/dispatchActions.js';
import { performTripAction } from '@flagfall/server/features/trips/driverActions.js';
import { recordPayment } from '@flagfall/server/features/trips/payments.js';
import { pickRandom } from '../simulation/bookings.js';

const PING_INTERVAL_MS = 15 * SECOND_MS;
const MAX_PICKUP_DURATION_MS = 9 * MINUTE_MS;
const MAX_TRAFFIC_FACTOR = 1.4;
const RATINGS = [5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 4, 4, 3];
const PAID_WAIT_MS = 4 * MINUTE_MS;
const FIXED_FARE = 18_000;
const TIPS = [1000, 2000, 5000];
const EXTRAS = [
  { kind: 'toll', amount: 4200 },
  { kind: 'parking', amount: 2500 },
];
const PASSENGER_REPLIES = [
  'Great. I’m by the main door.',
  'Thanks, coming down now.',
  'I have one suitcase.',
  'I’m on the corner, in a red coat.',
];

function performAction({ context, driverId }, trip, type, fields) {
  const action = { type, actionId: randomUUID(), at: context.clock.now(), ...fields };
  return performTripAction(context, driverId, trip.id, action);
}

/** Decides at random whether a ride gets a bill line that only a city with fees is seeded with. */
function shouldAddBillLine({ hasFees, random }, probability) {
  return hasFees && random() < probability;
}

function sendPings({ context, token }, pings) {
  return recordPings(context, { tokenHash: hashToken(token) }, { pings, isUrgent: true });
}

function createPing({ context }, position) {
  return { ...position, recordedAt: context.clock.now().toISOString() };
}

async function driveRoute(work, { coordinates, durationMin }) {
  const ruler = createRuler(coordinates[0][1]);
  const stepCount = Math.ceil(
    (durationMin * MINUTE_MS * (MAX_TRAFFIC_FACTOR - 0.4 * work.random())) / PING_INTERVAL_MS,
  );
  const stepLengthM = getPathLengthM(coordinates) / stepCount;
  const pings = [];
  for (let step = 0; step <= stepCount; step++) {
    pings.push(createPing(work, toPosition(ruler.along(coordinates, step * stepLengthM))));
    work.context.clock.advance(PING_INTERVAL_MS);
  }
  await sendPings(work, pings);
}

async function seedCompletedTrip(work, trip) {
  const { context, random } = work;
  await performAction(work, trip, 'start', { pin: trip.pin });
  await driveRoute(work, trip.route);
  if (shouldAddBillLine(work, 0.1)) {
    await performAction(work, trip, 'set-extras', { extras: [pickRandom(EXTRAS, random)] });
  }
  await performAction(work, trip, 'complete');
  await recordPayment(context, trip.id);
  if (trip.paymentMethod === 'online' && shouldAddBillLine(work, 0.2)) {
    await correctBill(context, trip.id, { tip: pickRandom(TIPS, random) });
  }
  if (random() < 0.75) await recordRating(context, trip.id, pickRandom(RATINGS, random));
}

async function seedUnacceptedOffer({ context, driverId, random }, offer) {
  if (random() < 0.7) {
    await declineOffer(context, driverId, offer.id);
  } else {
    await markOfferDelivered(context.db, offer.id);
    context.clock.advance(OFFER_DURATION_MS + SECOND_MS);
    await expireOffers(context);
  }
  await cancelBooking(context, offer.tripId, { cancelledBy: 'dispatch' });
}

async function driveToPickup(work, trip) {
  const { context, driverId, random } = work;
  const reply = pickRandom(PASSENGER_REPLIES, random);
  await sendDriverMessage(context, driverId, {
    id: randomUUID(),
    tripId: trip.id,
    body: 'On my way',
  });
  context.clock.advance(MINUTE_MS);
  await sendPassengerMessage(context, trip.id, { id: randomUUID(), body: reply });
  context.clock.advance((1 + 3 * random()) * MINUTE_MS);
  await performAction(work, trip, 'arrive', getPickup(trip));
}

/**
 * Plays `booking` through the server's own logic, from its offer to its end.
 * `work` is {context, driverId, token, random, hasFees}, and the context's clock is manual.
 */
export async function seedRide(work, booking) {
  const { context, driverId, random } = work;
  await sendPings(work, [createPing(work, getPickup(booking))]);
  const fixedFare = shouldAddBillLine(work, 0.06) ? FIXED_FARE : null;
  const trip = await bookTrip(context, { ...booking, fixedFare });
  const offer = await getPendingOffer(context, driverId);
  if (random() < 0.12) return seedUnacceptedOffer(work, offer);

  await acceptOffer(context, driverId, offer.id);
  await driveToPickup(work, trip);
  if (random() < 0.07) {
    context.clock.advance(NO_SHOW_WAIT_MS);
    const reason = pickRandom([NO_SHOW_REASON, 'over_capacity'], random);
    return performAction(work, trip, 'cancel', { reason, ...getPickup(trip) });
  }

  context.clock.advance(shouldAddBillLine(work, 0.2) ? PAID_WAIT_MS : MINUTE_MS);
  return seedCompletedTrip(work, trip);
}

/** Returns an upper bound of the time by which `seedRide` advances the clock. */
export function getMaxRideDurationMs(booking) {
  const { durationMin } = buildRoute({ coordinates: booking.route });
  return MAX_PICKUP_DURATION_MS + durationMin * MAX_TRAFFIC_FACTOR * MINUTE_MS;
}
