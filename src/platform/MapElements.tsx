import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapMarker } from './map';

const MARKER_HIT_SLOP = 8;

/** The accessible element of a marker, shared by all map implementations. */
export function MapMarkerElement({ marker }: { marker: MapMarker }): ReactElement {
  const { accessibilityLabel, content, onPress } = marker;
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      hitSlop={MARKER_HIT_SLOP}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {content}
    </Pressable>
  );
}

/** Rendered beneath the map, so that markers and the attribution stay reachable by touch. */
export function MapSummaryElement({ summary }: { summary: string }): ReactElement {
  return <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8 } });
