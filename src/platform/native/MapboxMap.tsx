import Mapbox, {
  Camera,
  type CameraStop,
  CircleLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
} from '@rnmapbox/maps';
import { type ComponentType, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  convertLinesToGeoJson,
  MAP_CAMERA_DURATION_MS,
  MAP_LEADER,
  MAP_LINE_CASING_WIDTH,
  MAP_LINE_WIDTH,
  type MapCamera,
  type MapLine,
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

function useCameraStop({ center: { lat, lng }, zoom }: MapCamera): CameraStop {
  // A new stop would undo the user's panning, so its identity follows only the values.
  return useMemo(() => ({ centerCoordinate: [lng, lat], zoomLevel: zoom }), [lat, lng, zoom]);
}

function RouteLayers({ lines }: { lines: readonly MapLine[] }): ReactElement {
  const shape = useMemo(() => convertLinesToGeoJson(lines), [lines]);
  return (
    <ShapeSource id="lines" shape={shape}>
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
  );
}

function LeaderLayers({ lines }: { lines: readonly MapLine[] }): ReactElement {
  return (
    <ShapeSource id="leaders" shape={convertLinesToGeoJson(lines)}>
      <LineLayer id="leader" style={{ lineColor: ['get', 'color'], lineWidth: MAP_LEADER.width }} />
      <CircleLayer
        id="leader-dot"
        style={{
          circleColor: ['get', 'color'],
          circleRadius: MAP_LEADER.dotRadius,
          circleStrokeColor: ['get', 'casingColor'],
          circleStrokeWidth: MAP_LEADER.dotCasingWidth,
        }}
      />
    </ShapeSource>
  );
}

function MapboxMap(props: MapProps): ReactElement {
  const { colorScheme, markers, camera, isInteractive, onZoomChange, onUnavailable } = props;
  const hasLoaded = useRef(false);
  const cameraStop = useCameraStop(camera);
  const ornamentBottom = props.insets.bottom + ORNAMENT_MARGIN;

  return (
    <View style={styles.fill}>
      <MapSummaryElement summary={props.accessibilitySummary} />
      <MapView
        style={styles.fill}
        styleURL={STYLE_URLS[colorScheme]}
        // The camera and the pin layout are calculated in this projection.
        projection="mercator"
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
        onCameraChanged={({ properties }) => onZoomChange(properties.zoom)}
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
        <RouteLayers lines={props.lines} />
        <LeaderLayers lines={props.leaderLines} />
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
