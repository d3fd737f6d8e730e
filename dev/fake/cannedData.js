import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '@flagfall/rules/time.js';
import { applyTripAction } from '@flagfall/rules/tripActions.js';
import seedrandom from 'seedrandom';
import { LOGINS, START_POSITION } from '../seed/network.js';
import { SAMPLE_DOCUMENTS } from '../seed/sampleDocuments.js';
import { createBooking } from '../simulation/bookings.js';
import { getPassengerReply } from '../simulation/passenger.js';
import { addEntry, addNotification, addPayout, createDriver } from './drivers.js';
import { addMessage, addTripEntries, createTrip, quoteBooking } from './trips.js';

const HISTORY_MS = 42 * DAY_MS;
const PAST_TRIP_INTERVAL_MS = 7 * HOUR_MS;
const TRIPS_PER_PAYOUT = 24;

const random = seedrandom('flagfall');
const QUOTES = ['online', 'cash', 'online', 'online', 'cash'].map((paymentMethod) =>
  quoteBooking(
    createBooking(START_POSITION, { paymentMethod, rideDistanceRangeM: [2500, 5000], random }),
  ),
);
const DOCUMENT_FILES = Object.entries(SAMPLE_DOCUMENTS).map(([type, content]) => ({
  type,
  content,
  thumbnail: content,
  contentType: 'image/jpeg',
}));

/** `index` counts back from the newest trip. */
function addPastTrip(driver, index) {
  const bookedMs = Date.now() - HOUR_MS - index * PAST_TRIP_INTERVAL_MS;
  const getTime = (elapsedMin) => toIsoString(bookedMs + elapsedMin * MINUTE_MS);
  const trip = createTrip(QUOTES[index % QUOTES.length], getTime(0));
  Object.assign(trip, {
    driverId: driver.id,
    passengerPhone: null,
    acceptedAt: getTime(0),
    arrivedAt: getTime(4),
  });
  driver.trips.unshift(trip);
  addMessage(trip, { sender: 'driver', body: 'On my way', sentAt: getTime(1) });
  addMessage(trip, {
    sender: 'passenger',
    body: getPassengerReply(trip, trip.messages),
    sentAt: getTime(2),
  });

  if (index % 20 === 3) {
    Object.assign(
      trip,
      applyTripAction(trip, { type: 'cancel', at: getTime(6), reason: 'Vehicle problem' }),
    );
    return;
  }
  const { coordinates, distanceKm, durationMin } = trip.route;
  Object.assign(trip, {
    status: 'completed',
    startedAt: getTime(5),
    completedAt: getTime(5 + durationMin),
    track: coordinates,
    distanceKm,
    durationMin,
    finalFare: trip.estFare,
    paymentState: trip.paymentMethod === 'cash' ? 'cash_collected' : 'paid',
    ratingByPassenger: index % 5 === 2 ? 4 : 5,
  });
  addTripEntries(driver, trip);
}

function addWorkHistory(driver) {
  Object.assign(driver, {
    rating: 4.8,
    dailyGoal: 60_000,
    payoutMethod: {
      driverId: driver.id,
      holderName: driver.fullName,
      kind: 'bank',
      accountRef: '•••• 4821',
    },
  });
  for (let index = HISTORY_MS / PAST_TRIP_INTERVAL_MS - 1; index >= 0; index--) {
    addPastTrip(driver, index);
    if (index > 0 && index % TRIPS_PER_PAYOUT === 0) {
      addPayout(driver, { id: randomUUID(), requestedAt: driver.trips[0].completedAt }).state =
        'paid';
    }
  }
  const { id: refId, completedAt: createdAt, dropAddress } = driver.trips[0];
  addEntry(driver, { type: 'bonus', amount: 30_000, note: 'Weekly streak', createdAt });
  addNotification(driver, {
    kind: 'payout',
    title: '$300 bonus',
    body: 'Weekly streak',
    createdAt,
  });
  addNotification(driver, {
    kind: 'trip_update',
    topic: 'rating',
    title: 'You got 5 stars',
    body: dropAddress,
    refId,
    createdAt,
  });
}

function approveDriver(driver) {
  for (const document of driver.documents) {
    Object.assign(document, { state: 'approved', reviewedAt: driver.createdAt });
  }
  Object.assign(driver, { status: 'approved', isPhoneConfirmed: true, isEmailConfirmed: true });
}

/** Returns a driver for each of the test logins. */
export function createCannedDrivers() {
  const createdAt = toIsoString(Date.now() - HISTORY_MS - DAY_MS);
  const drivers = Object.fromEntries(
    Object.entries(LOGINS).map(([name, login]) => [
      name,
      createDriver(login, DOCUMENT_FILES, createdAt),
    ]),
  );
  const { experienced, newcomer, rejected, suspended } = drivers;
  [experienced, newcomer, suspended].forEach(approveDriver);
  addWorkHistory(experienced);
  Object.assign(suspended, {
    status: 'suspended',
    statusReason: 'A passenger’s report is in review.',
  });
  Object.assign(rejected, { status: 'rejected', statusReason: 'We couldn’t read your licence.' });
  Object.assign(rejected.documents[0], {
    state: 'rejected',
    rejectReason: 'The photo is blurred.',
    reviewedAt: createdAt,
  });
  return Object.values(drivers);
}
