import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { SelectedPlace } from '../../domain/places';
import type { Station } from '../../domain/stations';
import type { ChargeKind } from '../../services/api/types';
import { refreshQuery } from '../data/refreshQuery';
import { useNowMs } from '../useNowMs';
import { useBestStations, type BestStations } from './useBestStations';
import { useSearchOrigin, type SearchOrigin } from './useSearchOrigin';

type StationsView = 'list' | 'map';

export interface StationsScreenState {
  origin: SearchOrigin;
  locate(): void;
  selectPlace(place: SelectedPlace): void;
  isPlaceSearchOpen: boolean;
  setIsPlaceSearchOpen(isOpen: boolean): void;
  kind: ChargeKind;
  setKind(kind: ChargeKind): void;
  view: StationsView;
  setView(view: StationsView): void;
  isMapUnavailable: boolean;
  handleMapUnavailable(): void;
  navigationTarget: Station | null;
  setNavigationTarget(station: Station | null): void;
  query: UseQueryResult<BestStations>;
  nowMs: number;
  refresh(): Promise<unknown>;
}

/** Calls `listener` when the tab gains focus, and when the app returns to the foreground on it. */
function useForegroundFocusListener(listener: () => unknown): void {
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });
  useFocusEffect(
    useCallback(() => {
      listenerRef.current();
      const subscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && listenerRef.current(),
      );
      return () => subscription.remove();
    }, []),
  );
}

export function useStationsScreen(): StationsScreenState {
  const { origin, locate, selectPlace, refreshPosition } = useSearchOrigin();
  const [kind, setKind] = useState<ChargeKind>('DC');
  const [view, setView] = useState<StationsView>('list');
  const [isMapUnavailable, setIsMapUnavailable] = useState(false);
  const [isPlaceSearchOpen, setIsPlaceSearchOpen] = useState(false);
  const [navigationTarget, setNavigationTarget] = useState<Station | null>(null);
  const nowMs = useNowMs();
  const query = useBestStations(
    origin.status === 'located' ? origin.coordinate : null,
    kind,
    nowMs,
  );

  // The car has usually moved since the tab was last shown.
  useForegroundFocusListener(refreshPosition);

  return {
    origin,
    locate,
    selectPlace,
    isPlaceSearchOpen,
    setIsPlaceSearchOpen,
    kind,
    setKind,
    view,
    setView(nextView) {
      setView(nextView);
      setIsMapUnavailable(false);
    },
    isMapUnavailable,
    handleMapUnavailable() {
      setView('list');
      setIsMapUnavailable(true);
    },
    navigationTarget,
    setNavigationTarget,
    query,
    nowMs,
    refresh: () => Promise.all([refreshPosition(), refreshQuery(query)]),
  };
}
