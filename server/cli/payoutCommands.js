import { Argument } from 'commander';
import { payoutStateSchema } from '../features/payouts/schemas.js';
import { callApi, fetchCitiesById, fetchList } from './api.js';
import { createEnumOption, createLimitOption, parseId } from './input.js';
import { createAction, formatAmount, formatRecord, formatTable } from './output.js';
import { formatTime } from './times.js';

function toPayoutRow(payout, citiesById) {
  return {
    Payout: payout.id,
    Requested: formatTime(payout.requestedAt, citiesById.get(payout.city)),
    State: payout.state,
    Amount: formatAmount(payout.amount, payout.currency),
    Holder: payout.holderName,
    Kind: payout.kind,
    Account: payout.accountRef,
    'Provider ref': payout.providerRef,
  };
}

async function formatPayout({ payout }) {
  return formatRecord(toPayoutRow(payout, await fetchCitiesById()));
}

async function formatPayouts({ payouts }) {
  const citiesById = await fetchCitiesById();
  const rows = payouts.map((payout) => toPayoutRow(payout, citiesById));
  return formatTable(rows, 'No payouts.');
}

function listPayouts({ driver, ...options }) {
  const state = options.state ?? (options.from || options.to ? undefined : 'requested');
  return fetchList('/dispatch/payouts', 'payouts', { ...options, state, driverId: driver });
}

function setPayoutState(payoutId, state, { providerRef }) {
  return callApi('patch', `/dispatch/payouts/${payoutId}`, { data: { state, providerRef } });
}

export function addPayoutCommands(group) {
  group
    .command('list')
    .description(
      'list payouts with their complete accounts; without a state or date, the requested ones',
    )
    .addOption(createEnumOption('--state <state>', payoutStateSchema))
    .option('--driver <driver>', 'the driver’s id', parseId)
    .option('--from <date>', 'the first day of request in the city, such as 2027-01-01')
    .option('--to <date>', 'the last day, inclusive')
    .addOption(createLimitOption())
    .action(createAction(listPayouts, formatPayouts));

  const laterStates = payoutStateSchema.exclude(['requested']).options;
  group
    .command('set')
    .description('record a transfer’s state; failed returns the amount to the balance')
    .argument('<payout>', 'the payout’s id', parseId)
    .addArgument(new Argument('<state>', 'the new state').choices(laterStates))
    .option('--provider-ref <text>', 'the bank’s or wallet’s id of the transfer')
    .action(createAction(setPayoutState, formatPayout));
}
