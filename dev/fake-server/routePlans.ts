import { encode } from '@mapbox/polyline';

import type { RouteLeg, RoutePlan, RouteStop } from '../../src/domain/routePlan';
import type { FakeServer } from './fakeServer';

export function buildRouteStop(overrides: Partial<RouteStop> = {}): RouteStop {
  return {
    stationId: 'ŞRJ/1000',
    name: 'Susurluk Dinlenme Tesisi',
    operator: 'ZES',
    lat: 39.92,
    lng: 28.16,
    powerKw: 180,
    socketCount: 4,
    isResidential: false,
    atKm: 260,
    arrivePct: 14,
    chargeToPct: 80,
    chargeDurationMin: 26,
    energyKwh: 39.6,
    priceTryPerKwh: 16.49,
    costTry: 653,
    backup: {
      stationId: 'ŞRJ/1001',
      name: 'Susurluk Outlet',
      operator: 'Trugo',
      lat: 39.9,
      lng: 28.15,
      powerKw: 120,
      distanceKm: 2.4,
    },
    ...overrides,
  };
}

export function buildRouteLeg(overrides: Partial<RouteLeg> = {}): RouteLeg {
  return { fromKm: 260, toKm: 480, isReachable: true, faultyStations: [], ...overrides };
}

/** 480 km from İstanbul to İzmir with one stop, which keeps the reserve in any conditions. */
export function buildRoutePlan(overrides: Partial<RoutePlan> = {}): RoutePlan {
  return {
    mode: 'standard',
    distanceKm: 480,
    durationMin: 269,
    chargeDurationMin: 26,
    totalDurationMin: 300,
    costTry: 653,
    energyKwh: 84.7,
    arrivePct: 15,
    polyline: encode([
      [41.01, 28.98],
      [39.92, 28.16],
      [38.42, 27.14],
    ]),
    legs: [buildRouteLeg({ fromKm: 0, toKm: 260 }), buildRouteLeg()],
    stops: [buildRouteStop()],
    assumption: {
      usableRangeKm: 340,
      wltpCombinedKm: 400,
      rangeFactor: 0.85,
      speedKmh: null,
      temperatureC: null,
      hasElevation: true,
    },
    originGapKm: 0,
    destinationGapKm: 0,
    profile: [
      { atKm: 0, chargePct: 90, elevationM: 30 },
      { atKm: 260, chargePct: 14, elevationM: 120 },
      { atKm: 260, chargePct: 80, elevationM: 120 },
      { atKm: 480, chargePct: 15, elevationM: 10 },
    ],
    expectedLowestPct: 12,
    expectedConditions: { speedKmh: 120, temperatureC: 5 },
    destinationCharger: {
      stationId: 'ŞRJ/2000',
      name: 'Konak Otopark',
      distanceKm: 1.2,
      isReachable: true,
    },
    nearestCharger: null,
    ...overrides,
  };
}

/** The default plan with its last leg out of range. */
export function buildUnreachablePlan(legOverrides: Partial<RouteLeg> = {}): RoutePlan {
  const legs = [
    buildRouteLeg({ fromKm: 0, toKm: 260 }),
    buildRouteLeg({ isReachable: false, ...legOverrides }),
  ];
  return buildRoutePlan({ legs, arrivePct: 0 });
}

export function registerRouteHandlers(server: FakeServer): void {
  server.handle('get', '/route', () => buildRoutePlan());
  server.handle('get', '/route/range', () => ({ rangeKm: 340 }));
}
