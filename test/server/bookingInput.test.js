import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createCity } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip, createBookingBody } from '../support/trips.js';

const server = await startSharedTestServer();
const city = await createCity(server);

async function createBookedTrip() {
  const booking = createBookingBody({ city, passengerPhone: '099 000 111' });
  return { booking, trip: await bookTrip(server, booking) };
}

for (const stop of ['pickup', 'drop']) {
  test(`a booking whose ${stop} is at (0, 0) is refused with that cause`, async () => {
    const stops = { pickupLat: 0, pickupLng: 0, dropLat: 0, dropLng: 0 };

    await assert.rejects(bookTrip(server, { city, ...stops }), ({ details }) =>
      /\(0, 0\)/.test(details.fields[`${stop}Lat`]),
    );
  });
}

for (const passengerPhone of ['withheld', '12', '099 000 111 ext. 4', 99_000_111]) {
  test(`the unreadable passengerPhone ${passengerPhone} is dropped, and the ride is booked`, async () => {
    const trip = await bookTrip(server, { city, passengerPhone });

    assert.deepEqual([trip.status, trip.passengerPhone], ['requested', null]);
  });
}

test('a repeated booking returns the first trip, however its values are spelt', async () => {
  const { booking, trip } = await createBookedTrip();
  const spelling = {
    passengerPhone: '+598 99 000 111',
    passengerName: ' Martín  Sosa',
    route: null,
  };

  assert.equal((await bookTrip(server, { ...booking, ...spelling })).id, trip.id);
});

const OTHER_VALUES = {
  passengerName: 'Rosa Pérez',
  passengerPhone: undefined,
  dropLat: -34.91,
  paymentMethod: 'online',
};

for (const [name, value] of Object.entries(OTHER_VALUES)) {
  test(`a reference reused with another ${name} is refused by name`, async () => {
    const { booking } = await createBookedTrip();

    await assert.rejects(bookTrip(server, { ...booking, [name]: value }), {
      code: 'reference_reused',
      message: new RegExp(`: ${name}\\.$`),
    });
  });
}

test('a repeat is compared with the booking as it was made, not with the trip as it stands', async () => {
  const { booking, trip } = await createBookedTrip();
  await server.db.execute(sql`update trips set drop_address = 'Rivera 20' where id = ${trip.id}`);

  assert.equal((await bookTrip(server, booking)).id, trip.id);
});

test('a trip stored without its booking is compared by its own values', async () => {
  const { booking, trip } = await createBookedTrip();
  await server.db.execute(sql`update trips set booking = null where id = ${trip.id}`);

  assert.equal((await bookTrip(server, booking)).id, trip.id);
  await assert.rejects(bookTrip(server, { ...booking, dropAddress: 'Rivera 20' }), {
    code: 'reference_reused',
  });
});
