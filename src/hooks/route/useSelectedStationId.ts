import { useState } from 'react';

import { findPlanStation, type RoutePlan } from '../../domain/routePlan';

/** The station whose sheet is open. The selection is cleared when `plan` no longer contains it. */
export function useSelectedStationId(
  plan: RoutePlan | undefined,
): [string | null, (stationId: string | null) => void] {
  const [stationId, setStationId] = useState<string | null>(null);
  if (stationId !== null && !(plan && findPlanStation(plan, stationId))) {
    setStationId(null);
  }
  return [stationId, setStationId];
}
