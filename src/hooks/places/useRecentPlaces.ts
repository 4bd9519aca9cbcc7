import { z } from 'zod';

import { addRecentPlace, placeSchema, type SelectedPlace } from '../../domain/places';
import { type StoredValueDefinition, useStoredValue } from '../data/useStoredValue';

const RECENT_PLACES: StoredValueDefinition<SelectedPlace[]> = {
  key: 'recentPlaces',
  version: 1,
  schema: z.array(placeSchema),
  defaultValue: [],
};

interface RecentPlaces {
  recentPlaces: SelectedPlace[];
  saveRecentPlace(place: SelectedPlace): void;
  clearRecentPlaces(): void;
}

export function useRecentPlaces(): RecentPlaces {
  const { value = [], updateValue } = useStoredValue(RECENT_PLACES);
  return {
    recentPlaces: value,
    saveRecentPlace: (place) => updateValue((places) => addRecentPlace(places, place)),
    clearRecentPlaces: () => updateValue(() => []),
  };
}
