import { useCallback, useEffect, useRef, useState } from 'react';

import type { SelectedPlace } from '../../domain/places';
import type { Coordinate, LocationFailure } from '../../platform/location';
import { usePlatform } from '../../platform/PlatformContext';

/** About 100 m, the accuracy of a position fix in a city. */
const POSITION_TOLERANCE_DEGREES = 0.001;

/** `placeName` is null for the phone's own position. */
export type SearchOrigin =
  | { status: 'checkingPermission' | 'needsPermission' | 'locating' | LocationFailure }
  | { status: 'located'; coordinate: Coordinate; placeName: string | null };

interface SearchOriginState {
  origin: SearchOrigin;
  /** Prompts for permission if needed. */
  locate(): void;
  /** Reads the phone's position again, and keeps the current origin if that fails. */
  refreshPosition(): Promise<void>;
  selectPlace(place: SelectedPlace): void;
}

function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return Math.hypot(first.lat - second.lat, first.lng - second.lng) < POSITION_TOLERANCE_DEGREES;
}

/** The point that stations are ranked from. It never prompts for permission by itself. */
export function useSearchOrigin(): SearchOriginState {
  const { location } = usePlatform();
  const [origin, setOrigin] = useState<SearchOrigin>({ status: 'checkingPermission' });
  // A slow position fix must not replace a place that the driver typed in the meantime.
  const latestRequestId = useRef(0);

  const readPosition = useCallback(
    async (shouldReportFailure: boolean) => {
      const requestId = ++latestRequestId.current;
      const result = await location.getCurrentLocation();
      if (requestId !== latestRequestId.current) {
        return;
      }
      if (result.status === 'located') {
        // Each fix differs slightly, and a new coordinate would reload the list and the map.
        setOrigin((current) =>
          current.status === 'located' && isSamePosition(current.coordinate, result.coordinate)
            ? current
            : { ...result, placeName: null },
        );
      } else if (shouldReportFailure) {
        setOrigin(result);
      }
    },
    [location],
  );

  const locate = useCallback(() => {
    setOrigin({ status: 'locating' });
    void readPosition(true);
  }, [readPosition]);

  useEffect(() => {
    void location.getPermission().then((permission) => {
      if (permission === 'granted') {
        locate();
      } else {
        setOrigin({ status: permission === 'undetermined' ? 'needsPermission' : permission });
      }
    });
  }, [location, locate]);

  return {
    origin,
    locate,
    async refreshPosition() {
      const hasTypedPlace = origin.status === 'located' && origin.placeName !== null;
      const isStarting = origin.status === 'checkingPermission' || origin.status === 'locating';
      // The driver may have granted or revoked the permission in the phone's settings.
      const requestId = latestRequestId.current;
      const isGranted =
        !hasTypedPlace && !isStarting && (await location.getPermission()) === 'granted';
      if (isGranted && requestId === latestRequestId.current) {
        await readPosition(false);
      }
    },
    selectPlace({ name, lat, lng }) {
      latestRequestId.current += 1;
      setOrigin({ status: 'located', coordinate: { lat, lng }, placeName: name });
    },
  };
}
