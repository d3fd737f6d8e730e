import { isWrittenOff } from '@flagfall/rules/bill.js';
import { describeDropOff } from '@flagfall/rules/destinations.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { listPassengerLines } from './bills.js';
import { formatClockTime, formatDate, toLocalDate } from './dates.js';
import { getTripEndTime } from './trips.js';
import { formatRoute } from './units.js';

const RECEIPT_NUMBER_LENGTH = 8;

export function hasReceipt({ status, amountDue }) {
  return status === 'completed' || amountDue > 0;
}

function describePassengerPayment(trip, city) {
  const { paymentMethod, paymentState, amountDue, cashKept } = trip;
  if (paymentState === 'cash_collected') {
    // Dispatch may have changed the bill after the cash was handed over.
    return cashKept === amountDue ? 'Paid in cash' : `${formatMoney(cashKept, city)} paid in cash`;
  }
  if (isWrittenOff(trip)) return 'Nothing to pay';
  if (paymentState === 'paid') return paymentMethod === 'online' ? 'Paid online' : 'Paid';
  if (paymentMethod === 'online') return 'To be paid online';
  return trip.status === 'completed' && !trip.isReportedUnpaid ? 'To be paid in cash' : 'Not paid';
}

function listStops(trip, city) {
  const endTime = formatClockTime(getTripEndTime(trip), city);
  if (trip.status === 'cancelled') {
    return [{ label: `Pickup cancelled at ${endTime}`, address: trip.pickupAddress }];
  }
  return [
    { label: `Pickup at ${formatClockTime(trip.startedAt, city)}`, address: trip.pickupAddress },
    { label: `Drop-off at ${endTime}`, address: describeDropOff(trip) ?? 'No address recorded' },
  ];
}

/** Returns the texts of the passenger's receipt. None of them tells what the driver earns. */
export function createReceipt(trip, city) {
  const { vehicle, amountDue, tip } = trip;
  const formatAmount = (amount) => formatMoney(amount, city, { fixedDecimals: true });
  const date = formatDate(toLocalDate(trip.startedAt ?? getTripEndTime(trip), city));
  return {
    networkName: city.networkName ?? `Flagfall ${city.name}`,
    details: [
      `Receipt ${trip.id.slice(0, RECEIPT_NUMBER_LENGTH).toUpperCase()} · ${date}`,
      vehicle && `${vehicle.make} ${vehicle.model} · ${vehicle.colour} · ${vehicle.plate}`,
      trip.status === 'completed' && formatRoute(trip),
    ].filter(Boolean),
    stops: listStops(trip, city),
    lines: listPassengerLines(trip, city).map(({ label, amount }) => ({
      label,
      value: formatAmount(amount),
    })),
    total: { label: `Total (${city.currency})`, value: formatAmount(amountDue + tip) },
    payment: describePassengerPayment(trip, city),
  };
}

export function formatReceiptText({ networkName, details, stops, lines, total, payment }) {
  const formatLine = ({ label, value }) => `${label}: ${value}`;
  const paragraphs = [
    [networkName, ...details],
    stops.map(({ label, address }) => `${label}: ${address}`),
    lines.map(formatLine),
    [formatLine(total), payment],
  ];
  return paragraphs.map((paragraph) => paragraph.join('\n')).join('\n\n');
}
