import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { TURKIYE_BOUNDS } from '../../src/domain/mapCamera';
import {
  MAP_LEADER,
  MAP_LINE_CASING_WIDTH,
  MAP_LINE_WIDTH,
  type MapProps,
} from '../../src/platform/map';
import { CITY_LABELS, type MapLabel, SEA_LABELS } from './mapLabels';

export const LINE_SOURCE_ID = 'lines';
export const LEADER_SOURCE_ID = 'leaders';

const PALETTES = {
  light: {
    sea: '#CFE5EE',
    land: '#F6F8F3',
    foreignLand: '#E7ECE8',
    border: '#B9C8C3',
    city: '#4B5A55',
    seaLabel: '#6B93A6',
  },
  dark: {
    sea: '#0A161C',
    land: '#1B2622',
    foreignLand: '#131B19',
    border: '#33423D',
    city: '#A3B1AC',
    seaLabel: '#4A6B7A',
  },
};
const CITY_ZOOM = 10;
const GRID_STEP_DEGREES = 0.01;
const ROUNDED_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
// Without a `glyphs` URL, MapLibre draws labels with the browser's fonts.
const LABEL_FONT = ['Roboto', 'sans-serif'];

const LEADER_LAYERS: LayerSpecification[] = [
  {
    id: 'leader',
    type: 'line',
    source: LEADER_SOURCE_ID,
    paint: { 'line-color': ['get', 'color'], 'line-width': MAP_LEADER.width },
  },
  {
    id: 'leader-dot',
    type: 'circle',
    source: LEADER_SOURCE_ID,
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': MAP_LEADER.dotRadius,
      'circle-stroke-color': ['get', 'casingColor'],
      'circle-stroke-width': MAP_LEADER.dotCasingWidth,
    },
  },
];

// An import would make TypeScript infer a type for the whole 3.6 MB file.
const atlas: Topology<{
  countries: GeometryCollection;
}> = require('world-atlas/countries-10m.json');

/** Countries with a point inside these bounds are drawn. */
const REGION = { west: 15, south: 15, east: 56, north: 52 };

function loadCountries(): GeoJSON.FeatureCollection {
  const { west, south, east, north } = REGION;
  const isVisible = ([lng = 0, lat = 0]: GeoJSON.Position): boolean =>
    lng > west && lng < east && lat > south && lat < north;
  const features = feature(atlas, atlas.objects.countries).features.filter(({ geometry }) =>
    geometry.type === 'MultiPolygon'
      ? geometry.coordinates.flat(2).some(isVisible)
      : geometry.type === 'Polygon' && geometry.coordinates.flat().some(isVisible),
  );
  return { type: 'FeatureCollection', features };
}

function convertLabelsToGeoJson(labels: readonly MapLabel[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: labels.map(([name, lat, lng], rank) => ({
      type: 'Feature',
      properties: { name, rank },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

function createLineLayer(colorProperty: string, width: number): LayerSpecification {
  return {
    id: colorProperty,
    type: 'line',
    source: LINE_SOURCE_ID,
    layout: ROUNDED_LINE,
    paint: { 'line-color': ['get', colorProperty], 'line-width': width },
  };
}

/** Lines every `GRID_STEP_DEGREES` across Türkiye, which give a city view its scale. */
function createGrid(): GeoJSON.MultiLineString {
  const { west, south, east, north } = TURKIYE_BOUNDS;
  const listSteps = (from: number, to: number): number[] =>
    Array.from(
      { length: (to - from) / GRID_STEP_DEGREES },
      (_, index) => from + index * GRID_STEP_DEGREES,
    );
  return {
    type: 'MultiLineString',
    coordinates: [
      ...listSteps(west, east).map((lng) => [
        [lng, south],
        [lng, north],
      ]),
      ...listSteps(south, north).map((lat) => [
        [west, lat],
        [east, lat],
      ]),
    ],
  };
}

/** The atlas's coast is kilometres off at city scale, so a plain grid replaces it there. */
function interpolateToCityZoom<Value extends string | number>(
  countryValue: Value,
  cityValue: Value,
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], CITY_ZOOM - 1, countryValue, CITY_ZOOM, cityValue];
}

let cachedCountries: GeoJSON.FeatureCollection | undefined;

/** A style that needs no network: coasts, borders and labels from local data. */
export function createMapStyle(colorScheme: MapProps['colorScheme']): StyleSpecification {
  const palette = PALETTES[colorScheme];
  cachedCountries ??= loadCountries();
  return {
    version: 8,
    sources: {
      countries: { type: 'geojson', data: cachedCountries },
      grid: { type: 'geojson', data: createGrid() },
      cities: { type: 'geojson', data: convertLabelsToGeoJson(CITY_LABELS) },
      seas: { type: 'geojson', data: convertLabelsToGeoJson(SEA_LABELS) },
      [LINE_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      [LEADER_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: { 'background-color': interpolateToCityZoom(palette.sea, palette.land) },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'countries',
        paint: {
          'fill-color': ['match', ['get', 'name'], 'Turkey', palette.land, palette.foreignLand],
        },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'countries',
        layout: ROUNDED_LINE,
        paint: {
          'line-color': palette.border,
          'line-width': 0.7,
          'line-opacity': interpolateToCityZoom(1, 0),
        },
      },
      {
        id: 'grid',
        type: 'line',
        source: 'grid',
        minzoom: CITY_ZOOM - 1,
        paint: { 'line-color': palette.border, 'line-opacity': interpolateToCityZoom(0, 0.3) },
      },
      createLineLayer('casingColor', MAP_LINE_CASING_WIDTH),
      createLineLayer('color', MAP_LINE_WIDTH),
      {
        id: 'seas',
        type: 'symbol',
        source: 'seas',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': LABEL_FONT,
          'text-size': 11,
          'text-letter-spacing': 0.15,
        },
        paint: { 'text-color': palette.seaLabel },
      },
      {
        id: 'cities',
        type: 'symbol',
        source: 'cities',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': LABEL_FONT,
          'text-size': ['interpolate', ['linear'], ['zoom'], 3, 10, 10, 13],
          'text-padding': 10,
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: {
          'text-color': palette.city,
          'text-halo-color': palette.land,
          'text-halo-width': 1.2,
        },
      },
      ...LEADER_LAYERS,
    ],
  };
}
