import { randomUUID } from 'node:crypto';
import { EMPTY_BILL } from '@flagfall/rules/bill.js';
import { getTripFare } from '@flagfall/rules/fare.js';
import { getDropOff, getPickup, toCoordinate } from '@flagfall/rules/geo.js';
import { findPinFailure } from '@flagfall/rules/pin.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { buildRoute, buildStraightRoute } from '@flagfall/rules/routes.js';
import { PIN_LENGTH } from '@flagfall/rules/stages.js';
import { applyTripAction, describeAction, findRefusalCode } from '@flagfall/rules/tripActions.js';
import { resolveCityOptions } from '@flagfall/server/features/cities/options.js';
import { generateDigits } from '@flagfall/server/infrastructure/randomDigits.js';
import { CITY, CITY_ID } from '../seed/network.js';
import { streetRouter } from '../streets/streetRouter.js';

export const FAKE_CITY = resolveCityOptions({
  ...CITY,
  id: CITY_ID,
  currencyDecimals: 2,
  currencySymbol: '$',
});

export function findRoute(from, to) {
  const roadRoute = streetRouter.findRoute(from, to);
  return roadRoute ? buildRoute(roadRoute) : buildStraightRoute(from, to);
}

export function createTrip(booking, requestedAt) {
  const route = findRoute(getPickup(booking), getDropOff(booking));
  const trip = { ...FAKE_CITY, ...booking, id: randomUUID(), route, requestedAt, version: 1 };
  return Object.assign(trip, EMPTY_BILL, {
    estFare: getTripFare(trip, route),
    status: 'requested',
    paymentState: 'pending',
    pin: generateDigits(PIN_LENGTH),
    wrongPinCount: 0,
    offers: [],
    messages: [],
  });
}

export function updateTrip({ socket }, trip, changes) {
  Object.assign(trip, changes, { version: trip.version + 1 });
  socket.sendFrame(trip.driverId, 'trip.updated', trip);
}

export function performAction(context, { account, trip, body, now }, type) {
  const action = { ...body, type };
  const refusalCode = findRefusalCode(trip, action);
  if (refusalCode) throw new Refusal(refusalCode);
  const pinFailure = describeAction(action).startsMeter && findPinFailure(trip, body.pin, now);
  const { path, ...changes } = pinFailure?.changes ?? applyTripAction(trip, action, account.pings);
  updateTrip(context, trip, { ...changes, track: path?.map(toCoordinate) ?? trip.track });
  if (pinFailure) throw pinFailure.refusal;
  if (describeAction(action).endsTrip && account.shift?.isLastRide) account.shift = null;
}

export function addMessage({ socket }, trip, frameType, fields) {
  const message = { ...fields, id: fields.id ?? randomUUID(), tripId: trip.id };
  trip.messages.push(message);
  socket.sendFrame(trip.driverId, frameType, message);
  return { message };
}

/** Ends the trip's pending offer, if it has one, without the driver's answer. */
export function closeOffer({ socket }, { offers: [offer] }, reason) {
  if (offer?.response !== 'pending') return;
  const { id, tripId, driverId } = Object.assign(offer, { response: reason });
  socket.sendFrame(driverId, 'offer.expired', { id, offerId: id, tripId, reason });
}
