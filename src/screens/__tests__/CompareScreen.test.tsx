import { screen, within } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { registerPlaceHandlers } from '../../../dev/fake-server/places';
import { buildRoutePlan, buildUnreachablePlan } from '../../../dev/fake-server/routePlans';
import { setUpApp, t, type AppHarness } from '../../../dev/testing/appHarness';
import { buildVehicleModel } from '../../../dev/testing/recordBuilders';
import type { RoutePlan } from '../../domain/routePlan';
import { DEFAULT_SETTINGS } from '../../services/records/driverRecords';

const MODELS = [
  buildVehicleModel({ id: 'togg', wltpCombinedKm: 450, dcChargeFromPct: 20, wltpCityKm: null }),
  buildVehicleModel({ id: 'kia', make: 'Kia', model: 'EV3', wltpCombinedKm: 500 }),
  buildVehicleModel({ id: 'fiat', make: 'Fiat', model: '500e', wltpCombinedKm: 320 }),
];
const TARIFF = {
  id: 'zes',
  operator: 'ZES',
  acTryPerKwh: 9,
  dcTryPerKwh: 12,
  highPowerDcTryPerKwh: null,
  highPowerThresholdKw: null,
  updatedAt: '2027-01-01T09:00:00Z',
};
const ONE_STOP_PLAN = buildRoutePlan({ distanceKm: 410, totalDurationMin: 300, energyKwh: 80 });
const NO_STOP_PLAN = buildRoutePlan({
  distanceKm: 400,
  totalDurationMin: 270,
  energyKwh: 70,
  stops: [],
  costTry: 0,
});

async function setUpCompare(toggPlan: RoutePlan = ONE_STOP_PLAN): Promise<AppHarness> {
  const app = await setUpApp(MODELS);
  registerPlaceHandlers(app.server);
  app.server.handle('get', '/tariffs', () => [TARIFF]);
  app.server.handle('get', '/route', ({ query }) =>
    query.get('modelId') === 'togg' ? toggPlan : NO_STOP_PLAN,
  );
  return app;
}

async function openCompare(): Promise<AppHarness> {
  const app = await setUpCompare();
  await app.open('/compare/togg,kia');
  return app;
}

async function compareTrip({ open, user }: AppHarness): Promise<void> {
  await open('/compare/togg,kia');
  for (const [fieldName, placeName] of [
    [/^From:/, 'İstanbul'],
    [/^To:/, 'Bodrum'],
  ] as const) {
    await user.press(await screen.findByRole('button', { name: fieldName }));
    await user.paste(screen.getByRole('searchbox'), placeName);
    await user.press(await screen.findByRole('button', { name: placeName }));
  }
}

async function findRow(label: string): Promise<ReturnType<typeof within>> {
  return within(await screen.findByLabelText(label));
}

describe('the figures', () => {
  it('name the better value for screen readers', async () => {
    await openCompare();

    const row = await findRow('Combined range');

    expect(row.getByLabelText(/better/)).toHaveAccessibleName('Kia EV3, 500 km, better');
  });

  it('have no better value where one is missing', async () => {
    await openCompare();

    const row = await findRow('Urban range');

    expect(row.getByText('Not available')).toBeOnTheScreen();
    expect(row.queryByLabelText(/better/)).toBeNull();
  });

  it('label different charging windows', async () => {
    await openCompare();

    const row = await findRow('DC charging');

    for (const text of ['20–80%', '10–80%', t('catalogue.compare.differentWindows')]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  it('follow a change of model', async () => {
    const { user } = await openCompare();
    await user.press(await screen.findByRole('button', { name: 'Change model: Kia EV3' }));

    await user.press(await screen.findByRole('radio', { name: 'Fiat 500e' }));

    expect(await screen.findByText('130 km difference')).toBeOnTheScreen();
  });
});

describe('the same trip in both cars', () => {
  it('compares the total time', async () => {
    await compareTrip(await setUpCompare());

    expect((await findRow('Total time')).getByText('30 min difference')).toBeOnTheScreen();
  });

  it('prices all the energy of a trip without a stop', async () => {
    await compareTrip(await setUpCompare());

    expect(await screen.findByLabelText('Kia EV3, ₺840, 70 kWh, better')).toBeOnTheScreen();
  });

  it('states the energy price that it uses', async () => {
    await compareTrip(await setUpCompare());

    expect(await screen.findByText(/priced at 12\.00 ₺\/kWh/)).toBeOnTheScreen();
  });

  it('asks for a missing petrol price, then shows the cost', async () => {
    const app = await setUpCompare();
    await compareTrip(app);
    await screen.findByText(t('catalogue.trip.petrolPrompt'));

    await app.user.paste(screen.getByLabelText('Petrol price'), '45');

    expect(screen.getByText('₺1,260')).toBeOnTheScreen();
  });

  it("takes the petrol cost from the driver's settings", async () => {
    const app = await setUpCompare();
    await app.signIn({
      settings: { ...DEFAULT_SETTINGS, petrolPriceTryPerL: 50, petrolLPer100Km: 8 },
    });

    await compareTrip(app);

    expect(await screen.findByText('₺1,600')).toBeOnTheScreen();
  });

  it('does not rank the time of a plan with an unreachable leg', async () => {
    await compareTrip(await setUpCompare({ ...buildUnreachablePlan(), totalDurationMin: 200 }));

    expect((await findRow('Total time')).queryByLabelText(/better/)).toBeNull();
  });

  it('names the model whose plan has an unreachable leg', async () => {
    await compareTrip(await setUpCompare(buildUnreachablePlan()));

    expect(await screen.findByText(/no reachable charger for the Togg T10X/)).toBeOnTheScreen();
  });

  it('shows "Route not found" for route_not_found', async () => {
    const app = await setUpCompare();
    app.server.handle('get', '/route', () => createProblem(404, 'route_not_found'));

    await compareTrip(app);

    expect(await screen.findByText('Route not found')).toBeOnTheScreen();
  });
});
