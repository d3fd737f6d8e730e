import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSharedTestServer } from '../support/testServer.js';
import { acceptOffer, createOfferedRide } from '../support/trips.js';

const server = await startSharedTestServer();

/** Replaces the server's next read of an offer with `runRead(readOffer)`. */
function interceptOfferRead(context, runRead) {
  const { queryJsonRow } = server.db;
  const queryMock = context.mock.method(server.db, 'queryJsonRow', (statement) => {
    if (!statement.text.includes('from ride_offers')) return queryJsonRow(statement);
    queryMock.mock.restore();
    return runRead(() => queryJsonRow(statement));
  });
}

const INTERLEAVINGS = {
  before: (ride, readOffer) => acceptOffer(ride).then(readOffer),
  after: (ride, readOffer) => readOffer().finally(() => acceptOffer(ride)),
};

for (const [order, runRead] of Object.entries(INTERLEAVINGS)) {
  test(`an accept just ${order} GET /me reads the offer gives the trip and no offer`, async (context) => {
    const ride = await createOfferedRide(server);
    interceptOfferRead(context, (readOffer) => runRead(ride, readOffer));

    const { offer, trip } = await ride.driver.api.get('/me');

    assert.deepEqual([offer, trip?.id], [null, ride.trip.id]);
  });
}
