import { listOfferedDriverIds } from '../../features/offers/queries.js';
import { listSessionIds } from '../../features/sessions/queries.js';

// A reconnecting phone can leave a half-open socket behind.
const MAX_CONNECTIONS_PER_DRIVER = 3;
// 200 refreshes a second, so that they do not exhaust the pool of a database that has just returned.
const REFRESH_SPACING_MS = 5;

/** The driver connections held by this process. */
export function createConnectionRegistry({ db }) {
  const connectionsByDriverId = new Map();
  const getConnections = (driverId) => connectionsByDriverId.get(driverId) ?? [];

  function deliverEvent(event) {
    for (const connection of getConnections(event.driverId)) connection.deliverEvent(event);
  }

  return {
    deliverEvent,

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
    async replayMissedEvents() {
      const connections = [...connectionsByDriverId.values()].flat();
      const sessionIds = new Set(await listSessionIds(db, [...connectionsByDriverId.keys()]));
      for (const driverId of await listOfferedDriverIds(db)) {
        deliverEvent({ driverId, type: 'offer.new' });
      }
      connections.forEach((connection, index) => {
        if (!sessionIds.has(connection.sessionId)) connection.closeAsSignedOut();
        else connection.scheduleRefresh(index * REFRESH_SPACING_MS);
      });
    },
  };
}
