import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { isTripActive, needsCashConfirmation } from '@flagfall/rules/stages.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { startScheduler } from '@flagfall/server/infrastructure/tasks/scheduler.js';
import { CITY_ID } from '../seed/network.js';
import { createBooking, createOffsetBooking } from './bookings.js';
import { getPassengerReply } from './passenger.js';

const FIRST_BOOKING_DELAY_MS = 3 * SECOND_MS;
const NEXT_BOOKING_DELAY_MS = 20 * SECOND_MS;
const DESTINATIONS = { assigned: getPickup, arrived: getPickup, in_progress: getDropOff };

/**
 * Stands in for the network through the dispatch API: books rides, plays passengers, steers the car.
 * Given `findPhonePosition(driverId)`, it books near a real phone instead of near the car.
 */
export function createDispatcher({ dispatchApi, car, clock, logger, findPhonePosition }) {
  let scheduler;
  let steeredStage = null;
  let nextBookingMs = Infinity;
  let bookingCount = 0;
  const dispatcher = { isAutomatic: true, rivalTripId: null, bookRide, getLatestRide, start, stop };

  async function findOnlineDriver() {
    const params = { onlineState: 'online', city: CITY_ID, limit: 1 };
    const { drivers } = await dispatchApi.get('/dispatch/drivers', { params });
    return drivers[0] ?? null;
  }

  async function createPhoneBooking(options) {
    const driver = await findOnlineDriver();
    const position = driver && (await findPhonePosition(driver.id));
    if (!position) throw new Error('Cannot book a ride: no online driver has sent a position.');
    return createOffsetBooking(position, options);
  }

  async function bookRide(paymentMethod, overrides) {
    const booking = findPhonePosition
      ? await createPhoneBooking({ paymentMethod })
      : createBooking(car.getFix(), { paymentMethod });
    return dispatchApi.post('/dispatch/trips', { ...booking, ...overrides });
  }

  async function getLatestRide() {
    const { trips } = await dispatchApi.get('/dispatch/trips', { params: { limit: 5 } });
    const trip = trips.find(isTripActive) ?? trips[0];
    return trip ? dispatchApi.get(`/dispatch/trips/${trip.id}`) : null;
  }

  function steerCar({ trip, driverPosition }) {
    const destination = DESTINATIONS[trip.status]?.(trip) ?? null;
    // A destination that the driver typed has no position, so the car drives on.
    if (destination?.lat === null) return;
    const stage = JSON.stringify([trip.id, trip.status, destination]);
    if (stage === steeredStage || trip.id === dispatcher.rivalTripId) return;
    // After a restart in mid-trip, the car continues from its last ping.
    if (!steeredStage && driverPosition) car.setPosition(driverPosition);
    steeredStage = stage;
    car.driveTo(destination);
  }

  async function playPassenger({ trip, offers }) {
    const path = `/dispatch/trips/${trip.id}`;
    const isTurnedDown =
      offers.length > 0 && offers.every(({ response }) => response !== 'pending');
    if (isTripActive(trip)) {
      const body = getPassengerReply(trip, (await dispatchApi.get(`${path}/messages`)).messages);
      if (body) await dispatchApi.post(`${path}/messages`, { body });
    } else if (trip.status === 'requested' && isTurnedDown) {
      await dispatchApi.post(`${path}/cancel`, { cancelledBy: 'passenger' });
    } else if (
      trip.status === 'completed' &&
      trip.paymentMethod === 'online' &&
      trip.paymentState === 'pending'
    ) {
      await dispatchApi.post(`${path}/payment`);
    }
  }

  async function bookWhenIdle(trip) {
    const driver = await findOnlineDriver();
    const isBusy =
      trip && (trip.status === 'requested' || isTripActive(trip) || needsCashConfirmation(trip));
    if (isBusy) nextBookingMs = Date.now() + NEXT_BOOKING_DELAY_MS;
    else if (!driver || nextBookingMs === Infinity) {
      nextBookingMs = Date.now() + FIRST_BOOKING_DELAY_MS;
    } else if (Date.now() >= nextBookingMs) {
      // Also spaces out the retries of a booking that fails.
      nextBookingMs = Date.now() + NEXT_BOOKING_DELAY_MS;
      await bookRide(bookingCount++ % 2 === 0 ? 'cash' : 'online');
    }
  }

  async function runStep() {
    const ride = await getLatestRide();
    if (ride) {
      steerCar(ride);
      await playPassenger(ride);
    }
    if (dispatcher.isAutomatic) await bookWhenIdle(ride?.trip);
  }

  function start() {
    scheduler = startScheduler({ clock, logger }, [{ run: runStep, intervalMs: SECOND_MS }]);
  }

  async function stop() {
    await scheduler?.stop();
  }

  return dispatcher;
}
