import { z } from 'zod';

import { queryLimits } from '../services/api/limits';
import { placeSchema } from './places';

export const PLAN_MODES = ['standard', 'fastest', 'cheapest'] as const;
export const CONDITION_PRESETS = ['normal', 'motorway', 'winter'] as const;
/** Resolved to a coordinate for each plan, so that the position is never stored. */
export const CURRENT_LOCATION = 'currentLocation';

const endpointSchema = z.union([z.literal(CURRENT_LOCATION), placeSchema]);
const conditionsSchema = z.object({ speedKmh: z.number(), temperatureC: z.number() });

const tripOptionsSchema = z.object({
  destinationPct: z.number().nullable(),
  minPowerKw: z.number().nullable(),
  excludedStations: z.array(z.object({ stationId: z.string(), name: z.string() })),
  excludedOperators: z.array(z.string()),
});

export const tripInputsSchema = z.object({
  origin: endpointSchema.nullable(),
  destination: endpointSchema.nullable(),
  /** Null follows the primary profile car. */
  modelId: z.string().nullable(),
  startPct: z.number(),
  preset: z.enum(CONDITION_PRESETS),
  presetConditions: z.object({ motorway: conditionsSchema, winter: conditionsSchema }),
  options: tripOptionsSchema,
  preferredMode: z.enum(PLAN_MODES),
});

export type PlanMode = (typeof PLAN_MODES)[number];
export type ConditionPreset = (typeof CONDITION_PRESETS)[number];
export type Endpoint = z.infer<typeof endpointSchema>;
export type EndpointRole = 'origin' | 'destination';
export type Conditions = z.infer<typeof conditionsSchema>;
export type TripOptions = z.infer<typeof tripOptionsSchema>;
export type ExcludedStation = TripOptions['excludedStations'][number];
export type TripInputs = z.infer<typeof tripInputsSchema>;

export const DEFAULT_TRIP_OPTIONS: TripOptions = {
  destinationPct: null,
  minPowerKw: null,
  excludedStations: [],
  excludedOperators: [],
};

export const DEFAULT_TRIP_INPUTS: TripInputs = {
  origin: CURRENT_LOCATION,
  destination: null,
  modelId: null,
  startPct: 90,
  preset: 'normal',
  presetConditions: {
    motorway: { speedKmh: 130, temperatureC: 20 },
    winter: { speedKmh: 110, temperatureC: -10 },
  },
  options: DEFAULT_TRIP_OPTIONS,
  preferredMode: 'standard',
};

/** Null for `normal`, which uses the flat range factor. */
export function getPresetConditions(
  inputs: TripInputs,
  preset: ConditionPreset,
): Conditions | null {
  return preset === 'normal' ? null : inputs.presetConditions[preset];
}

/** The number of options that rule out stations. */
export function countStationFilters(options: TripOptions): number {
  const { minPowerKw, excludedStations, excludedOperators } = options;
  return (minPowerKw === null ? 0 : 1) + excludedStations.length + excludedOperators.length;
}

export function countActiveOptions(options: TripOptions): number {
  return countStationFilters(options) + (options.destinationPct === null ? 0 : 1);
}

/** Over the API's limit, the oldest exclusion is dropped. */
export function excludeStation(options: TripOptions, station: ExcludedStation): TripOptions {
  const { stationId, name } = station;
  const otherStations = options.excludedStations.filter((other) => other.stationId !== stationId);
  const stations = [...otherStations, { stationId, name }];
  const { maxItems } = queryLimits['/route'].excludeStationId;
  return { ...options, excludedStations: stations.slice(-maxItems) };
}

/** Over the API's limit, the oldest exclusion is dropped. */
export function excludeOperator(options: TripOptions, operator: string): TripOptions {
  const operators = [...options.excludedOperators.filter((other) => other !== operator), operator];
  const { maxItems } = queryLimits['/route'].excludeOperator;
  return { ...options, excludedOperators: operators.slice(-maxItems) };
}
