import { screen, waitFor } from '@testing-library/react-native';

import {
  buildRoutePlan,
  buildRouteStop,
  buildUnreachablePlan,
} from '../../../dev/fake-server/routePlans';
import { t } from '../../../dev/testing/appHarness';
import { FakeMap } from '../../../dev/testing/FakeMap';
import {
  choosePlace,
  fillTrip,
  getLastRouteQuery,
  planTrip,
  pressButton,
  setUpRouteApp,
  submitTrip,
  waitForPlan,
} from '../../../dev/testing/routeSteps';
import { setSliderValue } from '../../../dev/testing/sliderSteps';
import type { RoutePlan } from '../../domain/routePlan';
import type { MapProps } from '../../platform/map';
import { lightColors } from '../../theme/colors';

async function showPlan(plan: RoutePlan) {
  const app = await setUpRouteApp(() => plan);
  await planTrip(app);
  return app;
}

describe('a plan', () => {
  it('lists each stop with its arrival and target charge', async () => {
    await showPlan(buildRoutePlan());

    expect(screen.getByRole('button', { name: /^Stop 1: Susurluk/ })).toHaveTextContent(
      /14% → 80%/,
    );
  });

  it('states its range assumption', async () => {
    await showPlan(buildRoutePlan());

    expect(screen.getByText('Estimated range 340 km 400 km WLTP × 0.85')).toBeOnTheScreen();
  });

  it('says that hills are not counted without terrain data', async () => {
    const { assumption } = buildRoutePlan();
    await showPlan(buildRoutePlan({ assumption: { ...assumption, hasElevation: false } }));

    expect(screen.getByText(t('route.assumptions.noElevation'))).toBeOnTheScreen();
  });

  it('explains an unknown cost', async () => {
    await showPlan(buildRoutePlan({ costTry: null }));

    expect(screen.getByText(t('route.assumptions.unknownCost'))).toBeOnTheScreen();
  });

  it('shows the priced stops’ cost as a lower bound when another has no tariff', async () => {
    const stops = [buildRouteStop(), buildRouteStop({ stationId: 'unpriced', costTry: null })];
    await showPlan(buildRoutePlan({ stops, costTry: null }));

    expect(screen.getByText('₺653+')).toBeOnTheScreen();
  });

  it('summarises the chart for screen readers', async () => {
    await showPlan(buildRoutePlan());

    expect(
      screen.getByLabelText(/starts at 90%, is lowest at 14%, and ends at 15%/),
    ).toBeOnTheScreen();
  });

  it('marks a residential stop', async () => {
    await showPlan(buildRoutePlan({ stops: [buildRouteStop({ isResidential: true })] }));

    expect(screen.getByText('Access may be restricted')).toBeOnTheScreen();
  });

  it('says when a stop has no backup', async () => {
    await showPlan(buildRoutePlan({ stops: [buildRouteStop({ backup: null })] }));

    expect(screen.getByText(t('route.timeline.noBackup'))).toBeOnTheScreen();
  });

  it('mentions only a road gap over 1 km', async () => {
    await showPlan(buildRoutePlan({ originGapKm: 1, destinationGapKm: 3.2 }));

    expect(screen.getByText(/The road ends 3.2 km earlier/)).toBeOnTheScreen();
    expect(screen.queryByText(/The nearest road is/)).toBeNull();
  });

  it('warns when the destination charger is out of range', async () => {
    const destinationCharger = { stationId: 'A', name: 'Muş', distanceKm: 84, isReachable: false };
    await showPlan(buildRoutePlan({ destinationCharger }));

    expect(screen.getByText(t('route.notices.destinationChargerTitle'))).toBeOnTheScreen();
  });

  it('offers directions to the nearest charger when the start is below the reserve', async () => {
    const nearestCharger = { stationId: 'A', name: 'Moda', lat: 40.98, lng: 29.02, distanceKm: 1 };
    const app = await showPlan(buildRoutePlan({ nearestCharger }));

    await pressButton(app, t('route.navigation.start'));
    await pressButton(app, /^Google Maps/);

    expect(app.platform.externalNavigation.openDirections).toHaveBeenCalledWith('googleMaps', {
      lat: 40.98,
      lng: 29.02,
    });
  });
});

