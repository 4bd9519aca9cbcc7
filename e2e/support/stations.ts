import { writeFileSync } from 'node:fs';

import { test } from '@playwright/test';

import type { Coordinate } from '../../src/platform/location';
import type { Backend } from './backend';

export interface StationRow extends Coordinate {
  name: string;
  operator: string;
}

/** Replaces all stations, through the production importer. Ids are `TEST/<index>`. */
export function replaceStations(backend: Backend, stations: StationRow[]): void {
  const data = stations.map(({ name, operator, lat, lng }, index) => ({
    sarjIstasyonuNo: `TEST/${index}`,
    sarjIstasyonuAdi: name,
    marka: operator,
    adres: 'Caferağa Mahallesi Moda Caddesi No:12 Kadıköy / İSTANBUL',
    enlem: lat,
    boylam: lng,
    hizmetSekli: 'HALKA_ACIK',
    soketler: [
      { soketTipi: 'DC', soketTuru: 'DC_CCS', soketGucu: '120' },
      { soketTipi: 'DC', soketTuru: 'DC_CCS', soketGucu: '120' },
      { soketTipi: 'AC', soketTuru: 'AC_TYPE2', soketGucu: '22' },
    ],
  }));
  const filePath = test.info().outputPath('stations.json');
  writeFileSync(filePath, JSON.stringify({ data }));
  backend.runCommand('import-stations', '--format', 'epdk', '--allow-mass-deactivation', filePath);
}
