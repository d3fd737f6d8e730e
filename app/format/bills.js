import { getTripProceeds } from '@flagfall/rules/entries.js';
import { formatMoney } from '@flagfall/rules/money.js';

// A line is {label, amount, isTotal, valueColor}.

const EXTRA_LABELS = {
  toll: { charge: 'Toll', cost: 'Toll that you paid' },
  parking: { charge: 'Parking', cost: 'Parking that you paid' },
  other: { charge: 'Other costs', cost: 'Other costs that you paid' },
};

const hasAmount = ({ amount }) => amount !== 0;

function listFareLines(trip, city) {
  const { fareLines, rates, tariffName, distanceKm, durationMin, finalFare } = trip;
  const labels = {
    fixed: 'Fixed fare',
    base: tariffName ? `Base fare · ${tariffName}` : 'Base fare',
    distance: `${distanceKm?.toFixed(2)} km × ${formatMoney(rates.perKm, city)}`,
    time: `${durationMin} min × ${formatMoney(rates.perMin, city)}`,
    rounding: 'Rounding',
    minimum: 'Up to the minimum fare',
    correction: finalFare === 0 ? 'Written off by dispatch' : 'Corrected by dispatch',
  };
  return fareLines.map(({ kind, amount }) => ({ label: labels[kind], amount }));
}

/** A fee that dispatch has corrected is no longer its minutes at the rate. */
function describeWaiting({ waitingMin, waitingFee, fees }, city) {
  return waitingFee === waitingMin * fees.waitPerMin
    ? `Waiting, ${waitingMin} paid min × ${formatMoney(fees.waitPerMin, city)}`
    : 'Waiting';
}

/** What the passenger pays beside the fare. */
function listChargeLines(trip, city) {
  const { waitingFee, cancellationFee, extras } = trip;
  return [
    { label: describeWaiting(trip, city), amount: waitingFee },
    { label: 'Cancellation fee', amount: cancellationFee },
    ...extras.map(({ kind, amount }) => ({ label: EXTRA_LABELS[kind].charge, amount })),
  ].filter(hasAmount);
}

/** Returns everything that the passenger pays for an ended `trip`. */
export function listPassengerLines(trip, city) {
  const tipLines = [{ label: 'Tip', amount: trip.tip }].filter(hasAmount);
  return [...listFareLines(trip, city), ...listChargeLines(trip, city), ...tipLines];
}

/** What lies between the passenger's total and the driver's earnings. */
function listDriverLines({ commission, commissionPercent, extras, tip }, hasCharges) {
  const commissionLabel = hasCharges
    ? `Commission, ${commissionPercent}% of the fare`
    : `Commission, ${commissionPercent}%`;
  return [
    { label: commissionLabel, amount: -commission },
    ...extras.map(({ kind, amount }) => ({ label: EXTRA_LABELS[kind].cost, amount: -amount })),
    { label: 'Tip', amount: tip },
  ].filter(hasAmount);
}

function createEarningsLine(trip) {
  const { earnings: amount } = getTripProceeds({ ...trip, isReportedUnpaid: false });
  return trip.isReportedUnpaid && trip.finalFare > 0
    ? { label: 'Yours if paid', amount, isTotal: true, valueColor: 'muted' }
    : { label: 'You keep', amount, isTotal: true, valueColor: 'good' };
}

/** Returns the stored bill of an ended `trip` as sections of lines. */
export function listBillSections(trip, city) {
  const fareLabel = trip.isEstimated && !trip.fixedFare ? 'Fare, estimated' : 'Fare';
  const fareTotal =
    trip.finalFare === null ? [] : [{ label: fareLabel, amount: trip.finalFare, isTotal: true }];
  const passengerTotal = { label: 'Passenger pays', amount: trip.amountDue, isTotal: true };
  const chargeLines = listChargeLines(trip, city);
  const hasCharges = chargeLines.length > 0;
  const driverLines = listDriverLines(trip, hasCharges);
  const totalSections = hasCharges
    ? [
        [...fareTotal, ...chargeLines],
        [passengerTotal, ...driverLines],
      ]
    : [[...fareTotal, ...driverLines]];
  const sections = [listFareLines(trip, city), ...totalSections, [createEarningsLine(trip)]];
  return sections.filter((lines) => lines.length > 0);
}

/** A cancelled trip has a bill only if it was given a fee, an extra or a tip. */
export function hasBill({ status, amountDue, tip }) {
  return status === 'completed' || amountDue > 0 || tip > 0;
}

/** Says what `trip` does to the driver's balance, and why. */
export function describeSettlement(trip, city) {
  const { balance } = getTripProceeds(trip);
  const amount = formatMoney(Math.abs(balance), city);
  const cash = formatMoney(trip.cashKept, city);
  if (balance === 0) return 'This trip doesn’t change your balance.';
  if (balance > 0) return `${amount} goes to your balance.`;
  if (trip.isReportedUnpaid) {
    return `${amount} comes off your balance for commission, unless dispatch writes the fare off.`;
  }
  return balance === -trip.commission
    ? `You hold the cash, so the ${amount} commission comes off your balance.`
    : `You hold ${cash} in cash, so ${amount} comes off your balance.`;
}
