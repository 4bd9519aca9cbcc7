import type { Point, Rectangle } from '../mapProjection';
import { areOverlapping, createRectangle, layOutPins } from '../pinLayout';

const STOP_SIZE = { width: 28, height: 28 };
const PRICE_SIZE = { width: 96, height: 28 };
/** The map above a half-open sheet on a 320×568 phone. */
const VISIBLE_AREA = { left: 0, top: 0, right: 320, bottom: 180 };
const CENTER = { x: 160, y: 100 };

const buildPin = (point: Point, size = STOP_SIZE) => ({ point, size, hasPointer: true });
const buildStopRow = (stopCount: number) =>
  Array.from({ length: stopCount }, (_, index) =>
    buildPin({ x: 40 + (240 * index) / stopCount, y: 90 + (index % 3) * 5 }),
  );

function countOverlaps(bodies: Rectangle[]): number {
  return bodies.flatMap((body, index) =>
    bodies.slice(0, index).filter((other) => areOverlapping(body, other)),
  ).length;
}

it('leaves distant pins above their points', () => {
  const placements = layOutPins(buildStopRow(3), [], VISIBLE_AREA);

  expect(placements.map(({ leaderLength }) => leaderLength)).toEqual([0, 0, 0]);
});

it('centres a pin without a pointer on its point', () => {
  const [placement] = layOutPins([{ ...buildPin(CENTER), hasPointer: false }], [], VISIBLE_AREA);

  expect(placement?.body).toEqual(createRectangle(CENTER, STOP_SIZE));
});

it('displaces only the later of two pins at one point', () => {
  const placements = layOutPins([buildPin(CENTER), buildPin(CENTER)], [], VISIBLE_AREA);

  expect(placements.map(({ leaderLength }) => leaderLength > 0)).toEqual([false, true]);
});

it.each([
  ['9 stops', buildStopRow(9)],
  ['15 stops', buildStopRow(15)],
  ['15 stops at one point', Array.from({ length: 15 }, () => buildPin(CENTER))],
  ['3 prices at one point', Array.from({ length: 3 }, () => buildPin(CENTER, PRICE_SIZE))],
])('separates %s', (_, pins) => {
  const placements = layOutPins(pins, [], VISIBLE_AREA);

  expect(countOverlaps(placements.map(({ body }) => body))).toBe(0);
});

it('does not cover an obstacle', () => {
  const obstacle = createRectangle({ x: 170, y: 85 }, { width: 18, height: 18 });

  const placements = layOutPins([buildPin(CENTER, PRICE_SIZE)], [obstacle], VISIBLE_AREA);

  expect(countOverlaps([obstacle, ...placements.map(({ body }) => body)])).toBe(0);
});

it('moves a pin at the edge into the visible area', () => {
  const [placement] = layOutPins([buildPin({ x: 20, y: 100 }, PRICE_SIZE)], [], VISIBLE_AREA);

  expect(placement?.body.left).toBeGreaterThanOrEqual(VISIBLE_AREA.left);
});

it('does not cover the point of a later pin', () => {
  const laterPoint = { x: CENTER.x, y: CENTER.y - 20 };

  const [placement] = layOutPins([buildPin(CENTER), buildPin(laterPoint)], [], VISIBLE_AREA);

  expect(placement?.body.top).toBeGreaterThan(laterPoint.y);
});

it('omits the optional pins that have no free position nearby', () => {
  const pins = Array.from({ length: 15 }, () => ({ ...buildPin(CENTER), isOptional: true }));

  const placedCount = layOutPins(pins, [], VISIBLE_AREA).length;

  expect(placedCount).toBeGreaterThan(1);
  expect(placedCount).toBeLessThan(pins.length);
});

it('keeps the order of two pins that displace each other', () => {
  const points = [CENTER, { x: CENTER.x, y: CENTER.y + 4 }, { x: CENTER.x, y: CENTER.y + 75 }];
  const obstacle = createRectangle({ x: CENTER.x, y: CENTER.y - 30 }, STOP_SIZE);

  const [upper, lower] = layOutPins(
    points.map((point) => buildPin(point)),
    [obstacle],
    VISIBLE_AREA,
  );

  expect(upper!.body.top).toBeLessThan(lower!.body.top);
});
