import { describeDropOff } from '@flagfall/rules/destinations.js';
import { fetchCitiesById } from './api.js';
import { toFlagRow } from './flagCommands.js';
import { formatAmount, formatRecord, formatTable } from './output.js';

function toOfferRow(offer) {
  return { 'Offered to': offer.driverId, Sent: offer.sentAt, Response: offer.response };
}

export function toMessageRow(message) {
  return { Sent: message.sentAt, From: message.sender, Message: message.body };
}

export async function formatTrips({ trips }) {
  const citiesById = await fetchCitiesById();
  const rows = trips.map((trip) => ({
    Trip: trip.id,
    Reference: trip.reference,
    Requested: trip.requestedAt,
    Status: trip.status,
    Fare: formatAmount(trip.finalFare, citiesById.get(trip.city).currency),
    Passenger: trip.passengerName,
  }));
  return formatTable(rows, 'No trips.');
}

function toBillRecord(trip, currency) {
  const formatUnlessZero = (amount) => formatAmount(amount || null, currency);
  return {
    'Waiting fee': formatUnlessZero(trip.waitingFee),
    Extras: trip.extras.map(({ kind, amount }) => `${kind} ${formatUnlessZero(amount)}`).join(', '),
    'Cancellation fee': formatUnlessZero(trip.cancellationFee),
    'Amount due': formatAmount(trip.amountDue, currency),
    Tip: formatUnlessZero(trip.tip),
    Commission: formatUnlessZero(trip.commission),
    'Cash kept': formatUnlessZero(trip.cashKept),
  };
}

export async function formatTrip({ trip, offers = [], flags = [], driverPosition: position }) {
  const { currency } = (await fetchCitiesById()).get(trip.city);
  const record = {
    Trip: trip.id,
    Reference: trip.reference,
    Status: trip.status,
    PIN: trip.pin,
    Passenger: trip.passengerName,
    Pickup: trip.pickupAddress,
    'Pickup at': trip.pickupAt,
    'Drop-off': describeDropOff(trip),
    Passengers: trip.passengerCount,
    Language: trip.passengerLanguage,
    Note: trip.note,
    Driver: trip.driverId,
    Position: position && `${position.lat},${position.lng} at ${position.recordedAt}`,
    Tariff: trip.tariffName,
    'Fixed fare': formatAmount(trip.fixedFare, currency),
    Estimate: formatAmount(trip.estFare, currency),
    Fare: formatAmount(trip.finalFare, currency),
    ...toBillRecord(trip, currency),
    'Unbooked fare': formatAmount(trip.meteredFare, currency),
    Kilometres: trip.distanceKm,
    Minutes: trip.durationMin,
    Payment: `${trip.paymentMethod}, ${trip.isReportedUnpaid ? 'reported unpaid' : trip.paymentState}`,
    Rating: trip.ratingByPassenger,
    Requested: trip.requestedAt,
    Started: trip.startedAt,
    Ended: trip.completedAt ?? trip.cancelledAt,
    'Cancelled by': trip.cancelledBy,
    Reason: trip.cancelReason,
    'Next trip': trip.nextTripId,
  };
  const sections = [
    formatRecord(record),
    formatTable(offers.map(toOfferRow), ''),
    formatTable(flags.map(toFlagRow), ''),
  ];
  return sections.filter(Boolean).join('\n\n');
}
