import sql from 'sql-template-tag';
import { filterIfDefined, queryPage } from '../../infrastructure/database/pagination.js';
import { buildDateFilter } from '../cities/dateFilter.js';

const SELECT_PAYOUTS = sql`
  select payouts.*, masked_account_ref as account_ref,
    (select city from drivers where drivers.id = driver_id),
    (select currency from drivers join cities on cities.id = city where drivers.id = driver_id)
  from payouts`;

export function findPayoutMethod(db, driverId) {
  return db.queryRow(sql`
    select *, masked_account_ref as account_ref from payout_methods where driver_id = ${driverId}`);
}

export function upsertPayoutMethod(db, driverId, method) {
  return db.execute(sql`
    insert into payout_methods (driver_id, holder_name, kind, encrypted_account_ref, masked_account_ref)
    values (${driverId}, ${method.holderName}, ${method.kind}, ${method.encryptedAccountRef},
            ${method.maskedAccountRef})
    on conflict (driver_id) do update set
      holder_name = excluded.holder_name, kind = excluded.kind,
      encrypted_account_ref = excluded.encrypted_account_ref,
      masked_account_ref = excluded.masked_account_ref`);
}

export function findPayout(db, payoutId) {
  return db.queryRow(sql`${SELECT_PAYOUTS} where id = ${payoutId}`);
}

export function findPayoutByActionId(db, driverId, actionId) {
  return db.queryRow(
    sql`${SELECT_PAYOUTS} where driver_id = ${driverId} and action_id = ${actionId}`,
  );
}

export function findPendingPayout(db, driverId) {
  return db.queryRow(sql`
    ${SELECT_PAYOUTS} where driver_id = ${driverId} and state in ('requested', 'processing')`);
}

export async function listPayouts(db, { driverId, state, from, to, ...page }) {
  const cityId = sql`(select city from drivers where drivers.id = driver_id)`;
  const statement = sql`
    ${SELECT_PAYOUTS} where true
      ${await buildDateFilter(db, { from, to }, cityId)}
      ${filterIfDefined(driverId, sql`driver_id = ${driverId}`)}
      ${filterIfDefined(state, sql`state = ${state}`)}`;
  return queryPage(db, statement, { ...page, listName: 'payouts', timeColumn: sql`requested_at` });
}

/** Creates a payout to the driver's saved method, and returns its id. */
export async function insertPayout(db, { driverId, actionId, amount, requestedAt }) {
  const { id } = await db.queryRow(sql`
    insert into payouts (driver_id, action_id, amount, requested_at, holder_name, kind,
                         encrypted_account_ref, masked_account_ref)
    select driver_id, ${actionId}, ${amount}, ${requestedAt}, holder_name, kind,
           encrypted_account_ref, masked_account_ref
    from payout_methods where driver_id = ${driverId}
    returning id`);
  return id;
}

export function updatePayoutState(db, payoutId, { state, providerRef }) {
  return db.execute(sql`
    update payouts set state = ${state}, provider_ref = coalesce(${providerRef}, provider_ref)
    where id = ${payoutId}`);
}
