import { useState } from 'react';

import type { PlanMode, TripInputs } from '../../domain/tripInputs';
import type { LocationFailure } from '../../platform/location';
import type { VehicleModel } from '../../services/api/types';
import type { TripEndpoints } from './useTripEndpoints';
import type { MissingPlans, ShownPlans } from './useTripPlans';

/** Why a submission has no plans. */
export type PendingStatus = MissingPlans | { status: 'locationFailure'; failure: LocationFailure };

/** The inputs that the map, the top bar and the timeline describe. */
export interface TripDescription {
  inputs: TripInputs;
  model: VehicleModel | undefined;
  endpoints: TripEndpoints;
}

export interface PlanView extends ShownPlans, TripDescription {
  /** Set while these plans are shown in place of those of a later submission. */
  replan: PendingStatus | null;
}

export type RouteView = { status: 'editing' } | PendingStatus | PlanView;

interface SubmissionState {
  /** Shared by a submission of the form and all of its replans. */
  tripId: number;
  result: ShownPlans | PendingStatus;
  description: TripDescription;
  /** The mode that the driver tapped after this submission, if any. */
  pinnedMode: PlanMode | null;
}

/**
 * The view of `submission`, or the form if it is null. The last plans are retained, so that a
 * driver on the road keeps them while a replan is pending and after it fails. `isTripCleared`
 * discards them.
 */
export function useRouteView(
  submission: SubmissionState | null,
  isTripCleared: boolean,
): RouteView {
  const [retained, setRetained] = useState<{ tripId: number; view: PlanView } | null>(null);

  function selectView({ tripId, result, description, pinnedMode }: SubmissionState): RouteView {
    if (result.status === 'ready') {
      return { ...result, ...description, replan: null };
    }
    // The other failures of a new trip have their own states, which lead to other inputs.
    const isServerFailure = result.status === 'offline' || result.status === 'error';
    return retained && (retained.tripId === tripId || isServerFailure)
      ? { ...retained.view, mode: pinnedMode ?? retained.view.mode, replan: result }
      : result;
  }

  const view: RouteView = submission ? selectView(submission) : { status: 'editing' };
  if (submission && view.status === 'ready') {
    const isRetained = view.plans === retained?.view.plans && view.mode === retained.view.mode;
    if (!isRetained) {
      // A mode change on the previous trip's plans must not assign them to the current trip.
      const { tripId } = view.replan && retained ? retained : submission;
      setRetained({ tripId, view });
    }
  } else if (retained && isTripCleared) {
    setRetained(null);
  }
  return view;
}
