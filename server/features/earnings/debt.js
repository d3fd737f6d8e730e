import { groupBy } from '@flagfall/rules/groups.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { listEntries } from '../ledger/queries.js';

export const DEBT_CAUSES = [
  'cash_commission',
  'unpaid_commission',
  'correction',
  'bonus',
  'adjustment',
  'earlier',
];

// About 150 cash trips. What they do not explain has the cause `earlier`.
const MAX_ENTRY_COUNT = 450;

/** Returns what a trip's `entries` add to the balance, by cause. */
function listTripChanges(entries) {
  const billedAmount = sumAmounts(entries.filter(({ cause }) => !cause));
  const laterAmount = sumAmounts(entries) - billedAmount;
  return [
    { cause: 'correction', amount: Math.min(0, laterAmount) },
    {
      cause: entries[0].isReportedUnpaid ? 'unpaid_commission' : 'cash_commission',
      // A write-off or a payment to the network settles this trip's commission, not an older one.
      amount: billedAmount + Math.max(0, laterAmount),
    },
  ];
}

function listDebits(entries) {
  // A payout takes only what the driver had, so it is never the cause.
  const otherEntries = entries.filter(({ type }) => type !== 'payout');
  return [...groupBy(otherEntries, (entry) => entry.tripId ?? entry.id).values()]
    .flatMap((group) => {
      const [{ tripId, type, amount }] = group;
      return tripId ? listTripChanges(group) : { cause: type, amount };
    })
    .filter(({ amount }) => amount < 0);
}

/**
 * Splits a negative balance into {cause, amount} parts that add up to the debt. Credits repay the
 * oldest debits first, so the debt consists of the newest ones.
 */
export async function listDebtCauses(db, driver) {
  if (driver.balance >= 0) return [];
  const { entries } = await listEntries(db, driver.id, { limit: MAX_ENTRY_COUNT });
  const amountsByCause = Object.fromEntries(DEBT_CAUSES.map((cause) => [cause, 0]));
  let remainder = -driver.balance;
  for (const { cause, amount } of listDebits(entries)) {
    const owedAmount = Math.min(remainder, -amount);
    amountsByCause[cause] += owedAmount;
    remainder -= owedAmount;
  }
  return Object.entries({ ...amountsByCause, earlier: remainder })
    .map(([cause, amount]) => ({ cause, amount }))
    .filter(({ amount }) => amount > 0);
}
