import { fireEvent, screen } from '@testing-library/react-native';
import { PlainMap } from '../../../app/components/map/PlainMap.js';

export const MAP_SIZE = { width: 390, height: 844 };

/** The test renderer has no layout, and the plain map draws nothing until it knows its size. */
export function layOutPlainMap() {
  const [mapView] = screen.UNSAFE_getByType(PlainMap).children;
  fireEvent(mapView, 'layout', { nativeEvent: { layout: MAP_SIZE } });
}

/** Returns the texts that `action` re-renders. A re-render gives a host element new props. */
export async function listRerenderedTexts(action) {
  const listElements = () => screen.UNSAFE_getAllByType('Text');
  const previousProps = new Set(listElements().map((element) => element.props));
  await action();
  return listElements()
    .filter((element) => !previousProps.has(element.props))
    .map((element) => element.children.join(''));
}
