import { buildStation } from '../../../dev/fake-server/stations';
import { expireStatus, groupConnectors, listHighlights } from '../stations';

describe('expireStatus', () => {
  const station = buildStation({ status: 'faulty', statusReportedAt: '2027-01-10T09:00:00Z' });

  it.each([
    ['2027-01-10T09:59:59Z', 'faulty'],
    ['2027-01-10T10:00:00Z', 'unknown'],
  ])('at %s shows a 09:00 report as %s', (now, expectedStatus) => {
    expect(expireStatus(station, Date.parse(now)).status).toBe(expectedStatus);
  });
});

describe('listHighlights', () => {
  it('marks the nearest and the cheapest station', () => {
    const stations = [
      buildStation({ distanceKm: 1, dcTryPerKwh: 14 }),
      buildStation({ distanceKm: 2, dcTryPerKwh: 11 }),
    ];

    expect(stations.map((station) => listHighlights(station, stations, 'DC'))).toEqual([
      ['nearest'],
      ['cheapest'],
    ]);
  });

  it('marks no station as cheapest when all prices are equal', () => {
    const station = buildStation({ distanceKm: 2 });

    expect(listHighlights(station, [buildStation({ distanceKm: 1 }), station], 'DC')).toEqual([]);
  });
});

it('groups connectors by type and power, the most powerful first', () => {
  const ac = { type: 'Type2', powerKw: 22, isDc: false } as const;
  const dc = { type: 'CCS', powerKw: 180, isDc: true } as const;

  expect(groupConnectors([ac, dc, dc])).toEqual([
    { ...dc, socketCount: 2 },
    { ...ac, socketCount: 1 },
  ]);
});
