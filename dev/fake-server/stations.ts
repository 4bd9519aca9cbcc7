import { randomUUID } from 'node:crypto';

import type { StationDetail, StationSummary } from '../../src/services/api/types';
import { createProblem, type FakeServer } from './fakeServer';

export type FakeStation = StationDetail & StationSummary;

export function buildStation(overrides: Partial<FakeStation> = {}): FakeStation {
  return {
    id: 'ŞRJ/1000',
    name: 'Moda Otoparkı',
    operator: 'ZES',
    address: 'Moda Caddesi 1 Kadıköy / İstanbul',
    lat: 40.98,
    lng: 29.02,
    distanceKm: 1.2,
    score: 0.5,
    acTryPerKwh: 10.99,
    dcTryPerKwh: 12.99,
    maxAcPowerKw: 22,
    maxDcPowerKw: 120,
    isResidential: false,
    status: 'unknown',
    statusReportedAt: null,
    active: true,
    cachedAt: '2026-12-31T09:00:00Z',
    connectors: [{ type: 'CCS', powerKw: 120, isDc: true }],
    reports: [],
    tariff: null,
    ...overrides,
  };
}

/** Serves `stations` in the given order; those without a score are the unpriced ones. */
export function registerStationHandlers(server: FakeServer, stations: FakeStation[]): void {
  const findStation = (id?: string): FakeStation | undefined =>
    stations.find((station) => station.id === id);

  server.handle('get', '/stations/best', () => ({
    rankedStations: stations.filter(({ score }) => score !== null),
    unpricedStations: stations.filter(({ score }) => score === null),
    stationDataUpdatedAt: stations[0]?.cachedAt ?? null,
  }));
  server.handle('get', '/stations/nearby', () => stations);
  server.handle(
    'get',
    '/stations/{id}',
    ({ params }) => findStation(params.id) ?? createProblem(404, 'not_found'),
  );
  server.handle('post', '/stations/{id}/reports', ({ params, body: { status } }) => {
    const station = findStation(params.id);
    if (!station) {
      return createProblem(404, 'not_found');
    }
    const createdAt = new Date().toISOString();
    station.reports.unshift({ id: randomUUID(), status, createdAt });
    return Object.assign(station, { status, statusReportedAt: createdAt });
  });
}
