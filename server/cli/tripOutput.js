import { describeDropOff } from '@flagfall/rules/destinations.js';
import { callApi, fetchCitiesById } from './api.js';
import { toFlagRow } from './flagCommands.js';
import { formatAmount, formatRecord, formatTable } from './output.js';
import { formatPositionAt, formatTime } from './times.js';

function toOfferRow(offer, city) {
  return {
    'Offered to': offer.driverId,
    Sent: formatTime(offer.sentAt, city),
    Response: offer.response,
  };
}

export async function formatMessages({ messages }) {
  if (messages.length === 0) return 'No messages.';
  const { trip } = await callApi('get', `/dispatch/trips/${messages[0].tripId}`);
  const city = (await fetchCitiesById()).get(trip.city);
  const rows = messages.map(({ sentAt, sender, body }) => ({
    Sent: formatTime(sentAt, city),
    From: sender,
    Message: body,
  }));
  return formatTable(rows);
}

function toCarRecord({ driverName, driverPhone, vehicle, minutesAway }, trip) {
  return {
    'Driver’s name': driverName,
    'Driver’s phone': driverPhone,
    Car: vehicle && `${vehicle.plate}, ${vehicle.colour} ${vehicle.make} ${vehicle.model}`,
    'Minutes away':
      minutesAway ?? (trip.status === 'assigned' ? 'unknown, no fresh position' : null),
  };
}

export async function formatTrips({ trips }) {
  const citiesById = await fetchCitiesById();
  const rows = trips.map((trip) => ({
    Trip: trip.id,
    Reference: trip.reference,
    Requested: formatTime(trip.requestedAt, citiesById.get(trip.city)),
    Status: trip.status,
    Fare: formatAmount(trip.finalFare, citiesById.get(trip.city).currency),
    Passenger: trip.passengerName,
  }));
  return formatTable(rows, 'No trips.');
}

function toBillRecord(trip, currency) {
  const formatUnlessZero = (amount) => formatAmount(amount || null, currency);
  const [extras, unbilledExtras] = [trip.extras, trip.unbilledExtras].map((lines) =>
    lines.map(({ kind, amount }) => `${kind} ${formatUnlessZero(amount)}`).join(', '),
  );
  return {
    'Waiting fee': formatUnlessZero(trip.waitingFee),
    Extras: extras,
    'Unbooked extras': unbilledExtras === extras ? null : unbilledExtras,
    'Cancellation fee': formatUnlessZero(trip.cancellationFee),
    'Amount due': formatAmount(trip.amountDue, currency),
    Tip: formatUnlessZero(trip.tip),
    Commission: formatUnlessZero(trip.commission),
    'Cash kept': formatUnlessZero(trip.cashKept),
  };
}

export async function formatTrip({ trip, car, offers = [], flags = [], driverPosition: position }) {
  const city = (await fetchCitiesById()).get(trip.city);
  const { currency } = city;
  const record = {
    Trip: trip.id,
    Reference: trip.reference,
    Status: trip.status,
    PIN: trip.pin,
    Passenger: trip.passengerName,
    Pickup: trip.pickupAddress,
    'Pickup at': formatTime(trip.pickupAt, city),
    'Drop-off': describeDropOff(trip),
    Passengers: trip.passengerCount,
    Language: trip.passengerLanguage,
    Note: trip.note,
    Driver: trip.driverId,
    ...(car && toCarRecord(car, trip)),
    Position: position && formatPositionAt(position, position.recordedAt, city),
    Tariff: trip.tariffName,
    'Fixed fare': formatAmount(trip.fixedFare, currency),
    Estimate: formatAmount(trip.estFare, currency),
    Fare: formatAmount(trip.finalFare, currency),
    ...toBillRecord(trip, currency),
    'Unbooked fare': formatAmount(trip.meteredFare, currency),
    'Unbooked total': formatAmount(trip.meteredAmountDue, currency),
    Kilometres: trip.distanceKm,
    Minutes: trip.durationMin,
    Payment: `${trip.paymentMethod}, ${trip.isReportedUnpaid ? 'reported unpaid' : trip.paymentState}`,
    Rating: trip.ratingByPassenger,
    Requested: formatTime(trip.requestedAt, city),
    Started: formatTime(trip.startedAt, city),
    Ended: formatTime(trip.completedAt ?? trip.cancelledAt, city),
    'Cancelled by': trip.cancelledBy,
    Reason: trip.cancelReason,
    'Next trip': trip.nextTripId,
  };
  const sections = [
    formatRecord(record),
    formatTable(
      offers.map((offer) => toOfferRow(offer, city)),
      '',
    ),
    formatTable(flags.map(toFlagRow), ''),
  ];
  return sections.filter(Boolean).join('\n\n');
}
