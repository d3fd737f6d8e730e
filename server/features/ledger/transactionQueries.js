import sql from 'sql-template-tag';
import { queryPage } from '../../infrastructure/database/pagination.js';

// A transaction is the entries that were posted together: a trip's bill, one later change to it,
// or a single entry without a trip.
const TRANSACTION_LINES = sql`
  earning_entries as line
  where line.driver_id = entry.driver_id and line.created_at = entry.created_at
    and coalesce(line.trip_id, line.id) = coalesce(entry.trip_id, entry.id)
    and (line.cause, line.note) is not distinct from (entry.cause, entry.note)`;

/** Pages by each transaction's first entry, so that no page splits or repeats one. */
export function listTransactions(db, driverId, page) {
  const statement = sql`
    select entry.id, sequence, created_at, cause, note,
      (select sum(amount) from ${TRANSACTION_LINES}) as amount,
      (select json_agg(json_build_object('type', type, 'amount', amount) order by sequence)
       from ${TRANSACTION_LINES}) as lines,
      (select json_build_object(
         'id', id, 'pickupAddress', pickup_address, 'dropAddress', drop_address,
         'paymentMethod', payment_method, 'paymentState', payment_state,
         'isEndedEarly', is_ended_early, 'commissionPercent', commission_percent)
       from trips where id = entry.trip_id) as trip,
      (select json_build_object(
         'kind', kind, 'accountRef', masked_account_ref, 'providerRef', provider_ref)
       from payouts where id = entry.payout_id) as payout
    from earning_entries as entry
    where driver_id = ${driverId} and sequence <= all (select sequence from ${TRANSACTION_LINES})`;
  return queryPage(db, statement, {
    ...page,
    listName: 'transactions',
    timeColumn: sql`created_at`,
    tieBreakerColumn: sql`sequence`,
  });
}
