import { EMPTY_BILL } from '@flagfall/rules/bill.js';
import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { buildStraightRoute } from '@flagfall/rules/routes.js';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { toIsoString } from '@flagfall/rules/time.js';

export const START = { lat: -34.91, lng: -56.19 };
export const PICKUP = { lat: -34.9, lng: -56.19 };
export const DROP_OFF = { lat: -34.9, lng: -56.17 };

const RATES = { base: 5000, perKm: 1200, perMin: 200, minimum: 6000 };
const RIDE = {
  driverId: 'driver-1',
  pickupAddress: 'Colonia 1020',
  pickupLat: PICKUP.lat,
  pickupLng: PICKUP.lng,
  dropAddress: 'Rivera 2200',
  dropLat: DROP_OFF.lat,
  dropLng: DROP_OFF.lng,
  route: buildStraightRoute(PICKUP, DROP_OFF),
  estFare: 21000,
  paymentMethod: 'cash',
};

export function createOffer() {
  return {
    ...RIDE,
    id: 'offer-1',
    tripId: 'trip-1',
    response: 'pending',
    sentAt: toIsoString(Date.now()),
    expiresAt: toIsoString(Date.now() + OFFER_DURATION_MS),
    pickupRoute: buildStraightRoute(START, PICKUP),
  };
}

export function createAssignedTrip() {
  return {
    ...RIDE,
    ...EMPTY_BILL,
    id: 'trip-1',
    version: 1,
    status: 'assigned',
    passengerName: 'Sofía Cabrera',
    paymentState: 'pending',
    rates: RATES,
    currencyDecimals: 2,
    acceptedAt: toIsoString(Date.now()),
  };
}

/** Returns the body of `GET /me` for an approved, online driver. */
export function createSnapshot(overrides) {
  return {
    driver: {
      id: 'driver-1',
      fullName: 'Ana Torres',
      status: 'approved',
      rating: null,
      dailyGoal: null,
      alertSettings: { offer: true },
    },
    vehicle: { make: 'Kia', model: 'Rio', colour: 'Blue', plate: 'SBA1234' },
    documents: DOCUMENT_TYPES.map((type) => ({
      id: type,
      type,
      state: 'approved',
      daysUntilExpiry: null,
      contentType: 'image/jpeg',
      fileUrl: `/documents/${type}/file`,
    })),
    city: {
      timeZone: 'America/Montevideo',
      currencyDecimals: 2,
      currencySymbol: '$',
      rates: RATES,
    },
    shift: { id: 'shift-1', startedAt: toIsoString(Date.now()), isLastRide: false },
    offer: null,
    trip: null,
    unreadNotificationCount: 0,
    serverTime: toIsoString(Date.now()),
    ...overrides,
  };
}
