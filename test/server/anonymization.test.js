import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@flagfall/rules/time.js';
import sql, { raw } from 'sql-template-tag';
import { createApprovedDriver, createOnlineDriver, registerDriver } from '../support/drivers.js';
import { postEntry, requestPayout, savePayoutMethod, setPayoutState } from '../support/money.js';
import { moveDropOff } from '../support/tripEdits.js';
import {
  createCompletedRide,
  createOfferedRide,
  createStartedRide,
  driveStandardTrack,
  performAction,
} from '../support/trips.js';
import { deleteAndAnonymize, startServerWithFailingWebhooks } from './support/deletion.js';

const server = await startServerWithFailingWebhooks();

const PERSONAL_DATA = {
  fullName: 'Zoraida Quiroga',
  phone: '+59899765432',
  email: 'zq.driver@example.com',
  plate: 'ZQX9071',
  accountProvider: '@zqwallet',
  pushToken: 'push-token-zq',
  driverMessage: 'I am in the green car',
  passengerMessage: 'Ring the upstairs bell',
  passengerName: 'Wenceslao',
  pickupAddress: 'Calle Yacaré',
  dropAddress: 'Rambla Wilson',
  dropLongitude: '-56.0783219',
  bookingNote: 'The door code is 4417',
  problemNote: 'The seat was stained',
  problemAnswer: 'We will pay for cleaning',
  entryNote: 'Cleaning for ZQ',
};

