import 'maplibre-gl/dist/maplibre-gl.css';

import { type GeoJSONSource, Map as MapLibre, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import {
  convertLinesToGeoJson,
  MAP_CAMERA_DURATION_MS,
  type MapCamera,
  type MapLine,
  type MapMarker,
  type MapProps,
} from '../../src/platform/map';
import { MapMarkerElement, MapSummaryElement } from '../../src/platform/MapElements';
import { createMapStyle, LEADER_SOURCE_ID, LINE_SOURCE_ID } from './mapStyle';

/** Set this localStorage key to `true` to simulate a tile failure. */
const UNAVAILABLE_STORAGE_KEY = 'standIn.mapUnavailable';
const MIN_ZOOM = 1;

/** Returns null if the failure is simulated or the browser has no WebGL. */
function createMap(container: HTMLElement, isInteractive: boolean): MapLibre | null {
  if (localStorage.getItem(UNAVAILABLE_STORAGE_KEY) === 'true') {
    return null;
  }
  try {
    const map = new MapLibre({
      container,
      interactive: isInteractive,
      minZoom: MIN_ZOOM,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    // Browser tests wait for data-map-state="idle" before they take a screenshot.
    map.on('render', () => (container.dataset.mapState = 'rendering'));
    map.on('dataloading', () => (container.dataset.mapState = 'loading'));
    map.on('idle', () => (container.dataset.mapState = 'idle'));
    return map;
  } catch {
    return null;
  }
}

function MarkerPortal({ map, marker }: { map: MapLibre; marker: MapMarker }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const { anchor, isSelected } = marker;
  const { lat, lng } = marker.coordinate;

  useEffect(() => {
    const mapMarker = new Marker({ element, anchor }).setLngLat([lng, lat]).addTo(map);
    // MapLibre labels the wrapper as a button, but the content is the accessible element.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => {
      mapMarker.remove();
    };
  }, [map, element, anchor, lat, lng]);

  useEffect(() => {
    element.style.setProperty('z-index', isSelected ? '1' : '0');
  }, [element, isSelected]);

  return createPortal(<MapMarkerElement marker={marker} />, element);
}

function useCamera(map: MapLibre | null, { center, zoom, isAnimated }: MapCamera): void {
  const { lat, lng } = center;
  const hasLoaded = useRef(false);

  useEffect(() => map?.on('load', () => (hasLoaded.current = true)).unsubscribe, [map]);

  useEffect(() => {
    const duration = isAnimated && hasLoaded.current ? MAP_CAMERA_DURATION_MS : 0;
    map?.easeTo({ center: [lng, lat], zoom, duration });
  }, [map, lat, lng, zoom, isAnimated]);
}

function useLineSource(map: MapLibre | null, sourceId: string, lines: readonly MapLine[]): void {
  useEffect(() => {
    const drawLines = (): void => {
      map?.getSource<GeoJSONSource>(sourceId)?.setData(convertLinesToGeoJson(lines));
    };
    drawLines();
    return map?.on('style.load', drawLines).unsubscribe;
  }, [map, sourceId, lines]);
}

/** The browser preview's stand-in for the Mapbox map. */
export function MapLibreMap(props: MapProps): ReactElement {
  const { colorScheme, markers, isInteractive, accessibilitySummary, onZoomChange } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const reportUnavailable = useEffectEvent(props.onUnavailable);

  useEffect(() => {
    const createdMap = containerRef.current && createMap(containerRef.current, isInteractive);
    if (!createdMap) {
      reportUnavailable();
      return undefined;
    }
    setMap(createdMap);
    return () => createdMap.remove();
  }, [isInteractive]);

  useEffect(() => {
    map?.setStyle(createMapStyle(colorScheme), { diff: false });
  }, [map, colorScheme]);

  useEffect(
    () => map?.on('zoom', () => onZoomChange(map.getZoom())).unsubscribe,
    [map, onZoomChange],
  );

  useLineSource(map, LINE_SOURCE_ID, props.lines);
  useLineSource(map, LEADER_SOURCE_ID, props.leaderLines);
  useCamera(map, props.camera);

  return (
    <View style={styles.fill}>
      <MapSummaryElement summary={accessibilitySummary} />
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {map && markers.map((marker) => <MarkerPortal key={marker.id} map={map} marker={marker} />)}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
