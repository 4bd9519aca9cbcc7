import type { Schemas } from '../../services/api/types';
import { buildTariffWorklist } from '../tariffWorklist';

function buildTariff(operator: string, updatedAt: string): Schemas['Tariff'] {
  return {
    id: operator,
    operator,
    updatedAt,
    acTryPerKwh: 9,
    dcTryPerKwh: null,
    highPowerDcTryPerKwh: null,
    highPowerThresholdKw: null,
  };
}

it('lists operators without a tariff first, then the oldest prices', () => {
  const tariffs = [
    buildTariff('Recent', '2027-01-02T00:00:00Z'),
    buildTariff('Old', '2026-06-01T00:00:00Z'),
  ];
  const operators = [
    { operator: 'Recent', stationCount: 900, tariffId: 'Recent' },
    { operator: 'Small', stationCount: 2, tariffId: null },
    { operator: 'Large', stationCount: 40, tariffId: null },
  ];

  const worklist = buildTariffWorklist(tariffs, operators);

  expect(worklist.map(({ operator }) => operator)).toEqual(['Large', 'Small', 'Old', 'Recent']);
});
