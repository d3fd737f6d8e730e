import { isWrittenOff } from '@flagfall/rules/bill.js';
import { describeDropOff } from '@flagfall/rules/destinations.js';
import { t } from '@flagfall/rules/i18n/translate.js';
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
    return cashKept === amountDue
      ? t('receipt.payment.cash')
      : t('receipt.payment.cashAmount', { amount: formatMoney(cashKept, city) });
  }
  if (isWrittenOff(trip)) return t('receipt.payment.writtenOff');
  if (paymentState === 'paid') {
    return paymentMethod === 'online' ? t('receipt.payment.online') : t('receipt.payment.paid');
  }
  if (paymentMethod === 'online') return t('receipt.payment.onlineDue');
  return trip.status === 'completed' && !trip.isReportedUnpaid
    ? t('receipt.payment.cashDue')
    : t('receipt.payment.unpaid');
}

function listStops(trip, city) {
  const endTime = formatClockTime(getTripEndTime(trip), city);
  if (trip.status === 'cancelled') {
    return [
      { label: t('receipt.stops.cancelled', { time: endTime }), address: trip.pickupAddress },
    ];
  }
  return [
    {
      label: t('receipt.stops.pickup', { time: formatClockTime(trip.startedAt, city) }),
      address: trip.pickupAddress,
    },
    {
      label: t('receipt.stops.dropOff', { time: endTime }),
      address: describeDropOff(trip) ?? t('receipt.stops.noAddress'),
    },
  ];
}

/** Returns the texts of the passenger's receipt. None of them tells what the driver earns. */
export function createReceipt(trip, city) {
  const { vehicle, amountDue, tip } = trip;
  const formatAmount = (amount) => formatMoney(amount, city, { fixedDecimals: true });
  const date = formatDate(toLocalDate(trip.startedAt ?? getTripEndTime(trip), city));
  return {
    networkName: city.networkName ?? t('receipt.defaultNetworkName', { city: city.name }),
    details: [
      t('receipt.number', { number: trip.id.slice(0, RECEIPT_NUMBER_LENGTH).toUpperCase(), date }),
      vehicle && `${vehicle.make} ${vehicle.model} · ${vehicle.colour} · ${vehicle.plate}`,
      trip.status === 'completed' && formatRoute(trip),
    ].filter(Boolean),
    stops: listStops(trip, city),
    lines: listPassengerLines(trip, city).map(({ label, amount }) => ({
      label,
      value: formatAmount(amount),
    })),
    total: {
      label: t('receipt.total', { currency: city.currency }),
      value: formatAmount(amountDue + tip),
    },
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
