import '@rnmapbox/maps/setup-jest';

import { MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { NativeModules, Text, View } from 'react-native';

import type { MapMarker, MapProps } from '../../map';
import { createMapboxMap } from '../MapboxMap';

// The library's mock omits these event types, which its native modules define.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const ISTANBUL = { lat: 41, lng: 29 };
const BODRUM = { lat: 37, lng: 27.4 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const STOP_MARKER: MapMarker = {
  id: 'stop',
  coordinate: { lat: 39.6, lng: 27.9 },
  content: <Text>1</Text>,
  accessibilityLabel: 'Stop 1',
  anchor: 'bottom',
};

async function renderMap(overrides: Partial<MapProps> = {}, accessToken = 'pk.test') {
  const Map = createMapboxMap(accessToken);
  const props: MapProps = {
    colorScheme: 'light',
    lines: [],
    markers: [],
    leaderLines: [],
    camera: { center: ISTANBUL, zoom: 6, isAnimated: true },
    insets: NO_INSETS,
    onZoomChange: jest.fn(),
    isInteractive: true,
    accessibilitySummary: 'Route map',
    onUnavailable: jest.fn(),
    ...overrides,
  };
  await renderAsync(<Map {...props} />);
  // MapView mounts its native view and children only after the first layout.
  for (const mapView of screen.UNSAFE_queryAllByType(MapView)) {
    fireEvent(mapView.findByType(View), 'layout', {
      nativeEvent: { layout: { width: 390, height: 844 } },
    });
  }
  return props;
}

const getMapViewProps = () => screen.UNSAFE_getByType(MapView).props;
const getCameraProps = () => screen.UNSAFE_getByProps({ animationMode: 'easeTo' }).props;

it.each([
  ['lines', 'lines'],
  ['leaderLines', 'leaders'],
])('draws %s in longitude, latitude order with their colour', async (propName, sourceId) => {
  await renderMap({
    [propName]: [
      { id: 'leg', coordinates: [ISTANBUL, BODRUM], color: 'red', casingColor: 'white' },
    ],
  });

  const source = screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === sourceId);
  expect(source?.props.shape.features).toMatchObject([
    {
      properties: { color: 'red' },
      geometry: {
        coordinates: [
          [29, 41],
          [27.4, 37],
        ],
      },
    },
  ]);
});

it('anchors a marker at its coordinate', async () => {
  await renderMap({ markers: [STOP_MARKER] });

  expect(screen.UNSAFE_getByType(MarkerView).props).toMatchObject({
    coordinate: [27.9, 39.6],
    anchor: { x: 0.5, y: 1 },
  });
});

it('reports a marker tap', async () => {
  const onPress = jest.fn();
  await renderMap({ markers: [{ ...STOP_MARKER, onPress }] });

  await userEvent.press(screen.getByRole('button', { name: 'Stop 1' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('moves the camera to its center and zoom', async () => {
  await renderMap();

  expect(getCameraProps()).toMatchObject({ centerCoordinate: [29, 41], zoomLevel: 6 });
});

it('reports the zoom when the camera moves', async () => {
  const { onZoomChange } = await renderMap();

  getMapViewProps().onCameraChanged({ properties: { zoom: 9 } });

  expect(onZoomChange).toHaveBeenCalledWith(9);
});

it('keeps the attribution above the bottom inset', async () => {
  await renderMap({ insets: { ...NO_INSETS, bottom: 300 } });

  expect(getMapViewProps().attributionPosition.bottom).toBeGreaterThan(300);
});

it('disables gestures when isInteractive is false', async () => {
  await renderMap({ isInteractive: false });

  expect(getMapViewProps()).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

it('turns telemetry off', async () => {
  await renderMap();

  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('reports unavailable when tiles fail to load', async () => {
  const { onUnavailable } = await renderMap();

  act(() => getMapViewProps().onMapLoadingError());

  expect(onUnavailable).toHaveBeenCalled();
});

it('stays available when a tile fails after the map has loaded', async () => {
  const { onUnavailable } = await renderMap();

  act(() => getMapViewProps().onDidFinishLoadingMap());
  act(() => getMapViewProps().onMapLoadingError());

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('reports unavailable without an access token', async () => {
  const { onUnavailable } = await renderMap({}, '');

  expect(onUnavailable).toHaveBeenCalled();
});