/** Returns "schema.table: text" for each of `texts` in any row of any table, as text or as bytes. */
async function searchDatabase(texts) {
  const tables = await server.db.queryRows(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const matches = [];
  for (const { name } of tables) {
    const rows = await server.db.queryRows(sql`select record::text from ${raw(name)} as record`);
    const dump = rows.map((row) => row.record).join('\n');
    const isStored = (text) =>
      dump.includes(text) || dump.includes(Buffer.from(text).toString('hex'));
    matches.push(...texts.filter(isStored).map((text) => `${name}: ${text}`));
  }
  return matches;
}

async function completeRideWithChat(driver) {
  const { passengerName, pickupAddress, dropAddress, dropLongitude } = PERSONAL_DATA;
  const booking = { passengerName, pickupAddress, dropAddress, dropLng: Number(dropLongitude) };
  const ride = await createStartedRide(server, {
    driver,
    ...booking,
    note: PERSONAL_DATA.bookingNote,
  });
  await moveDropOff(server, ride.trip);
  const tripId = ride.trip.id;
  driver.socket.sendFrame('message.send', {
    id: randomUUID(),
    tripId,
    body: PERSONAL_DATA.driverMessage,
  });
  await driver.socket.takeFrame('message.ack');
  await server.dispatchApi.post(`/dispatch/trips/${tripId}/messages`, {
    body: PERSONAL_DATA.passengerMessage,
  });
  await driveStandardTrack(server, ride);
  await performAction(server, ride, 'complete');
  await server.dispatchApi.post(`/dispatch/trips/${tripId}/rating`, { rating: 5 });
  return ride;
}

async function reportAnsweredProblem(ride) {
  await performAction(server, ride, 'report-problem', { note: PERSONAL_DATA.problemNote });
  const { flags } = await ride.driver.api.get(`/trips/${ride.trip.id}`);
  await server.dispatchApi.patch(`/dispatch/flags/${flags[0].id}`, {
    answer: PERSONAL_DATA.problemAnswer,
  });
}

async function createDriverWithPersonalData() {
  const { fullName, phone, email, plate, pushToken, accountProvider } = PERSONAL_DATA;
  const vehicle = { make: 'Kia', model: 'Rio', year: 2020, colour: 'Green', plate, seats: 4 };
  const driver = await createOnlineDriver(server, { fullName, phone, email, vehicle });
  await driver.api.patch('/me', { pushToken });
  await driver.api.post('/me/contacts/email/codes');
  await reportAnsweredProblem(await completeRideWithChat(driver));
  await postEntry(server, driver, { amount: 60_000, note: PERSONAL_DATA.entryNote });
  await savePayoutMethod(driver, {
    holderName: fullName,
    kind: 'wallet',
    accountRef: `zq${accountProvider}`,
  });
  await setPayoutState(server, await requestPayout(driver), 'paid');
  return driver;
}

test('after anonymisation, no table of any schema holds personal data', async () => {
  const driver = await createDriverWithPersonalData();
  const texts = Object.values(PERSONAL_DATA);
  const matchesBefore = await searchDatabase(texts);
  assert.ok(matchesBefore.includes(`pgboss.job: ${PERSONAL_DATA.driverMessage}`));
  for (const text of texts) {
    assert.ok(matchesBefore.join().includes(text), `${text} was not stored`);
  }

  await deleteAndAnonymize(server, driver);

  assert.deepEqual(await searchDatabase(texts), []);
});

test('anonymisation erases the addresses that a closed month’s entries have kept', async () => {
  const pickupAddress = 'Pasaje Ñandubay';
  const ride = await createCompletedRide(server, { pickupAddress });
  server.clock.advance(31 * DAY_MS);
  await performAction(server, ride, 'collect-cash');
  await postEntry(server, ride.driver, { type: 'adjustment', amount: 4200 });
  assert.match((await searchDatabase([pickupAddress])).join(), /earning_entries/);

  await deleteAndAnonymize(server, ride.driver);

  assert.deepEqual(await searchDatabase([pickupAddress]), []);
});

test('after anonymisation, only the books refer to the driver', async () => {
  const driver = await createDriverWithPersonalData();

  await deleteAndAnonymize(server, driver);

  const matches = await searchDatabase([driver.id]);
  const bookPattern =
    /^(pgboss\.|public\.(drivers|earning_entries|monthly_entry_totals|payouts|ride_offers|shifts|trips):)/;
  assert.deepEqual(
    matches.filter((match) => !bookPattern.test(match)),
    [],
  );
  assert.deepEqual(
    await server.db.queryRows(sql`select route, track from trips where driver_id = ${driver.id}`),
    [{ route: null, track: null }],
  );
});

test('anonymisation leaves the ledger’s sums unchanged', async () => {
  const driver = await createDriverWithPersonalData();

  await deleteAndAnonymize(server, driver);

  const sums = await server.db.queryRows(sql`
    select type, sum(amount) from earning_entries where driver_id = ${driver.id} group by type`);
  assert.deepEqual(Object.fromEntries(sums.map(({ type, sum }) => [type, sum])), {
    fare: 21_000,
    commission: -4200,
    cash_kept: -21_000,
    bonus: 60_000,
    payout: -55_800,
  });
});

test('a saved account is stored only encrypted', async () => {
  await savePayoutMethod(await createApprovedDriver(server), { accountRef: '770011223344556' });

  assert.deepEqual(await searchDatabase(['770011223344556']), []);
});

test('anonymisation erases a pickup address from the inbox of a driver who declined', async () => {
  const declinedRide = await createOfferedRide(server, { pickupAddress: 'Pasaje Ñandú' });
  const driver = await createOnlineDriver(server, { city: declinedRide.driver.profile.city });
  declinedRide.driver.socket.sendFrame('offer.decline', { offerId: declinedRide.offer.id });
  const offer = await driver.socket.takeFrame('offer.new');
  driver.socket.sendFrame('offer.accept', { offerId: offer.id });
  const trip = await driver.socket.takeFrame('trip.updated');
  await performAction(server, { driver, trip }, 'cancel', { reason: 'vehicle_problem' });

  await deleteAndAnonymize(server, driver);

  assert.deepEqual(await searchDatabase(['Pasaje Ñandú']), []);
});

test('an adjustment after anonymisation is booked without its note', async () => {
  const driver = await registerDriver(server);
  await deleteAndAnonymize(server, driver);

  await postEntry(server, driver, { type: 'adjustment', amount: 100, note: 'Paid to Ximena' });

  assert.deepEqual(await searchDatabase(['Ximena']), []);
});
