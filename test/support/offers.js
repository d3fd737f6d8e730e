import { createCity, createOnlineDriver } from './drivers.js';
import { runPeriodicTasks } from './periodicTasks.js';
import { offsetPosition, ORIGIN } from './tracks.js';
import { getDispatchView } from './trips.js';
import { waitUntil } from './waitUntil.js';

/** Creates a city with an online driver at each distance east of ORIGIN. */
export async function createDriversAtDistances(server, distancesM) {
  const city = await createCity(server);
  const drivers = await Promise.all(
    distancesM.map((eastM) =>
      createOnlineDriver(server, { city, position: offsetPosition(ORIGIN, { eastM }) }),
    ),
  );
  return { city, drivers };
}

/** Returns the drivers who have been offered `trip`, after every offer that is due has been made. */
export async function listOfferedDriverIds(server, trip) {
  await runPeriodicTasks(server);
  return (await getDispatchView(server, trip)).offers.map((offer) => offer.driverId);
}

export function waitForOffers(server, trip, minCount) {
  return waitUntil(async () => {
    const { offers } = await getDispatchView(server, trip);
    return offers.length >= minCount && offers;
  });
}
