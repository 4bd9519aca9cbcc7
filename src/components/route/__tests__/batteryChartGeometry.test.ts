import { buildRoutePlan, buildRouteStop } from '../../../../dev/fake-server/routePlans';
import { calculateChartGeometry, STOP_NUMBER_SIZE } from '../batteryChartGeometry';

const CHART_WIDTH = 288;

function listStopLabels(stopDistancesKm: number[]) {
  const stops = stopDistancesKm.map((atKm) => buildRouteStop({ atKm }));
  return calculateChartGeometry(buildRoutePlan({ stops }), CHART_WIDTH).stopLabels;
}

it('raises the number of a stop that is close to the previous one', () => {
  const [firstLabel, secondLabel] = listStopLabels([200, 210]);

  expect(firstLabel!.top - secondLabel!.top).toBeCloseTo(STOP_NUMBER_SIZE);
});

it('omits a number that fits in neither row', () => {
  expect(listStopLabels([200, 205, 210, 400]).map(({ number }) => number)).toEqual([1, 2, 4]);
});

it.each([
  [9, 9],
  [15, 0],
])('numbers %d evenly spaced stops with %d labels', (stopCount, expectedLabelCount) => {
  const spacingKm = buildRoutePlan().distanceKm / (stopCount + 1);
  const distancesKm = Array.from({ length: stopCount }, (_, index) => (index + 1) * spacingKm);

  expect(listStopLabels(distancesKm)).toHaveLength(expectedLabelCount);
});
