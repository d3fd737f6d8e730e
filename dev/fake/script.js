import { randomUUID } from 'node:crypto';
import { getPickup } from '@flagfall/rules/geo.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { addMs, SECOND_MS } from '@flagfall/rules/time.js';
import { addNotification, FAKE_CITY, findPendingOffer, findPendingPayout } from './drivers.js';
import { closeOffer, findRoute } from './trips.js';

export const PAYOUT_DURATION_MS = 20 * SECOND_MS;

function notifyDriver({ socket }, driver, fields) {
  socket.sendFrame(driver.id, 'notification.new', addNotification(driver, fields));
}

function offerBookedTrip(context, driver, now) {
  const trip = context.bookedTrips.find(
    ({ status, offers }) => status === 'requested' && offers.length === 0,
  );
  const position = driver.pings.at(-1);
  if (!trip || !position || driver.onlineState !== 'online' || findPendingOffer(driver)) return;
  const offer = {
    ...trip,
    id: randomUUID(),
    tripId: trip.id,
    driverId: driver.id,
    response: 'pending',
    sentAt: now,
    expiresAt: addMs(now, OFFER_DURATION_MS).toISOString(),
    pickupRoute: findRoute(position, getPickup(trip)),
  };
  trip.offers.push(offer);
  driver.offers.push(offer);
  context.socket.sendFrame(driver.id, 'offer.new', offer);
  notifyDriver(context, driver, {
    kind: 'offer',
    refId: offer.id,
    read: true,
    title: 'Ride offer',
    body: trip.pickupAddress,
    createdAt: now,
  });
}

function expireOffer(context, driver, now) {
  const offer = findPendingOffer(driver);
  if (offer && offer.expiresAt <= now) closeOffer(context, offer, 'expired');
}

function settlePayout(context, driver, now) {
  const payout = findPendingPayout(driver);
  if (!payout || addMs(payout.requestedAt, PAYOUT_DURATION_MS) > new Date(now)) return;
  payout.state = 'paid';
  const body = `${formatMoney(payout.amount, FAKE_CITY)} to ${payout.accountRef}`;
  notifyDriver(context, driver, {
    kind: 'payout',
    refId: payout.id,
    title: 'Payout sent',
    body,
    createdAt: now,
  });
}

/** Emits the socket's timed events that are due. The simulated dispatcher times the bookings. */
export async function runScriptStep(context) {
  const now = context.clock.now().toISOString();
  for (const driver of context.drivers) {
    expireOffer(context, driver, now);
    offerBookedTrip(context, driver, now);
    settlePayout(context, driver, now);
  }
}
