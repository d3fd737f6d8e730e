import { entryInputSchema } from '../features/earnings/schemas.js';
import { callApi, fetchCitiesById, fetchList } from './api.js';
import { createEnumOption, createLimitOption, parseAmount, parseId } from './input.js';
import { createAction, formatAmount, formatRecord, formatTable } from './output.js';

function toEntryRow(entry, currency) {
  return {
    Created: entry.createdAt,
    Type: entry.type,
    Amount: formatAmount(entry.amount, currency),
    Trip: entry.tripId,
    Note: entry.note,
  };
}

function formatEntries({ entries, currency }) {
  const rows = entries.map((entry) => toEntryRow(entry, currency));
  return formatTable(rows, 'No entries.');
}

async function fetchDriverCurrency(driverId) {
  const { driver } = await callApi('get', `/dispatch/drivers/${driverId}`);
  return (await fetchCitiesById()).get(driver.city).currency;
}

async function listEntries(driverId, options) {
  const currency = await fetchDriverCurrency(driverId);
  const page = await fetchList(`/dispatch/drivers/${driverId}/entries`, 'entries', options);
  return { ...page, currency };
}

async function postEntry(driverId, options) {
  const currency = await fetchDriverCurrency(driverId);
  const data = { ...options, amount: parseAmount(options.amount, currency) };
  const { entry } = await callApi('post', `/dispatch/drivers/${driverId}/entries`, { data });
  return { entry, currency };
}

export function addEntryCommands(group) {
  group
    .command('list')
    .description('list the entries behind a driver’s balance')
    .argument('<driver>', 'the driver’s id', parseId)
    .addOption(createLimitOption())
    .action(createAction(listEntries, formatEntries));

  group
    .command('post')
    .description('post a bonus or an adjustment; a negative bonus takes one back')
    .argument('<driver>', 'the driver’s id', parseId)
    .requiredOption('--reference <text>', 'your own id; repeating it posts nothing new')
    .addOption(createEnumOption('--type <type>', entryInputSchema.shape.type).makeOptionMandatory())
    .requiredOption('--amount <amount>', 'added to the balance, such as 150 or -42.50')
    .option('--note <text>', 'shown to the driver')
    .action(
      createAction(postEntry, ({ entry, currency }) => formatRecord(toEntryRow(entry, currency))),
    );
}
