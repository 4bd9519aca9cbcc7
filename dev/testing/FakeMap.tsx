import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import type { MapProps } from '../../src/platform/map';
import { MapMarkerElement, MapSummaryElement } from '../../src/platform/MapElements';

/** Renders the summary, the markers, and a view with testID `map-line` and the colour of each line. */
export function FakeMap({ lines, markers, accessibilitySummary }: MapProps): ReactElement {
  return (
    <View testID="map">
      <MapSummaryElement summary={accessibilitySummary} />
      {lines.map((line) => (
        <View key={line.id} testID="map-line" style={{ backgroundColor: line.color }} />
      ))}
      {markers.map((marker) => (
        <MapMarkerElement key={marker.id} marker={marker} />
      ))}
    </View>
  );
}

/** A map whose tiles fail to load. */
export function FailingMap({ onUnavailable }: MapProps): null {
  useEffect(() => {
    onUnavailable();
  }, [onUnavailable]);
  return null;
}
