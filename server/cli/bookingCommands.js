import { timestampSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { listInstantsAt } from '../features/cities/calendar.js';
import { paymentMethodSchema } from '../features/trips/schemas.js';
import { callApi, fetchCitiesById } from './api.js';
import { createUsageError } from './errors.js';
import { createEnumOption, parseAmount, parseNumber, parsePosition } from './input.js';
import { createAction } from './output.js';
import { formatTrip } from './tripOutput.js';

const localTimeSchema = z.iso.datetime({ local: true, precision: -1 }).regex(/\d$/);

/** Takes a time on the city's clocks, or one with an offset. */
function parsePickupTime(text, city) {
  const isoText = text.trim().replace(/\s+/, 'T');
  if (timestampSchema.safeParse(isoText).success) return isoText;
  if (!localTimeSchema.safeParse(isoText).success) {
    throw createUsageError(`"${text}" is not a time such as "2027-03-01 06:30".`);
  }
  const instants = listInstantsAt(isoText, city);
  if (instants.length === 1) return instants[0];
  throw createUsageError(
    `The clocks of ${city.name} skip or repeat "${text}". Give the time with seconds and an offset.`,
  );
}

function toStopFields({ pickup, drop, ...fields }) {
  return {
    ...fields,
    pickupLat: pickup?.lat,
    pickupLng: pickup?.lng,
    dropLat: drop?.lat,
    dropLng: drop?.lng,
  };
}

async function bookTrip({ fixedFare, pickupAt, ...options }) {
  const data = toStopFields(options);
  if (fixedFare !== undefined || pickupAt !== undefined) {
    const city = (await fetchCitiesById()).get(options.city);
    if (!city) throw createUsageError(`There is no city "${options.city}".`);
    data.fixedFare = fixedFare && parseAmount(fixedFare, city.currency);
    data.pickupAt = pickupAt && parsePickupTime(pickupAt, city);
  }
  return callApi('post', '/dispatch/trips', { data });
}

function editTrip(tripId, { note, ...options }) {
  const data = { ...toStopFields(options), note: note?.trim() === '' ? null : note };
  return callApi('patch', `/dispatch/trips/${tripId}`, { data });
}

export function addBookingCommands(group, addTripCommand) {
  group
    .command('book')
    .description('book a ride, and print the PIN for the passenger')
    .requiredOption('--reference <text>', 'your own id; repeating it books nothing new')
    .requiredOption('--city <city>', 'the city’s id')
    .requiredOption('--passenger-name <name>', 'the driver sees the first name')
    .option('--passenger-phone <number>', 'optional; the driver can call it during the trip')
    .option('--passenger-count <count>', 'optional; only cars with that many seats', parseNumber)
    .option('--passenger-language <tag>', 'optional; such as es or pt-BR')
    .requiredOption('--pickup <lat,lng>', 'such as -34.9035,-56.188', parsePosition)
    .requiredOption('--pickup-address <text>', 'shown to the driver')
    .option('--pickup-at <time>', 'optional; in the city, such as "2027-03-01 06:30"')
    .requiredOption('--drop <lat,lng>', 'the drop-off', parsePosition)
    .requiredOption('--drop-address <text>', 'shown to the driver')
    .addOption(createEnumOption('--payment-method <method>', paymentMethodSchema).default('cash'))
    .option('--fixed-fare <amount>', 'optional; an agreed fare in place of the meter’s')
    .option('--note <text>', 'optional; shown to the driver who accepts')
    .action(createAction(bookTrip, formatTrip));

  addTripCommand('edit', 'move a trip’s pickup or drop-off, or change its note')
    .option('--pickup <lat,lng>', 'until the trip starts', parsePosition)
    .option('--pickup-address <text>', 'shown to the driver')
    .option('--drop <lat,lng>', 'until the trip ends; a fixed fare becomes metered', parsePosition)
    .option('--drop-address <text>', 'shown to the driver')
    .option('--note <text>', 'an empty one removes the note')
    .action(createAction(editTrip, formatTrip));
}
