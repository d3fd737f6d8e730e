import { isDeepStrictEqual } from 'node:util';
import { billDrivenTrip, isWrittenOff, totalBill } from '@flagfall/rules/bill.js';
import {
  applyCorrection,
  CORRECTABLE_FIELDS,
  listBillChanges,
} from '@flagfall/rules/corrections.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { createFieldRefusal, Refusal } from '@flagfall/rules/refusals.js';
import { max } from 'date-fns/max';
import { findCityCurrency } from '../cities/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { findLatestMeterStop } from './actionQueries.js';
import { changeTrip, isTripAnonymized, requireStatus } from './dispatchChanges.js';
import { findRefusedStartTimes } from './metering.js';
import { queueBillWebhook, saveTransition } from './transitions.js';

function requireDriverAccount(trip) {
  if (!trip.driverId) {
    throw new Refusal('wrong_stage', {
      message: 'No driver accepted the trip, so it has no bill.',
    });
  }
  if (isTripAnonymized(trip)) throw new Refusal('account_deleted');
}

function checkAmounts(trip, { finalFare, waitingFee, cancellationFee, cashKept }) {
  const refuseField = (field, message) => {
    throw createFieldRefusal('invalid_input', field, message);
  };
  if (trip.status === 'cancelled' && finalFare !== undefined) {
    refuseField('finalFare', 'A cancelled trip has no finalFare. Complete it if it was driven.');
  }
  if (trip.status === 'cancelled' && waitingFee > 0) {
    refuseField('waitingFee', 'A cancelled trip has no waitingFee. Set its cancellationFee.');
  }
  if (trip.status === 'completed' && cancellationFee > 0) {
    refuseField('cancellationFee', 'A completed trip has no cancellationFee.');
  }
  if (trip.isReportedUnpaid && cashKept > 0) {
    refuseField('cashKept', 'The trip is reported unpaid. Record its payment before cashKept.');
  }
}

/** Stores `correctedTrip` with a record of `changes`, and tells the driver. */
async function saveCorrection(tx, trip, correctedTrip, { template, changes, note = null }) {
  const corrections = [...trip.corrections, { correctedAt: tx.now, note, changes }];
  const savedTrip = await saveTransition(tx, trip, { ...correctedTrip, corrections }, { note });
  await notifyDriver(tx, trip.driverId, {
    kind: 'trip_update',
    refId: trip.id,
    template,
    values: { changes, currency: await findCityCurrency(tx.db, trip.city), note },
  });
  return savedTrip;
}

/** A first tip is not recorded as a correction of the bill. */
function isNewTip({ field, from }) {
  return field === 'tip' && from === 0;
}

async function notifyOfTip(tx, trip, note) {
  const currency = await findCityCurrency(tx.db, trip.city);
  await notifyDriver(tx, trip.driverId, {
    kind: 'trip_update',
    refId: trip.id,
    template: 'tipReceived',
    values: { name: getFirstName(trip.passengerName), tip: trip.tip, currency, note },
  });
}

export function correctBill(context, tripId, { note, ...amounts }) {
  return changeTrip(context, tripId, async (tx, trip) => {
    requireStatus(trip, ['completed', 'cancelled']);
    requireDriverAccount(trip);
    checkAmounts(trip, amounts);
    const correctedTrip = applyCorrection(trip, amounts);
    if (isDeepStrictEqual(correctedTrip, trip)) return trip;

    // Unconfirmed cash follows the bill, which is no change of its own.
    const fields = CORRECTABLE_FIELDS.filter((field) => field !== 'cashKept' || field in amounts);
    const isWriteOff = isWrittenOff(correctedTrip) && !isWrittenOff(trip);
    const template = isWriteOff ? 'billWrittenOff' : 'billChanged';
    const allChanges = listBillChanges(trip, correctedTrip, fields);
    const hasNewTip = allChanges.some(isNewTip);
    const changes = allChanges.filter((change) => !isNewTip(change));
    const isOnlyTip = hasNewTip && changes.length === 0;
    const savedTrip = isOnlyTip
      ? await saveTransition(tx, trip, correctedTrip, { note })
      : await saveCorrection(tx, trip, correctedTrip, { template, changes, note });
    if (hasNewTip) await notifyOfTip(tx, savedTrip, isOnlyTip ? note : null);
    await queueBillWebhook(tx, trip, savedTrip);
    return savedTrip;
  });
}

async function findDrivenTimes(db, trip) {
  const { arrivedAt, startedAt } = await findRefusedStartTimes(db, trip);
  const { performedAt: stoppedAt } = await findLatestMeterStop(db, trip.id);
  return { arrivedAt, startedAt, completedAt: max([startedAt, stoppedAt]) };
}

/** Completes a locked trip that was driven but ended as cancelled, at its `meteredFare`. */
export async function completeDrivenCancellation(tx, trip) {
  requireDriverAccount(trip);
  const drivenTrip = { ...trip, ...(await findDrivenTimes(tx.db, trip)) };
  const completedTrip = totalBill({
    ...drivenTrip,
    ...billDrivenTrip(drivenTrip),
    status: 'completed',
    meteredFare: null,
    meteredAmountDue: null,
    unbilledExtras: [],
    cancelledAt: null,
    cancelledBy: null,
    cancelReason: null,
  });
  // A cancelled trip has a `cashKept` only if dispatch has stated one.
  if (trip.paymentState === 'cash_collected') completedTrip.cashKept ||= trip.meteredAmountDue;
  return saveCorrection(tx, trip, completedTrip, {
    template: 'drivenTripBooked',
    changes: listBillChanges(trip, completedTrip, ['finalFare', 'cancellationFee']),
  });
}
