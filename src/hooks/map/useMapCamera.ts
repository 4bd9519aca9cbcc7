import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { calculateBounds, type CameraFit, fitCamera, limitInsets } from '../../domain/mapCamera';
import type { Size } from '../../domain/mapProjection';
import type { Coordinate } from '../../platform/location';
import type { MapInsets } from '../../platform/map';

const ZOOM_DEBOUNCE_MS = 120;

interface MapCameraState {
  fit: CameraFit;
  /** `requestedInsets`, limited to the size of the map. */
  insets: MapInsets;
  /** `fit.zoom`, until the user zooms. */
  currentZoom: number;
  handleLayout(event: LayoutChangeEvent): void;
  handleZoomChange(zoom: number): void;
}

/** Fits `coordinates` to the measured map view, and follows the user's zoom. */
export function useMapCamera(
  coordinates: readonly Coordinate[],
  requestedInsets: MapInsets,
): MapCameraState {
  const [mapSize, setMapSize] = useState<Size>(useWindowDimensions());
  const [zoomReport, setZoomReport] = useState<{ zoom: number; fittedZoom: number }>();
  const insets = limitInsets(requestedInsets, mapSize);
  const fit = fitCamera(calculateBounds(coordinates), mapSize, insets);
  const handleZoomChange = useDebouncedCallback(
    (zoom: number) => setZoomReport({ zoom, fittedZoom: fit.zoom }),
    ZOOM_DEBOUNCE_MS,
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a size of 0.
    if (layout.width > 0 && layout.height > 0) {
      setMapSize(layout);
    }
  }

  // A report from before the latest fit is obsolete, because the map is moving to fit.zoom.
  const currentZoom = zoomReport?.fittedZoom === fit.zoom ? zoomReport.zoom : fit.zoom;
  return { fit, insets, currentZoom, handleLayout, handleZoomChange };
}
