import { useEffect, useState } from 'react';

import type { RouteStop } from '../../domain/routePlan';
import { readData } from '../../services/api/client';
import type { StationDetail } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useLiveEvents } from '../data/useLiveEvents';

/** The first of `stops` that has been reported faulty since this component mounted. */
export function useFaultyStop(stops: RouteStop[]): RouteStop | undefined {
  const api = useApi();
  const [statuses, setStatuses] = useState<Record<string, StationDetail['status']>>({});
  const [resyncCount, setResyncCount] = useState(0);

  useLiveEvents((event) => {
    if (event.type === 'stationStatus') {
      setStatuses((current) => ({ ...current, [event.stationId]: event.status }));
    } else if (event.type === 'resync') {
      setResyncCount((count) => count + 1);
    }
  });

  // No event arrives while the driver is in a navigation app, so the statuses are read afterwards.
  useEffect(() => {
    if (resyncCount === 0) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    async function readStatus({ stationId: id }: RouteStop): Promise<void> {
      const { status } = await readData(
        api.GET('/stations/{id}', { params: { path: { id } }, signal }),
      );
      setStatuses((current) => ({ ...current, [id]: status }));
    }
    // A failed read keeps the known status until the next resync.
    void Promise.allSettled(stops.map(readStatus));
    return () => controller.abort();
  }, [api, resyncCount, stops]);

  return stops.find(({ stationId }) => statuses[stationId] === 'faulty');
}