describe('an unreachable leg', () => {
  it('is labelled in red', async () => {
    await showPlan(buildUnreachablePlan());

    expect(screen.getByText('No reachable charger')).toHaveStyle({ color: lightColors.error });
  });

  it('replaces the arrival charge in the summary', async () => {
    await showPlan({ ...buildUnreachablePlan(), arrivePct: 68 });

    expect(screen.queryByText('68%')).toBeNull();
  });

  it('is drawn in red on the map', async () => {
    await showPlan(buildUnreachablePlan());

    expect(screen.getAllByTestId('map-line').at(-1)).toHaveStyle({
      backgroundColor: lightColors.destructive,
    });
  });

  it('links to the faulty stations that it passed over', async () => {
    await showPlan(buildUnreachablePlan({ faultyStations: [{ stationId: 'A', name: 'Akhisar' }] }));

    expect(screen.getByRole('link', { name: 'Akhisar' })).toBeOnTheScreen();
  });
});

describe('modes', () => {
  it('shows the time that the fastest plan saves', async () => {
    const app = await setUpRouteApp((query) =>
      buildRoutePlan({ totalDurationMin: query.get('mode') === 'fastest' ? 268 : 300 }),
    );

    await planTrip(app);

    expect(screen.getByRole('radio', { name: /^Fastest/ })).toHaveTextContent(/32 min less/);
  });

  it('remembers the chosen mode after a restart', async () => {
    const app = await showPlan(buildRoutePlan());
    await app.user.press(screen.getByRole('radio', { name: /^Cheapest/ }));

    await app.open('/route');
    await screen.findByRole('button', { name: 'Car: Togg T10X' });
    await submitTrip(app);

    expect(await screen.findByRole('radio', { name: /^Cheapest/ })).toBeChecked();
  });

  it('shows another mode when only standard has an unreachable leg', async () => {
    const app = await setUpRouteApp((query) =>
      query.get('mode') === 'standard' ? buildUnreachablePlan() : buildRoutePlan(),
    );

    await planTrip(app);

    expect(screen.getByRole('radio', { name: /^Fastest/ })).toBeChecked();
  });
});

describe('the pins of two stops 3 km apart', () => {
  async function showCloseStops(): Promise<() => MapProps> {
    const stops = [buildRouteStop(), buildRouteStop({ stationId: 'other', lng: 28.195 })];
    const app = await setUpRouteApp(() => buildRoutePlan({ stops }));
    const SpiedMap = jest.fn(FakeMap);
    app.platform.Map = SpiedMap;
    await planTrip(app);
    return () => SpiedMap.mock.lastCall![0];
  }

  it('are separated by a leader line at the fitted zoom', async () => {
    const getMapProps = await showCloseStops();

    expect(getMapProps().leaderLines).toMatchObject([{ id: 'other' }]);
  });

  it('return to their coordinates after zooming in', async () => {
    const getMapProps = await showCloseStops();

    getMapProps().onZoomChange(12);

    await waitFor(() => expect(getMapProps().leaderLines).toEqual([]));
  });
});

it('replans from the current location with the current charge', async () => {
  const app = await setUpRouteApp();
  await fillTrip(app);
  await choosePlace(app, 'origin', 'Ankara');
  await submitTrip(app);
  await waitForPlan();

  await pressButton(app, t('route.replan.action'));
  await setSliderValue(t('route.replan.charge'), 35);
  await pressButton(app, t('route.replan.submit'));

  await waitFor(() =>
    expect(getLastRouteQuery(app)).toMatchObject({ from: '40.9903,29.029', startPct: '35' }),
  );
});
