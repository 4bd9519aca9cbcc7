import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { setUpApp, t } from '../../../dev/testing/appHarness';
import { fillField, setUpDriver } from '../../../dev/testing/carSteps';
import {
  buildChargeSession,
  buildHealthEntry,
  buildReminder,
  buildVehicle,
} from '../../../dev/testing/recordBuilders';

const secondVehicle = buildVehicle({ id: 'second', nickname: 'Yazlık', isPrimary: false });

it('lets a guest change the language', async () => {
  const app = await setUpApp();
  await app.open('/my-car');
  await screen.findByText(t('car.guestTitle'));

  await app.user.press(screen.getByRole('button', { name: t('settings.language') }));
  await app.user.press(await screen.findByRole('radio', { name: 'Türkçe' }));

  expect(await screen.findByText('Ayarlar')).toBeOnTheScreen();
});

it("sends a driver's language to the server", async () => {
  const app = await setUpDriver();
  await app.open('/my-car');

  await app.pressButton(t('settings.language'));
  await app.user.press(await screen.findByRole('radio', { name: 'English' }));

  await waitFor(() => expect(app.account.records.settings.language).toBe('en'));
});

it('requires a model for a new car', async () => {
  const app = await setUpDriver({ vehicles: [] });
  await app.open('/vehicle-form');

  await app.pressButton(t('common.save'));

  expect(await screen.findByText(t('car.form.modelRequired'))).toBeOnTheScreen();
});

it('shows a newly added car without making it primary', async () => {
  const app = await setUpDriver();
  await app.open('/my-car');

  await app.pressButton(t('car.form.addTitle'));
  await app.pressButton(/^Make and model: /);
  await app.user.press(await screen.findByRole('radio', { name: 'Togg T10X' }));
  await fillField(t('car.form.nickname'), ' Şimşek ');
  await app.pressButton(t('common.save'));

  expect(await screen.findByRole('heading', { name: 'Şimşek' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.account.records.vehicles).toMatchObject([
      { isPrimary: true },
      { nickname: 'Şimşek', isPrimary: false },
    ]),
  );
});

it('makes another car primary', async () => {
  const app = await setUpDriver({ vehicles: [buildVehicle(), secondVehicle] });
  await app.open('/my-car');

  await app.user.press(await screen.findByRole('radio', { name: 'Yazlık' }));
  await app.pressButton(t('car.makePrimary'));

  await waitFor(() =>
    expect(app.account.records.vehicles.map(({ isPrimary }) => isPrimary)).toEqual([false, true]),
  );
});

it('deletes a car with its records after a confirmation', async () => {
  const app = await setUpDriver({
    chargeSessions: [buildChargeSession()],
    batteryHealthEntries: [buildHealthEntry()],
    reminders: [buildReminder()],
  });
  await app.open('/my-car');

  await app.pressButton(t('car.form.editTitle'));
  await app.deleteOpenRecord();

  expect(await screen.findByText(t('car.emptyTitle'))).toBeOnTheScreen();
  await waitFor(() => expect(app.account.records.vehicles).toEqual([]));
});

it('opens a rejected car with its refused values and their error', async () => {
  const app = await setUpDriver();
  const errors = [{ field: 'nickname', code: 'too_long', message: '' } as const];
  app.server.handle('put', '/vehicles/{id}', () => createProblem(422, 'validation_failed', errors));
  await app.open('/my-car');
  await app.pressButton(t('car.form.editTitle'));
  await fillField(t('car.form.nickname'), 'Refused');
  await app.pressButton(t('common.save'));

  await app.openRejectedEdit();

  expect(await screen.findByDisplayValue('Refused')).toBeOnTheScreen();
  expect(screen.getByText(t('errors.fieldCodes.too_long'))).toBeOnTheScreen();
});

it('offers the lower range factor that the log supports', async () => {
  const app = await setUpDriver({
    chargeSessions: [
      buildChargeSession({ odometerKm: 1000 }),
      buildChargeSession({ odometerKm: 2000, kwh: 200 }),
    ],
  });
  await app.open('/my-car');

  // 200 kWh × 0.94 over 1,000 km is 18.8 kWh/100 km, against WLTP's 15.
  await app.pressButton(t('car.consumption.useFactor', { factor: '0.80' }));

  await waitFor(() => expect(app.account.records.settings.rangeFactor).toBe(0.8));
  expect(screen.queryByText(t('car.consumption.suggestion'))).toBeNull();
});
