import { randomUUID } from 'node:crypto';
import {
  createRuler,
  getDropOff,
  getPathLengthM,
  getPickup,
  toPosition,
} from '@flagfall/rules/geo.js';
import { NO_SHOW_REASON, NO_SHOW_WAIT_MS } from '@flagfall/rules/stages.js';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { sendDriverMessage, sendPassengerMessage } from '@flagfall/server/chat/messages.js';
import { getPendingOffer } from '@flagfall/server/offers/pendingOffers.js';
import { acceptOffer, declineOffer } from '@flagfall/server/offers/responses.js';
import { recordPings } from '@flagfall/server/pings/pings.js';
import { bookTrip } from '@flagfall/server/trips/booking.js';
import {
  cancelBooking,
  recordPayment,
  recordRating,
} from '@flagfall/server/trips/dispatchActions.js';
import { performTripAction } from '@flagfall/server/trips/driverActions.js';
import { createBooking, pickRandom } from '../simulation/bookings.js';

const PING_INTERVAL_MS = 15 * SECOND_MS;
const RATINGS = [5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 4, 4, 3];

function performAction({ context, driverId }, trip, type, fields) {
  const action = { type, actionId: randomUUID(), at: context.clock.now(), ...fields };
  return performTripAction(context, driverId, trip.id, action);
}

function createPing({ context }, position) {
  return { ...position, recordedAt: context.clock.now().toISOString() };
}

async function driveRoute(work, { coordinates, durationMin }) {
  const ruler = createRuler(coordinates[0][1]);
  const stepCount = Math.ceil(
    (durationMin * MINUTE_MS * (0.9 + 0.4 * work.random())) / PING_INTERVAL_MS,
  );
  const stepLengthM = getPathLengthM(coordinates) / stepCount;
  const pings = [];
  for (let step = 0; step <= stepCount; step++) {
    pings.push(createPing(work, toPosition(ruler.along(coordinates, step * stepLengthM))));
    work.context.clock.advance(PING_INTERVAL_MS);
  }
  await recordPings(work.context, work.token, pings);
}

async function carryPassenger(work, trip) {
  const { context, random } = work;
  await performAction(work, trip, 'start', { pin: trip.pin });
  await driveRoute(work, trip.route);
  await performAction(work, trip, 'complete');
  await recordPayment(context, trip.id);
  if (random() < 0.75) await recordRating(context, trip.id, pickRandom(RATINGS, random));
}

/**
 * Plays one offer through the server's own logic, and returns where the driver ends up.
 * `work` is {context, driverId, token, random}, and the context's clock is manual.
 */
export async function seedRide(work, position) {
  const { context, driverId, token, random } = work;
  await recordPings(context, token, [createPing(work, position)]);
  const paymentMethod = random() < 0.35 ? 'cash' : 'online';
  const trip = await bookTrip(
    context,
    createBooking(position, { paymentMethod, rideDistanceRangeM: [1800, 6000], random }),
  );
  const offer = await getPendingOffer(context, driverId);
  if (random() < 0.1) {
    await declineOffer(context, driverId, offer.id);
    await cancelBooking(context, trip.id, { cancelledBy: 'dispatch' });
    return position;
  }

  await acceptOffer(context, driverId, offer.id);
  await sendDriverMessage(context, driverId, {
    id: randomUUID(),
    tripId: trip.id,
    body: 'On my way',
  });
  context.clock.advance(2 * MINUTE_MS);
  await sendPassengerMessage(context, trip.id, {
    id: randomUUID(),
    body: 'Great. I’m by the main door.',
  });
  await performAction(work, trip, 'arrive', getPickup(trip));
  if (random() < 0.07) {
    context.clock.advance(NO_SHOW_WAIT_MS);
    await performAction(work, trip, 'cancel', {
      reason: pickRandom([NO_SHOW_REASON, 'over_capacity'], random),
    });
    return getPickup(trip);
  }

  context.clock.advance(MINUTE_MS);
  await carryPassenger(work, trip);
  return getDropOff(trip);
}
