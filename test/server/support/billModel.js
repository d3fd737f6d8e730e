// An independent statement of docs/money.md, which shares no code with rules/.
// `payment` is 'pending', 'unpaid', 'driver' or 'network'.

/** `trip` has just been driven, and is completed or cancelled. */
export function createModelTrip({ status, finalFare, meteredFare, paymentMethod }) {
  return {
    isCompleted: status === 'completed',
    payment: paymentMethod === 'cash' ? 'pending' : 'network',
    meteredFare,
    finalFare: finalFare ?? 0,
    waitingFee: 0,
    extras: 0,
    cancellationFee: 0,
    tip: 0,
    cashKept: 0,
  };
}

const getAmountDue = (trip) =>
  trip.finalFare + trip.waitingFee + trip.extras + trip.cancellationFee;
const isUnsettled = ({ payment }) => payment === 'pending' || payment === 'unpaid';

function settlePayment(trip, payment) {
  if (!isUnsettled(trip)) return;
  trip.payment = payment;
  if (payment === 'network') trip.cashKept = 0;
  else if (trip.isCompleted) trip.cashKept = getAmountDue(trip);
}

function isCorrectionValid(trip, { finalFare, waitingFee, cancellationFee, cashKept }) {
  if (trip.payment === 'unpaid' && cashKept) return false;
  return trip.isCompleted ? !cancellationFee : finalFare === undefined && !waitingFee;
}

const STEPS = {
  bill(trip, { correction }) {
    if (!isCorrectionValid(trip, correction)) return;
    Object.assign(trip, correction.finalFare === 0 && { waitingFee: 0, extras: 0 }, correction);
    const assumedCash = trip.isCompleted ? getAmountDue(trip) : 0;
    const isCashStated = 'cashKept' in correction && correction.cashKept !== assumedCash;
    if (isCashStated && trip.payment === 'pending') trip.payment = 'driver';
  },
  unpaid(trip) {
    if (isUnsettled(trip)) trip.payment = 'unpaid';
  },
  cash: (trip) => settlePayment(trip, 'driver'),
  payment(trip, { receivedBy }) {
    if (receivedBy || trip.payment === 'pending') settlePayment(trip, receivedBy ?? 'driver');
  },
  complete(trip) {
    if (trip.isCompleted) return;
    Object.assign(trip, { isCompleted: true, finalFare: trip.meteredFare, cancellationFee: 0 });
    if (trip.payment === 'driver') trip.cashKept ||= trip.meteredFare;
  },
  rate() {},
};

export function applyModelStep(trip, step) {
  STEPS[step.type](trip, step);
}

export function getModelProceeds(trip) {
  const amountDue = getAmountDue(trip);
  const isUnpaid = trip.payment === 'unpaid';
  const unconfirmedCash = isUnpaid ? 0 : amountDue;
  const cash = trip.isCompleted && isUnsettled(trip) ? unconfirmedCash : trip.cashKept;
  const income =
    (isUnpaid ? 0 : trip.finalFare + trip.waitingFee) + trip.cancellationFee + trip.tip;
  const earnings = income - Math.round(trip.finalFare / 5);
  return { amountDue, earnings, balance: earnings + (isUnpaid ? 0 : trip.extras) - cash };
}
