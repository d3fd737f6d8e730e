import { randomUUID } from 'node:crypto';
import { requireFound } from '@flagfall/rules/refusals.js';
import { ALERT_KINDS } from '@flagfall/rules/schemas/accounts.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { CITY, CITY_ID } from '../seed/network.js';

// A record also holds its private fields and its lists. The API's schemas strip them.

export const FAKE_CITY = { ...CITY, id: CITY_ID, currencyDecimals: 2, currencySymbol: '$' };

export function sumAmounts(entries) {
  return entries.reduce((sum, { amount }) => sum + amount, 0);
}

/** `file` is {type, contentType, content, thumbnail}. An approved document is kept beside it. */
export function addDocument(driver, file, submittedAt) {
  const id = randomUUID();
  const document = {
    ...file,
    id,
    driverId: driver.id,
    state: 'submitted',
    rejectReason: null,
    expiresOn: null,
    daysUntilExpiry: null,
    fileUrl: `/documents/${id}/file`,
    sizeBytes: file.content.length,
    submittedAt,
    reviewedAt: null,
  };
  const isKept = ({ type, state }) => type !== file.type || state === 'approved';
  driver.documents = [...driver.documents.filter(isKept), document];
  return document;
}

/** Creates an applicant from a registration's `profile` and document `files`. */
export function createDriver({ vehicle, ...profile }, files, createdAt) {
  const id = randomUUID();
  const driver = {
    ...profile,
    id,
    createdAt,
    isPhoneConfirmed: false,
    isEmailConfirmed: false,
    status: 'pending_review',
    statusReason: null,
    rating: null,
    dailyGoal: null,
    alertSettings: Object.fromEntries(ALERT_KINDS.map((kind) => [kind, true])),
    pushToken: null,
    vehicle: { ...vehicle, id: randomUUID(), driverId: id },
    shift: null,
    payoutMethod: null,
    documents: [],
    trips: [],
    offers: [],
    pings: [],
    entries: [],
    payouts: [],
    notifications: [],
    get balance() {
      return sumAmounts(this.entries);
    },
    get onlineState() {
      if (this.trips.some(isTripActive)) return 'on_trip';
      return this.shift ? 'online' : 'offline';
    },
  };
  for (const file of files) addDocument(driver, file, createdAt);
  return driver;
}

export function addEntry(driver, entry) {
  const defaults = {
    tripId: null,
    payoutId: null,
    note: null,
    pickupAddress: null,
    dropAddress: null,
  };
  driver.entries.unshift({
    ...defaults,
    ...entry,
    id: randomUUID(),
    driverId: driver.id,
    sequenceNumber: driver.entries.length,
  });
}

export function addNotification(driver, fields) {
  const notification = {
    id: randomUUID(),
    driverId: driver.id,
    topic: null,
    refId: null,
    read: false,
    ...fields,
  };
  driver.notifications.unshift(notification);
  return notification;
}

/** Pays out the whole balance. */
export function addPayout(driver, { id, requestedAt }) {
  const payout = {
    ...driver.payoutMethod,
    id,
    requestedAt,
    amount: driver.balance,
    currency: FAKE_CITY.currency,
    state: 'requested',
    providerRef: null,
  };
  driver.payouts.unshift(payout);
  addEntry(driver, {
    type: 'payout',
    amount: -payout.amount,
    payoutId: id,
    createdAt: requestedAt,
  });
  return payout;
}

export function findPendingPayout(driver) {
  return driver.payouts.find(({ state }) => state === 'requested') ?? null;
}

export function findPendingOffer({ offers }) {
  return offers.find(({ response }) => response === 'pending') ?? null;
}

export function requireRecord(records, id) {
  return requireFound(records.find((record) => record.id === id));
}
