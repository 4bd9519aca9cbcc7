import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { readCsvRows, type CsvRow } from '../../scripts/csvRows';

const PLACE_SCHEMA = z.object({
  province: z.string().min(1),
  /** Empty for a city or a town, which is the seat of its district. */
  district: z.string(),
  name: z.string().min(1),
  /** The value of OSM's `place` tag. */
  kind: z.enum(['city', 'town', 'suburb', 'quarter', 'neighbourhood', 'village', 'hamlet']),
  population: z.string().regex(/^\d*$/),
  lat: z.coerce.number().min(35).max(43),
  lng: z.coerce.number().min(25).max(45),
  stationCount: z.coerce.number().int().min(0),
});

/** The value of OSM's `highway` tag. */
const ROAD_CLASS_SCHEMA = z.enum(['motorway', 'trunk']);

export type SamplePlace = z.infer<typeof PLACE_SCHEMA>;

export interface SampleRoad {
  roadClass: z.infer<typeof ROAD_CLASS_SCHEMA>;
  places: SamplePlace[];
}

export interface SampleSource {
  places: SamplePlace[];
  roads: SampleRoad[];
}

export function readSampleSource(sourceDirectory: string): SampleSource {
  const places = readCsvRows(path.join(sourceDirectory, 'places.csv')).map(parsePlace);
  const roadsText = readFileSync(path.join(sourceDirectory, 'roads.txt'), 'utf8');
  return { places, roads: parseRoads(roadsText, places) };
}

function parsePlace(row: CsvRow, rowIndex: number): SamplePlace {
  const result = PLACE_SCHEMA.safeParse(row);
  if (!result.success) {
    throw new Error(`places.csv line ${rowIndex + 2}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Each paragraph is a road: a `class: label` line, then its places, separated by commas. */
function parseRoads(text: string, places: SamplePlace[]): SampleRoad[] {
  return text
    .trim()
    .split(/(?:\r?\n){2,}/)
    .map((paragraph) => {
      const [heading = '', ...lines] = paragraph.split('\n');
      const references = lines.join(' ').split(',');
      return {
        roadClass: ROAD_CLASS_SCHEMA.parse(heading.split(':')[0]),
        places: references.map((reference) => findPlace(reference.trim(), places)),
      };
    });
}

/** `reference` is `name`, or `name / province` where the name is ambiguous. */
function findPlace(reference: string, places: SamplePlace[]): SamplePlace {
  const [name, province] = reference.split(' / ');
  const matches = places.filter(
    (place) => place.name === name && (province === undefined || place.province === province),
  );
  if (matches.length !== 1 || !matches[0]) {
    throw new Error(`roads.txt: "${reference}" matches ${matches.length} places, expected 1`);
  }
  return matches[0];
}
