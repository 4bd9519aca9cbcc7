import { act, screen } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { buildRoutePlan, buildRouteStop } from '../../../dev/fake-server/routePlans';
import { type AppHarness, t } from '../../../dev/testing/appHarness';
import {
  choosePlace,
  planTrip,
  pressButton,
  setUpRouteApp,
  submitTrip,
} from '../../../dev/testing/routeSteps';
import { setSliderValue } from '../../../dev/testing/sliderSteps';

const PREVIOUS_STOP = { name: /^Stop 1: Susurluk/ };
const NEW_STOP = { name: /^Stop 1: Akhisar/ };

/** Shows the default plan. Later requests get a plan with `NEW_STOP`. */
async function showFirstPlan(): Promise<AppHarness> {
  const app = await setUpRouteApp();
  await planTrip(app);
  app.server.handle('get', '/route', () =>
    buildRoutePlan({ stops: [buildRouteStop({ name: 'Akhisar' })] }),
  );
  return app;
}

function setOnline(app: AppHarness, isOnline: boolean): Promise<void> {
  return act(async () => app.platform.connectivity.setOnline(isOnline));
}

async function replanFromHere(app: AppHarness): Promise<void> {
  await pressButton(app, t('route.replan.action'));
  await setSliderValue(t('route.replan.charge'), 35);
  await app.user.press(screen.getAllByRole('button', { name: t('route.replan.submit') }).at(-1)!);
}

async function replanOffline(app: AppHarness): Promise<void> {
  await setOnline(app, false);
  await replanFromHere(app);
  await screen.findByText(t('route.replan.offline'));
}

async function submitOtherDestination(app: AppHarness): Promise<void> {
  await pressButton(app, t('route.summary.edit'));
  await choosePlace(app, 'destination', 'Antalya');
  await submitTrip(app);
}

function reportFaultyStop(app: AppHarness): Promise<void> {
  return app.emitLiveEvent({
    type: 'stationStatus',
    stationId: buildRouteStop().stationId,
    status: 'faulty',
    reportedAt: new Date().toISOString(),
  });
}

describe('a replan without a connection', () => {
  it('keeps the previous plan', async () => {
    await replanOffline(await showFirstPlan());

    expect(screen.getByRole('button', PREVIOUS_STOP)).toBeOnTheScreen();
  });

  it('describes the previous plan with its own starting charge', async () => {
    await replanOffline(await showFirstPlan());

    expect(screen.getByText('Previous plan · 90% · Togg T10X')).toBeOnTheScreen();
    expect(screen.getByText('Leave with 90%')).toBeOnTheScreen();
  });

  it('keeps the other modes of the previous plan selectable', async () => {
    const app = await showFirstPlan();
    await replanOffline(app);

    await app.user.press(screen.getByRole('radio', { name: /^Fastest/ }));

    expect(screen.getByRole('radio', { name: /^Fastest/ })).toBeChecked();
  });

  it('keeps the warning about a faulty stop', async () => {
    const app = await showFirstPlan();
    await reportFaultyStop(app);

    await replanOffline(app);

    expect(screen.getByText(t('route.notices.faultyStopTitle'))).toBeOnTheScreen();
  });

  it('shows the new plan when the connection returns', async () => {
    const app = await showFirstPlan();
    await replanOffline(app);

    await setOnline(app, true);

    expect(await screen.findByRole('button', NEW_STOP)).toBeOnTheScreen();
    expect(screen.queryByText(t('route.replan.previousPlanMessage'))).toBeNull();
  });
});

it('keeps the previous plan while a replan is pending', async () => {
  const app = await showFirstPlan();
  app.platform.location.getCurrentLocation = () => new Promise(() => {});

  await replanFromHere(app);

  expect(await screen.findByText(t('route.replan.loading'))).toBeOnTheScreen();
  expect(screen.getByRole('button', PREVIOUS_STOP)).toBeOnTheScreen();
});

it.each([
  ['rate_limited', 429, /^Too many/],
  ['route_not_found', 404, 'Route not found'],
] as const)('keeps the previous plan and names the cause after %s', async (code, status, cause) => {
  const app = await showFirstPlan();
  app.server.handle('get', '/route', () => createProblem(status, code));

  await replanFromHere(app);

  expect(await screen.findByText(cause)).toBeOnTheScreen();
  expect(screen.getByRole('button', PREVIOUS_STOP)).toBeOnTheScreen();
});

it('retries a replan whose location was unavailable', async () => {
  const app = await showFirstPlan();
  const { getCurrentLocation } = app.platform.location;
  app.platform.location.getCurrentLocation = async () => ({ status: 'unavailable' });
  await replanFromHere(app);
  await screen.findByText(t('route.states.location.unavailable.title'));
  app.platform.location.getCurrentLocation = getCurrentLocation;

  await pressButton(app, t('common.retry'));

  expect(await screen.findByRole('button', NEW_STOP)).toBeOnTheScreen();
});

it('clears the warning about a faulty stop after a replan', async () => {
  const app = await showFirstPlan();
  await reportFaultyStop(app);

  await pressButton(app, t('route.replan.submit'));

  await screen.findByRole('button', NEW_STOP);
  expect(screen.queryByText(t('route.notices.faultyStopTitle'))).toBeNull();
});

describe('a new trip from the form', () => {
  it('falls back to the previous plan and its destination when the request fails', async () => {
    const app = await showFirstPlan();
    app.server.handle('get', '/route', () => createProblem(429, 'rate_limited'));

    await submitOtherDestination(app);

    expect(await screen.findByText(t('route.replan.failed'))).toBeOnTheScreen();
    expect(screen.getByText('My location → Bodrum')).toBeOnTheScreen();
  });

  it('keeps the warning about a faulty stop of the previous plan', async () => {
    const app = await showFirstPlan();
    await reportFaultyStop(app);
    app.server.handle('get', '/route', () => createProblem(429, 'rate_limited'));

    await submitOtherDestination(app);

    await screen.findByText(t('route.replan.failed'));
    expect(screen.getByText(t('route.notices.faultyStopTitle'))).toBeOnTheScreen();
  });

  it('shows its own failure on a retry after a mode change on the previous plan', async () => {
    const app = await showFirstPlan();
    app.server.handle('get', '/route', () => createProblem(429, 'rate_limited'));
    await submitOtherDestination(app);
    await screen.findByText(t('route.replan.failed'));
    await app.user.press(screen.getByRole('radio', { name: /^Fastest/ }));
    app.server.handle('get', '/route', () => createProblem(404, 'route_not_found'));

    await pressButton(app, t('common.retry'));

    await screen.findByText('Route not found');
    expect(screen.queryByRole('button', PREVIOUS_STOP)).toBeNull();
  });

  it('shows "Route not found" without the previous plan', async () => {
    const app = await showFirstPlan();
    app.server.handle('get', '/route', () => createProblem(404, 'route_not_found'));

    await submitOtherDestination(app);

    expect(await screen.findByText('Route not found')).toBeOnTheScreen();
    expect(screen.queryByRole('button', PREVIOUS_STOP)).toBeNull();
  });
});
