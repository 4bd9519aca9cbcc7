import type { ChargeKind, Schemas, StationSummary } from '../services/api/types';

export type Station = Schemas['StationView'];
export type StationStatus = Schemas['StationStatus'];
export type ReportedStatus = Schemas['ReportedStatus'];
export type StationHighlight = 'nearest' | 'cheapest';

export interface ConnectorGroup extends Readonly<Schemas['Connector']> {
  socketCount: number;
}

const STATUS_LIFETIME_MS = 60 * 60 * 1000;

/** Sets `status` to `unknown` once `statusReportedAt` is `STATUS_LIFETIME_MS` before `nowMs`. */
export function expireStatus<Item extends Station>(station: Item, nowMs: number): Item {
  const { statusReportedAt } = station;
  const isExpired =
    statusReportedAt !== null && nowMs - Date.parse(statusReportedAt) >= STATUS_LIFETIME_MS;
  return isExpired ? { ...station, status: 'unknown', statusReportedAt: null } : station;
}

export function getStationPrice(station: Station, kind: ChargeKind): number | null {
  return kind === 'DC' ? station.dcTryPerKwh : station.acTryPerKwh;
}

export function getStationPower(station: Station, kind: ChargeKind): number | null {
  return kind === 'DC' ? station.maxDcPowerKw : station.maxAcPowerKw;
}

/** A highlight needs the lowest value among `rankedStations`, and at least one worse value. */
export function listHighlights(
  station: StationSummary,
  rankedStations: StationSummary[],
  kind: ChargeKind,
): StationHighlight[] {
  const measures: Record<StationHighlight, (candidate: StationSummary) => number> = {
    nearest: (candidate) => candidate.distanceKm,
    cheapest: (candidate) => getStationPrice(candidate, kind) ?? Infinity,
  };
  return (['nearest', 'cheapest'] as const).filter((highlight) => {
    const values = rankedStations.map(measures[highlight]);
    const value = measures[highlight](station);
    return value === Math.min(...values) && value < Math.max(...values);
  });
}

/** Groups connectors by type and power, the most powerful first. */
export function groupConnectors(connectors: Schemas['Connector'][]): ConnectorGroup[] {
  const groups = new Map<string, ConnectorGroup>();
  for (const connector of connectors) {
    const key = getConnectorKey(connector);
    groups.set(key, { ...connector, socketCount: (groups.get(key)?.socketCount ?? 0) + 1 });
  }
  return [...groups.values()].sort((first, second) => second.powerKw - first.powerKw);
}

export function getConnectorKey({ type, powerKw, isDc }: Schemas['Connector']): string {
  return `${type}:${powerKw}:${isDc}`;
}
