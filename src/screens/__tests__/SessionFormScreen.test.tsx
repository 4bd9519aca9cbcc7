import { screen, waitFor } from '@testing-library/react-native';

import { buildStation, registerStationHandlers } from '../../../dev/fake-server/stations';
import { t } from '../../../dev/testing/appHarness';
import { type DriverHarness, fillField, setUpDriver } from '../../../dev/testing/carSteps';
import { buildChargeSession } from '../../../dev/testing/recordBuilders';
import type { ChargeSession } from '../../services/api/types';
import { addDaysToDate, addMonthsToDate, getToday } from '../../utils/dates';

const station = buildStation({ dcTryPerKwh: 12.99 });

async function setUp(chargeSessions: ChargeSession[] = []) {
  const app = await setUpDriver({ chargeSessions });
  const expectServerSessions = (expected: Partial<ChargeSession>[]) =>
    waitFor(() => expect(app.account.records.chargeSessions).toMatchObject(expected));
  return { ...app, expectServerSessions };
}

async function saveCharge(app: DriverHarness, kwh = '30', amount = '300'): Promise<void> {
  await fillField(t('log.form.kwh'), kwh);
  await fillField(t('log.form.amount'), amount);
  await app.pressButton(t('common.save'));
}

it('saves numbers typed in Turkish notation', async () => {
  const app = await setUp();
  await app.open('/session-form');

  await fillField(t('log.form.odometer'), '12.500');
  await saveCharge(app, '42,5', '1.234,56');

  await app.expectServerSessions([
    { date: getToday(), kwh: 42.5, amountTry: 1234.56, odometerKm: 12_500 },
  ]);
});

it.each([
  ['0', '300', 'Must be above 0.'],
  ['200,5', '300', 'Must be at most 200.'],
  ['30', '-1', 'Must be at least 0.'],
  ['30', '1,2,3', t('common.validation.misplacedSeparator')],
])('refuses %s kWh for %s TRY', async (kwh, amount, expectedMessage) => {
  const app = await setUp();
  await app.open('/session-form');

  await saveCharge(app, kwh, amount);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('refuses a future date', async () => {
  const app = await setUp();
  await app.open('/session-form');

  await app.pickDate(t('log.form.date'), addDaysToDate(getToday(), 2));
  await saveCharge(app);

  expect(await screen.findByText(t('common.validation.futureDate'))).toBeOnTheScreen();
});

it("returns to the log at the saved session's month", async () => {
  const app = await setUp();
  await app.open('/session-form');

  await app.pickDate(t('log.form.date'), addMonthsToDate(getToday(), -2));
  await saveCharge(app, '30', '412');

  expect(await screen.findByRole('radio', { name: /: ₺412$/ })).toBeChecked();
});

it('warns about a lower odometer reading', async () => {
  const app = await setUp([buildChargeSession({ odometerKm: 10_000 })]);
  await app.open('/session-form');

  await fillField(t('log.form.odometer'), '9500');

  expect(await screen.findByText(/below your previous reading \(10,000 km/)).toBeOnTheScreen();
});

it('saves a lower odometer reading', async () => {
  const app = await setUp([buildChargeSession({ odometerKm: 10_000 })]);
  await app.open('/session-form');

  await fillField(t('log.form.odometer'), '9500');
  await saveCharge(app);

  await app.expectServerSessions([{ odometerKm: 10_000 }, { odometerKm: 9500 }]);
});

describe('choosing an earlier station', () => {
  async function chooseEarlierStation(): Promise<DriverHarness> {
    const app = await setUp([
      buildChargeSession({ stationName: 'Ev', kind: 'AC', kwh: 10, amountTry: 31 }),
    ]);
    await app.open('/session-form');
    await app.pressButton('Ev');
    return app;
  }

  it('selects its kind', async () => {
    await chooseEarlierStation();

    expect(screen.getByRole('radio', { name: 'AC' })).toBeChecked();
  });

  it('suggests the amount at its last price', async () => {
    const app = await chooseEarlierStation();

    await fillField(t('log.form.kwh'), '20');
    await app.pressButton('Fill in ₺62');

    expect(screen.getByLabelText(t('log.form.amount'))).toHaveDisplayValue('62');
  });
});

it("starts from a station's name and tariff", async () => {
  const app = await setUp();
  registerStationHandlers(app.server, [station]);
  await app.open(`/session-form?stationId=${encodeURIComponent(station.id)}`);

  await fillField(t('log.form.kwh'), '10');
  await app.pressButton('Fill in ₺129.90');
  await app.pressButton(t('common.save'));

  await app.expectServerSessions([
    { stationId: station.id, stationName: station.name, amountTry: 129.9 },
  ]);
});

it('saves a station chosen from the nearby search', async () => {
  const app = await setUp();
  registerStationHandlers(app.server, [station]);
  await app.open('/session-form');

  await app.pressButton(t('log.station.nearby'));
  await app.pressButton(station.name);
  await saveCharge(app);

  await app.expectServerSessions([{ stationId: station.id, stationName: station.name }]);
});

it('names the charge kind of a nearby station', async () => {
  const app = await setUp();
  registerStationHandlers(app.server, [{ ...station, maxDcPowerKw: null }]);
  await app.open('/session-form');

  await app.pressButton(t('log.station.nearby'));

  expect(await screen.findByText(/km · AC · /)).toBeOnTheScreen();
});

it('unlinks the station when its name is retyped', async () => {
  const session = buildChargeSession({ stationId: station.id });
  const app = await setUp([session]);
  await app.open(`/session-form?sessionId=${session.id}`);

  await fillField(t('log.station.label'), 'Ev');
  await saveCharge(app);

  await app.expectServerSessions([{ id: session.id, stationId: null, stationName: 'Ev' }]);
});

it('deletes a session after a confirmation', async () => {
  const session = buildChargeSession();
  const app = await setUp([session]);
  await app.open(`/session-form?sessionId=${session.id}`);

  await app.deleteOpenRecord();

  await app.expectServerSessions([]);
});

it('stays open with the typed values when the phone cannot store the edit', async () => {
  const app = await setUp();
  await app.open('/session-form');
  await screen.findByLabelText(t('log.form.kwh'));
  const { setItem } = app.platform.storage;
  app.platform.storage.setItem = (key, value) =>
    key.includes('/queue/') ? Promise.reject(new Error('disk full')) : setItem(key, value);

  await saveCharge(app, '42,5');

  expect(await screen.findByText(t('errors.saveFailed'))).toBeOnTheScreen();
  expect(screen.getByLabelText(t('log.form.kwh'))).toHaveDisplayValue('42,5');
});

it('opens the form once a driver without a car adds one', async () => {
  const app = await setUpDriver({ vehicles: [] });
  await app.open('/session-form');

  await app.pressButton(t('log.form.chooseCar'));
  await app.user.press(await screen.findByRole('radio', { name: 'Togg T10X' }));

  expect(await screen.findByLabelText(t('log.form.kwh'))).toBeOnTheScreen();
});
