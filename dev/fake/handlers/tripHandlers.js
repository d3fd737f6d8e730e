import { randomUUID } from 'node:crypto';
import { getDropOff, getPickup, toCoordinate } from '@flagfall/rules/geo.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { MAX_PIN_ATTEMPTS, PIN_LOCK_MS } from '@flagfall/rules/stages.js';
import { addMs } from '@flagfall/rules/time.js';
import { applyTripAction, findRefusalCode, TRIP_ACTIONS } from '@flagfall/rules/tripActions.js';
import { toLocalDate } from '@flagfall/server/features/cities/calendar.js';
import { FAKE_CITY, requireRecord } from '../drivers.js';
import { findRoute, updateTrip } from '../trips.js';
import { getPage } from './pagination.js';

function requirePin(context, trip, pin, now) {
  if (trip.pinLockedUntil > now) {
    throw new Refusal('pin_locked', { pinLockedUntil: trip.pinLockedUntil });
  }
  if (pin === trip.pin) return;
  const attemptsLeft = MAX_PIN_ATTEMPTS - trip.wrongPinCount - 1;
  if (attemptsLeft > 0) {
    updateTrip(context, trip, { wrongPinCount: trip.wrongPinCount + 1 });
    throw new Refusal('wrong_pin', { attemptsLeft });
  }
  const pinLockedUntil = addMs(now, PIN_LOCK_MS).toISOString();
  updateTrip(context, trip, { wrongPinCount: 0, pinLockedUntil });
  throw new Refusal('pin_locked', { pinLockedUntil });
}

function performAction(context, { driver, params, body, now }, type) {
  const trip = requireRecord(driver.trips, params.id);
  if (trip.actionIds.has(body.actionId)) return { trip };
  const action = { ...body, type };
  const refusalCode = findRefusalCode(trip, action);
  if (refusalCode) throw new Refusal(refusalCode);
  if (type === 'start') requirePin(context, trip, body.pin, now);
  if (type === 'report-problem') {
    const flag = { id: randomUUID(), tripId: trip.id, reason: 'problem', note: body.note };
    trip.flags.push({ ...flag, createdAt: now, answer: null, answeredAt: null });
  }
  trip.actionIds.add(body.actionId);
  const { path, ...changes } = applyTripAction(trip, action, driver.pings);
  if (path) changes.track = path.map(toCoordinate);
  return { trip: updateTrip(context, trip, changes) };
}

function listEndedTrips(driver) {
  return driver.trips.flatMap((trip) => {
    const endedAt = trip.completedAt ?? trip.cancelledAt;
    return endedAt ? { ...trip, endedAt, endedOn: toLocalDate(endedAt, FAKE_CITY) } : [];
  });
}

export const TRIP_HANDLERS = {
  ...Object.fromEntries(
    Object.keys(TRIP_ACTIONS).map((type) => [
      `POST /trips/:id/${type}`,
      (context, input) => performAction(context, input, type),
    ]),
  ),

  'GET /offers/:id': (context, { driver, params }) => ({
    offer: requireRecord(driver.offers, params.id),
  }),

  'GET /trips'(context, { driver, query: { status, from, to, ...page } }) {
    const trips = listEndedTrips(driver)
      .filter((trip) => !status || trip.status === status)
      .filter(({ endedOn }) => (!from || endedOn >= from) && (!to || endedOn <= to));
    const days = [...new Set(trips.map(({ endedOn }) => endedOn))].map((date) => ({
      date,
      tripCount: trips.filter(({ endedOn }) => endedOn === date).length,
    }));
    return { ...getPage('trips', trips, page, ({ endedAt, id }) => [endedAt, id]), days };
  },

  'GET /trips/:id'(context, { driver, params }) {
    const trip = requireRecord(driver.trips, params.id);
    return { trip, flags: trip.flags };
  },

  'GET /trips/:id/messages': (context, { driver, params }) => ({
    messages: requireRecord(driver.trips, params.id).messages,
  }),

  'GET /trips/:id/pings'(context, { driver, params }) {
    const { startedAt } = requireRecord(driver.trips, params.id);
    return { pings: driver.pings.filter(({ recordedAt }) => startedAt && recordedAt >= startedAt) };
  },

  'POST /trips/:id/route'({ bookedTrips }, { params, body }) {
    const trip = requireRecord(bookedTrips, params.id);
    return { route: findRoute(body, body.stop === 'pickup' ? getPickup(trip) : getDropOff(trip)) };
  },
};
