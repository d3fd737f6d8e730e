import { HOUR_MS, toIsoString } from '@flagfall/rules/time.js';
import pg from 'pg';
import { postEntry } from '../../support/money.js';
import { ORIGIN } from '../../support/tracks.js';
import { bookTrip } from '../../support/trips.js';
import { waitUntil } from '../../support/waitUntil.js';

const WRITERS_PER_KIND = 3;
const WRITE_COUNT_BEFORE_FAULT = 60;

/**
 * Writes pings, bookings and bonuses concurrently, and calls `causeFault` in the middle of them.
 * Resolves to the keys of the acknowledged writes and the statuses of the failed ones.
 */
export async function writeThroughFault(server, driver, causeFault) {
  const acknowledgedKeys = [];
  const failureStatuses = [];
  let pingTimeMs = Date.now() - HOUR_MS;
  let isStopped = false;

  async function writePing() {
    const timeMs = (pingTimeMs += 1);
    await driver.api.post('/pings', { pings: [{ ...ORIGIN, recordedAt: toIsoString(timeMs) }] });
    return String(timeMs);
  }

  async function writeBooking() {
    return (await bookTrip(server, { city: driver.profile.city })).id;
  }

  async function writeBonus() {
    return (await postEntry(server, driver, { amount: 100 })).id;
  }

  async function repeatWrite(write) {
    while (!isStopped) {
      await write().then(
        (key) => acknowledgedKeys.push(key),
        (refusal) => failureStatuses.push(refusal.status),
      );
    }
  }

  const writers = [writePing, writeBooking, writeBonus].flatMap((write) =>
    Array.from({ length: WRITERS_PER_KIND }, () => repeatWrite(write)),
  );
  try {
    await waitUntil(() => acknowledgedKeys.length >= WRITE_COUNT_BEFORE_FAULT);
    await causeFault();
  } finally {
    isStopped = true;
    await Promise.all(writers);
  }
  return { acknowledgedKeys, failureStatuses };
}

export async function listMissingKeys(databaseUrl, keys) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const statement = `
    select unnest($1::text[]) as key
    except select id::text from trips
    except select id::text from earning_entries
    except select round(extract(epoch from recorded_at) * 1000)::text from location_pings`;
  const { rows } = await client.query(statement, [keys]).finally(() => client.end());
  return rows.map((row) => row.key);
}
