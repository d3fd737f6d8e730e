import { getPayoutRefusal } from '@flagfall/rules/payouts.js';
import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { findCity, findCityCurrency } from '../cities/queries.js';
import { lockDriver } from '../drivers/queries.js';
import { insertEntries } from '../ledger/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import {
  findPayout,
  findPayoutByActionId,
  findPayoutMethod,
  findPendingPayout,
  insertPayout,
  updatePayoutState,
} from './queries.js';

function bookPayoutEntry(tx, driverId, payoutId, amount) {
  return insertEntries(tx.db, { driverId, payoutId, createdAt: tx.now }, [
    { type: 'payout', amount },
  ]);
}

/** Pays out the whole balance, once per `actionId`, unless it differs from a `confirmedAmount`. */
export function requestPayout(context, driverId, actionId, confirmedAmount) {
  return context.runTransaction(async (tx) => {
    const { db, now } = tx;
    const { balance, city } = await lockDriver(db, driverId);
    const repeatedPayout = await findPayoutByActionId(db, driverId, actionId);
    if (repeatedPayout) return repeatedPayout;

    const payoutMethod = await findPayoutMethod(db, driverId);
    const pendingPayout = await findPendingPayout(db, driverId);
    const refusal = getPayoutRefusal(
      { balance, payoutMethod, pendingPayout },
      await findCity(db, city),
    );
    if (refusal) throw refusal;
    if (confirmedAmount !== undefined && confirmedAmount !== balance) {
      throw new Refusal('balance_changed');
    }

    const payoutId = await insertPayout(db, {
      driverId,
      actionId,
      amount: balance,
      requestedAt: now,
    });
    await bookPayoutEntry(tx, driverId, payoutId, -balance);
    await queueWebhook(tx, 'payout.requested', { payoutId, driverId, amount: balance });
    return findPayout(db, payoutId);
  });
}

async function notifyOfState(tx, driver, payout, state) {
  const { amount, kind: accountKind, accountRef } = payout;
  const currency = await findCityCurrency(tx.db, driver.city);
  await notifyDriver(tx, driver.id, {
    kind: 'payout',
    refId: payout.id,
    template: 'payoutAdvanced',
    values: { state, amount, currency, accountKind, accountRef },
  });
}

export function advancePayout(context, payoutId, { state, providerRef }) {
  return context.runTransaction(async (tx) => {
    const { driverId } = requireFound(await findPayout(tx.db, payoutId));
    const driver = await lockDriver(tx.db, driverId);
    // Read again under the lock, so that concurrent reports of a failure refund once.
    const payout = await findPayout(tx.db, payoutId);
    if (payout.state !== state) {
      if (payout.state === 'paid' || payout.state === 'failed') throw new Refusal('payout_settled');
      if (state === 'failed') await bookPayoutEntry(tx, driverId, payoutId, payout.amount);
      await notifyOfState(tx, driver, payout, state);
    }
    await updatePayoutState(tx.db, payoutId, { state, providerRef });
    return findPayout(tx.db, payoutId);
  });
}
