import type { Coordinate } from '../../platform/location';
import { calculateBounds, type CameraFit, fitCamera, limitInsets } from '../mapCamera';
import { projectCoordinate, unprojectPoint } from '../mapProjection';

const ISTANBUL = { lat: 41, lng: 29 };
const BODRUM = { lat: 37, lng: 27.4 };
const KARS = { lat: 40.6, lng: 43.1 };
const MAP_SIZE = { width: 320, height: 568 };
const INSETS = { top: 64, right: 0, bottom: 300, left: 0 };

/** The position of `coordinate` in a map view of `MAP_SIZE`. */
function locateInView(coordinate: Coordinate, { center, zoom }: CameraFit) {
  const point = projectCoordinate(coordinate, zoom);
  const centerPoint = projectCoordinate(center, zoom);
  return {
    x: Math.round(point.x - centerPoint.x + MAP_SIZE.width / 2),
    y: Math.round(point.y - centerPoint.y + MAP_SIZE.height / 2),
  };
}

describe('projectCoordinate', () => {
  it('maps the north-east limit of Web Mercator to the corner of a 512-pixel tile', () => {
    expect(projectCoordinate({ lat: 85.051129, lng: 180 }, 0)).toEqual({
      x: 512,
      y: expect.closeTo(0),
    });
  });

  it('is inverted by unprojectPoint', () => {
    expect(unprojectPoint(projectCoordinate(BODRUM, 7), 7)).toEqual({
      lat: expect.closeTo(BODRUM.lat, 8),
      lng: expect.closeTo(BODRUM.lng, 8),
    });
  });
});

describe('calculateBounds', () => {
  it('extends a single coordinate to an area around it', () => {
    const { north, south } = calculateBounds([ISTANBUL]);

    expect(north - south).toBeCloseTo(0.01, 5);
  });
});

describe('fitCamera', () => {
  it('fits a north-south trip between the insets and their margins', () => {
    const fit = fitCamera(calculateBounds([ISTANBUL, BODRUM]), MAP_SIZE, INSETS);

    expect([locateInView(ISTANBUL, fit).y, locateInView(BODRUM, fit).y]).toEqual([112, 236]);
  });

  it('fits an east-west trip between the side margins', () => {
    const fit = fitCamera(calculateBounds([ISTANBUL, KARS]), MAP_SIZE, INSETS);

    expect([locateInView(ISTANBUL, fit).x, locateInView(KARS, fit).x]).toEqual([40, 280]);
  });

  it('returns the bounds of the area within the insets', () => {
    const fit = fitCamera(calculateBounds([ISTANBUL, BODRUM]), MAP_SIZE, INSETS);
    const { south, east } = fit.visibleBounds;

    expect(locateInView({ lat: south, lng: east }, fit)).toEqual({ x: 320, y: 268 });
  });

  it('fits below the top inset when the insets exceed the map', () => {
    const insets = limitInsets({ ...INSETS, bottom: 540 }, MAP_SIZE);

    const fit = fitCamera(calculateBounds([ISTANBUL, BODRUM]), MAP_SIZE, insets);

    expect([locateInView(ISTANBUL, fit).y, locateInView(BODRUM, fit).y]).toEqual([100, 160]);
  });
});
