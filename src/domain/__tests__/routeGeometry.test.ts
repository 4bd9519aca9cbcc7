import { buildRouteLeg, buildRoutePlan } from '../../../dev/fake-server/routePlans';
import { extractUnreachableLines } from '../routeGeometry';

const buildMeridianLine = (latitudes: number[]) => latitudes.map((lat) => ({ lat, lng: 30 }));

function buildPlanWithUnreachableLeg(fromKm: number, toKm: number) {
  const legs = [
    buildRouteLeg({ fromKm: 0, toKm: fromKm }),
    buildRouteLeg({ fromKm, toKm, isReachable: false }),
  ];
  return buildRoutePlan({ distanceKm: 400, legs });
}

describe('extractUnreachableLines', () => {
  it('cuts the line by distance and not by point count', () => {
    const line = buildMeridianLine([36, 36.5, 38, 40]);

    expect(extractUnreachableLines(buildPlanWithUnreachableLeg(100, 300), line)).toEqual([
      buildMeridianLine([37, 38, 39]),
    ]);
  });

  it('skips repeated points', () => {
    const line = buildMeridianLine([36, 38, 38, 40]);

    expect(extractUnreachableLines(buildPlanWithUnreachableLeg(200, 400), line)).toEqual([
      buildMeridianLine([38, 40]),
    ]);
  });

  it('returns no line when every leg is reachable', () => {
    expect(extractUnreachableLines(buildRoutePlan(), buildMeridianLine([36, 40]))).toEqual([]);
  });
});
