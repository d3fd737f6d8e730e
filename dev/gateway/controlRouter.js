import { createRuler, getPickup, toCoordinate, toPosition } from '@flagfall/rules/geo.js';
import { addMs, MINUTE_MS } from '@flagfall/rules/time.js';
import express from 'express';
import { CITY, CITY_ID, LOGINS } from '../seed/network.js';
import { createStopEdit } from '../simulation/bookings.js';

// Outside the radius of Arrived.
const MISSED_PICKUP_DISTANCE_M = 270;
// Matching starts 15 minutes before the pickup, so the offer comes after 15 s.
const ADVANCE_BOOKING_MS = 15.25 * MINUTE_MS;

/** The desk's endpoints. /dispatch and /documents reach the real API with the dispatch key added. */
export function createControlRouter({
  dispatchApi,
  dispatcher,
  car,
  inbox,
  giveRideToRival,
  takeOverCar,
}) {
  const router = express.Router();

  const commands = {
    book: ({ paymentMethod, ...overrides }) => dispatcher.bookRide(paymentMethod, overrides),
    bookInAdvance: () =>
      dispatcher.bookRide('cash', {
        pickupAt: addMs(Date.now(), ADVANCE_BOOKING_MS),
        note: 'Side door, two suitcases',
        passengerCount: 3,
        passengerLanguage: 'es',
      }),
    async moveStop({ stop }) {
      const { trip } = await dispatcher.getLatestRide();
      await dispatchApi.patch(`/dispatch/trips/${trip.id}`, createStopEdit(trip, stop));
    },
    setRematching: ({ rematchOnCancel }) =>
      dispatchApi.put(`/dispatch/cities/${CITY_ID}`, { ...CITY, rematchOnCancel }),
    setAutomatic: ({ isAutomatic }) => (dispatcher.isAutomatic = isAutomatic),
    setPace: ({ pace }) => car.setPace(pace),
    takeOverCar: ({ driverId }) => takeOverCar(driverId),
    takeWrongTurn: () => car.takeWrongTurn(),
    async parkAwayFromPickup() {
      const pickup = getPickup((await dispatcher.getLatestRide()).trip);
      const ruler = createRuler(pickup.lat);
      const bearing = ruler.bearing(toCoordinate(pickup), toCoordinate(car.getFix()));
      car.setPosition(
        toPosition(ruler.destination(toCoordinate(pickup), MISSED_PICKUP_DISTANCE_M, bearing)),
      );
    },
    async giveToRival() {
      const { trip } = await dispatcher.getLatestRide();
      await giveRideToRival(trip);
      await dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`, {
        reason: 'Taken by another driver',
      });
    },
  };
  for (const [name, runCommand] of Object.entries(commands)) {
    router.post(`/commands/${name}`, async (request, response) => {
      await runCommand(request.body);
      response.json({});
    });
  }

  router.get('/state', async (request, response) => {
    response.json({
      logins: Object.values(LOGINS),
      ride: await dispatcher.getLatestRide(),
      isAutomatic: dispatcher.isAutomatic,
      pace: car.getPace(),
      messages: inbox.messages.slice(0, 20),
    });
  });

  router.get('/cities', async (request, response) => {
    response.json(await dispatchApi.get('/cities'));
  });

  router.use('/dispatch', async ({ method, url, body }, response) => {
    response.json(await dispatchApi.request({ method, url: `/dispatch${url}`, data: body }));
  });

  router.get('/documents/:id/file', async ({ url }, response) => {
    const content = await dispatchApi.get(url, { responseType: 'arraybuffer' });
    response.type(content.subarray(0, 4).toString() === '%PDF' ? 'pdf' : 'jpeg').send(content);
  });

  router.use((error, request, response, next) => {
    if (response.headersSent) next(error);
    else response.status(error.status || 500).json({ error: { message: error.message } });
  });
  return router;
}
