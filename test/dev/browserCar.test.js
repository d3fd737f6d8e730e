import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSessionStore } from '@flagfall/app/sync/sessionStore.js';
import { followUnsyncedStarts } from '@flagfall/dev/browser/standIns/car.js';

/** Returns the destinations that the car is sent to when an action is queued on a running trip. */
function listDestinations(context, dropOff) {
  const fetchMock = context.mock.method(globalThis, 'fetch', async () => new Response());
  const store = createSessionStore();
  followUnsyncedStarts({ store });
  store.setState({ trip: { status: 'in_progress', ...dropOff }, queuedActionCount: 1 });
  return fetchMock.mock.calls.map((call) => JSON.parse(call.arguments[1].body));
}

test('a start without signal sends the car to the drop-off', (context) => {
  assert.deepEqual(listDestinations(context, { dropLat: -34.9, dropLng: -56.17 }), [
    { lat: -34.9, lng: -56.17 },
  ]);
});

test('a typed destination leaves the car on its way', (context) => {
  assert.deepEqual(listDestinations(context, { dropLat: null, dropLng: null }), []);
});
