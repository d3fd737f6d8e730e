import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { getGuidedRoute, getRoute } from '@flagfall/server/features/trips/routing.js';
import { createOsrmRouter } from '@flagfall/server/infrastructure/gateways/osrmRouter.js';
import { startHttpServer } from './support/httpServers.js';

// The responses here have the shapes and statuses that OSRM 6.0.0 gives, with invented values.

const FROM = { lat: -34.9035, lng: -56.188 };
const TO = { lat: -34.9, lng: -56.15 };
const COORDINATES = [
  [-56.188, -34.9035],
  [-56.17, -34.91],
  [-56.15, -34.9],
];
const OSRM_ROUTE = {
  distance: 4321.5,
  duration: 540.2,
  geometry: { type: 'LineString', coordinates: COORDINATES },
  legs: [{ steps: [], summary: '', weight: 540.2, duration: 540.2, distance: 4321.5 }],
  weight: 540.2,
  weight_name: 'routability',
};

function createOsrmStep(coordinateIndex, maneuver, properties) {
  const location = COORDINATES[coordinateIndex];
  return {
    intersections: [{ out: 0, entry: [true], bearings: [110], location }],
    driving_side: 'right',
    geometry: { type: 'LineString', coordinates: [location, location] },
    maneuver: { bearing_after: 110, bearing_before: 0, location, ...maneuver },
    mode: 'driving',
    weight: 270.1,
    duration: 270.1,
    ...properties,
  };
}

const OSRM_STEPS = [
  createOsrmStep(0, { type: 'depart' }, { name: 'Colonia', distance: 1796 }),
  createOsrmStep(
    1,
    { type: 'rotary', modifier: 'right', exit: 3 },
    { name: '', ref: 'IB', distance: 2138 },
  ),
  // An end of the route can lie up to a metre from its maneuver.
  createOsrmStep(2, { type: 'arrive', location: [-56.150005, -34.9] }, { name: '', distance: 0 }),
];

// A busy machine can exceed the router's short timeout, which outsideServices.test.js covers.
mock.method(AbortSignal, 'timeout', () => new AbortController().signal);

let handleRequest;
const osrm = await startHttpServer((request, response) => handleRequest(request, response));
after(osrm.stop);

async function routeWithAnswer(status, body, from = FROM, findRoute = getRoute) {
  const result = { warningCount: 0 };
  handleRequest = (request, response) => {
    result.requestUrl = request.url;
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
  const logger = { warn: () => (result.warningCount += 1) };
  result.route = await findRoute(
    { router: createOsrmRouter(`${osrm.url}/osrm/`), logger },
    from,
    TO,
  );
  return result;
}

test('the request has longitudes first, in plain decimals, under the URL’s path', async () => {
  const { requestUrl } = await routeWithAnswer(400, { code: 'NoRoute' }, { lat: 51.5, lng: 1e-7 });

  assert.equal(
    requestUrl,
    '/osrm/route/v1/driving/0.000000,51.500000;-56.150000,-34.900000' +
      '?overview=full&geometries=geojson&radiuses=1000;1000',
  );
});

test('a route has the router’s geometry, distance and duration', async () => {
  const { route } = await routeWithAnswer(200, { code: 'Ok', routes: [OSRM_ROUTE] });

  assert.deepEqual(route, {
    coordinates: COORDINATES,
    distanceKm: 4.32,
    durationMin: 9,
    isApproximate: false,
  });
});

test('a guided route asks for steps, and for a start in the car’s heading', async () => {
  const from = { ...FROM, heading: 92.4 };

  const { requestUrl } = await routeWithAnswer(400, { code: 'NoRoute' }, from, getGuidedRoute);

  assert.match(requestUrl, /&steps=true&bearings=92,60;$/);
});

test('a guided route places each step on its coordinate, named by its road or number', async () => {
  const body = { code: 'Ok', routes: [{ ...OSRM_ROUTE, legs: [{ steps: OSRM_STEPS }] }] };

  const { route } = await routeWithAnswer(200, body, FROM, getGuidedRoute);

  const defaults = { modifier: null, exit: null, drivingSide: 'right' };
  assert.deepEqual(route.steps, [
    { ...defaults, coordinateIndex: 0, type: 'depart', name: 'Colonia' },
    { ...defaults, coordinateIndex: 1, type: 'rotary', name: 'IB', modifier: 'right', exit: 3 },
    { ...defaults, coordinateIndex: 2, type: 'arrive', name: '' },
  ]);
});

test('a guided route that is a straight line has no steps', async () => {
  const { route } = await routeWithAnswer(400, { code: 'NoRoute' }, FROM, getGuidedRoute);

  assert.deepEqual(route.steps, []);
});

for (const code of ['NoRoute', 'NoSegment']) {
  test(`${code} gives a straight line and no warning`, async () => {
    const { route, warningCount } = await routeWithAnswer(400, { code });

    assert.equal(route.isApproximate, true);
    assert.equal(warningCount, 0);
  });
}

const FAULTY_ANSWERS = [
  ['InvalidUrl', 400, { code: 'InvalidUrl' }],
  ['a proxy’s error page', 502, 'Bad Gateway'],
  ['a route without a distance', 200, { code: 'Ok', routes: [{ ...OSRM_ROUTE, distance: null }] }],
  ['a polyline geometry', 200, { code: 'Ok', routes: [{ ...OSRM_ROUTE, geometry: 'ofp_Ik_vpA' }] }],
];

for (const [description, status, body] of FAULTY_ANSWERS) {
  test(`${description} gives a straight line and a warning`, async () => {
    const { route, warningCount } = await routeWithAnswer(status, body);

    assert.equal(route.isApproximate, true);
    assert.equal(warningCount, 1);
  });
}
