import type { SamplePlace, SampleSource } from './source';

const SPEED_KMH = { motorway: 120, trunk: 90 };

/** OPL escapes a reserved character as its hexadecimal code point between percent signs. */
function escapeOplText(text: string): string {
  return text.replace(/[ ,=@%]/g, (character) => `%${character.charCodeAt(0).toString(16)}%`);
}

function formatPlaceTags(place: SamplePlace): string {
  const tags = {
    place: place.kind,
    name: place.name,
    population: place.population,
    'is_in:district': place.district,
    'is_in:province': place.province,
  };
  return Object.entries(tags)
    .filter(([, value]) => value !== '')
    .map(([key, value]) => `${key}=${escapeOplText(value)}`)
    .join(',');
}

/** Formats each place as an OSM node, and each road as a way through those nodes. */
export function formatOpl({ places, roads }: SampleSource): string {
  const nodeIds = new Map(places.map((place, index) => [place, `n${index + 1}`]));
  const nodeLines = places.map(
    (place) => `${nodeIds.get(place)} T${formatPlaceTags(place)} x${place.lng} y${place.lat}`,
  );
  const wayLines = roads.map((road, index) => {
    const nodeReferences = road.places.map((place) => nodeIds.get(place)).join(',');
    // One way stands for both carriageways, whereas OSM motorways are one-way by default.
    const tags = `highway=${road.roadClass},oneway=no,maxspeed=${SPEED_KMH[road.roadClass]}`;
    return `w${index + 1} T${tags} N${nodeReferences}`;
  });
  return `${[...nodeLines, ...wayLines].join('\n')}\n`;
}
