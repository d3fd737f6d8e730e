import { latitudeSchema, longitudeSchema } from '@flagfall/rules/schemas/fields.js';
import { Agent } from 'undici';
import * as z from 'zod';
import { joinUrl, sendRequest } from '../httpClient.js';

// A booking waits for its route, and must be offered within a second.
const TIMEOUT_MS = 800;
const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
// By default OSRM moves a position outside its map to the nearest road, however far away it is.
const SNAP_RADIUS_M = 1000;
const ROUTE_OPTIONS = `overview=full&geometries=geojson&radiuses=${SNAP_RADIUS_M};${SNAP_RADIUS_M}`;
const NO_ROUTE_CODES = ['NoRoute', 'NoSegment'];

const osrmRouteSchema = z.object({
  distance: z.number().min(0),
  duration: z.number().min(0),
  geometry: z.object({ coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema])).min(2) }),
});

function formatPosition({ lng, lat }) {
  return `${lng.toFixed(6)},${lat.toFixed(6)}`;
}

export function createOsrmRouter(baseUrl) {
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });
  return {
    /** Returns {coordinates, distanceM, durationS}, or null if no road joins the positions. */
    async findRoute(from, to) {
      const path = `/route/v1/driving/${formatPosition(from)};${formatPosition(to)}`;
      const url = joinUrl(baseUrl, `${path}?${ROUTE_OPTIONS}`);
      // The status is ignored: OSRM reports every error as HTTP 400, NoRoute and NoSegment included.
      const { body } = await sendRequest(url, { dispatcher, timeoutMs: TIMEOUT_MS });
      const data = await body.json();
      if (NO_ROUTE_CODES.includes(data.code)) return null;
      if (data.code !== 'Ok') throw new Error(`OSRM answered with the code ${data.code}`);
      const { geometry, distance, duration } = osrmRouteSchema.parse(data.routes[0]);
      return { coordinates: geometry.coordinates, distanceM: distance, durationS: duration };
    },
  };
}
