/** Positions map pins so that they do not overlap. All values are logical pixels. */
import type { Point, Rectangle, Size } from './mapProjection';

/** How far a pin's pointer extends below its body. */
export const PIN_POINTER_LENGTH = 5;
const MIN_PIN_GAP = 1;
/** The lengths of leader line to try, from a pin's point to the edge of its body. */
const LEADER_LENGTHS = [8, 14, 22, 32, 44, 58, 74, 92, 115];
/** Longer leader lines would cross each other in a dense group of optional pins. */
const MAX_OPTIONAL_LEADER_LENGTH = 22;
/** Degrees clockwise from up, in order of preference. */
const LEADER_ANGLES = [0, 90, 270, 180, 45, 315, 135, 225, 20, 340, 160, 200, 70, 290, 110, 250];
const LEADER_SAMPLE_SPACING = 8;
/** Below this distance, the direction between two points is not visible on the map. */
const MIN_DISTANT_PIN_SPACING = 10;
/** Each defect's cost, as the length of leader line that is accepted to avoid it. */
const COSTS = {
  overlap: 10_000,
  outsideVisibleArea: 1000,
  coveredPoint: 30,
  advance: 25,
  coveredLeader: 15,
};

export interface PinToLayOut {
  /** The position that the pin marks. */
  point: Point;
  /** The size of the body, without the pointer. */
  size: Size;
  /** Unless it is displaced, a pin with a pointer is above `point`, and one without is centred. */
  hasPointer: boolean;
  /** An optional pin is omitted if no position near `point` is free. */
  isOptional?: boolean;
}

export interface PinPlacement {
  body: Rectangle;
  /** 0 if the pin is not displaced. */
  leaderLength: number;
}

interface LayoutContext {
  /** The bodies of placed pins, and the fixed obstacles. */
  occupiedAreas: Rectangle[];
  /** The points of all pins. */
  pinPoints: Point[];
  /** Points along the leader lines of placed pins. */
  leaderPoints: Point[];
  visibleArea: Rectangle;
}

export function createRectangle(center: Point, { width, height }: Size): Rectangle {
  const left = center.x - width / 2;
  const top = center.y - height / 2;
  return { left, top, right: left + width, bottom: top + height };
}

export function getCenter({ left, top, right, bottom }: Rectangle): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function areOverlapping(a: Rectangle, b: Rectangle): boolean {
  const horizontalGap = Math.max(a.left - b.right, b.left - a.right);
  const verticalGap = Math.max(a.top - b.bottom, b.top - a.bottom);
  return Math.max(horizontalGap, verticalGap) < MIN_PIN_GAP;
}

