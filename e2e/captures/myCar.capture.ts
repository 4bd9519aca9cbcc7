import { addDaysToDate, getToday } from '../../src/utils/dates';
import type { Account } from '../support/backend';
import { addPhoto, createHealthEntry, createReminder, getButton } from '../support/carActions';
import { expect, test } from '../support/captureFixtures';
import { createChargeSession, createVehicle, signInNewDriver } from '../support/signIn';

const getRelativeDate = (dayOffset: number): string => addDaysToDate(getToday(), dayOffset);

async function createHealthHistory(account: Account, vehicleId: string, entryCount: number) {
  for (let index = 0; index < entryCount; index += 1) {
    const ratio = index / entryCount;
    await createHealthEntry(account, {
      vehicleId,
      date: getRelativeDate(Math.round(-60 - 600 * (1 - ratio))),
      odometerKm: Math.round(1200 + 42_000 * ratio),
      sohPct: Number((99.8 - 7 * Math.sqrt(ratio) + 0.2 * Math.sin(index)).toFixed(1)),
    });
  }
}

async function createCarRecords(account: Account): Promise<string> {
  const { id: vehicleId } = await createVehicle(account);
  await createHealthHistory(account, vehicleId, 6);
  for (let index = 0; index < 6; index += 1) {
    const odometerKm = 44_000 + index * 260;
    const date = getRelativeDate(index * 7 - 40);
    await createChargeSession(account, { vehicleId, date, odometerKm, kwh: 62 });
  }
  const reminders = [
    { title: 'Lastik rotasyonu', dueKm: 45_000, repeatKm: 10_000 },
    { title: 'Polen filtresi', dueDate: getRelativeDate(9), note: 'Aktif karbonlu olanı iste' },
    {
      title: 'Periyodik bakım ve fren hidroliği değişimi',
      dueDate: getRelativeDate(140),
      dueKm: 60_000,
    },
    { title: 'Kış lastiği', dueDate: getRelativeDate(-40), state: 'done' },
  ] as const;
  for (const reminder of reminders) {
    await createReminder(account, { vehicleId, ...reminder });
  }
  return vehicleId;
}

test('my car: guest, offline and no car', async ({ phone, page, backend, t, capture }) => {
  await phone.open('/my-car');
  await expect(page.getByText(t('car.guestTitle'))).toBeVisible();
  await capture('my-car-guest');

  await signInNewDriver(phone, backend);
  await phone.setOffline(true);
  await phone.open('/my-car');
  await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
  await capture('my-car-offline');

  await phone.setOffline(false);
  await expect(page.getByText(t('car.emptyTitle'))).toBeVisible();
  await capture('my-car-empty');

  await getButton(page, t('car.form.addTitle')).click();
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('car.form.modelRequired'))).toBeVisible();
  await capture('vehicle-form-errors');
});

test('my car: loading and failures', async ({ phone, page, backend, t, capture }) => {
  await createVehicle(await signInNewDriver(phone, backend));
  const vehiclesUrl = `${backend.url}/vehicles`;
  await page.route(vehiclesUrl, () => {});
  await phone.open('/my-car');
  await expect(page.getByText(t('settings.title'))).toBeVisible();
  await capture('my-car-loading');

  await page.route(vehiclesUrl, (route) => route.abort());
  await phone.open('/my-car');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture('my-car-error');

  await page.unroute(vehiclesUrl);
  await page.route(`${vehiclesUrl}/*/photo`, (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_photo' } }),
  );
  await getButton(page, t('common.retry')).click();
  await addPhoto(page, t);
  await expect(page.getByText(t('car.photo.rejected'))).toBeVisible();
  await capture('my-car-photo-rejected');

  await getButton(page, t('car.photo.chooseAnother')).click();
  await capture('my-car-photo-menu');
});

test('my car: new car and photo', async ({ phone, page, backend, t, capture }) => {
  const account = await signInNewDriver(phone, backend);
  await createVehicle(account);
  await createVehicle(account, 'Mercedes-Benz');
  await phone.open('/my-car');
  await page.getByRole('radio', { name: 'Mercedes-Benz' }).click();
  await capture('my-car-second-car');

  await capture('my-car-no-records', page.getByRole('heading', { name: t('reminders.title') }));

  await phone.setOffline(true);
  await addPhoto(page, t);
  await capture('my-car-photo-pending', page.getByText(t('sync.status.offline')));

  await getButton(page, t('car.form.editTitle')).click();
  await getButton(page, t('common.delete')).click();
  await capture('vehicle-form-delete');
});

test('my car: records and forms', async ({ phone, page, backend, t, capture }) => {
  const vehicleId = await createCarRecords(await signInNewDriver(phone, backend));
  await phone.open('/my-car');
  await expect(page.getByText('Polen filtresi')).toBeVisible();
  await capture('my-car');

  for (const [name, title] of [
    ['reminders', t('reminders.title')],
    ['health', t('car.health.title')],
    ['consumption', t('car.consumption.title')],
    ['settings', t('settings.title')],
    ['account', t('account.section.title')],
  ]) {
    await capture(`my-car-${name}`, page.getByRole('heading', { name: title, exact: true }));
  }

  await getButton(page, t('settings.theme')).click();
  await capture('my-car-theme');

  await phone.open('/my-car');
  await getButton(page, t('reminders.showDone', { doneCount: 1 })).click();
  await capture('my-car-reminders-done', page.getByText(/^Periyodik bakım/));

  await page.getByRole('button', { name: /^Polen filtresi, / }).click();
  await capture('reminder-form');

  await page.getByRole('textbox', { name: t('reminders.form.repeatMonths') }).fill('0');
  await page.getByRole('textbox', { name: t('reminders.form.repeatKm') }).fill('15.000');
  await getButton(page, t('common.save')).click();
  await capture(
    'reminder-form-errors',
    page.getByRole('heading', { name: t('reminders.form.repeat'), exact: true }),
  );

  await phone.open('/driving-settings');
  await expect(page.getByRole('slider')).toHaveCount(3);
  await capture('driving-settings');

  await capture(
    'driving-settings-trip',
    page.getByRole('heading', { name: t('settings.trip.title'), exact: true }),
  );

  await phone.open(`/vehicles/${vehicleId}/battery-health-form`);
  await page.getByRole('textbox', { name: t('car.health.form.soh') }).fill('45');
  await page.getByRole('textbox', { name: t('log.form.odometer') }).fill('30000');
  await getButton(page, t('common.save')).click();
  await capture('battery-health-form-errors');
});

test('my car: battery health', async ({ phone, page, backend, t, capture }) => {
  const account = await signInNewDriver(phone, backend);
  for (const entryCount of [0, 1, 200]) {
    const { id: vehicleId } = await createVehicle(account);
    await createHealthHistory(account, vehicleId, entryCount);
    await phone.open(`/vehicles/${vehicleId}/battery-health`);
    await expect(getButton(page, t('car.health.add'))).toBeVisible();
    await capture(`battery-health-${entryCount}`);
  }

  await phone.open('/vehicles/deleted/battery-health');
  await expect(page.getByText(t('sync.missingTitle'))).toBeVisible();
  await capture('battery-health-missing');
});
