import { readData } from '../src/services/api/client';
import { addDaysToDate, getToday } from '../src/utils/dates';
import { formatModelName } from '../src/utils/vehicleModel';
import {
  addPhoto,
  addVehicle,
  expectPhotoShown,
  getButton,
  pickDate,
  saveForm,
} from './support/carActions';
import { expect, test } from './support/fixtures';
import { logCharge } from './support/logActions';
import { createRoutePage } from './support/routePage';
import { createVehicle, signInNewDriver, signInPhone } from './support/signIn';

test('acceptance 3: the car and its photo are shown after a restart', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const { api } = await signInNewDriver(phone, backend);
  await phone.open('/my-car');
  await expect(page.getByText(t('car.emptyTitle'))).toBeVisible();

  const modelName = await addVehicle(page, t);
  await addPhoto(page, t);
  await expect(page.getByText(t('car.photo.pending'))).toBeHidden();
  await phone.open('/my-car');

  await expect(page.getByRole('heading', { name: modelName })).toBeVisible();
  await expectPhotoShown(page, t, modelName);
  expect(await readData(api.GET('/vehicles'))).toMatchObject([{ photoUrl: expect.any(String) }]);
});

test('acceptance 11: a dated reminder has a calendar event until it is deleted', async ({
  phone,
  page,
  backend,
  t,
}) => {
  await createVehicle(await signInNewDriver(phone, backend));
  const dueDate = addDaysToDate(getToday(), 30);
  const listEvents = async () => Object.values(await phone.getDeviceState('calendarEvents'));
  await phone.open('/my-car');

  await getButton(page, t('reminders.add')).click();
  await getButton(page, 'Tyre rotation').click();
  await pickDate(page, t('reminders.form.dueDate'), dueDate);
  await saveForm(page, t);
  expect(await listEvents()).toMatchObject([
    { title: expect.stringContaining('Tyre rotation'), date: dueDate },
  ]);

  await page.getByRole('button', { name: /^Tyre rotation, / }).click();
  await getButton(page, t('common.delete')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete') })
    .click();
  await expect.poll(listEvents).toEqual([]);
});

test('sends a car, a photo and charges entered offline exactly once, after a restart', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const { api } = await signInNewDriver(phone, backend);
  const openTab = (name: 'Log' | 'MyCar') =>
    page.getByRole('tab', { name: t(`common.tabs.${name}`), exact: true }).click();
  let uploadCount = 0;
  page.on('request', (request) => {
    uploadCount += Number(request.method() === 'POST' && request.url().endsWith('/photo'));
  });
  // One start online stores the catalogue and the driver's records.
  await phone.open('/');
  await expect(page.getByText(/₺[\d,]{7,}/).first()).toBeVisible();
  await openTab('MyCar');
  await expect(page.getByText(t('car.emptyTitle'))).toBeVisible();

  await phone.setOffline(true);
  const modelName = await addVehicle(page, t);
  await addPhoto(page, t);
  await openTab('Log');
  await logCharge(page, t, { kwh: '25', amount: '300' });
  await logCharge(page, t, { kwh: '35', amount: '450' });
  await phone.open('/my-car');
  await expectPhotoShown(page, t, modelName);
  await expect(page.getByText(t('car.photo.pending'))).toBeVisible();

  await phone.setOffline(false);
  await expect(page.getByText(t('car.photo.pending'))).toBeHidden();
  await phone.open('/pending-edits');
  await expect(page.getByText(t('sync.emptyTitle'))).toBeVisible();

  const sessions = await readData(api.GET('/charge-sessions'));
  expect(sessions.map(({ amountTry }) => amountTry).sort()).toEqual([300, 450]);
  expect(await readData(api.GET('/vehicles'))).toMatchObject([{ photoUrl: expect.any(String) }]);
  expect(uploadCount).toBe(1);
});

test('shows the photo on a second phone, also once that phone is offline', async ({
  phone,
  secondPhone,
  page,
  backend,
  t,
}) => {
  const account = await signInNewDriver(phone, backend);
  const modelName = formatModelName((await createVehicle(account)).model);
  await phone.open('/my-car');
  await addPhoto(page, t);
  await expect(page.getByText(t('car.photo.pending'))).toBeHidden();

  await signInPhone(secondPhone, account);
  await secondPhone.open('/my-car');
  await expectPhotoShown(secondPhone.page, t, modelName);
  await secondPhone.setOffline(true);
  await secondPhone.open('/my-car');

  await expectPhotoShown(secondPhone.page, t, modelName);
});

test('plans a route with the saved range factor, reserve and charge target', async ({
  phone,
  page,
  backend,
  t,
}) => {
  await createVehicle(await signInNewDriver(phone, backend));
  const routePage = createRoutePage(page, t);
  const setSlider = async (name: string, ratio: number): Promise<number> => {
    const slider = page.getByRole('slider', { name });
    const previousValue = (await slider.getAttribute('aria-valuenow')) ?? '';
    await routePage.moveSlider(name, ratio);
    await expect(slider).not.toHaveAttribute('aria-valuenow', previousValue);
    return Number(await slider.getAttribute('aria-valuenow'));
  };
  await phone.open('/my-car');
  await getButton(page, t('settings.trip.title')).click();
  const rangeFactor = (await setSlider(t('settings.trip.rangeFactor'), 0.4)) / 100;
  const reservePct = await setSlider(t('settings.trip.reserve'), 0.4);
  const targetPct = await setSlider(t('settings.trip.target'), 0.85);
  await saveForm(page, t);

  await page.getByRole('tab', { name: t('common.tabs.Route'), exact: true }).click();
  await routePage.choosePlace('destination', 'Ankara');
  const response = page.waitForResponse((item) => /\/route\?.*mode=standard/.test(item.url()));
  await routePage.planTrip();

  const plan = await (await response).json();
  expect(plan.assumption.rangeFactor).toBe(rangeFactor);
  expect(plan.stops[0].arrivePct).toBeGreaterThanOrEqual(reservePct);
  expect(plan.stops[0].chargeToPct).toBe(targetPct);
});
