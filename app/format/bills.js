import { getTripProceeds } from '@flagfall/rules/entries.js';
import { formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';

// A line is {label, amount, isTotal, valueColor}.

const EXTRA_LABELS = {
  toll: { charge: () => t('bill.extras.toll'), cost: () => t('bill.extras.tollCost') },
  parking: { charge: () => t('bill.extras.parking'), cost: () => t('bill.extras.parkingCost') },
  other: { charge: () => t('bill.extras.other'), cost: () => t('bill.extras.otherCost') },
};

const hasAmount = ({ amount }) => amount !== 0;

function listFareLines(trip, city) {
  const { fareLines, rates, tariffName, distanceKm, durationMin, finalFare } = trip;
  const labels = {
    fixed: t('bill.fare.fixed'),
    base: tariffName ? t('bill.fare.baseWithTariff', { tariffName }) : t('bill.fare.base'),
    distance: `${formatDecimal(distanceKm ?? 0, 2)} km × ${formatMoney(rates.perKm, city)}`,
    time: `${durationMin} min × ${formatMoney(rates.perMin, city)}`,
    rounding: t('bill.fare.rounding'),
    minimum: t('bill.fare.minimum'),
    correction: finalFare === 0 ? t('bill.fare.writtenOff') : t('bill.fare.corrected'),
  };
  return fareLines.map(({ kind, amount }) => ({ label: labels[kind], amount }));
}

/** A fee that dispatch has corrected is no longer its minutes at the rate. */
function describeWaiting({ waitingMin, waitingFee, fees }, city) {
  return waitingFee === waitingMin * fees.waitPerMin
    ? t('bill.waitingMinutes', { minutes: waitingMin, rate: formatMoney(fees.waitPerMin, city) })
    : t('bill.waiting');
}

/** What the passenger pays beside the fare. */
function listChargeLines(trip, city) {
  const { waitingFee, cancellationFee, extras } = trip;
  return [
    { label: describeWaiting(trip, city), amount: waitingFee },
    { label: t('bill.cancellationFee'), amount: cancellationFee },
    ...extras.map(({ kind, amount }) => ({ label: EXTRA_LABELS[kind].charge(), amount })),
  ].filter(hasAmount);
}

/** Returns everything that the passenger pays for an ended `trip`. */
export function listPassengerLines(trip, city) {
  const tipLines = [{ label: t('bill.tip'), amount: trip.tip }].filter(hasAmount);
  return [...listFareLines(trip, city), ...listChargeLines(trip, city), ...tipLines];
}

/** What lies between the passenger's total and the driver's earnings. */
function listDriverLines({ commission, commissionPercent, extras, tip }, hasCharges) {
  const commissionLabel = hasCharges
    ? t('bill.commissionOnFare', { commissionPercent })
    : t('bill.commission', { commissionPercent });
  return [
    { label: commissionLabel, amount: -commission },
    ...extras.map(({ kind, amount }) => ({ label: EXTRA_LABELS[kind].cost(), amount: -amount })),
    { label: t('bill.tip'), amount: tip },
  ].filter(hasAmount);
}

function createEarningsLine(trip) {
  const { earnings: amount } = getTripProceeds({ ...trip, isReportedUnpaid: false });
  return trip.isReportedUnpaid && trip.finalFare > 0
    ? { label: t('bill.earningsIfPaid'), amount, isTotal: true, valueColor: 'muted' }
    : { label: t('bill.earnings'), amount, isTotal: true, valueColor: 'good' };
}

/** Returns the stored bill of an ended `trip` as sections of lines. */
export function listBillSections(trip, city) {
  const fareLabel =
    trip.isEstimated && !trip.fixedFare ? t('bill.fare.estimated') : t('bill.fare.total');
  const fareTotal =
    trip.finalFare === null ? [] : [{ label: fareLabel, amount: trip.finalFare, isTotal: true }];
  const passengerTotal = { label: t('bill.passengerTotal'), amount: trip.amountDue, isTotal: true };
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
  if (balance === 0) return t('bill.settlement.none');
  if (balance > 0) return t('bill.settlement.credit', { amount });
  if (trip.isReportedUnpaid) {
    return t('bill.settlement.unpaid', { amount });
  }
  return balance === -trip.commission
    ? t('bill.settlement.commission', { amount })
    : t('bill.settlement.cash', { cash, amount });
}
