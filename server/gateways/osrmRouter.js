import axios from 'axios';

// A booking waits for its route, and must be offered within a second.
const TIMEOUT_MS = 800;

export function createOsrmRouter(baseURL) {
  return {
    /** Returns {coordinates, distanceM, durationS}, or null if no road joins the positions. */
    async findRoute(from, to) {
      const path = `/route/v1/driving/${from.lng},${from.lat};${to.lng},${to.lat}`;
      const { data } = await axios.get(path, {
        baseURL,
        params: { overview: 'full', geometries: 'geojson' },
        signal: AbortSignal.timeout(TIMEOUT_MS),
        // OSRM reports NoRoute and NoSegment as HTTP 400.
        validateStatus: (status) => status === 200 || status === 400,
      });
      if (data.code !== 'Ok') return null;
      const [{ geometry, distance, duration }] = data.routes;
      return { coordinates: geometry.coordinates, distanceM: distance, durationS: duration };
    },
  };
}
