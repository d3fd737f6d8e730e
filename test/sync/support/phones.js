import { SECOND_MS } from '@flagfall/rules/time.js';
import { approveDriver, registerDriver } from '../../support/drivers.js';
import { openTestSocket } from '../../support/testSocket.js';
import { bookTrip, getDispatchView } from '../../support/trips.js';
import { startFaultyNetwork } from './faultyNetwork.js';
import { TestPhone } from './TestPhone.js';

/** Returns an approved driver. Waits for the approval's events, which a phone would alert about. */
export async function prepareDriver(server) {
  const driver = await registerDriver(server);
  const socket = await openTestSocket(server.url, driver.token);
  await approveDriver(server, driver);
  await socket.takeFrame('notification.new', ({ title }) => title === 'You’re approved');
  socket.webSocket.close();
  return driver;
}

// Each `create` function takes the test's context `t`, and stops the phone when the test ends.

/** `deviceState` overrides properties of the phone's `device`. */
export async function createPhone(t, server, deviceState) {
  const phone = new TestPhone(server, await startFaultyNetwork(server));
  Object.assign(phone.device, deviceState);
  await phone.launchApp();
  t.after(() => {
    phone.killApp();
    phone.network.stop();
  });
  return phone;
}

/** Returns {phone, driver} for a new, approved driver who is online at ORIGIN. */
export async function createOnlinePhone(t, server, deviceState) {
  const driver = await prepareDriver(server);
  const phone = await createPhone(t, server, deviceState);
  await phone.runtime.signIn({ token: driver.token, driver });
  await phone.actions.goOnline();
  await phone.deliverCurrentFix();
  await phone.synchronize();
  return { phone, driver };
}

/** Books a trip, waits for its offer, and returns dispatch's view of it, which has the PIN. */
export async function offerTrip(phone, booking) {
  const trip = await bookTrip(phone.server, { city: phone.state.city.id, ...booking });
  await phone.waitForState((state) => state.offer?.tripId === trip.id);
  return trip;
}

// The functions below return {phone, driver, trip, getServerView}.

export async function createAssignedPhone(t, server, { booking, ...deviceState } = {}) {
  const { phone, driver } = await createOnlinePhone(t, server, deviceState);
  const trip = await offerTrip(phone, booking);
  phone.session.offers.acceptOffer(phone.state.offer.id);
  await phone.waitForState((state) => state.trip);
  // The trip shows a moment before it is stored, and a test may kill the app at once.
  await phone.synchronize();
  server.clock.advance(SECOND_MS);
  return { phone, driver, trip, getServerView: () => getDispatchView(server, trip) };
}

export async function createArrivedPhone(t, server, options) {
  const ride = await createAssignedPhone(t, server, options);
  await ride.phone.actions.arriveAtPickup();
  await ride.phone.synchronize();
  return ride;
}

export async function createStartedPhone(t, server, options) {
  const ride = await createArrivedPhone(t, server, options);
  await ride.phone.actions.startTrip(ride.trip.pin);
  await ride.phone.synchronize();
  return ride;
}
