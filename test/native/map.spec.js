import { buildStraightRoute } from '@flagfall/rules/routes.js';
import { describe, expect, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path, Polyline } from 'react-native-svg';
import { CarMarker } from '../../app/components/map/markers.js';
import { PlainMap } from '../../app/components/map/PlainMap.js';
import { RideMap } from '../../app/components/map/RideMap.js';
import { RuntimeContext } from '../../app/context/RuntimeContext.js';
import { createMapView } from '../../app/device/MapboxMap.js';
import { DROP_OFF, PICKUP, START } from './support/snapshots.js';
import { layOutPlainMap, MAP_SIZE } from './support/views.js';

const MARKER_LABELS = ['Pickup point', 'Drop-off point', 'Your position'];

async function renderRideMap(accessToken) {
  const route = buildStraightRoute(PICKUP, DROP_OFF);
  render(
    <RuntimeContext value={{ platform: { MapView: createMapView(accessToken) } }}>
      <RideMap position={START} pickup={PICKUP} dropOff={DROP_OFF} route={route} />
    </RuntimeContext>,
  );
  layOutPlainMap();
  await screen.findByLabelText('Your position');
}

function listMarkerLabels() {
  return screen.getAllByRole('img').map((marker) => marker.props['aria-label']);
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
    const { points } = screen.UNSAFE_getByType(Polyline).props;
    const [startX, , endX] = points.split(/[ ,]/).map(Number);
    expect(startX).toBeGreaterThan(0);
    expect(endX).toBeGreaterThan(startX);
    expect(endX).toBeLessThan(MAP_SIZE.width);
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

test('the camera gets neither bounds nor padding once the driver has moved the map', async () => {
  await renderRideMap('pk.test');
  const getCameraProps = () => screen.UNSAFE_getByType('MapboxCamera').props;
  expect(getCameraProps()).toMatchObject({ bounds: {}, padding: {} });
  const cameraState = { gestures: { isGestureActive: true } };
  fireEvent(screen.UNSAFE_getByType('MapboxMapView'), 'cameraChanged', cameraState);
  expect([getCameraProps().bounds, getCameraProps().padding]).toEqual([undefined, undefined]);
});

test('the car keeps its direction when a fix has no heading', () => {
  render(<CarMarker heading={90} />);
  screen.rerender(<CarMarker heading={null} />);
  expect(screen.UNSAFE_getByType(Path).props.transform).toBe('rotate(90)');
});
