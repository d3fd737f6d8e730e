import { randomUUID } from 'node:crypto';
import { billFare } from '@flagfall/rules/bill.js';
import { ALERT_KINDS } from '@flagfall/rules/schemas/accounts.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '@flagfall/rules/time.js';
import seedrandom from 'seedrandom';
import { LOGINS, START_POSITION } from '../seed/network.js';
import { SAMPLE_DOCUMENTS } from '../seed/sampleDocuments.js';
import { createBooking } from '../simulation/bookings.js';
import { createTrip } from './trips.js';

const CONFIRMED = { isPhoneConfirmed: true, isEmailConfirmed: true };
const DRIVER_STATES = {
  experienced: { ...CONFIRMED, status: 'approved', rating: 4.8, dailyGoal: 60_000 },
  newcomer: { ...CONFIRMED, status: 'approved' },
  pending: { status: 'pending_review', state: 'submitted' },
  rejected: { status: 'rejected', state: 'rejected', reason: 'The photos are blurred.' },
  suspended: { ...CONFIRMED, status: 'suspended', reason: 'A passenger’s report is in review.' },
};

const random = seedrandom('flagfall');
const TRIP_TEMPLATES = ['online', 'cash', 'online'].map((paymentMethod) =>
  createTrip(createBooking(START_POSITION, { paymentMethod, random })),
);
const createRecord = (fields) => ({ ...fields, id: randomUUID() });

/** `index` counts back from the newest trip. */
function createPastTrip(driverId, index) {
  const trip = createRecord({ ...TRIP_TEMPLATES[index % TRIP_TEMPLATES.length], driverId });
  const startedMs = Date.now() - (1 + index * 7) * HOUR_MS;
  const getTime = (offsetMin) => toIsoString(startedMs + offsetMin * MINUTE_MS);
  const message = { sender: 'passenger', body: 'I’m in a blue jacket.', sentAt: getTime(-3) };
  return Object.assign(trip, trip.route, {
    status: 'completed',
    requestedAt: getTime(-5),
    acceptedAt: getTime(-5),
    arrivedAt: getTime(-1),
    startedAt: getTime(0),
    completedAt: getTime(trip.route.durationMin),
    track: trip.route.coordinates,
    ...billFare({ ...trip, ...trip.route }, trip.estFare),
    amountDue: trip.estFare,
    cashKept: trip.paymentMethod === 'cash' ? trip.estFare : 0,
    paymentState: trip.paymentMethod === 'cash' ? 'cash_collected' : 'paid',
    ratingByPassenger: index % 5 === 2 ? 4 : 5,
    messages: [createRecord({ ...message, tripId: trip.id })],
  });
}

function createWorkHistory({ id, fullName }) {
  const createdAt = toIsoString(Date.now() - HOUR_MS / 2);
  const payoutMethod = { holderName: fullName, kind: 'bank', accountRef: '•••• 4821' };
  const payout = { amount: 80_000, state: 'paid', requestedAt: toIsoString(Date.now() - DAY_MS) };
  const bonus = { type: 'bonus', amount: 30_000, note: 'Weekly streak', createdAt };
  const notification = { kind: 'payout', title: '$300 bonus', body: bonus.note, createdAt };
  return {
    payoutMethod,
    trips: Array.from({ length: 30 }, (_, index) => createPastTrip(id, index)),
    payouts: [createRecord({ ...payoutMethod, ...payout })],
    bonuses: [bonus],
    notifications: [createRecord(notification)],
  };
}

function createAccount([name, { vehicle, ...login }]) {
  const { state = 'approved', reason, ...driverState } = DRIVER_STATES[name];
  const alertSettings = Object.fromEntries(ALERT_KINDS.map((kind) => [kind, true]));
  const driver = createRecord({ ...login, ...driverState, statusReason: reason, alertSettings });
  const rejectReason = state === 'rejected' ? reason : null;
  const documents = Object.keys(SAMPLE_DOCUMENTS)
    .map((type) => createRecord({ type, state, rejectReason, contentType: 'image/jpeg' }))
    .map((document) => ({ ...document, fileUrl: `/documents/${document.id}/file` }));
  const lists = { trips: [], payouts: [], bonuses: [], notifications: [], offers: [], pings: [] };
  const history = name === 'experienced' && createWorkHistory(driver);
  return { driver, vehicle, documents, token: randomUUID(), ...lists, ...history };
}

/** Returns an account for each test login. Its properties have the names that answers use. */
export function createCannedAccounts() {
  return Object.entries(LOGINS).map(createAccount);
}
