import Mapbox, {
  Camera,
  type CameraStop,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
} from '@rnmapbox/maps';
import { type ComponentType, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  calculateBounds,
  calculateFitPadding,
  convertLinesToGeoJson,
  MAP_CAMERA_DURATION_MS,
  MAP_LINE_CASING_WIDTH,
  MAP_LINE_WIDTH,
  type MapCamera,
  type MapProps,
} from '../map';
import { MapMarkerElement, MapSummaryElement } from '../MapElements';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const MARKER_ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const ROUNDED_LINE = { lineCap: 'round', lineJoin: 'round' } as const;
const ORNAMENT_MARGIN = 8;

function useCameraStop(camera: MapCamera): CameraStop {
  const { north, east, south, west } = calculateBounds(camera.coordinates);
  const { top, right, bottom, left } = calculateFitPadding(camera.insets);
  // A new stop would undo the user's panning, so its identity follows only the values.
  return useMemo(
    () => ({
      bounds: { ne: [east, north], sw: [west, south] },
      padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
    }),
    [north, east, south, west, top, right, bottom, left],
  );
}

function MapboxMap({
  colorScheme,
  lines,
  markers,
  camera,
  isInteractive,
  accessibilitySummary,
  onUnavailable,
}: MapProps): ReactElement {
  const hasLoaded = useRef(false);
  const cameraStop = useCameraStop(camera);
  const lineShape = useMemo(() => convertLinesToGeoJson(lines), [lines]);
  const ornamentBottom = camera.insets.bottom + ORNAMENT_MARGIN;

  return (
    <View style={styles.fill}>
      <MapSummaryElement summary={accessibilitySummary} />
      <MapView
        style={styles.fill}
        styleURL={STYLE_URLS[colorScheme]}
        // Android cannot clip a SurfaceView to rounded corners or fade it in a screen transition.
        surfaceView={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        localizeLabels
        logoEnabled
        logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
        attributionEnabled
        attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
        onDidFinishLoadingMap={() => {
          hasLoaded.current = true;
        }}
        onMapLoadingError={() => {
          // After the first load, an error concerns single tiles and the map remains usable.
          if (!hasLoaded.current) {
            onUnavailable();
          }
        }}
      >
        <Camera
          {...cameraStop}
          defaultSettings={cameraStop}
          animationMode={camera.isAnimated ? 'easeTo' : 'none'}
          animationDuration={camera.isAnimated ? MAP_CAMERA_DURATION_MS : 0}
        />
        <ShapeSource id="lines" shape={lineShape}>
          <LineLayer
            id="line-casing"
            style={{
              ...ROUNDED_LINE,
              lineColor: ['get', 'casingColor'],
              lineWidth: MAP_LINE_CASING_WIDTH,
            }}
          />
          <LineLayer
            id="line"
            style={{ ...ROUNDED_LINE, lineColor: ['get', 'color'], lineWidth: MAP_LINE_WIDTH }}
          />
        </ShapeSource>
        {markers.map((marker) => (
          <MarkerView
            key={marker.id}
            coordinate={[marker.coordinate.lng, marker.coordinate.lat]}
            anchor={MARKER_ANCHORS[marker.anchor]}
            isSelected={marker.isSelected}
            allowOverlap
          >
            <MapMarkerElement marker={marker} />
          </MarkerView>
        ))}
      </MapView>
    </View>
  );
}

function UnconfiguredMap({ onUnavailable }: MapProps): null {
  useEffect(() => {
    onUnavailable();
  }, [onUnavailable]);
  return null;
}

/** Configures Mapbox and returns the map. Without `accessToken`, the map reports unavailable. */
export function createMapboxMap(accessToken: string | undefined): ComponentType<MapProps> {
  if (!accessToken) {
    return UnconfiguredMap;
  }
  // On Android, setTelemetryEnabled creates a map view, so the token must be set first.
  void Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
  return MapboxMap;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
