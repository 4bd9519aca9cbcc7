import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { type AppHarness, setUpApp, t } from '../../../dev/testing/appHarness';
import { fillField } from '../../../dev/testing/carSteps';
import { buildVehicle, buildVehicleModel } from '../../../dev/testing/recordBuilders';
import {
  choosePlace,
  fillTrip,
  getLastRouteQuery,
  planTrip,
  pressButton,
  ROUTE_MODEL,
  setUpRouteApp,
  submitTrip,
  waitForPlan,
} from '../../../dev/testing/routeSteps';
import { setSliderValue } from '../../../dev/testing/sliderSteps';
import { DEFAULT_SETTINGS } from '../../services/records/driverRecords';
import { getCurrentMonthNumber } from '../../utils/dates';

/** Starts on My Car. */
async function signOut(app: AppHarness): Promise<void> {
  await pressButton(app, t('account.signOut.action'));
  await screen.findByText(t('account.signOut.title'));
  await app.user.press(screen.getAllByText(t('account.signOut.action')).at(-1)!);
  await screen.findByText(t('account.signOut.done'));
}

it('plans from the current location with a charge of 90 %', async () => {
  const app = await setUpRouteApp();

  await planTrip(app);

  expect(getLastRouteQuery(app)).toMatchObject({
    from: '40.9903,29.029',
    to: '37.03,27.43',
    modelId: ROUTE_MODEL.id,
    startPct: '90',
    month: String(getCurrentMonthNumber()),
  });
});

it('sends the driver’s settings', async () => {
  const app = await setUpRouteApp();
  const settings = {
    ...DEFAULT_SETTINGS,
    rangeFactor: 0.7,
    arrivalReservePct: 15,
    chargeToPct: 90,
  };
  await app.signIn({ settings });

  await planTrip(app);

  expect(getLastRouteQuery(app)).toMatchObject({
    rangeFactor: '0.7',
    arrivalReservePct: '15',
    chargeToPct: '90',
  });
});

it('defaults to the primary profile car', async () => {
  const app = await setUpRouteApp();
  await app.signIn({ vehicles: [buildVehicle()] });

  await app.open('/route');

  expect(await screen.findByRole('button', { name: 'Car: Togg T10X' })).toBeOnTheScreen();
});

it('prefers the modelId parameter to the profile car', async () => {
  const otherModel = buildVehicleModel({ id: 'other-model', make: 'Kia', model: 'EV3' });
  const app = await setUpApp([ROUTE_MODEL, otherModel]);
  await app.signIn({ vehicles: [buildVehicle()] });

  await app.open(`/route?modelId=${otherModel.id}`);

  expect(await screen.findByRole('button', { name: 'Car: Kia EV3' })).toBeOnTheScreen();
});

it('opens the place search when the destination is missing', async () => {
  const app = await setUpRouteApp();
  await app.open('/route');

  await submitTrip(app);

  expect(await screen.findByLabelText(t('route.placeSearch.label'))).toBeOnTheScreen();
});

it('opens the model picker when the car is missing', async () => {
  const app = await setUpRouteApp();
  await app.open('/route');
  await choosePlace(app, 'destination', 'Bodrum');

  await submitTrip(app);

  expect(await screen.findByRole('radio', { name: 'Togg T10X' })).toBeOnTheScreen();
});

it('swaps the origin and the destination', async () => {
  const app = await setUpRouteApp();
  await fillTrip(app);

  await pressButton(app, t('route.form.swap'));
  await submitTrip(app);
  await waitForPlan();

  expect(getLastRouteQuery(app)).toMatchObject({ from: '37.03,27.43', to: '40.9903,29.029' });
});

it('shows the range that each preset gives', async () => {
  const app = await setUpRouteApp();
  app.server.handle('get', '/route/range', ({ query }) => ({
    rangeKm: query.get('temperatureC') === '-10' ? 215 : 340,
  }));

  await fillTrip(app);

  expect(await screen.findByRole('radio', { name: 'Winter, Range 215 km' })).toBeOnTheScreen();
});

it('sends no conditions for the Normal preset', async () => {
  const app = await setUpRouteApp();

  await planTrip(app);

  expect(getLastRouteQuery(app)).not.toHaveProperty('speedKmh');
});

it('sends the adjusted values of a preset', async () => {
  const app = await setUpRouteApp();
  await fillTrip(app);

  await app.user.press(screen.getByRole('radio', { name: /^Winter/ }));
  await pressButton(app, 'Decrease: Temperature');
  await submitTrip(app);
  await waitForPlan();

  expect(getLastRouteQuery(app)).toMatchObject({ speedKmh: '110', temperatureC: '-15' });
});

