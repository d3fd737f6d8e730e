import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { getRoute } from '@flagfall/server/features/trips/routing.js';
import { createOsrmRouter } from '@flagfall/server/infrastructure/gateways/osrmRouter.js';
import { startHttpServer } from './support/httpServers.js';

// The requests and answers here follow docs/http.md of Project-OSRM/osrm-backend.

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
  legs: [],
};

// A busy machine can exceed the router's short timeout, which outsideServices.test.js covers.
mock.method(AbortSignal, 'timeout', () => new AbortController().signal);

let handleRequest;
const osrm = await startHttpServer((request, response) => handleRequest(request, response));
after(osrm.stop);

async function routeWithAnswer(status, body, from = FROM) {
  const result = { warningCount: 0 };
  handleRequest = (request, response) => {
    result.requestUrl = request.url;
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
  const logger = { warn: () => (result.warningCount += 1) };
  result.route = await getRoute(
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
