import { act, screen, within } from '@testing-library/react-native';

import type { FakeAccountOptions } from '../../../dev/fake-server/accounts';
import { createProblem } from '../../../dev/fake-server/fakeServer';
import { setUpApp, t } from '../../../dev/testing/appHarness';
import { fillField, setUpDriver } from '../../../dev/testing/carSteps';
import { installFakeClock } from '../../../dev/testing/fakeClock';
import { buildChargeSession, buildVehicle } from '../../../dev/testing/recordBuilders';
import { addMonthsToDate, getToday } from '../../utils/dates';

const lastMonthSession = buildChargeSession({
  date: addMonthsToDate(getToday(), -1),
  amountTry: 1200,
  stationName: 'Trugo Bolu',
});

async function openLog(options: FakeAccountOptions) {
  const app = await setUpDriver(options);
  await app.open('/log');
  return app;
}

const findTotals = async () => within(await screen.findByTestId('log-totals'));

it('shows the guest state without a session', async () => {
  await (await setUpApp()).open('/log');

  expect(await screen.findByText(t('log.guestTitle'))).toBeOnTheScreen();
});

it('shows the empty state without sessions', async () => {
  await openLog({});

  expect(await screen.findByText('No charges logged')).toBeOnTheScreen();
});

it("shows the current month's spend, energy and average price", async () => {
  await openLog({
    chargeSessions: [
      buildChargeSession({ kwh: 40, amountTry: 0 }),
      buildChargeSession({ kwh: 10, amountTry: 150 }),
      lastMonthSession,
    ],
  });

  const totals = await findTotals();

  expect(totals.getByText('₺150')).toBeOnTheScreen();
  expect(totals.getByText('50 kWh')).toBeOnTheScreen();
  expect(totals.getByText('3.00 ₺/kWh')).toBeOnTheScreen();
});

it("names each session's car when the driver has several", async () => {
  const secondVehicle = buildVehicle({ id: 'second', nickname: 'Yazlık', isPrimary: false });
  await openLog({
    vehicles: [buildVehicle(), secondVehicle],
    chargeSessions: [buildChargeSession({ vehicleId: secondVehicle.id })],
  });

  const row = await screen.findByRole('button', { name: /^ZES Kadıköy/ });

  expect(within(row).getByText('Yazlık')).toBeOnTheScreen();
});

it('opens the month of a tapped bar', async () => {
  const app = await openLog({ chargeSessions: [lastMonthSession] });

  await app.user.press(await screen.findByRole('radio', { name: /: ₺1,200$/ }));

  expect(await screen.findByRole('button', { name: /^Trugo Bolu/ })).toBeOnTheScreen();
});

it('disables the next-month button in the current month', async () => {
  await openLog({});

  expect(await screen.findByRole('button', { name: t('log.nextMonth') })).toBeDisabled();
});

it('opens the previous month', async () => {
  const app = await openLog({ chargeSessions: [lastMonthSession] });

  await app.pressButton(t('log.previousMonth'));

  expect((await findTotals()).getByText('₺1,200')).toBeOnTheScreen();
});

it('moves to the new month while it stays open', async () => {
  const clock = installFakeClock(new Date('2027-01-31T20:50:00Z'));
  await openLog({ chargeSessions: [buildChargeSession({ date: '2027-01-31' })] });
  await screen.findByText('January 2027');

  await clock.advanceTime(10 * 60_000);

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

it('replaces the petrol price prompt with the savings', async () => {
  const app = await openLog({ chargeSessions: [buildChargeSession({ kwh: 30, amountTry: 300 })] });

  await fillField(t('log.savings.price'), '45');
  await app.pressButton(t('log.savings.calculate'));

  expect(within(await screen.findByTestId('log-savings')).getByText('₺330')).toBeOnTheScreen();
});

it('exports the sessions of every month', async () => {
  const app = await openLog({ chargeSessions: [buildChargeSession(), lastMonthSession] });

  await app.pressButton(t('log.export.action'));

  expect(app.platform.sharing.shareCsvFile).toHaveBeenCalledWith(
    `elektrota-charging-log-${getToday()}.csv`,
    expect.stringMatching(/ZES Kadıköy;DC;30;300;\r\n.*Trugo Bolu;DC;30;1200;/),
  );
});

it('shows the stored log after a restart without a connection', async () => {
  const app = await openLog({ chargeSessions: [buildChargeSession({ amountTry: 300 })] });
  await findTotals();
  await act(async () => app.platform.connectivity.setOnline(false));

  await app.open('/log');

  expect((await findTotals()).getByText('₺300')).toBeOnTheScreen();
  expect(screen.getByText(t('sync.status.offline'))).toBeOnTheScreen();
});

it('shows the error of a failed first read in place of the empty state', async () => {
  const app = await setUpApp();
  await app.signIn();
  app.server.handle('get', '/charge-sessions', () => createProblem(429, 'rate_limited'));

  await app.open('/log');

  expect(await screen.findByText(t('errors.codes.rate_limited'))).toBeOnTheScreen();
  expect(screen.queryByText(t('log.emptyTitle'))).toBeNull();
});
