import { entryInputSchema } from '../features/earnings/schemas.js';
import { callApi, fetchCitiesById, fetchList } from './api.js';
import { createEnumOption, createLimitOption, parseAmount, parseId } from './input.js';
import { createAction, formatAmount, formatRecord, formatTable } from './output.js';
import { formatTime } from './times.js';

function toEntryRow(entry, { currency, timeZone }) {
  return {
    Created: formatTime(entry.createdAt, { timeZone }),
    Type: entry.type,
    Amount: formatAmount(entry.amount, currency),
    Trip: entry.tripId,
    Note: entry.note,
  };
}

function formatEntries({ entries, ...city }) {
  const rows = entries.map((entry) => toEntryRow(entry, city));
  return formatTable(rows, 'No entries.');
}

async function fetchDriverCity(driverId) {
  const { driver } = await callApi('get', `/dispatch/drivers/${driverId}`);
  return (await fetchCitiesById()).get(driver.city);
}

async function listEntries(driverId, options) {
  const { currency, timeZone } = await fetchDriverCity(driverId);
  const page = await fetchList(`/dispatch/drivers/${driverId}/entries`, 'entries', options);
  return { ...page, currency, timeZone };
}

async function postEntry(driverId, options) {
  const { currency, timeZone } = await fetchDriverCity(driverId);
  const data = { ...options, amount: parseAmount(options.amount, currency) };
  const { entry } = await callApi('post', `/dispatch/drivers/${driverId}/entries`, { data });
  return { entry, currency, timeZone };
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
    .action(createAction(postEntry, ({ entry, ...city }) => formatRecord(toEntryRow(entry, city))));
}
