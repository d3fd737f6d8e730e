import { listOfferedDriverIds } from '../../features/offers/queries.js';
import { listSessionIds } from '../../features/sessions/queries.js';
import { EVENTS_LOST_TYPE } from '../../infrastructure/events/events.js';

// A reconnecting phone can leave a half-open socket behind.
const MAX_CONNECTIONS_PER_DRIVER = 3;
// 200 refreshes a second, so that they do not exhaust the pool of a database that has just returned.
const REFRESH_SPACING_MS = 5;

/** The driver connections held by this process. */
export function createConnectionRegistry({ db }) {
  const connectionsByDriverId = new Map();
  const getConnections = (driverId) => connectionsByDriverId.get(driverId) ?? [];

  async function resynchronizeConnections(connections) {
    const driverIds = connections.map((connection) => connection.driverId);
    const sessionIds = new Set(await listSessionIds(db, driverIds));
    const offeredDriverIds = new Set(await listOfferedDriverIds(db));
    for (const [index, connection] of connections.entries()) {
      if (!sessionIds.has(connection.sessionId)) {
        connection.closeAsSignedOut();
        continue;
      }
      if (offeredDriverIds.has(connection.driverId)) connection.deliverEvent({ type: 'offer.new' });
      connection.scheduleRefresh(index * REFRESH_SPACING_MS);
    }
  }

  return {
    deliverEvent(event) {
      for (const connection of getConnections(event.driverId)) {
        if (event.type === EVENTS_LOST_TYPE) {
          resynchronizeConnections([connection]).catch((error) =>
            connection.closeAfterError(error),
          );
        } else connection.deliverEvent(event);
      }
    },

    addConnection(connection) {
      const connections = [...getConnections(connection.driverId), connection];
      if (connections.length > MAX_CONNECTIONS_PER_DRIVER) connections.shift().terminate();
      connectionsByDriverId.set(connection.driverId, connections);
    },

    removeConnection(connection) {
      const remaining = getConnections(connection.driverId).filter((other) => other !== connection);
      if (remaining.length > 0) connectionsByDriverId.set(connection.driverId, remaining);
      else connectionsByDriverId.delete(connection.driverId);
    },

    /** Recovers from events that were published while this process was not listening. */
    replayMissedEvents: () => resynchronizeConnections([...connectionsByDriverId.values()].flat()),
  };
}
