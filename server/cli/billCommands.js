import { receivedBySchema } from '../features/trips/billSchemas.js';
import { callApi, fetchCitiesById } from './api.js';
import { createUsageError } from './errors.js';
import { createEnumOption, parseAmount } from './input.js';
import { createAction } from './output.js';
import { formatTrip } from './tripOutput.js';

/** Parses "toll=42", or a bare amount as an extra of the kind `other`. */
function parseExtra(text, currency) {
  const [, kind = 'other', amount] = /^(?:(\w+)=)?(.*)$/s.exec(text);
  return { kind, amount: parseAmount(amount, currency) };
}

async function correctBill(tripId, { note, extras, ...amounts }) {
  if (!extras && Object.keys(amounts).length === 0) {
    throw createUsageError('Give at least one amount, such as --final-fare.');
  }
  const { trip } = await callApi('get', `/dispatch/trips/${tripId}`);
  const { currency } = (await fetchCitiesById()).get(trip.city);
  const data = { note, extras: extras?.map((text) => parseExtra(text, currency)) };
  for (const [field, text] of Object.entries(amounts)) data[field] = parseAmount(text, currency);
  return callApi('patch', `/dispatch/trips/${tripId}/bill`, { data });
}

function writeOffTrip(tripId, { note }) {
  return callApi('patch', `/dispatch/trips/${tripId}/bill`, { data: { finalFare: 0, note } });
}

function recordPayment(tripId, { receivedBy }) {
  return callApi('post', `/dispatch/trips/${tripId}/payment`, { data: { receivedBy } });
}

/** `addTripCommand(name, description)` adds a command whose first argument is a trip's id. */
export function addBillCommands(addTripCommand) {
  addTripCommand('bill', 'set the amounts of an ended trip; those left out stay as they are')
    .option('--final-fare <amount>', 'the fare, which commission is taken from')
    .option('--waiting-fee <amount>', 'for a completed trip')
    .option('--extras <kind=amount...>', 'replaces all of them, such as toll=42 parking=10, or 0')
    .option('--cancellation-fee <amount>', 'for a cancelled trip')
    .option('--tip <amount>', 'a tip that the network received for the driver')
    .option('--cash-kept <amount>', 'the cash that the driver really holds')
    .option('--note <text>', 'the reason, shown to the driver')
    .action(createAction(correctBill, formatTrip));

  addTripCommand('write-off', 'set a completed trip’s fare, waiting fee and extras to zero')
    .option('--note <text>', 'the reason, shown to the driver')
    .action(createAction(writeOffTrip, formatTrip));

  addTripCommand('record-payment', 'record a payment; a trip reported unpaid needs --received-by')
    .addOption(createEnumOption('--received-by <party>', receivedBySchema))
    .action(createAction(recordPayment, formatTrip));
}
