// Replaces the libraries that draw natively. A string renders as a host element of that name.
// Their real sources would also double the time that Babel takes.
import { jest } from '@jest/globals';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@rnmapbox/maps', () => jest.requireActual('./mapboxViews.js').MAPBOX_VIEWS);
jest.mock('@shopify/flash-list', () => ({ FlashList: 'FlashList' }));
jest.mock('react-native-chart-kit/v2', () => ({ BarChart: 'BarChart' }));
jest.mock('react-native-drawer-layout', () => ({ Drawer: 'Drawer' }));
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: 'GestureHandlerRootView',
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('react-native-svg', () => new Proxy({}, { get: (_, exportName) => `Svg.${exportName}` }));
