import { addMonthsToDate, getMonthOf, getToday } from '../../src/utils/dates';
import type { Account } from '../support/backend';
import { getButton } from '../support/carActions';
import { expect, test } from '../support/captureFixtures';
import { fillChargeForm, logCharge } from '../support/logActions';
import { createChargeSession, createVehicle, signInNewDriver } from '../support/signIn';

const LONG_STATION_NAME = 'Kuzey Marmara Otoyolu Sevindikli Dinlenme Tesisi Ankara Yönü DC Şarj 2';

async function createLog(account: Account): Promise<string> {
  const { id: vehicleId } = await createVehicle(account);
  const sessions = [
    { stationName: 'Ev', kind: 'AC', kwh: 48.2, amountTry: 149.42, odometerKm: 18_450 },
    { stationName: LONG_STATION_NAME, kwh: 62.75, amountTry: 1034.75, odometerKm: 18_120 },
    { stationName: 'İş yeri', kind: 'AC', kwh: 22, amountTry: 0 },
    { stationName: 'ZES Kadıköy', kwh: 42.5, amountTry: 552.08 },
  ] as const;
  for (const session of sessions) {
    await createChargeSession(account, { vehicleId, ...session });
  }
  for (const [index, amountTry] of [2480, 1320, 3150, 0, 2040].entries()) {
    const date = addMonthsToDate(getToday(), -index - 1);
    await createChargeSession(account, {
      vehicleId,
      date,
      amountTry,
      kwh: 190,
      stationName: 'Trugo',
    });
  }
  return vehicleId;
}

test('log without sessions', async ({ phone, page, backend, t, capture }) => {
  await phone.open('/log');
  await expect(page.getByText(t('log.guestTitle'))).toBeVisible();
  await capture('log-guest');

  await signInNewDriver(phone, backend);
  await phone.setOffline(true);
  await phone.open('/log');
  await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
  await capture('log-offline');

  await page.route(`${backend.url}/charge-sessions`, () => {});
  await phone.setOffline(false);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('log-loading');

  await page.route(`${backend.url}/charge-sessions`, (route) => route.abort());
  await phone.open('/log');
  await expect(page.getByText(t('errors.connection'))).toBeVisible();
  await capture('log-error');

  await page.unroute(`${backend.url}/charge-sessions`);
  await phone.open('/log');
  await expect(page.getByText(t('log.emptyTitle'))).toBeVisible();
  await capture('log-empty');

  await page.getByRole('button', { name: t('log.firstCharge') }).click();
  await capture('session-form-no-car');
});

test('log with sessions', async ({ phone, page, backend, t, capture }) => {
  await createLog(await signInNewDriver(phone, backend));
  await phone.open('/log');
  await expect(page.getByTestId('log-totals')).toBeVisible();
  await capture('log-petrol-prompt');

  await page.getByRole('textbox', { name: t('log.savings.price') }).fill('54,90');
  await page.getByRole('button', { name: t('log.savings.calculate') }).click();
  await expect(page.getByTestId('log-savings')).toBeVisible();
  await capture('log');

  await capture('log-chart', page.getByRole('heading', { name: t('log.chart.title') }));

  await capture(
    'log-sessions',
    page.getByRole('heading', { name: t('log.sessions'), exact: true }),
  );

  await phone.open(`/log?month=${getMonthOf(addMonthsToDate(getToday(), -6))}`);
  await expect(page.getByText(t('log.emptyTitle'))).toBeVisible();
  await capture('log-empty-month');
});

test('log with large amounts', async ({ phone, page, backend, t, capture }) => {
  const account = await signInNewDriver(phone, backend);
  const { id: vehicleId } = await createVehicle(account, 'Mercedes-Benz');
  await createVehicle(account);
  await account.api.PUT('/settings', { body: { petrolPriceTryPerL: 54.9 } });
  for (const monthOffset of [0, 0, -1, -2]) {
    await createChargeSession(account, {
      vehicleId,
      date: addMonthsToDate(getToday(), monthOffset),
      kwh: 187.25,
      amountTry: 61_728.39,
      stationName: LONG_STATION_NAME,
    });
  }
  await phone.open('/log');
  await expect(page.getByText(t('log.savings.negative'))).toBeVisible();
  await capture('log-large');

  await capture('log-large-chart', page.getByRole('heading', { name: t('log.chart.title') }));

  await capture(
    'log-large-sessions',
    page.getByRole('heading', { name: t('log.sessions'), exact: true }),
  );
});

test('session form', async ({ phone, page, backend, t, capture }) => {
  await createLog(await signInNewDriver(phone, backend));
  await phone.open('/session-form');
  await page.getByRole('button', { name: t('log.station.nearby') }).waitFor();
  await capture('session-form');

  await page.getByRole('button', { name: 'Ev', exact: true }).click();
  await page.getByRole('textbox', { name: t('log.form.kwh') }).fill('45');
  await page.getByRole('textbox', { name: t('log.form.odometer') }).fill('18000');
  await capture('session-form-suggestion', page.getByText(t('log.form.kwh'), { exact: true }));

  await fillChargeForm(page, t, { kwh: '250', amount: '1,2,3' });
  await getButton(page, t('common.save')).click();
  await capture('session-form-validation', page.getByText(t('log.form.kwh'), { exact: true }));

  await page.getByRole('button', { name: t('log.station.nearby') }).click();
  await expect(page.getByText(/^[\d.,]+\skm · /).first()).toBeVisible();
  await capture('session-form-nearby');

  await page.getByLabel(t('log.station.search')).fill('zzzz');
  await expect(page.getByText(t('log.station.emptyTitle'))).toBeVisible();
  await capture('session-form-nearby-empty');

  await phone.setDeviceState({ locationOutcome: 'blocked' });
  await phone.open('/session-form');
  await getButton(page, t('log.station.nearby')).click();
  await expect(page.getByText(t('log.station.noLocationTitle'))).toBeVisible();
  await capture('session-form-nearby-no-location');
});

test('unsent edits', async ({ phone, page, backend, t, capture }) => {
  const account = await signInNewDriver(phone, backend);
  const vehicleId = await createLog(account);
  await createVehicle(account, 'Mercedes-Benz');
  await phone.open('/pending-edits');
  await expect(page.getByText(t('sync.emptyTitle'))).toBeVisible();
  await capture('pending-edits-empty');

  await phone.setOffline(true);
  await phone.open('/log');
  await logCharge(page, t, { kwh: '42,5', amount: '572,69', station: LONG_STATION_NAME });
  await phone.open('/log');
  await expect(page.getByTestId('log-totals')).toBeVisible();
  await capture('log-unsent');

  await account.api.DELETE('/vehicles/{id}', { params: { path: { id: vehicleId } } });
  await phone.setOffline(false);
  await expect(page.getByText(t('sync.status.rejected', { count: 1 }))).toBeVisible();
  await expect(page.getByText(t('log.emptyTitle'))).toBeVisible();
  await capture('log-rejected');

  await phone.setOffline(true);
  await logCharge(page, t, { kwh: '20', amount: '62', station: 'Ev' });
  await phone.open('/pending-edits');
  await expect(page.getByText(t('sync.rejectedTitle'))).toBeVisible();
  await capture('pending-edits');

  await capture(
    'pending-edits-queued',
    page.getByRole('heading', { name: t('sync.pendingTitle') }),
  );

  await phone.open('/my-car');
  await getButton(page, t('account.signOut.action')).click();
  await capture('sign-out-unsent');
});