it('replans with the applied options', async () => {
  const app = await setUpRouteApp();
  app.server.handle('get', '/operators', () => [
    { operator: 'ZES', stationCount: 9, tariffId: null },
  ]);
  await planTrip(app);

  await pressButton(app, t('route.options.title'));
  await setSliderValue(t('route.options.arrivalCharge'), 40);
  await app.user.press(screen.getByRole('radio', { name: '120 kW' }));
  await app.user.press(await screen.findByRole('checkbox', { name: 'ZES' }));
  await pressButton(app, t('route.options.apply'));

  await waitFor(() =>
    expect(getLastRouteQuery(app)).toMatchObject({
      destinationPct: '40',
      minPowerKw: '120',
      excludeOperator: 'ZES',
    }),
  );
});

it('discards options that were not applied', async () => {
  const app = await setUpRouteApp();
  await app.open('/route');
  await pressButton(app, t('route.options.title'));
  await app.user.press(await screen.findByRole('radio', { name: '120 kW' }));

  await pressButton(app, t('common.close'));
  await pressButton(app, t('route.options.title'));

  expect(await screen.findByRole('radio', { name: t('route.options.anyPower') })).toBeChecked();
});

it('restores the last inputs after a restart', async () => {
  const app = await setUpRouteApp();
  await fillTrip(app);
  await setSliderValue(t('route.form.startCharge'), 55);

  await app.open('/route');
  await screen.findByRole('button', { name: 'Car: Togg T10X' });
  await submitTrip(app);
  await waitForPlan();

  expect(getLastRouteQuery(app)).toMatchObject({ to: '37.03,27.43', startPct: '55' });
});

it('starts from the defaults when the stored inputs are invalid', async () => {
  const app = await setUpRouteApp();
  await app.platform.storage.setItem('guest/tripInputs', '{"version":1,"value":{"origin":7}}');

  await app.open('/route');

  expect(await screen.findByRole('button', { name: 'From: My location' })).toBeOnTheScreen();
});

it('does not store the current location', async () => {
  const app = await setUpRouteApp();
  const { storage } = app.platform;

  await planTrip(app);

  const storedTexts = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
  expect(storedTexts.join()).not.toContain('40.99');
});

it('stores a driver’s trip with the account', async () => {
  const app = await setUpRouteApp();
  const { user } = await app.signIn();

  await fillTrip(app);

  const keys = await app.platform.storage.getAllKeys();
  expect(keys.filter((key) => key.endsWith('tripInputs'))).toEqual([
    `account/${user.id}/tripInputs`,
  ]);
});

it('removes the trip and places from before the sign-in at sign-out', async () => {
  const app = await setUpRouteApp();
  const { storage } = app.platform;
  await fillTrip(app);
  await app.signIn();
  await app.open('/my-car');

  await signOut(app);

  const storedTexts = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
  expect(storedTexts.join()).not.toContain('Bodrum');
});

it('discards the previous plan at sign-out', async () => {
  const app = await setUpRouteApp();
  await app.signIn();
  await planTrip(app);
  await app.user.press(screen.getByRole('tab', { name: 'My Car' }));
  await signOut(app);
  await app.user.press(screen.getByRole('tab', { name: 'Route' }));
  await choosePlace(app, 'destination', 'Antalya');
  await pressButton(app, /^Car:/);
  await app.user.press(await screen.findByRole('radio', { name: 'Togg T10X' }));
  app.server.handle('get', '/route', () => createProblem(429, 'rate_limited'));

  await submitTrip(app);

  expect(await screen.findByText(t('errors.codes.rate_limited'))).toBeOnTheScreen();
  expect(screen.queryByText(t('route.timeline.title'))).toBeNull();
});

it('discards the plan when another driver signs in after an expired session', async () => {
  const app = await setUpRouteApp();
  // The second driver has a stored trip, so the inputs stay complete.
  await app.signIn({ email: 'second@example.com', password: 'correct password' });
  await fillTrip(app);
  await app.signIn({ password: 'first password' });
  await planTrip(app);
  app.server.handle('get', '/route', () => createProblem(401, 'unauthorized'));
  await pressButton(app, t('route.replan.action'));
  await pressButton(app, t('route.replan.submit'));

  await fillField(t('account.signIn.email'), 'second@example.com');
  await fillField(t('account.signIn.password'), 'correct password');
  await pressButton(app, t('common.signIn'));

  expect(await screen.findByRole('button', { name: t('route.form.submit') })).toBeOnTheScreen();
});
