import { jest } from '@jest/globals';

export const MAPBOX_VIEWS = {
  Camera: 'MapboxCamera',
  LineLayer: 'MapboxLineLayer',
  MapView: 'MapboxMapView',
  MarkerView: 'MapboxMarkerView',
  ShapeSource: 'MapboxShapeSource',
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
};
