import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { maskAccountRef } from '@flagfall/rules/payouts.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { isTripActive, needsCashConfirmation } from '@flagfall/rules/stages.js';
import { TRIP_ACTIONS } from '@flagfall/rules/tripActions.js';
import { SAMPLE_DOCUMENTS } from '../seed/sampleDocuments.js';
import * as reports from './reports.js';
import * as trips from './trips.js';

const findById = (records, id) => records.find((record) => record.id === id);

/** Returns what a signed-in call answers with, unless its handler returns other values. */
export function describeAccount(account) {
  const trip = account.trips.find((other) => isTripActive(other) || needsCashConfirmation(other));
  const shiftState = account.shift ? 'online' : 'offline';
  const onlineState = isTripActive(trip) ? 'on_trip' : shiftState;
  const entries = reports.listEntries(account);
  const state = { trip, entries, onlineState, balance: sumAmounts(entries) };
  return {
    ...account,
    ...state,
    driver: { ...account.driver, ...state },
    offer: account.offers.find(({ response }) => response === 'pending'),
    pendingPayout: account.payouts.find((payout) => payout.state === 'requested'),
    unreadNotificationCount: account.notifications.filter(({ read }) => !read).length,
  };
}

function signIn({ body: { identifier } }, { accounts }) {
  const account = accounts.find(({ driver }) => [driver.email, driver.phone].includes(identifier));
  if (!account) throw new Refusal('wrong_credentials');
  return account;
}

// Only the calls that change or select something. A handler takes (input, context), where `input`
// is the real route's, with `account`, `now`, and the `trip` whose id is in the path.
export const ROUTE_HANDLERS = {
  'POST /sessions': signIn,
  'POST /password-resets': signIn,
  'POST /drivers': (input, { accounts }) =>
    accounts.find(({ driver }) => driver.status === 'pending_review'),
  'PATCH /me'({ account: { driver }, body }) {
    const alertSettings = { ...driver.alertSettings, ...body.alertSettings };
    Object.assign(driver, body, { alertSettings });
  },
  'PUT /me/details'({ account, body }) {
    Object.assign(account.driver, body);
  },
  'PUT /me/vehicle'({ account, body }) {
    account.vehicle = body;
    account.driver.status = 'pending_review';
  },
  'POST /me/application'({ account }) {
    Object.assign(account.driver, { status: 'pending_review', statusReason: null });
  },
  'GET /documents/:id/file'({ account, params }) {
    const { type, contentType } = findById(account.documents, params.id);
    return { fileName: type, contentType, content: SAMPLE_DOCUMENTS[type] };
  },
  'GET /notifications': ({ account, query: { group } }) => ({
    notifications: account.notifications
      .filter(({ kind }) => group !== (kind === 'offer' ? 'updates' : 'offers'))
      .map((item) => ({ ...item, offerResponse: findById(account.offers, item.refId)?.response })),
  }),
  'POST /notifications/read'({ account }) {
    for (const notification of account.notifications) notification.read = true;
  },

  'POST /shifts'({ account, now }) {
    account.shift ??= { startedAt: now };
  },
  'POST /shifts/end'({ account }) {
    account.shift = null;
  },
  'POST /shifts/last-ride'({ account, body }) {
    Object.assign(account.shift, body);
  },
  'POST /pings'({ account, body }) {
    account.pings.push(...body.pings);
  },
  'GET /offers/:id': ({ account, params }) => ({ offer: findById(account.offers, params.id) }),
  'GET /trips': ({ account, query }) => reports.getTripHistory(account, query),
  'POST /trips/:id/route': ({ trip, body }) => ({
    route: trips.findRoute(body, body.stop === 'pickup' ? getPickup(trip) : getDropOff(trip)),
  }),
  ...Object.fromEntries(
    Object.keys(TRIP_ACTIONS).map((type) => [
      `POST /trips/:id/${type}`,
      (input, context) => trips.performAction(context, input, type),
    ]),
  ),

  'GET /earnings': ({ account, query, now }) => reports.getEarnings(account, query, now),
  'GET /earnings/transactions': ({ account }) => ({
    transactions: reports.listTransactions(account),
  }),
  'GET /performance': ({ account, query }) => ({
    ...(account.trips.length > 0 && reports.CANNED_PERFORMANCE),
    days: Number(query.days),
  }),
  'PUT /payout-method'({ account, body }) {
    account.payoutMethod = { ...body, accountRef: maskAccountRef(body.accountRef) };
  },
  'POST /payouts'({ account, body: { actionId: id }, now: requestedAt }) {
    const { payoutMethod, balance: amount } = describeAccount(account);
    account.payouts.unshift({ ...payoutMethod, id, amount, state: 'requested', requestedAt });
    return { payout: account.payouts[0] };
  },

  // The part of the dispatch API that the simulated dispatcher and the panel call.
  'GET /dispatch/drivers': (input, { accounts }) => ({
    drivers: accounts.filter(({ shift }) => shift).map(({ driver }) => driver),
  }),
  'GET /dispatch/trips': (input, { bookedTrips }) => ({ trips: bookedTrips }),
  'POST /dispatch/trips'({ body, now }, { bookedTrips }) {
    bookedTrips.unshift(trips.createTrip(body, now));
    return { trip: bookedTrips[0] };
  },
  'POST /dispatch/trips/:id/cancel'({ trip, body, now }, context) {
    const changes = { ...body, status: 'cancelled', cancelledAt: now, cancelReason: body.reason };
    trips.closeOffer(context, trip, 'withdrawn');
    trips.updateTrip(context, trip, changes);
  },
  'POST /dispatch/trips/:id/payment': ({ trip }, context) =>
    trips.updateTrip(context, trip, { paymentState: 'paid' }),
  'POST /dispatch/trips/:id/messages': ({ trip, body, now }, context) =>
    trips.addMessage(context, trip, 'message.new', { ...body, sender: 'passenger', sentAt: now }),
};

/** The frames that the app sends, by type. */
export const FRAME_HANDLERS = {
  'pings.send'({ account, data: { id, pings }, now: serverTime }, { socket }) {
    const { onlineState } = describeAccount(account);
    account.pings.push(...pings);
    const ack = { id, serverTime, onlineState, acceptedCount: pings.length };
    socket.sendFrame(account.driver.id, 'pings.ack', ack);
  },
  'offer.accept'({ account, data, now }, context) {
    const offer = findById(account.offers, data.offerId);
    if (offer?.response !== 'pending') throw new Refusal('ride_unavailable');
    const { trip, driverId } = Object.assign(offer, { response: 'accepted' });
    account.trips.unshift(trip);
    trips.updateTrip(context, trip, { status: 'assigned', driverId, acceptedAt: now });
  },
  'offer.decline'({ account, data }) {
    findById(account.offers, data.offerId).response = 'declined';
  },
  'message.send'({ account, data, now }, context) {
    const trip = findById(account.trips, data.tripId);
    trips.addMessage(context, trip, 'message.ack', { ...data, sender: 'driver', sentAt: now });
  },
};
