import { z } from 'zod';

const MAX_RECENT_PLACE_COUNT = 8;

export const placeSchema = z.object({
  name: z.string(),
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export type SelectedPlace = z.infer<typeof placeSchema>;

export function getPlaceKey({ name, lat, lng }: SelectedPlace): string {
  return `${name}@${lat},${lng}`;
}

/** A province seat's description only repeats its name. */
export function describePlace({ name, description }: SelectedPlace): string | undefined {
  return description === name ? undefined : description;
}

/** Puts `place` first, without duplicating it, and drops the oldest entries over the limit. */
export function addRecentPlace(
  recentPlaces: SelectedPlace[],
  place: SelectedPlace,
): SelectedPlace[] {
  const otherPlaces = recentPlaces.filter((other) => getPlaceKey(other) !== getPlaceKey(place));
  return [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
}
