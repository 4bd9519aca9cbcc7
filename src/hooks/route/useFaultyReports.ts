import { useState } from 'react';

import { useLiveEvents } from '../data/useLiveEvents';

/** The ids of the stations whose latest report since this component mounted says `faulty`. */
export function useFaultyReports(): string[] {
  const [stationIds, setStationIds] = useState<string[]>([]);
  useLiveEvents((event) => {
    if (event.type === 'stationStatus') {
      setStationIds((current) => {
        const otherIds = current.filter((id) => id !== event.stationId);
        return event.status === 'faulty' ? [...otherIds, event.stationId] : otherIds;
      });
    }
  });
  return stationIds;
}
