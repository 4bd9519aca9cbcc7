import { buildChargeSession } from '../../../dev/testing/recordBuilders';
import { createStationChoice, listEarlierStations, suggestAmount } from '../stationChoices';

const homeCharge = { stationName: 'Ev', kind: 'AC', kwh: 10 } as const;

it('offers each earlier name once, most recent first', () => {
  const choices = listEarlierStations([
    buildChargeSession({ date: '2027-01-01', stationName: 'İş yeri' }),
    buildChargeSession({ date: '2027-01-03', stationName: 'Ev' }),
    buildChargeSession({ date: '2027-01-02', stationName: 'iş yeri' }),
    buildChargeSession({ date: '2027-01-04', stationName: '' }),
  ]);
  expect(choices.map(({ name }) => name)).toEqual(['Ev', 'iş yeri']);
});

it('suggests the amount from the last price paid', () => {
  const [home] = listEarlierStations([
    buildChargeSession({ ...homeCharge, date: '2027-01-05', amountTry: 31 }),
    buildChargeSession({ ...homeCharge, date: '2027-01-01', amountTry: 26 }),
  ]);
  expect(suggestAmount(home!, 'AC', 42.5)?.amountTry).toBe(131.75);
});

it('suggests nothing for a kind without a price', () => {
  const [home] = listEarlierStations([buildChargeSession(homeCharge)]);
  expect(suggestAmount(home!, 'DC', 20)).toBeNull();
});

it("rounds a tariff's amount to kuruş", () => {
  const station = createStationChoice({
    id: 'ŞRJ/1000',
    name: 'ZES Kadıköy',
    acTryPerKwh: 9.99,
    dcTryPerKwh: 12.99,
    maxDcPowerKw: 120,
  });
  expect(suggestAmount(station, station.kind, 42.4)?.amountTry).toBe(550.78);
});
