import { buildStraightRoute } from '@flagfall/rules/routes.js';
import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path, Polyline } from 'react-native-svg';
import { PlainMap } from '../../app/components/map/PlainMap.js';
import { RideMap } from '../../app/components/map/RideMap.js';
import { RuntimeContext } from '../../app/context/RuntimeContext.js';
import { createMapView } from '../../app/device/MapboxMap.js';
import { DROP_OFF, PICKUP, START } from './support/snapshots.js';
import { layOutPlainMap, MAP_SIZE } from './support/views.js';

// The camera is the library's own component, over the library's own mock of its native modules.
jest.mock('@rnmapbox/maps', () => {
  jest.requireActual('@rnmapbox/maps/setup-jest');
  const { Camera } = jest.requireActual('@rnmapbox/maps');
  return { ...jest.requireActual('./support/mapboxViews.js').MAPBOX_VIEWS, Camera };
});

const MARKER_LABELS = ['Pickup point', 'Drop-off point', 'Your position'];
const EASTWARD_ROUTE = buildStraightRoute(PICKUP, { ...DROP_OFF, lat: PICKUP.lat });
const TRACKING_PROPS = { tracksCar: true, position: { ...PICKUP, heading: 90 }, insetBottom: 200 };

async function renderRideMap(accessToken, props) {
  const runtime = { platform: { MapView: createMapView(accessToken) } };
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  const stops = { pickup: PICKUP, dropOff: DROP_OFF };
  render(<RideMap position={START} route={EASTWARD_ROUTE} {...stops} {...props} />, { wrapper });
  layOutPlainMap();
  await screen.findByLabelText('Your position');
}

function listMarkerLabels() {
  return screen.getAllByRole('img').map((marker) => marker.props['aria-label']);
}

function getPlainRoutePoints() {
  const [{ props }] = screen.UNSAFE_getAllByType(Polyline);
  return props.points.split(/[ ,]/).map(Number);
}

/** Returns what the library's own Camera component passes to its native view. */
function getNativeCameraStop() {
  return screen.getByTestId('Camera').props.stop;
}

describe.each([
  ['with no token', undefined],
  ['with no tiles', 'pk.test'],
])('%s the plain map', (_, accessToken) => {
  test('shows the car and the stops', async () => {
    await renderRideMap(accessToken);
    expect(listMarkerLabels()).toEqual(MARKER_LABELS);
  });

  test('draws an eastward route from left to right, inside the view', async () => {
    await renderRideMap(accessToken);
    const [startX, , endX] = getPlainRoutePoints();
    expect(startX).toBeGreaterThan(0);
    expect(endX).toBeGreaterThan(startX);
    expect(endX).toBeLessThan(MAP_SIZE.width);
  });

  test('draws the road ahead of a tracked car upwards', async () => {
    await renderRideMap(accessToken, TRACKING_PROPS);
    const [startX, startY, endX, endY] = getPlainRoutePoints();
    expect(endX).toBeCloseTo(startX);
    expect(endY).toBeLessThan(startY);
  });
});

test('Mapbox is not mounted without a token', async () => {
  await renderRideMap(undefined);
  expect(screen.UNSAFE_queryByType('MapboxMapView')).toBeNull();
});

test('Mapbox takes over the markers once its style has loaded', async () => {
  await renderRideMap('pk.test');
  fireEvent(screen.UNSAFE_getByType('MapboxMapView'), 'didFinishLoadingStyle');
  expect(screen.UNSAFE_queryByType(PlainMap)).toBeNull();
  expect(listMarkerLabels()).toEqual(MARKER_LABELS);
});

test('Mapbox’s camera glides after a tracked car, close in and heading up', async () => {
  await renderRideMap('pk.test', TRACKING_PROPS);
  fireEvent(screen.UNSAFE_getByType('MapboxMapView'), 'didFinishLoadingStyle');
  const stop = getNativeCameraStop();
  expect(JSON.parse(stop.centerCoordinate).geometry.coordinates).toEqual([PICKUP.lng, PICKUP.lat]);
  expect(stop).toMatchObject({ heading: 90, duration: 1000, mode: 'Linear', paddingTop: 276 });
  expect(stop.zoom).toBeGreaterThan(16);
});

test('Mapbox’s overview is north up, and fits the route between the margins', async () => {
  await renderRideMap('pk.test', { position: PICKUP });
  const { heading, zoom } = getNativeCameraStop();
  const worldWidth = 512 * 2 ** zoom;
  expect(heading).toBe(0);
  expect((worldWidth * (DROP_OFF.lng - PICKUP.lng)) / 360).toBeCloseTo(MAP_SIZE.width - 72, 0);
});

test('the camera is left alone once the driver has moved the map', async () => {
  await renderRideMap('pk.test');
  const cameraState = { gestures: { isGestureActive: true } };
  fireEvent(screen.UNSAFE_getByType('MapboxMapView'), 'cameraChanged', cameraState);
  await screen.findByLabelText('Recentre the map');
  expect(getNativeCameraStop()).toBeNull();
});

test('the car keeps its direction when a fix has no heading', async () => {
  await renderRideMap(undefined, { position: { ...START, heading: 90 } });
  screen.rerender(<RideMap position={{ ...START, heading: null }} />);
  expect(screen.UNSAFE_getByType(Path).props.transform).toBe('rotate(90)');
});
