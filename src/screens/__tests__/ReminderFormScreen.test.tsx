import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { t } from '../../../dev/testing/appHarness';
import { type DriverHarness, fillField, setUpDriver } from '../../../dev/testing/carSteps';
import {
  buildChargeSession,
  buildReminder,
  buildVehicle,
} from '../../../dev/testing/recordBuilders';
import { addDaysToDate, addMonthsToDate, getToday } from '../../utils/dates';

const DUE_DATE = addDaysToDate(getToday(), 60);

async function addDatedReminder(app: DriverHarness): Promise<void> {
  await app.open(`/vehicles/${buildVehicle().id}/reminder-form`);
  await app.pressButton(t('reminders.presets.cabinFilter'));
  await app.pickDate(t('reminders.form.dueDate'), DUE_DATE);
  await app.pressButton(t('common.save'));
  await waitFor(() => expect(app.account.records.reminders).toHaveLength(1));
}

function expectEventDates({ platform }: DriverHarness, expectedDates: string[]) {
  return waitFor(() =>
    expect([...platform.calendar.events.values()].map(({ date }) => date)).toEqual(expectedDates),
  );
}

it('reports a reminder saved without an event when calendar permission is denied', async () => {
  const app = await setUpDriver();
  app.platform.calendar.requestPermission = async () => false;

  await addDatedReminder(app);

  expect(await screen.findByText(t('reminders.calendar.savedWithoutEvent'))).toBeOnTheScreen();
});

it('marks a dated reminder that has no event after a restart', async () => {
  const app = await setUpDriver();
  app.platform.calendar.requestPermission = async () => false;
  await addDatedReminder(app);

  await app.open('/my-car');

  expect(await screen.findByText('Not added to calendar')).toBeOnTheScreen();
});

it('deletes the calendar event with the car', async () => {
  const app = await setUpDriver();
  await addDatedReminder(app);
  await expectEventDates(app, [DUE_DATE]);
  await app.open(`/vehicle-form?vehicleId=${buildVehicle().id}`);

  await app.deleteOpenRecord();

  await expectEventDates(app, []);
});

it('deletes the calendar event with the account', async () => {
  const app = await setUpDriver();
  await addDatedReminder(app);
  await expectEventDates(app, [DUE_DATE]);
  await app.open('/my-car');

  await app.pressButton(t('account.deletion.action'));
  await app.pressButton(t('account.deletion.confirm'));

  await expectEventDates(app, []);
});

it('deletes the calendar event at the first start after another phone deletes the account', async () => {
  const app = await setUpDriver();
  await addDatedReminder(app);
  await expectEventDates(app, [DUE_DATE]);
  app.accounts.deleteAccount(app.account);

  await app.open('/');

  await expectEventDates(app, []);
});

it('shows the due date and the due odometer reading as alternatives', async () => {
  const app = await setUpDriver({
    reminders: [buildReminder({ dueDate: '2027-03-15', dueKm: 20_000 })],
  });

  await app.open('/my-car');

  expect(await screen.findByText('15 Mar 2027 or 20,000 km')).toBeOnTheScreen();
});

it('marks a reminder as due at its odometer reading', async () => {
  const app = await setUpDriver({
    reminders: [buildReminder({ dueKm: 20_000 })],
    chargeSessions: [buildChargeSession({ odometerKm: 20_000 })],
  });

  await app.open('/my-car');

  expect(await screen.findByText(t('reminders.status.due'))).toBeOnTheScreen();
});

it('adds the next occurrence and its event when a repeating reminder is completed', async () => {
  const app = await setUpDriver({
    reminders: [buildReminder({ dueDate: DUE_DATE, repeatMonths: 6 })],
  });
  const expectedDate = addMonthsToDate(DUE_DATE, 6);
  await app.open('/my-car');

  await app.user.press(await screen.findByRole('checkbox', { name: 'Done: Cabin filter' }));

  await expectEventDates(app, [expectedDate]);
  await waitFor(() =>
    expect(app.account.records.reminders).toMatchObject([
      { state: 'done', repeatMonths: null },
      { state: 'open', repeatMonths: 6, dueDate: expectedDate },
    ]),
  );
});

it("shows the server's due notice on any screen", async () => {
  const app = await setUpDriver();
  await app.open('/log');
  await screen.findByText(t('log.emptyTitle'));

  await app.emitLiveEvent({ type: 'reminderDue', reminderId: 'any', title: 'Muayene' });

  expect(await screen.findByText('Due now: Muayene')).toBeOnTheScreen();
});

it('opens a rejected reminder with its refused values', async () => {
  const app = await setUpDriver();
  app.server.handle('put', '/reminders/{id}', () => createProblem(422, 'validation_failed'));
  await app.open('/my-car');
  await app.pressButton(t('reminders.add'));
  await fillField(t('reminders.form.title'), 'Refused');
  await app.pressButton(t('common.save'));

  await app.openRejectedEdit();

  expect(await screen.findByDisplayValue('Refused')).toBeOnTheScreen();
});
