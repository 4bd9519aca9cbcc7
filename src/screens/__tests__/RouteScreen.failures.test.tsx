import { act, screen } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { buildRoutePlan } from '../../../dev/fake-server/routePlans';
import { t } from '../../../dev/testing/appHarness';
import { FailingMap } from '../../../dev/testing/FakeMap';
import {
  fillTrip,
  getLastRouteQuery,
  planTrip,
  pressButton,
  setUpRouteApp,
  submitTrip,
  waitForPlan,
} from '../../../dev/testing/routeSteps';

const FIRST_STOP = { name: /^Stop 1:/ };

it('shows "Route not found"', async () => {
  const app = await setUpRouteApp(() => createProblem(404, 'route_not_found'));
  await fillTrip(app);

  await submitTrip(app);

  expect(await screen.findByText('Route not found')).toBeOnTheScreen();
});

it('shows "Needs connection" offline', async () => {
  const app = await setUpRouteApp();
  await fillTrip(app);
  await act(async () => app.platform.connectivity.setOnline(false));

  await submitTrip(app);

  expect(await screen.findByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
});

it('plans once the connection returns', async () => {
  const app = await setUpRouteApp();
  await fillTrip(app);
  await act(async () => app.platform.connectivity.setOnline(false));
  await submitTrip(app);

  await act(async () => app.platform.connectivity.setOnline(true));

  expect(await screen.findByRole('button', FIRST_STOP)).toBeOnTheScreen();
});

it('keeps the plan when the connection is lost', async () => {
  const app = await setUpRouteApp();
  await planTrip(app);

  await act(async () => app.platform.connectivity.setOnline(false));

  expect(screen.getByRole('button', FIRST_STOP)).toBeOnTheScreen();
});

it('retries after a lost response', async () => {
  const app = await setUpRouteApp(() => {
    throw new Error('connection dropped');
  });
  await fillTrip(app);
  await submitTrip(app);
  await screen.findByText('Needs connection');
  app.server.handle('get', '/route', () => buildRoutePlan());

  await pressButton(app, t('common.retry'));

  expect(await screen.findByRole('button', FIRST_STOP)).toBeOnTheScreen();
});

it('plans from a typed origin when location is denied', async () => {
  const app = await setUpRouteApp();
  app.platform.location.getCurrentLocation = async () => ({ status: 'denied' });
  await fillTrip(app);
  await submitTrip(app);

  await pressButton(app, t('route.states.typeOrigin'));
  await app.user.paste(await screen.findByLabelText(t('route.placeSearch.label')), 'ankara');
  await pressButton(app, 'Ankara');
  await waitForPlan();

  expect(getLastRouteQuery(app).from).toBe('39.92,32.85');
});

it('links to the settings when location is blocked', async () => {
  const app = await setUpRouteApp();
  app.platform.location.getCurrentLocation = async () => ({ status: 'blocked' });
  await fillTrip(app);
  await submitTrip(app);

  await pressButton(app, t('route.states.openSettings'));

  expect(app.platform.system.openSettings).toHaveBeenCalled();
});

it('keeps the stop list when the map is unavailable', async () => {
  const app = await setUpRouteApp();
  app.platform.Map = FailingMap;

  await planTrip(app);

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', FIRST_STOP)).toBeOnTheScreen();
});
