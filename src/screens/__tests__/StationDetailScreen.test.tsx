import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { buildStation, registerStationHandlers } from '../../../dev/fake-server/stations';
import { setUpApp, t, type AppHarness } from '../../../dev/testing/appHarness';

const STATION_PATH = `/stations/${encodeURIComponent(buildStation().id)}`;

async function setUpStation(station = buildStation()): Promise<AppHarness> {
  const app = await setUpApp();
  registerStationHandlers(app.server, [station]);
  return app;
}

function getStatusRow(): ReturnType<typeof within> {
  return within(screen.getByTestId('station-status'));
}

it('opens Sign In when a guest reports', async () => {
  const app = await setUpStation();
  await app.open(STATION_PATH);

  await app.user.press(await screen.findByLabelText('Report: Faulty'));

  expect(await screen.findByText(t('account.signIn.heading'))).toBeOnTheScreen();
});

it('shows a report before the server responds', async () => {
  const app = await setUpStation();
  app.server.handle('post', '/stations/{id}/reports', () => new Promise(() => {}));
  await app.signIn();
  await app.open(STATION_PATH);

  await app.user.press(await screen.findByLabelText('Report: Faulty'));

  expect(await getStatusRow().findByText('Faulty · just now')).toBeOnTheScreen();
});

it('rolls back a rejected report with a message', async () => {
  const app = await setUpStation();
  app.server.handle('post', '/stations/{id}/reports', () =>
    createProblem(429, 'report_limit_reached'),
  );
  await app.signIn();
  await app.open(STATION_PATH);

  await app.user.press(await screen.findByLabelText('Report: Faulty'));

  expect(await screen.findByText(/Your report was not sent/)).toBeOnTheScreen();
  expect(await getStatusRow().findByText('Status unknown')).toBeOnTheScreen();
});

it('shows both power bands of a tariff', async () => {
  const tariff = {
    id: '1',
    operator: 'ZES',
    acTryPerKwh: 10.99,
    dcTryPerKwh: 12.99,
    highPowerDcTryPerKwh: 16.49,
    highPowerThresholdKw: 180,
    updatedAt: '2027-01-02T09:00:00Z',
  };
  const app = await setUpStation(buildStation({ tariff }));

  await app.open(STATION_PATH);

  expect(await screen.findByText('DC, 180 kW and above')).toBeOnTheScreen();
  expect(screen.getByText('16.49 ₺/kWh')).toBeOnTheScreen();
});

it('shows the not-found state for an unknown station id', async () => {
  const app = await setUpStation();

  await app.open('/stations/missing');

  expect(await screen.findByText(t('stations.detail.notFoundTitle'))).toBeOnTheScreen();
});

it('warns offline that the cached status may be outdated', async () => {
  const app = await setUpStation();
  await app.open(STATION_PATH);
  await screen.findByLabelText('Report: Faulty');

  await act(async () => app.platform.connectivity.setOnline(false));

  expect(screen.getByText(t('stations.stale'))).toBeOnTheScreen();
});

it('keeps its refresh control offline, without which Android remounts the content', async () => {
  const app = await setUpStation();
  await app.open(STATION_PATH);
  const countControls = (): number => screen.UNSAFE_getAllByType(RefreshControl).length;
  await screen.findByLabelText('Report: Faulty');
  const expectedCount = countControls();

  await act(async () => app.platform.connectivity.setOnline(false));

  expect(countControls()).toBe(expectedCount);
});

it('closes the navigation sheet when another screen opens', async () => {
  const app = await setUpStation();
  await app.open(STATION_PATH);
  const reportButton = await screen.findByLabelText('Report: Faulty');
  await app.user.press(screen.getByRole('button', { name: t('stations.directions') }));
  await screen.findByText(t('route.navigation.share'));

  await app.user.press(reportButton);

  // An open sheet hides the screens below it from queries, as from screen readers.
  expect(await screen.findByText(t('account.signIn.heading'))).toBeOnTheScreen();
});
