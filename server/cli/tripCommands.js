import { Argument, Option } from 'commander';
import { paymentMethodSchema, tripStatusSchema } from '../features/trips/schemas.js';
import { callApi, fetchCitiesById, fetchList } from './api.js';
import { addBillCommands } from './billCommands.js';
import { createUsageError } from './errors.js';
import {
  createEnumOption,
  createLimitOption,
  parseAmount,
  parseId,
  parsePosition,
} from './input.js';
import { createAction, formatRecord, formatTable } from './output.js';
import { formatTrip, formatTrips, toMessageRow } from './tripOutput.js';

async function parseFixedFare(text, cityId) {
  const city = (await fetchCitiesById()).get(cityId);
  if (!city) throw createUsageError(`There is no city "${cityId}".`);
  return parseAmount(text, city.currency);
}

async function bookTrip({ pickup, drop, ...booking }) {
  const fixedFare = booking.fixedFare && (await parseFixedFare(booking.fixedFare, booking.city));
  const stops = {
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    dropLat: drop.lat,
    dropLng: drop.lng,
  };
  return callApi('post', '/dispatch/trips', { data: { ...booking, ...stops, fixedFare } });
}

function listTrips({ driver, ...options }) {
  return fetchList('/dispatch/trips', 'trips', { ...options, driverId: driver });
}

function postToTrip(tripId, action, data) {
  return callApi('post', `/dispatch/trips/${tripId}/${action}`, { data });
}

export function addTripCommands(group) {
  const addTripCommand = (name, description) =>
    group.command(name).description(description).argument('<trip>', 'the trip’s id', parseId);

  group
    .command('book')
    .description('book a ride, and print the PIN for the passenger')
    .requiredOption('--reference <text>', 'your own id; repeating it books nothing new')
    .requiredOption('--city <city>', 'the city’s id')
    .requiredOption('--passenger-name <name>', 'the driver sees the first name')
    .option('--passenger-phone <number>', 'optional; the driver can call it during the trip')
    .requiredOption('--pickup <lat,lng>', 'such as -34.9035,-56.188', parsePosition)
    .requiredOption('--pickup-address <text>', 'shown to the driver')
    .requiredOption('--drop <lat,lng>', 'the drop-off', parsePosition)
    .requiredOption('--drop-address <text>', 'shown to the driver')
    .addOption(createEnumOption('--payment-method <method>', paymentMethodSchema).default('cash'))
    .option('--fixed-fare <amount>', 'optional; an agreed fare in place of the meter’s')
    .action(createAction(bookTrip, formatTrip));

  group
    .command('list')
    .description('list trips')
    .addOption(createEnumOption('--status <status>', tripStatusSchema))
    .option('--driver <driver>', 'the driver’s id', parseId)
    .option('--reference <text>', 'the reference given at booking')
    .addOption(createLimitOption())
    .action(createAction(listTrips, formatTrips));

  addTripCommand('show', 'show a trip with its offers, flags and live position').action(
    createAction((id) => callApi('get', `/dispatch/trips/${id}`), formatTrip),
  );

  addTripCommand('cancel', 'cancel a trip that has not started')
    .addOption(new Option('--by <party>').choices(['passenger', 'dispatch']).default('dispatch'))
    .option('--reason <text>', 'kept with the trip')
    .action(
      createAction(
        (id, { by, reason }) => postToTrip(id, 'cancel', { cancelledBy: by, reason }),
        formatTrip,
      ),
    );

  addTripCommand(
    'complete',
    'complete a trip left running, or book a cancelled one that was driven',
  )
    .option('--at <time>', 'ISO 8601 with an offset; the default is the driver’s last ping')
    .action(createAction((id, { at }) => postToTrip(id, 'complete', { at }), formatTrip));

  addBillCommands(addTripCommand);

  addTripCommand('rate', 'record the passenger’s rating')
    .addArgument(new Argument('<stars>', 'the rating').choices(['1', '2', '3', '4', '5']))
    .action(
      createAction((id, stars) => postToTrip(id, 'rating', { rating: Number(stars) }), formatTrip),
    );

  addTripCommand('chat', 'show a trip’s messages').action(
    createAction(
      (id) => callApi('get', `/dispatch/trips/${id}/messages`),
      ({ messages }) => formatTable(messages.map(toMessageRow), 'No messages.'),
    ),
  );

  addTripCommand('message', 'send the driver a message from the passenger')
    .argument('<text>', 'up to 500 characters')
    .action(
      createAction(
        (id, body) => postToTrip(id, 'messages', { body }),
        ({ message }) => formatRecord(toMessageRow(message)),
      ),
    );
}
