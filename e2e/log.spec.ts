import { readData } from '../src/services/api/client';
import { addDaysToDate, getToday } from '../src/utils/dates';
import { getButton, pickDate } from './support/carActions';
import { expect, test } from './support/fixtures';
import { fillChargeForm, logCharge, openEmptyLogOffline } from './support/logActions';
import { createChargeSession, createVehicle, signInNewDriver } from './support/signIn';

test('acceptance 9: sessions of 300 and 450 TRY total 750 TRY', async ({
  phone,
  page,
  backend,
  t,
}) => {
  await createVehicle(await signInNewDriver(phone, backend));
  await phone.open('/log');
  await expect(page.getByText('No charges logged')).toBeVisible();

  await logCharge(page, t, { kwh: '25', amount: '300' });
  await logCharge(page, t, { kwh: '35', amount: '450' });

  await expect(page.getByTestId('log-totals').getByText('₺750', { exact: true })).toBeVisible();
});

test('acceptance 10: savings appear once the petrol price is entered', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const account = await signInNewDriver(phone, backend);
  const { id: vehicleId, model } = await createVehicle(account);
  // Half a battery drives half the WLTP range, at 7 L/100 km and 45 TRY/L.
  await createChargeSession(account, { vehicleId, kwh: model.batteryKwh / 2, amountTry: 100 });
  const expectedSavingsTry = (model.wltpCombinedKm / 2) * 0.07 * 45 - 100;
  await phone.open('/log');
  await expect(page.getByText(t('log.savings.prompt'))).toBeVisible();

  await page.getByRole('textbox', { name: t('log.savings.price') }).fill('45');
  await page.getByRole('button', { name: t('log.savings.calculate') }).click();

  await expect(page.getByTestId('log-savings')).toContainText(`₺${Math.floor(expectedSavingsTry)}`);
  await expect
    .poll(async () => (await readData(account.api.GET('/settings'))).petrolPriceTryPerL)
    .toBe(45);
});

test('acceptance 12: a future date is blocked with an error', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const account = await signInNewDriver(phone, backend);
  await createVehicle(account);
  await phone.open('/session-form');

  await fillChargeForm(page, t, { kwh: '25', amount: '300' });
  await pickDate(page, t('log.form.date'), addDaysToDate(getToday(), 2));
  await getButton(page, t('common.save')).click();

  await expect(page.getByText('The date cannot be in the future.')).toBeVisible();
  expect(await readData(account.api.GET('/charge-sessions'))).toEqual([]);
});

test('sends a car and charges entered offline exactly once, after a restart', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const account = await signInNewDriver(phone, backend);
  // One start online stores the catalogue and the driver's records.
  await phone.open('/');
  await expect(page.getByText(/₺[\d,]{7,}/).first()).toBeVisible();
  await page.getByRole('tab', { name: t('common.tabs.Log'), exact: true }).click();
  await expect(page.getByText(t('log.emptyTitle'))).toBeVisible();

  await phone.setOffline(true);
  await phone.open('/session-form');
  await page.getByRole('button', { name: t('log.form.chooseCar') }).click();
  await page.getByRole('radio').first().click();
  await fillChargeForm(page, t, { kwh: '42,5', amount: '572,69', station: 'Otopark -3' });
  await getButton(page, t('common.save')).click();
  await logCharge(page, t, { kwh: '10', amount: '27,31', station: 'Ev' });

  await phone.open('/log');
  await expect(page.getByTestId('log-totals')).toContainText('₺600');
  await expect(page.getByText(t('sync.status.unsent', { count: 3 }))).toBeVisible();

  await phone.setOffline(false);
  await phone.open('/pending-edits');
  await expect(page.getByText(t('sync.emptyTitle'))).toBeVisible();
  const sessions = await readData(account.api.GET('/charge-sessions'));
  expect(sessions.map(({ amountTry }) => amountTry).sort()).toEqual([27.31, 572.69]);
  expect(await readData(account.api.GET('/vehicles'))).toHaveLength(1);
});

test('stores one session when the response to its first request is lost', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const account = await signInNewDriver(phone, backend);
  await createVehicle(account);
  let putCount = 0;
  await page.route(`${backend.url}/charge-sessions/*`, async (route) => {
    const response = await route.fetch();
    putCount += 1;
    await (putCount === 1 ? route.abort() : route.fulfill({ response }));
  });
  await phone.open('/log');

  await logCharge(page, t, { kwh: '25', amount: '300' });

  await expect.poll(() => putCount).toBe(2);
  expect(await readData(account.api.GET('/charge-sessions'))).toHaveLength(1);
  await expect(page.getByTestId('log-totals').getByText('₺300', { exact: true })).toBeVisible();
});

test('lets the driver move a rejected charge to another car', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const account = await signInNewDriver(phone, backend);
  const deletedVehicle = await createVehicle(account);
  const remainingVehicle = await createVehicle(account, 'Tesla');
  await openEmptyLogOffline(phone, t);
  await logCharge(page, t, { kwh: '25', amount: '300' });
  await account.api.DELETE('/vehicles/{id}', { params: { path: { id: deletedVehicle.id } } });

  await phone.setOffline(false);
  await expect(page.getByText(t('sync.status.rejected', { count: 1 }))).toBeVisible();
  await page.getByRole('button', { name: t('sync.status.review') }).click();
  await page.getByRole('button', { name: t('sync.correct') }).click();
  await getButton(page, t('common.save')).click();

  await expect(page.getByText(t('sync.emptyTitle'))).toBeVisible();
  expect(await readData(account.api.GET('/charge-sessions'))).toMatchObject([
    { amountTry: 300, vehicleId: remainingVehicle.id },
  ]);
});

for (const timezoneId of ['UTC', 'America/Los_Angeles']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('dates a charge at 21:30 UTC on 31 January in February', async ({
      phone,
      page,
      backend,
      t,
    }) => {
      await createVehicle(await signInNewDriver(phone, backend));
      await page.clock.install({ time: '2027-01-31T21:30:00Z' });
      // The server keeps the real time, and would judge the date by it.
      await openEmptyLogOffline(phone, t);

      await logCharge(page, t, { kwh: '25', amount: '300' });

      await expect(page.getByRole('radio', { name: 'February 2027: ₺300' })).toBeChecked();
      await expect(page.getByRole('radio', { name: 'January 2027: ₺0' })).toBeVisible();
    });
  });
}
