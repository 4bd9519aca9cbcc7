import { useEffect, useState } from 'react';

import type { RouteStop } from '../../domain/routePlan';
import { readData } from '../../services/api/client';
import type { StationDetail } from '../../services/api/types';
import { useApi } from '../data/useApi';
import { useLiveEvents } from '../data/useLiveEvents';
import type { RouteView } from './useRouteView';

/** Returns `faultyIds` itself if `status` does not change it, so that no render follows. */
function applyStatus(
  faultyIds: string[],
  stationId: string,
  status: StationDetail['status'],
): string[] {
  const isFaulty = status === 'faulty';
  if (faultyIds.includes(stationId) === isFaulty) {
    return faultyIds;
  }
  return isFaulty ? [...faultyIds, stationId] : faultyIds.filter((id) => id !== stationId);
}

/**
 * The first stop in `view` that has been reported faulty since its plans arrived. Reports are also
 * collected while `view` has no plans, because a failed request shows the previous plans again.
 */
export function useFaultyStop(view: RouteView): RouteStop | undefined {
  const api = useApi();
  const [submissionId, setSubmissionId] = useState<number | null>(null);
  const [faultyIds, setFaultyIds] = useState<string[]>([]);
  const [resyncCount, setResyncCount] = useState(0);
  const stops = view.status === 'ready' ? view.plans[view.mode].stops : undefined;

  // The server has already applied the earlier reports to newer plans.
  if (view.status === 'ready' && view.submissionId !== submissionId) {
    setSubmissionId(view.submissionId);
    setFaultyIds([]);
    setResyncCount(0);
  }

  useLiveEvents((event) => {
    if (event.type === 'stationStatus') {
      setFaultyIds((ids) => applyStatus(ids, event.stationId, event.status));
    } else if (event.type === 'resync') {
      setResyncCount((count) => count + 1);
    }
  });

  // No event arrives while the driver is in a navigation app, so the statuses are read afterwards.
  useEffect(() => {
    if (resyncCount === 0 || !stops) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    async function readStatus({ stationId: id }: RouteStop): Promise<void> {
      const { status } = await readData(
        api.GET('/stations/{id}', { params: { path: { id } }, signal }),
      );
      setFaultyIds((ids) => applyStatus(ids, id, status));
    }
    // A failed read keeps the known status until the next resync.
    void Promise.allSettled(stops.map(readStatus));
    return () => controller.abort();
  }, [api, resyncCount, stops]);

  return stops?.find(({ stationId }) => faultyIds.includes(stationId));
}
