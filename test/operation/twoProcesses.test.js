import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE } from '@flagfall/rules/protocol.js';
import { createCity, createOnlineDriver, sendPosition } from '../support/drivers.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { bookTrip, createAssignedRide } from '../support/trips.js';
import { cancelRide, sendPassengerMessage, signInAgain } from './support/rides.js';
import { createCluster } from './support/serverProcess.js';

const cluster = await createCluster();
after(cluster.stop);
const servers = await Promise.all([cluster.startServer(), cluster.startServer()]);
const [socketServer, otherServer] = servers;

/** Makes `count` concurrent calls, which alternate between the two processes. */
function callAlternately(count, call) {
  return Promise.all(Array.from({ length: count }, (_, index) => call(servers[index % 2], index)));
}

test('an offer reaches a socket on another process', async () => {
  const driver = await createOnlineDriver(socketServer);

  const trip = await bookTrip(otherServer, { city: driver.profile.city });

  assert.equal((await driver.socket.takeFrame('offer.new')).tripId, trip.id);
});

test('a cancellation reaches a socket on another process', async () => {
  const ride = await createAssignedRide(socketServer);

  await cancelRide(otherServer, ride);

  assert.equal((await ride.driver.socket.takeFrame('trip.updated')).status, 'cancelled');
});

test('a passenger’s message reaches a socket on another process', async () => {
  const ride = await createAssignedRide(socketServer);

  await sendPassengerMessage(otherServer, ride, 'By the kiosk');

  assert.equal((await ride.driver.socket.takeFrame('message.new')).body, 'By the kiosk');
});

test('a sign-in closes the old phone’s socket on another process', async () => {
  const driver = await createOnlineDriver(socketServer);

  await signInAgain(otherServer, driver);

  assert.equal(await driver.socket.closeCode, SESSION_ENDED_CLOSE_CODE);
});

test('one reference booked on both processes at once gives one trip', async () => {
  const booking = { city: await createCity(socketServer), reference: 'web-1042' };

  const trips = await callAlternately(10, (server) => bookTrip(server, booking));

  assert.equal(new Set(trips.map((trip) => trip.id)).size, 1);
});

test('50 bookings at once give each of 50 drivers one offer, at booking', async () => {
  const city = await createCity(socketServer);
  const drivers = [];
  while (drivers.length < 50) {
    drivers.push(...(await callAlternately(10, (server) => createOnlineDriver(server, { city }))));
  }
  await callAlternately(50, (server, index) =>
    sendPosition(server, drivers[index], offsetPosition(ORIGIN, { eastM: 20 * index })),
  );

  const trips = await callAlternately(50, (server) => bookTrip(server, { city }));

  const offers = await Promise.all(drivers.map(({ socket }) => socket.takeFrame('offer.new')));
  // An offer has its trip's timestamp only if the booking's own transaction made it.
  assert.deepEqual(
    offers.map(({ tripId, sentAt }) => [tripId, sentAt]).sort(),
    trips.map(({ id, requestedAt }) => [id, requestedAt]).sort(),
  );
  const laterFrames = drivers.flatMap(({ socket }) => socket.frames);
  assert.deepEqual(
    laterFrames.filter(({ type }) => type === 'offer.new'),
    [],
  );
});
