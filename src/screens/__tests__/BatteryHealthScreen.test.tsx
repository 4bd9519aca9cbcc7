import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { t } from '../../../dev/testing/appHarness';
import { type DriverHarness, fillField, setUpDriver } from '../../../dev/testing/carSteps';
import {
  buildChargeSession,
  buildHealthEntry,
  buildVehicle,
} from '../../../dev/testing/recordBuilders';
import type { BatteryHealthEntry } from '../../services/api/types';

const SCREEN_PATH = `/vehicles/${buildVehicle().id}/battery-health`;
const FORM_PATH = `${SCREEN_PATH}-form`;

async function fillReading(soh: string, odometer: string): Promise<void> {
  await fillField(t('car.health.form.soh'), soh);
  await fillField(t('log.form.odometer'), odometer);
}

function expectServerEntries({ account }: DriverHarness, expected: Partial<BatteryHealthEntry>[]) {
  return waitFor(() => expect(account.records.batteryHealthEntries).toMatchObject(expected));
}

it('adds a first reading', async () => {
  const app = await setUpDriver();
  await app.open(SCREEN_PATH);

  await app.pressButton(t('car.health.add'));
  await fillReading('97,5', '12.500');
  await app.pressButton(t('common.save'));

  await expectServerEntries(app, [{ sohPct: 97.5, odometerKm: 12_500 }]);
});

it('summarises the chart for screen readers', async () => {
  const entry = buildHealthEntry({ sohPct: 97.5, odometerKm: 12_500 });
  const app = await setUpDriver({ batteryHealthEntries: [entry] });

  await app.open(SCREEN_PATH);

  const expectedSummary = 'Battery health chart with one reading: 97.5% at 12,500 km.';
  expect(await screen.findByRole('img', { name: expectedSummary })).toBeOnTheScreen();
});

it.each([
  [93.5, '4.5% loss in 10,000 km'],
  [98.5, '0.5% gain in 10,000 km'],
])('describes the change from 98 to %d', async (sohPct, expectedText) => {
  const batteryHealthEntries = [
    buildHealthEntry({ id: 'first', date: '2026-01-10', odometerKm: 2000, sohPct: 98 }),
    buildHealthEntry({ id: 'latest', date: '2026-06-10', odometerKm: 12_000, sohPct }),
  ];
  const app = await setUpDriver({ batteryHealthEntries });

  await app.open(SCREEN_PATH);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists a whole-number reading with one decimal', async () => {
  const app = await setUpDriver({ batteryHealthEntries: [buildHealthEntry({ sohPct: 98 })] });

  await app.open(SCREEN_PATH);

  expect(await screen.findByRole('button', { name: /^98\.0%, / })).toBeOnTheScreen();
});

it.each([
  ['49,9', 'Must be at least 50.'],
  ['100,1', 'Must be at most 100.'],
])('refuses a state of health of %s', async (soh, expectedMessage) => {
  const app = await setUpDriver();
  await app.open(FORM_PATH);

  await fillReading(soh, '1000');
  await app.pressButton(t('common.save'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("warns about a reading below a charge's odometer", async () => {
  const app = await setUpDriver({ chargeSessions: [buildChargeSession({ odometerKm: 20_000 })] });
  await app.open(FORM_PATH);

  await fillReading('95', '19000');

  expect(await screen.findByText(/below your previous reading \(20,000 km/)).toBeOnTheScreen();
});

it("saves a reading below a charge's odometer", async () => {
  const app = await setUpDriver({ chargeSessions: [buildChargeSession({ odometerKm: 20_000 })] });
  await app.open(FORM_PATH);

  await fillReading('95', '19000');
  await app.pressButton(t('common.save'));

  await expectServerEntries(app, [{ odometerKm: 19_000 }]);
});

it('edits a reading', async () => {
  const entry = buildHealthEntry();
  const app = await setUpDriver({ batteryHealthEntries: [entry] });
  await app.open(`${FORM_PATH}?entryId=${entry.id}`);

  await fillField(t('car.health.form.soh'), '96');
  await app.pressButton(t('common.save'));

  await expectServerEntries(app, [{ ...entry, sohPct: 96 }]);
});

it('deletes a reading after a confirmation', async () => {
  const entry = buildHealthEntry();
  const app = await setUpDriver({ batteryHealthEntries: [entry] });
  await app.open(`${FORM_PATH}?entryId=${entry.id}`);

  await app.deleteOpenRecord();

  await expectServerEntries(app, []);
});

it('opens a rejected reading with its refused values', async () => {
  const app = await setUpDriver();
  app.server.handle('put', '/battery-health-entries/{id}', () =>
    createProblem(422, 'validation_failed'),
  );
  await app.open('/my-car');
  await app.pressButton(t('car.health.add'));
  await fillReading('91', '4321');
  await app.pressButton(t('common.save'));

  await app.openRejectedEdit();

  expect(await screen.findByDisplayValue('4321')).toBeOnTheScreen();
});
