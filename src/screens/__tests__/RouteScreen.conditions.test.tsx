import { screen } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { buildRoutePlan, buildRouteStop } from '../../../dev/fake-server/routePlans';
import { t } from '../../../dev/testing/appHarness';
import {
  fillTrip,
  getLastRouteQuery,
  planTrip,
  pressButton,
  setUpRouteApp,
  submitTrip,
} from '../../../dev/testing/routeSteps';
import type { PlanMode } from '../../domain/tripInputs';

const NORMAL_STOP = 'Stop of the Normal plan';
const EXPECTED_STOP = 'Stop of the plan for expected conditions';

/** Plans without conditions have the given `expectedLowestPct`; all others keep the reserve. */
function setUpTrip(lowestPctByMode: Partial<Record<PlanMode, number>>) {
  return setUpRouteApp((query) =>
    query.has('speedKmh')
      ? buildRoutePlan({ stops: [buildRouteStop({ name: EXPECTED_STOP })] })
      : buildRoutePlan({
          stops: [buildRouteStop({ name: NORMAL_STOP })],
          expectedLowestPct: lowestPctByMode[query.get('mode') as PlanMode] ?? 12,
        }),
  );
}

it('opens on the plan for expected conditions when Normal would strand', async () => {
  const app = await setUpTrip({ standard: -8 });

  await planTrip(app);

  expect(screen.getByText(EXPECTED_STOP)).toBeOnTheScreen();
  expect(screen.getByText(/“Normal” conditions runs out of charge/)).toBeOnTheScreen();
});

it('replans with the conditions that the server returned', async () => {
  const app = await setUpTrip({ standard: -8 });

  await planTrip(app);

  expect(getLastRouteQuery(app)).toMatchObject({ speedKmh: '120', temperatureC: '5' });
});

it('returns to Normal in one tap, with a warning', async () => {
  const app = await setUpTrip({ standard: -8 });
  await planTrip(app);

  await pressButton(app, 'Back to “Normal”');

  expect(screen.getByText(NORMAL_STOP)).toBeOnTheScreen();
  expect(screen.getByText(t('route.notices.strandedTitle'))).toBeOnTheScreen();
});

it('warns when the charge may fall below the reserve', async () => {
  const app = await setUpTrip({ standard: 4.6 });

  await planTrip(app);

  expect(screen.getByText('Your charge may fall to 4%')).toBeOnTheScreen();
});

it('replans in one tap from the reserve warning', async () => {
  const app = await setUpTrip({ standard: 4.6 });
  await planTrip(app);

  await pressButton(app, t('route.notices.useExpected'));

  expect(await screen.findByText(EXPECTED_STOP)).toBeOnTheScreen();
});

it('switches to expected conditions when a tapped mode would strand', async () => {
  const app = await setUpTrip({ fastest: -3 });
  await planTrip(app);

  await app.user.press(screen.getByRole('radio', { name: /^Fastest/ }));

  expect(await screen.findByText(EXPECTED_STOP)).toBeOnTheScreen();
});

it('keeps expected conditions when another mode is tapped', async () => {
  const app = await setUpTrip({ standard: -8 });
  await planTrip(app);

  await app.user.press(screen.getByRole('radio', { name: /^Fastest/ }));

  expect(screen.getByText(EXPECTED_STOP)).toBeOnTheScreen();
});

it('shows no stranding plan when the replan fails', async () => {
  const app = await setUpRouteApp((query) =>
    query.has('speedKmh')
      ? createProblem(429, 'rate_limited')
      : buildRoutePlan({ expectedLowestPct: -8 }),
  );
  await fillTrip(app);

  await submitTrip(app);

  expect(await screen.findByText(t('errors.codes.rate_limited'))).toBeOnTheScreen();
  expect(screen.queryByTestId('map-line')).toBeNull();
});
