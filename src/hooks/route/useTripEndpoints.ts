import { useQuery } from '@tanstack/react-query';

import { CURRENT_LOCATION, type Endpoint, type TripInputs } from '../../domain/tripInputs';
import type { Coordinate, LocationFailure } from '../../platform/location';
import { usePlatform } from '../../platform/PlatformContext';

export interface TripEndpoints {
  /** Undefined while the endpoint is unset or the current location is unknown. */
  from: Coordinate | undefined;
  to: Coordinate | undefined;
  locationFailure: LocationFailure | null;
}

/** Reads the current location once for each `requestId`, and only if an endpoint needs it. */
export function useTripEndpoints(inputs: TripInputs, requestId: number | null): TripEndpoints {
  const { location } = usePlatform();
  const needsLocation = [inputs.origin, inputs.destination].includes(CURRENT_LOCATION);
  const { data: result } = useQuery({
    queryKey: ['tripLocation', requestId],
    queryFn: () => location.getCurrentLocation(),
    enabled: requestId !== null && needsLocation,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const currentCoordinate = result?.status === 'located' ? result.coordinate : undefined;

  function resolveEndpoint(endpoint: Endpoint | null): Coordinate | undefined {
    return endpoint === CURRENT_LOCATION ? currentCoordinate : (endpoint ?? undefined);
  }

  return {
    from: resolveEndpoint(inputs.origin),
    to: resolveEndpoint(inputs.destination),
    locationFailure: needsLocation && result && result.status !== 'located' ? result.status : null,
  };
}
