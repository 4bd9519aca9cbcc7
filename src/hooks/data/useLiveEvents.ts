import { useEffect, useEffectEvent } from 'react';

import type { LiveEventListener } from '../../services/liveUpdates';
import { useServices } from '../../services/ServicesProvider';

/** Calls `listener` with each live event. On `resync`, events were missed: refetch. */
export function useLiveEvents(listener: LiveEventListener): void {
  const { liveUpdates } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => liveUpdates.subscribe((event) => handleEvent(event)), [liveUpdates]);
}
