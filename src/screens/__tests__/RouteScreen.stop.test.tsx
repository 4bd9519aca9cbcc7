import { screen, waitFor } from '@testing-library/react-native';

import { buildStation, registerStationHandlers } from '../../../dev/fake-server/stations';
import { type AppHarness, t } from '../../../dev/testing/appHarness';
import {
  getLastRouteQuery,
  planTrip,
  pressButton,
  setUpRouteApp,
} from '../../../dev/testing/routeSteps';

async function openStopSheet(app: AppHarness): Promise<void> {
  await planTrip(app);
  await pressButton(app, /^Stop 1:/);
}

it('opens directions to the stop in the chosen app', async () => {
  const app = await setUpRouteApp();
  await openStopSheet(app);

  await pressButton(app, 'Yandex Navigation, Get directions');

  expect(app.platform.externalNavigation.openDirections).toHaveBeenCalledWith('yandexNavigation', {
    lat: 39.92,
    lng: 28.16,
  });
});

it('opens the sheet from the stop’s map marker', async () => {
  const app = await setUpRouteApp();
  await planTrip(app);

  await pressButton(app, /^Stop 1 on the map/);

  expect(await screen.findByRole('button', { name: /^Google Maps/ })).toBeOnTheScreen();
});

it('disables the button of an app that is not installed', async () => {
  const app = await setUpRouteApp();
  app.platform.externalNavigation.isInstalled = async (name) => name === 'googleMaps';

  await openStopSheet(app);

  expect(
    await screen.findByRole('button', { name: 'Yandex Navigation, Not installed' }),
  ).toBeDisabled();
});

it('reports an app that fails to open', async () => {
  const app = await setUpRouteApp();
  app.platform.externalNavigation.openDirections = () => Promise.reject(new Error('no activity'));
  await openStopSheet(app);

  await pressButton(app, /^Google Maps/);

  expect(await screen.findByText(/Google Maps did not open/)).toBeOnTheScreen();
});

it('shares the stop’s name and coordinates', async () => {
  const app = await setUpRouteApp();
  await openStopSheet(app);

  await pressButton(app, t('route.navigation.share'));

  expect(app.platform.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Susurluk Dinlenme Tesisi\n.*=39\.920000,28\.160000$/),
  );
});

it('opens directions to the backup station', async () => {
  const app = await setUpRouteApp();
  await openStopSheet(app);

  await pressButton(app, t('route.stop.backupTitle'));
  await pressButton(app, /^Google Maps/);

  expect(app.platform.externalNavigation.openDirections).toHaveBeenCalledWith('googleMaps', {
    lat: 39.9,
    lng: 28.15,
  });
});

it('replans without the excluded station', async () => {
  const app = await setUpRouteApp();
  await openStopSheet(app);

  await pressButton(app, t('route.stop.excludeStation'));

  await waitFor(() => expect(getLastRouteQuery(app).excludeStationId).toBe('ŞRJ/1000'));
});

it('replans without the excluded operator', async () => {
  const app = await setUpRouteApp();
  await openStopSheet(app);

  await pressButton(app, 'Replan without ZES');

  await waitFor(() => expect(getLastRouteQuery(app).excludeOperator).toBe('ZES'));
});

it('warns when a planned stop is reported faulty', async () => {
  const app = await setUpRouteApp();
  await planTrip(app);

  await app.emitLiveEvent({
    type: 'stationStatus',
    stationId: 'ŞRJ/1000',
    status: 'faulty',
    reportedAt: new Date().toISOString(),
  });

  expect(screen.getByText(t('route.notices.faultyStopTitle'))).toBeOnTheScreen();
});

it('warns of a report that arrived while the app was in the background', async () => {
  const app = await setUpRouteApp();
  await planTrip(app);
  registerStationHandlers(app.server, [buildStation({ id: 'ŞRJ/1000', status: 'faulty' })]);

  await app.emitLiveEvent({ type: 'resync' });

  expect(await screen.findByText(t('route.notices.faultyStopTitle'))).toBeOnTheScreen();
});

it('replans from the position that the starting charge belongs to', async () => {
  const app = await setUpRouteApp();
  await openStopSheet(app);
  const { from: expectedFrom } = getLastRouteQuery(app);
  const coordinate = { lat: 40.2, lng: 29.06 };
  app.platform.location.getCurrentLocation = async () => ({ status: 'located', coordinate });

  await pressButton(app, 'Replan without ZES');

  await waitFor(() => expect(getLastRouteQuery(app).excludeOperator).toBe('ZES'));
  expect(getLastRouteQuery(app).from).toBe(expectedFrom);
});
