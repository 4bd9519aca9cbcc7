import { readData } from '../src/services/api/client';
import { addDaysToDate, getToday } from '../src/utils/dates';
import { createReminder, saveForm } from './support/carActions';
import { expect, test } from './support/fixtures';
import { logCharge, openEmptyLogOffline } from './support/logActions';
import { createVehicle, DRIVER_CREDENTIALS, signInNewDriver } from './support/signIn';

test('signs in with the mailed code and continues the action', async ({
  phone,
  page,
  backend,
  t,
}) => {
  await phone.open('/log');
  await page.getByRole('button', { name: t('log.add'), exact: true }).click();
  await page.getByRole('radio', { name: t('account.signIn.withCode') }).click();
  await page.getByRole('textbox', { name: t('account.signIn.email') }).fill(' Yeni@Example.com ');
  await page.getByRole('button', { name: t('account.signIn.sendCode') }).click();
  await expect.poll(() => backend.mails).toMatchObject([{ recipient: 'yeni@example.com' }]);

  await page.getByRole('textbox', { name: t('account.code.label') }).fill(backend.mails[0]!.code!);

  await expect(
    page.getByText(t('account.signIn.newAccount', { email: 'yeni@example.com' })),
  ).toBeVisible();
  await expect(page.getByText(t('log.form.noCarTitle'))).toBeVisible();
});

test('sends queued edits once the driver signs in again after a 401', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const account = await signInNewDriver(phone, backend);
  await createVehicle(account);
  await openEmptyLogOffline(phone, t);
  await logCharge(page, t, { kwh: '25', amount: '300' });
  // A password change on another phone revokes this phone's token.
  const body = { currentPassword: DRIVER_CREDENTIALS.password, password: 'second-password' };
  await readData(account.api.PUT('/me/password', { body }));

  await phone.setOffline(false);
  await page.getByRole('textbox', { name: t('account.signIn.password') }).fill(body.password);
  await page.keyboard.press('Enter');

  await expect.poll(() => backend.runQuery('SELECT id FROM charge_sessions')).toHaveLength(1);
});

test('deletes the calendar events of an account that another phone deleted', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const account = await signInNewDriver(phone, backend);
  const { id: vehicleId } = await createVehicle(account);
  await createReminder(account, {
    vehicleId,
    title: 'Muayene',
    dueDate: addDaysToDate(getToday(), 30),
  });
  await phone.open('/my-car');
  await page.getByRole('button', { name: /^Muayene, / }).click();
  await saveForm(page, t);
  expect(await phone.getDeviceState('calendarEvents')).not.toEqual({});

  await account.api.DELETE('/me');
  await phone.open('/my-car');

  await expect.poll(() => phone.getDeviceState('calendarEvents')).toEqual({});
});
