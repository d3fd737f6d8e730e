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
const HEADING_TOLERANCE = 60;

const coordinateSchema = z.tuple([longitudeSchema, latitudeSchema]);
const osrmStepSchema = z.object({
  distance: z.number().min(0),
  name: z.string(),
  ref: z.string().optional(),
  driving_side: z.enum(['left', 'right']),
  maneuver: z.object({
    location: coordinateSchema,
    type: z.string(),
    modifier: z.string().optional(),
    exit: z.int().optional(),
  }),
});
const osrmRouteSchema = z.object({
  distance: z.number().min(0),
  duration: z.number().min(0),
  geometry: z.object({ coordinates: z.array(coordinateSchema).min(2) }),
  legs: z.array(z.object({ steps: z.array(osrmStepSchema) })),
});

function formatPosition({ lng, lat }) {
  return `${lng.toFixed(6)},${lat.toFixed(6)}`;
}

function formatQuery({ includesSteps, heading = null }) {
  const steps = includesSteps ? '&steps=true' : '';
  const bearings = heading === null ? '' : `&bearings=${Math.round(heading)},${HEADING_TOLERANCE};`;
  return ROUTE_OPTIONS + steps + bearings;
}

export function createOsrmRouter(baseUrl) {
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });
  return {
    /**
     * Returns {coordinates, distanceM, durationS, steps}, or null if no road joins the positions.
     * `steps` is empty without `options.includesSteps`. With `options.heading`, the route starts in
     * that direction.
     */
    async findRoute(from, to, options = {}) {
      const path = `/route/v1/driving/${formatPosition(from)};${formatPosition(to)}`;
      const url = joinUrl(baseUrl, `${path}?${formatQuery(options)}`);
      // The status is ignored: OSRM reports every error as HTTP 400, NoRoute and NoSegment included.
      const { body } = await sendRequest(url, { dispatcher, timeoutMs: TIMEOUT_MS });
      const data = await body.json();
      if (NO_ROUTE_CODES.includes(data.code)) return null;
      if (data.code !== 'Ok') throw new Error(`OSRM answered with the code ${data.code}`);
      const { geometry, distance, duration, legs } = osrmRouteSchema.parse(data.routes[0]);
      const steps = legs.flatMap((leg) => leg.steps);
      return { coordinates: geometry.coordinates, distanceM: distance, durationS: duration, steps };
    },
  };
}
