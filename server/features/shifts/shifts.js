import { Refusal } from '@flagfall/rules/refusals.js';
import { min } from 'date-fns/min';
import { publishEvent } from '../../infrastructure/events/events.js';
import { areDocumentsValid } from '../documents/validity.js';
import { lockDriver, updateOnlineState } from '../drivers/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { closeDriverOffer, declineOfferOnLeaving } from '../offers/closing.js';
import { deleteDriverPosition } from '../pings/queries.js';
import { endOpenShift, findOpenShift, insertShift, updateLastRide } from './queries.js';
import { lockDriversUsingVehicle, lockPlate } from './vehicleQueries.js';

/** Ends the shift of any idle driver in the same car, and refuses if one is on a trip. */
async function takeOverVehicle(tx, driver) {
  for (const { id, onlineState } of await lockDriversUsingVehicle(tx.db, driver)) {
    if (onlineState === 'on_trip') throw new Refusal('vehicle_in_use');
    await closeShift(tx, id, { keepsAcceptingPings: true });
    await notifyDriver(tx, id, { kind: 'trip_update', template: 'offlineForTakeover' });
  }
}

export function goOnline(context, driverId) {
  return context.runTransaction(async (tx) => {
    await lockPlate(tx.db, driverId);
    const driver = await lockDriver(tx.db, driverId);
    if (driver.status !== 'approved') throw new Refusal('not_approved');
    if (driver.onlineState !== 'offline') return findOpenShift(tx.db, driverId);
    if (!(await areDocumentsValid(tx.db, driverId, tx.now))) throw new Refusal('document_expired');
    await takeOverVehicle(tx, driver);
    updateOnlineState(tx.db, driverId, 'online');
    return insertShift(tx.db, driverId, tx.now);
  });
}

/**
 * Takes the driver offline as of `endedAt`, and returns the shift, or null if none was open.
 * `keepsAcceptingPings` is for a phone that cannot know yet, and may hold a trip's track.
 */
export async function closeShift(tx, driverId, { endedAt = tx.now, keepsAcceptingPings } = {}) {
  const driver = await lockDriver(tx.db, driverId);
  if (driver.onlineState === 'on_trip') throw new Refusal('trip_active');
  if (driver.hasPendingOffer) await closeDriverOffer(tx, driverId, 'withdrawn');

  const shift = await endOpenShift(tx.db, driverId, endedAt);
  const trackingEndedAt = driver.trackingEndedAt ?? shift?.endedAt ?? endedAt;
  updateOnlineState(tx.db, driverId, 'offline', keepsAcceptingPings ? null : trackingEndedAt);
  await deleteDriverPosition(tx.db, driverId);
  if (shift) publishEvent(tx, driverId, 'state.changed');
  return shift;
}

/** `shiftId` stops a request that was queued on the phone from ending a later shift. */
export function goOffline(context, driverId, { shiftId, at }) {
  return context.runTransaction(async (tx) => {
    await lockDriver(tx.db, driverId);
    const openShift = await findOpenShift(tx.db, driverId);
    if (shiftId && openShift && openShift.id !== shiftId) return openShift;
    await declineOfferOnLeaving(tx, driverId, { sentBefore: at });
    return closeShift(tx, driverId, { endedAt: min([tx.now, at ?? tx.now]) });
  });
}

export function setLastRide(context, driverId, { shiftId, isLastRide }) {
  return context.runTransaction(async (tx) => {
    const driver = await lockDriver(tx.db, driverId);
    const openShift = await findOpenShift(tx.db, driverId);
    if (openShift?.id !== shiftId) return openShift;
    // The trip ended while this request was queued on the phone.
    if (isLastRide && driver.onlineState !== 'on_trip') return closeShift(tx, driverId);
    return updateLastRide(tx.db, shiftId, isLastRide);
  });
}

/** Makes the driver available after a trip, or ends the shift if the trip was the last ride. */
export async function releaseDriver(tx, { driverId, endedAt }, { isDriverAction }) {
  updateOnlineState(tx.db, driverId, 'online');
  const { isLastRide } = await findOpenShift(tx.db, driverId);
  if (isLastRide) await closeShift(tx, driverId, { endedAt, keepsAcceptingPings: !isDriverAction });
}
