import { randomUUID } from 'node:crypto';
import { getPickup } from '@flagfall/rules/geo.js';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { addMs, SECOND_MS } from '@flagfall/rules/time.js';
import { closeOffer, findRoute } from './trips.js';

export const PAYOUT_DURATION_MS = 20 * SECOND_MS;

function notifyDriver({ socket, clock }, account, fields) {
  account.notifications.unshift({ ...fields, id: randomUUID(), createdAt: clock.now().toJSON() });
  socket.sendFrame(account.driver.id, 'notification.new', account.notifications[0]);
}

function offerTrip(context, account, trip, sentAt) {
  const ids = { id: randomUUID(), tripId: trip.id, driverId: account.driver.id };
  const expiresAt = addMs(sentAt, OFFER_DURATION_MS).toISOString();
  const pickupRoute = findRoute(account.pings.at(-1), getPickup(trip));
  const state = { response: 'pending', isDelivered: true, sentAt, expiresAt };
  const offer = { ...trip, ...ids, ...state, trip, pickupRoute };
  trip.offers.push(offer);
  account.offers.push(offer);
  context.socket.sendFrame(offer.driverId, 'offer.new', offer);
  const text = { title: 'Ride offer', body: trip.pickupAddress };
  notifyDriver(context, account, { ...text, kind: 'offer', refId: offer.id, read: true });
}

/** Emits the socket's timed events that are due. The simulated dispatcher times the bookings. */
export async function runScriptStep(context) {
  const now = context.clock.now().toISOString();
  const onlineAccount = context.accounts.find(({ shift, pings }) => shift && pings.length > 0);
  for (const trip of context.bookedTrips.filter(({ status }) => status === 'requested')) {
    if (trip.offers[0]?.expiresAt <= now) closeOffer(context, trip, 'expired');
    if (trip.offers.length === 0 && onlineAccount) offerTrip(context, onlineAccount, trip, now);
  }
  for (const account of context.accounts) {
    const payout = account.payouts.find(({ state }) => state === 'requested');
    if (!payout || addMs(payout.requestedAt, PAYOUT_DURATION_MS) > new Date(now)) continue;
    const { id: refId, accountRef: body } = Object.assign(payout, { state: 'paid' });
    notifyDriver(context, account, { kind: 'payout', refId, title: 'Payout sent', body });
  }
}
