import { buildHealthEntry } from '../../../../dev/testing/recordBuilders';
import { calculateHealthChartGeometry } from '../healthChartGeometry';

const WIDTH = 300;

it('centres a single reading', () => {
  const { plot, points } = calculateHealthChartGeometry([buildHealthEntry()], WIDTH);

  expect(points).toMatchObject([{ x: (plot.left + plot.right) / 2 }]);
});

it.each([
  [100, [100, 95, 90]],
  [89.9, [100, 90, 80]],
  [50, [100, 75, 50]],
])('scales the axis to a lowest reading of %d %%', (sohPct, expectedLabels) => {
  const { gridLines } = calculateHealthChartGeometry([buildHealthEntry({ sohPct })], WIDTH);

  expect(gridLines.map((line) => line.sohPct)).toEqual(expectedLabels);
});

it('draws 200 unordered readings from left to right inside the plot', () => {
  const entries = Array.from({ length: 200 }, (_, index) =>
    buildHealthEntry({ odometerKm: ((index * 37) % 200) * 1000, sohPct: 100 - index / 4 }),
  );

  const { plot, points } = calculateHealthChartGeometry(entries, WIDTH);

  const xValues = points.map(({ x }) => x);
  expect(xValues).toEqual([...xValues].sort((first, second) => first - second));
  expect([xValues[0], xValues.at(-1)]).toEqual([plot.left, plot.right]);
  expect(points.filter(({ y }) => y < plot.top || y > plot.bottom)).toEqual([]);
});
