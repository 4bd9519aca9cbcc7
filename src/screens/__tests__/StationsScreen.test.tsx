import { act, screen, waitFor } from '@testing-library/react-native';

import { buildStation, registerStationHandlers } from '../../../dev/fake-server/stations';
import { setUpApp, t, type AppHarness } from '../../../dev/testing/appHarness';
import { FailingMap } from '../../../dev/testing/FakeMap';
import type { LocationResult } from '../../platform/location';

async function setUpStations(stations = [buildStation()]): Promise<AppHarness> {
  const app = await setUpApp();
  registerStationHandlers(app.server, stations);
  return app;
}

it('explains the location request before prompting', async () => {
  const app = await setUpStations();
  app.platform.location.getPermission = async () => 'undetermined';
  const getCurrentLocation = jest.spyOn(app.platform.location, 'getCurrentLocation');

  await app.open('/stations');

  expect(await screen.findByText(t('stations.location.introMessage'))).toBeOnTheScreen();
  expect(getCurrentLocation).not.toHaveBeenCalled();
});

it('links to the settings when the permission is blocked', async () => {
  const app = await setUpStations();
  app.platform.location.getPermission = async () => 'blocked';
  await app.open('/stations');

  await app.user.press(await screen.findByText(t('stations.location.openSettings')));

  expect(app.platform.system.openSettings).toHaveBeenCalled();
});

it('keeps a typed place when a slow position fix arrives later', async () => {
  const app = await setUpStations();
  const place = { name: 'Ankara', description: '', lat: 39.9, lng: 32.8, kind: 'city' } as const;
  app.server.handle('get', '/places', () => [place]);
  let resolveLocation: (result: LocationResult) => void = () => {};
  app.platform.location.getCurrentLocation = () =>
    new Promise((resolve) => (resolveLocation = resolve));
  await app.open('/stations');
  await app.user.press(await screen.findByText(t('stations.location.typedPlaceholder')));
  await app.user.paste(screen.getByLabelText(t('route.placeSearch.label')), 'ankara');
  await app.user.press(await screen.findByText('Ankara'));

  await act(async () => resolveLocation({ status: 'located', coordinate: { lat: 41, lng: 29 } }));

  expect(
    screen.getByLabelText(t('stations.location.change', { name: 'Ankara' })),
  ).toBeOnTheScreen();
});

it('requests the ranking of the selected kind', async () => {
  const app = await setUpStations();
  await app.open('/stations');

  await app.user.press(await screen.findByLabelText('AC'));

  await waitFor(() =>
    expect(app.server.requests.map(({ query }) => query.get('kind'))).toContain('AC'),
  );
});

it('shows a notice when fewer than three stations are priced', async () => {
  const app = await setUpStations();

  await app.open('/stations');

  expect(
    await screen.findByText(t('stations.best.fewer', { count: 1, kind: 'DC' })),
  ).toBeOnTheScreen();
});

it('lists unpriced stations when no station is priced', async () => {
  const app = await setUpStations([buildStation({ score: null, dcTryPerKwh: null })]);

  await app.open('/stations');

  expect(await screen.findByText(buildStation().name)).toBeOnTheScreen();
  expect(screen.getByText(t('stations.best.nonePriced', { kind: 'DC' }))).toBeOnTheScreen();
});

it('shows the empty state when no station is within 25 km', async () => {
  const app = await setUpStations([]);

  await app.open('/stations');

  expect(await screen.findByText(t('stations.best.emptyTitle', { kind: 'DC' }))).toBeOnTheScreen();
});

it('shows "Needs connection" offline', async () => {
  const app = await setUpStations();
  app.platform.connectivity.setOnline(false);

  await app.open('/stations');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('shows the stale notice on the map after the connection drops', async () => {
  const app = await setUpStations();
  await app.open('/stations');
  await screen.findByText(buildStation().name);
  await app.user.press(screen.getByLabelText(t('stations.map')));

  await act(async () => app.platform.connectivity.setOnline(false));

  expect(await screen.findByText(t('stations.stale'))).toBeOnTheScreen();
});

it('returns to the list when the map is unavailable', async () => {
  const app = await setUpStations([buildStation(), buildStation({ id: 'ŞRJ/2', name: 'Rıhtım' })]);
  app.platform.Map = FailingMap;
  await app.open('/stations');
  await screen.findByText('Rıhtım');

  await app.user.press(screen.getByLabelText(t('stations.map')));

  expect(await screen.findByText(t('route.map.unavailableTitle'))).toBeOnTheScreen();
  expect(screen.getByText('Rıhtım')).toBeOnTheScreen();
});

it('refetches statuses after a gap in live updates', async () => {
  const station = buildStation();
  const app = await setUpStations([station]);
  await app.open('/stations');
  await screen.findByText(station.name);
  Object.assign(station, { status: 'busy', statusReportedAt: new Date().toISOString() });

  await app.emitLiveEvent({ type: 'resync' });

  expect(await screen.findByText('Busy · just now')).toBeOnTheScreen();
});

describe('on returning to the tab', () => {
  async function listRankedLatitudes(nextLat: number): Promise<Set<string | null>> {
    const app = await setUpStations();
    const setLatitude = (lat: number): void => {
      app.platform.location.getCurrentLocation = async () => ({
        status: 'located',
        coordinate: { lat, lng: 29 },
      });
    };
    setLatitude(41);
    await app.open('/stations');
    await screen.findByText(buildStation().name);
    await app.user.press(screen.getByRole('tab', { name: 'Catalogue' }));
    setLatitude(nextLat);
    await app.user.press(screen.getByRole('tab', { name: 'Stations' }));
    await screen.findByText(buildStation().name);
    const rankingRequests = app.server.requests.filter(({ query }) => query.has('kind'));
    return new Set(rankingRequests.map(({ query }) => query.get('lat')));
  }

  it('keeps the ranking after a position fix 20 m away', async () => {
    expect(await listRankedLatitudes(41.0002)).toEqual(new Set(['41']));
  });

  it('ranks again after a position fix 1 km away', async () => {
    expect(await listRankedLatitudes(41.01)).toEqual(new Set(['41', '41.01']));
  });
});
