import { Argument, Option } from 'commander';
import { tripStatusSchema } from '../features/trips/schemas.js';
import { callApi, fetchList } from './api.js';
import { addBillCommands } from './billCommands.js';
import { addBookingCommands } from './bookingCommands.js';
import { createEnumOption, createLimitOption, parseId } from './input.js';
import { createAction } from './output.js';
import { formatMessages, formatTrip, formatTrips } from './tripOutput.js';

function listTrips({ driver, ...options }) {
  return fetchList('/dispatch/trips', 'trips', { ...options, driverId: driver });
}

async function fetchTripWithCar(tripId) {
  const path = `/dispatch/trips/${tripId}`;
  return { ...(await callApi('get', path)), ...(await callApi('get', `${path}/car`)) };
}

function postToTrip(tripId, action, data) {
  return callApi('post', `/dispatch/trips/${tripId}/${action}`, { data });
}

export function addTripCommands(group) {
  const addTripCommand = (name, description) =>
    group.command(name).description(description).argument('<trip>', 'the trip’s id', parseId);

  addBookingCommands(group, addTripCommand);

  group
    .command('list')
    .description('list trips')
    .addOption(createEnumOption('--status <status>', tripStatusSchema))
    .option('--driver <driver>', 'the driver’s id', parseId)
    .option('--reference <text>', 'the reference given at booking')
    .option('--from <date>', 'the first day of booking in the city, such as 2027-01-01')
    .option('--to <date>', 'the last day, inclusive')
    .addOption(createLimitOption())
    .action(createAction(listTrips, formatTrips));

  addTripCommand('show', 'show a trip with its car, minutes away, offers and flags').action(
    createAction(fetchTripWithCar, formatTrip),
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
    createAction((id) => callApi('get', `/dispatch/trips/${id}/messages`), formatMessages),
  );

  addTripCommand('message', 'send the driver a message from the passenger')
    .argument('<text>', 'up to 500 characters')
    .action(
      createAction(
        (id, body) => postToTrip(id, 'messages', { body }),
        ({ message }) => formatMessages({ messages: [message] }),
      ),
    );
}