function containsPoint({ left, top, right, bottom }: Rectangle, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

function containsRectangle(area: Rectangle, { left, top, right, bottom }: Rectangle): boolean {
  return containsPoint(area, { x: left, y: top }) && containsPoint(area, { x: right, y: bottom });
}

function placeOnPoint({ point, size, hasPointer }: PinToLayOut): PinPlacement {
  const offset = hasPointer ? PIN_POINTER_LENGTH + size.height / 2 : 0;
  return { body: createRectangle({ x: point.x, y: point.y - offset }, size), leaderLength: 0 };
}

function listDisplacedPlacements({ point, size }: PinToLayOut): PinPlacement[] {
  return LEADER_LENGTHS.flatMap((leaderLength) =>
    LEADER_ANGLES.map((angle) => {
      const radians = (angle * Math.PI) / 180;
      const center = {
        x: point.x + Math.sin(radians) * (leaderLength + size.width / 2),
        y: point.y - Math.cos(radians) * (leaderLength + size.height / 2),
      };
      return { body: createRectangle(center, size), leaderLength };
    }),
  );
}

/** Points on the line from `point` to the centre of `body`, excluding both ends. */
function sampleLeader(point: Point, { body, leaderLength }: PinPlacement): Point[] {
  const center = getCenter(body);
  const distance = calculateDistance(point, center);
  return Array.from({ length: Math.floor(leaderLength / LEADER_SAMPLE_SPACING) }, (_, index) => {
    const ratio = ((index + 1) * LEADER_SAMPLE_SPACING) / distance;
    return { x: point.x + (center.x - point.x) * ratio, y: point.y + (center.y - point.y) * ratio };
  });
}

function calculateDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/**
 * From 0 if `body` is displaced away from the next distant pin, to 1 if towards it. In a group of
 * close pins, the earliest then takes the position that keeps their order readable.
 */
function calculateAdvance(point: Point, body: Rectangle, pinPoints: Point[]): number {
  const nextPoint = pinPoints
    .slice(pinPoints.indexOf(point))
    .find((other) => calculateDistance(other, point) > MIN_DISTANT_PIN_SPACING);
  if (!nextPoint) {
    return 0;
  }
  const center = getCenter(body);
  const gainedDistance = calculateDistance(point, nextPoint) - calculateDistance(center, nextPoint);
  return (1 + gainedDistance / calculateDistance(point, center)) / 2;
}

function calculateCost(point: Point, placement: PinPlacement, context: LayoutContext): number {
  const { occupiedAreas, pinPoints, leaderPoints, visibleArea } = context;
  const { body, leaderLength } = placement;
  const countCovered = (points: Point[]): number =>
    points.filter((other) => other !== point && containsPoint(body, other)).length;
  const overlapCount = occupiedAreas.filter((area) => areOverlapping(area, body)).length;
  const hiddenSampleCount = sampleLeader(point, placement).filter((sample) =>
    occupiedAreas.some((area) => containsPoint(area, sample)),
  ).length;
  const advance = leaderLength === 0 ? 0 : calculateAdvance(point, body, pinPoints);
  return (
    leaderLength +
    advance * COSTS.advance +
    overlapCount * COSTS.overlap +
    (containsRectangle(visibleArea, body) ? 0 : COSTS.outsideVisibleArea) +
    countCovered(pinPoints) * COSTS.coveredPoint +
    (countCovered(leaderPoints) + hiddenSampleCount) * COSTS.coveredLeader
  );
}

function selectPlacement(pin: PinToLayOut, context: LayoutContext): PinPlacement {
  let bestPlacement = placeOnPoint(pin);
  let bestCost = calculateCost(pin.point, bestPlacement, context);
  for (const placement of listDisplacedPlacements(pin)) {
    // A placement costs at least its leaderLength, and the lengths ascend.
    if (placement.leaderLength >= bestCost) {
      break;
    }
    const cost = calculateCost(pin.point, placement, context);
    if (cost < bestCost) {
      bestPlacement = placement;
      bestCost = cost;
    }
  }
  return bestPlacement;
}

/**
 * Adds a placement to each of `pins`: on its point if that is free, otherwise the nearest free
 * position, preferably within `visibleArea`. An earlier pin has priority over a later one.
 */
export function layOutPins<Pin extends PinToLayOut>(
  pins: Pin[],
  obstacles: Rectangle[],
  visibleArea: Rectangle,
): (Pin & PinPlacement)[] {
  const context: LayoutContext = {
    occupiedAreas: [...obstacles],
    pinPoints: pins.map(({ point }) => point),
    leaderPoints: [],
    visibleArea,
  };

  function addPlacement(pin: Pin, placement: PinPlacement): Pin & PinPlacement {
    context.occupiedAreas.push(placement.body);
    context.leaderPoints.push(...sampleLeader(pin.point, placement));
    return { ...pin, ...placement };
  }

  // Placed first, so that a displaced pin does not displace others in turn.
  const undisplacedPins = pins.map((pin) => {
    const placement = placeOnPoint(pin);
    const isFree = calculateCost(pin.point, placement, context) === 0;
    return isFree ? addPlacement(pin, placement) : null;
  });
  function placePin(pin: Pin): (Pin & PinPlacement)[] {
    const placement = selectPlacement(pin, context);
    const isOmitted = pin.isOptional && placement.leaderLength > MAX_OPTIONAL_LEADER_LENGTH;
    return isOmitted ? [] : [addPlacement(pin, placement)];
  }
  return pins.flatMap((pin, index) => undisplacedPins[index] ?? placePin(pin));
}
