import { parse } from 'papaparse';

import { buildChargeSession, buildVehicle } from '../../../dev/testing/recordBuilders';
import type { ChargeSession } from '../../services/api/types';
import { createSessionCsv } from '../sessionCsv';

function exportSession(overrides: Partial<ChargeSession>): string {
  return createSessionCsv([buildChargeSession(overrides)], [buildVehicle()], (column) => column);
}

function readStationCell(csv: string): string | undefined {
  return parse<{ station: string }>(csv, { header: true, delimiter: ';' }).data[0]?.station;
}

it('writes the format of Turkish Excel', () => {
  const csv = exportSession({
    date: '2026-12-31',
    kwh: 42.5,
    amountTry: 572.69,
    odometerKm: 12500,
  });
  expect(csv).toBe(
    '\uFEFFdate;vehicle;station;kind;kwh;amount;odometer\r\n' +
      '31.12.2026;Togg T10X;ZES Kadıköy;DC;42,5;572,69;12500\r\n',
  );
});

it('keeps separators and quotes inside their cell', () => {
  const stationName = 'Ev; "alt" garaj';
  expect(readStationCell(exportSession({ stationName }))).toBe(stationName);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1\n+1', '\t1'])(
  'exports station name %j as text',
  (stationName) => {
    expect(readStationCell(exportSession({ stationName }))).toBe(`'${stationName}`);
  },
);
