import { useRef, useState } from 'react';

import type { ConditionsBasis } from '../../domain/planSelection';
import type { RouteStop } from '../../domain/routePlan';
import { buildRouteQuery } from '../../domain/routeQuery';
import {
  CURRENT_LOCATION,
  type Endpoint,
  type EndpointRole,
  getPresetConditions,
  type PlanMode,
  type TripOptions,
} from '../../domain/tripInputs';
import { useAccountState } from '../data/useAccountState';
import { useSettings } from '../data/useRecords';
import { useFaultyStop } from './useFaultyStop';
import { type RouteView, type TripDescription, useRouteView } from './useRouteView';
import { useTripEndpoints } from './useTripEndpoints';
import { type TripInputsState, useTripInputs } from './useTripInputs';
import { useTripPlans } from './useTripPlans';

/** The picker or sheet that is open above the screen. */
export type RouteOverlay = EndpointRole | 'model' | 'options' | 'replan';

/** One request to plan, with the driver's choices among its plans. */
interface Submission {
  id: number;
  /** The submission that came from the form. */
  tripId: number;
  /** The submission that read the current location, which is when `startPct` was true. */
  locationRequestId: number;
  isModePinned: boolean;
  pinnedBasis: ConditionsBasis | null;
}

export interface RouteScreenState extends TripInputsState {
  view: RouteView;
  /** The inputs of the plans in `view`, or the current inputs if it has none. */
  shownTrip: TripDescription;
  /** The first stop in `view` that was reported faulty after planning. */
  faultyStop: RouteStop | undefined;
  /** Changes with each request to plan. Undefined while the form is shown. */
  submissionId: number | undefined;
  overlay: RouteOverlay | null;
  setOverlay(overlay: RouteOverlay | null): void;
  setEndpoint(role: EndpointRole, endpoint: Endpoint): void;
  swapEndpoints(): void;
  /** Plans the trip, or opens the picker of the first input that is missing. */
  planTrip(): void;
  editTrip(): void;
  selectMode(mode: PlanMode): void;
  selectBasis(basis: ConditionsBasis): void;
  /** Replans if a plan is shown. */
  applyOptions(options: TripOptions): void;
  replanFromHere(startPct: number): void;
}

function findMissingInput({ inputs, model }: TripInputsState): RouteOverlay | null {
  if (!inputs.destination) {
    return 'destination';
  }
  if (!inputs.origin) {
    return 'origin';
  }
  return model ? null : 'model';
}

/** True in the one render in which a signed-in user is replaced by another, or by a guest. */
function useHasUserChanged(): boolean {
  const userId = useAccountState(({ account }) => account?.userId);
  const [previousUserId, setPreviousUserId] = useState(userId);
  if (userId !== previousUserId) {
    setPreviousUserId(userId);
  }
  return previousUserId !== undefined && userId !== previousUserId;
}

export function useRouteScreen(): RouteScreenState {
  const tripInputs = useTripInputs();
  const { inputs, model, updateInputs } = tripInputs;
  const settings = useSettings();
  const submissionCount = useRef(0);
  const [submission, setSubmission] = useState<Submission | null>(null);
  const [overlay, setOverlay] = useState<RouteOverlay | null>(null);

  const endpoints = useTripEndpoints(inputs, submission?.locationRequestId ?? null);
  const { from, to, locationFailure } = endpoints;
  const { startPct, options, preferredMode } = inputs;
  const plans = useTripPlans(
    submission && model && from && to
      ? {
          submissionId: submission.id,
          query: buildRouteQuery({ from, to, modelId: model.id, startPct, options }, settings),
          conditions: getPresetConditions(inputs, inputs.preset),
        }
      : undefined,
    { isModePinned: false, pinnedBasis: null, ...submission, preferredMode },
  );
  const basis = plans.status === 'ready' ? plans.basis : submission?.pinnedBasis;

  const missingInput = findMissingInput(tripInputs);
  // The next driver or trip must not inherit this trip's position or plans.
  const hasUserChanged = useHasUserChanged();
  const isTripCleared = hasUserChanged || (tripInputs.isRestored && missingInput !== null);
  if (submission && isTripCleared) {
    setSubmission(null);
  }

  const currentTrip = { inputs, model, endpoints };
  const view = useRouteView(
    submission && !missingInput && !isTripCleared
      ? {
          tripId: submission.tripId,
          result: locationFailure ? { status: 'locationFailure', failure: locationFailure } : plans,
          description: currentTrip,
          pinnedMode: submission.isModePinned ? preferredMode : null,
        }
      : null,
    isTripCleared,
  );
  const faultyStop = useFaultyStop(view);

  /**
   * A replan keeps the `expected` basis, but reassesses a pinned `requested` one. It keeps the start
   * position unless `isNewStart`, because `startPct` would be too high at a later position.
   */
  function submitTrip({ isNewStart }: { isNewStart: boolean }): void {
    submissionCount.current += 1;
    const id = submissionCount.current;
    setSubmission({
      id,
      tripId: submission?.tripId ?? id,
      locationRequestId: submission && !isNewStart ? submission.locationRequestId : id,
      isModePinned: false,
      pinnedBasis: basis === 'expected' ? 'expected' : null,
    });
  }

  function updateSubmission(changes: Partial<Submission>): void {
    setSubmission((current) => current && { ...current, ...changes });
  }

  return {
    ...tripInputs,
    view,
    shownTrip: view.status === 'ready' ? view : currentTrip,
    faultyStop,
    submissionId: submission?.id,
    overlay,
    setOverlay,
    setEndpoint: (role, endpoint) => updateInputs({ [role]: endpoint }),
    swapEndpoints: () => updateInputs({ origin: inputs.destination, destination: inputs.origin }),
    planTrip() {
      setOverlay(missingInput);
      if (!missingInput) {
        submitTrip({ isNewStart: locationFailure !== null });
      }
    },
    editTrip: () => setSubmission(null),
    selectMode(mode) {
      updateInputs({ preferredMode: mode });
      // Without the pin, another mode could switch all three cards back to other conditions.
      updateSubmission({
        isModePinned: true,
        ...(basis === 'expected' && { pinnedBasis: 'expected' }),
      });
    },
    selectBasis: (pinnedBasis) => updateSubmission({ pinnedBasis }),
    applyOptions(nextOptions) {
      updateInputs({ options: nextOptions });
      if (submission) {
        submitTrip({ isNewStart: false });
      }
    },
    replanFromHere(currentPct) {
      updateInputs({ origin: CURRENT_LOCATION, startPct: currentPct });
      submitTrip({ isNewStart: true });
    },
  };
}
