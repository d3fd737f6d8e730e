import { EMPTY_BILL } from '@flagfall/rules/bill.js';
import { listMissingEntries, sumEarnings } from '@flagfall/rules/entries.js';
import { HOUR_MS } from '@flagfall/rules/time.js';
import { getLocalDayStart, toLocalDate } from '../cities/calendar.js';
import { findCity } from '../cities/queries.js';
import { SLOT_HOURS, sumBillsBySlot, sumOnlineMsBySlot } from './slotQueries.js';

const WEEK_COUNT = 8;
const BEST_SLOT_COUNT = 3;
// With less, a single long ride would decide a slot's rank.
const MIN_SLOT_ONLINE_MS = 3 * HOUR_MS;
const MIN_SLOT_DAY_COUNT = 2;

function hasEnoughData({ onlineMs, dayCount }) {
  return onlineMs >= MIN_SLOT_ONLINE_MS && dayCount >= MIN_SLOT_DAY_COUNT;
}

function rateSlot({ weekday, startHour, onlineMs }, billRows) {
  const entries = billRows
    .filter((row) => row.weekday === weekday && row.startHour === startHour)
    .flatMap((bill) => listMissingEntries({ ...EMPTY_BILL, ...bill, status: 'completed' }));
  const earningsPerHour = Math.round((sumEarnings(entries).earnings * HOUR_MS) / onlineMs);
  return { weekday, startHour, endHour: startHour + SLOT_HOURS, onlineMs, earningsPerHour };
}

/** Returns the slots of the week that paid most per hour online, or none if too few can be rated. */
export async function getBestHours({ db, clock }, driver) {
  const now = clock.now();
  const city = await findCity(db, driver.city);
  const start = getLocalDayStart(toLocalDate(now, city), city, -7 * WEEK_COUNT);
  const [onlineSlots, billRows] = await Promise.all([
    sumOnlineMsBySlot(db, driver.id, { start, now }, city.timeZone),
    sumBillsBySlot(db, driver.id, start, city.timeZone),
  ]);
  const ratedSlots = onlineSlots.filter(hasEnoughData).map((slot) => rateSlot(slot, billRows));
  const bestSlots = ratedSlots
    .filter(({ earningsPerHour }) => earningsPerHour > 0)
    .sort((first, second) => second.earningsPerHour - first.earningsPerHour)
    .slice(0, BEST_SLOT_COUNT);
  return { weekCount: WEEK_COUNT, slots: ratedSlots.length > BEST_SLOT_COUNT ? bestSlots : [] };
}
