import {
  buildChargeSession,
  buildVehicle,
  buildVehicleModel,
} from '../../../dev/testing/recordBuilders';
import { calculateSavings } from '../savings';

const settings = { petrolPriceTryPerL: 45, petrolLPer100Km: 7 };
const vehicle = buildVehicle();

it('subtracts the spend from the petrol cost of the same distance', () => {
  const sessions = [buildChargeSession({ kwh: 30, amountTry: 300 })];
  expect(calculateSavings(sessions, [vehicle], settings)).toMatchObject({
    distanceKm: 200,
    petrolCostTry: 630,
    savingsTry: 330,
  });
});

it("uses the consumption of each session's own car", () => {
  const van = buildVehicle({ id: 'van', model: buildVehicleModel({ wltpCombinedKm: 200 }) });
  const sessions = [
    buildChargeSession({ kwh: 30 }),
    buildChargeSession({ kwh: 30, vehicleId: van.id }),
  ];
  expect(calculateSavings(sessions, [vehicle, van], settings)?.distanceKm).toBe(300);
});

it('is negative when charging cost more than petrol', () => {
  const sessions = [buildChargeSession({ kwh: 30, amountTry: 700 })];
  expect(calculateSavings(sessions, [vehicle], settings)?.savingsTry).toBe(-70);
});

it('is null without a petrol price', () => {
  const withoutPrice = { ...settings, petrolPriceTryPerL: null };
  expect(calculateSavings([buildChargeSession()], [vehicle], withoutPrice)).toBeNull();
});
