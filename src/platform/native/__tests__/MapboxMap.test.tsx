import '@rnmapbox/maps/setup-jest';

import { MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { NativeModules, Text, View } from 'react-native';

import type { MapMarker, MapProps } from '../../map';
import { createMapboxMap } from '../MapboxMap';

// The library's mock omits this event type, which its native modules define.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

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
    camera: { coordinates: [ISTANBUL, BODRUM], insets: NO_INSETS, isAnimated: true },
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

it('draws a line in longitude, latitude order with its colour', async () => {
  await renderMap({
    lines: [{ id: 'leg', coordinates: [ISTANBUL, BODRUM], color: 'red', casingColor: 'white' }],
  });

  expect(screen.UNSAFE_getByType(ShapeSource).props.shape.features).toMatchObject([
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

it('fits the camera to the coordinates', async () => {
  await renderMap();

  expect(getCameraProps().bounds).toEqual({ ne: [29, 41], sw: [27.4, 37] });
});

it('fits a single coordinate to an area around it', async () => {
  await renderMap({ camera: { coordinates: [ISTANBUL], insets: NO_INSETS, isAnimated: true } });

  const { ne, sw } = getCameraProps().bounds;
  expect(ne[1] - sw[1]).toBeCloseTo(0.01);
});

it('keeps the fitted area and the attribution above the bottom inset', async () => {
  const insets = { ...NO_INSETS, bottom: 300 };
  await renderMap({ camera: { coordinates: [ISTANBUL], insets, isAnimated: true } });

  expect(getCameraProps().padding.paddingBottom).toBeGreaterThan(300);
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
