import { billFare, EMPTY_BILL, totalBill } from '@flagfall/rules/bill.js';

/** 1.0.0 stored a trip with its fare, and without the rest of its bill. */
function addMissingBill(storedTrip) {
  if (!storedTrip || storedTrip.fareLines) return storedTrip;
  const trip = { ...EMPTY_BILL, ...storedTrip, meteredAmountDue: storedTrip.meteredFare };
  if (trip.status !== 'completed') return totalBill(trip);
  const cashKept = trip.paymentState === 'cash_collected' ? trip.finalFare : 0;
  return totalBill({ ...trip, ...billFare(trip, trip.finalFare), cashKept });
}

/** Returns the snapshot that this or an earlier release stored, or an empty one. */
export function parseStoredSnapshot(snapshot) {
  if (!snapshot) return { trip: null, shift: null };
  return { ...snapshot, trip: addMissingBill(snapshot.trip) };
}
