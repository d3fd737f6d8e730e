import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eraseDriverHistory } from '@flagfall/server/features/privacy/erasure.js';
import sql from 'sql-template-tag';
import { assertProperties } from '../support/assertProperties.js';
import { recordPayment } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  createArrivedRide,
  createCompletedRide,
  createStartedRide,
  driveStandardTrack,
  getDispatchView,
  getWrongPin,
  performAction,
} from '../support/trips.js';
import { requestInLanguage } from './support/languages.js';

const server = await startSharedTestServer();

async function getSpanishFlag({ driver, trip }) {
  const response = await requestInLanguage(server, driver, 'es', `/trips/${trip.id}`);
  return (await response.json()).flags[0];
}

async function createMismatchedRide() {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);
  await performAction(server, ride, 'complete', { shownAmount: 20_050 });
  return ride;
}

async function createLatePaidRide() {
  const ride = await createCompletedRide(server);
  await performAction(server, ride, 'report-unpaid');
  await recordPayment(server, ride, { receivedBy: 'network' });
  return ride;
}

/** Sends one Start in English and again in Spanish, and resolves to the second refusal. */
async function replayStartInSpanish({ driver, trip }, pin) {
  const request = [
    `/trips/${trip.id}/start`,
    { actionId: randomUUID(), at: server.clock.now(), pin },
  ];
  await requestInLanguage(server, driver, 'en', ...request);
  return (await (await requestInLanguage(server, driver, 'es', ...request)).json()).error;
}

test('the server’s note on a flag is translated for the driver, and English for dispatch', async () => {
  const ride = await createMismatchedRide();

  const [dispatchFlag] = (await getDispatchView(server, ride.trip)).flags;

  assert.equal(
    (await getSpanishFlag(ride)).note,
    'El celular mostró $\u00a0200,50 y se registró $\u00a0210.',
  );
  assert.equal(dispatchFlag.note, 'The phone showed $200.50, and $210 was booked.');
});

test('the driver’s own note stays as typed', async () => {
  const ride = await createCompletedRide(server);

  await performAction(server, ride, 'report-problem', { note: 'A bag was left' });

  assert.equal((await getSpanishFlag(ride)).note, 'A bag was left');
});

test('the server’s answer to a flag is translated', async () => {
  const { answer } = await getSpanishFlag(await createLatePaidRide());

  assert.equal(answer, 'La tarifa ya se pagó.');
});

test('dispatch’s typed answer replaces the server’s', async () => {
  const ride = await createLatePaidRide();
  const { id } = await getSpanishFlag(ride);

  await server.dispatchApi.patch(`/dispatch/flags/${id}`, { answer: 'Paid by card' });

  assert.equal((await getSpanishFlag(ride)).answer, 'Paid by card');
});

test('erasure removes the values of a flag’s note', async () => {
  const { driver, trip } = await createMismatchedRide();

  await eraseDriverHistory(server.context, driver.id);

  const flag = await server.db.queryRow(sql`select * from trip_flags where trip_id = ${trip.id}`);
  assertProperties(flag, { note: null, noteValues: null });
});

test('a replayed refusal keeps its details, in the language of the replay', async () => {
  const ride = await createArrivedRide(server);

  assert.deepEqual(await replayStartInSpanish(ride, getWrongPin(ride.trip)), {
    code: 'wrong_pin',
    message: 'PIN incorrecto. Pídeselo de nuevo al pasajero.',
    attemptsLeft: 2,
  });
});

test('the replayed refusal of a late action still says that dispatch will review it', async () => {
  const ride = await createArrivedRide(server);
  await server.dispatchApi.post(`/dispatch/trips/${ride.trip.id}/cancel`, {
    cancelledBy: 'passenger',
  });

  const { message } = await replayStartInSpanish(ride, ride.trip.pin);

  assert.equal(message, 'Este viaje ya estaba cancelado. La central lo va a revisar.');
});
