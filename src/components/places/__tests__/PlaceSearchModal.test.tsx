import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findPlaces } from '../../../../dev/fake-server/places';
import { type AppHarness, setUpApp, t } from '../../../../dev/testing/appHarness';
import { choosePlace, pressButton, searchPlace } from '../../../../dev/testing/routeSteps';

const getSearchField = () => screen.getByLabelText(t('route.placeSearch.label'));
const listQueries = ({ server }: AppHarness) =>
  server.requests.filter(({ path }) => path === '/places').map(({ query }) => query.get('q'));

async function openRouteScreen(): Promise<AppHarness> {
  const app = await setUpApp();
  await app.open('/route');
  return app;
}

it('sends one request for text that is typed without a pause', async () => {
  const app = await openRouteScreen();
  await pressButton(app, /^To:/);

  for (const text of ['bo', 'bod', 'bodr']) {
    fireEvent.changeText(getSearchField(), text);
  }
  await screen.findByRole('button', { name: 'Bodrum' });

  expect(listQueries(app)).toEqual(['bodr']);
});

it('ignores a response that arrives after a newer one', async () => {
  const app = await openRouteScreen();
  let releaseResponse = () => {};
  const responseGate = new Promise<void>((resolve) => (releaseResponse = resolve));
  app.server.handle('get', '/places', async ({ query }) => {
    const text = query.get('q') ?? '';
    await (text === 'an' ? responseGate : undefined);
    return findPlaces(text);
  });
  await searchPlace(app, 'destination', 'an');
  await waitFor(() => expect(listQueries(app)).toEqual(['an']));
  await app.user.paste(getSearchField(), 'antalya');
  await screen.findByRole('button', { name: 'Antalya' });

  await act(async () => {
    releaseResponse();
    // A later round trip gives the released response time to arrive.
    await fetch(`${app.server.url}/places?q=none`);
  });

  expect(screen.getByRole('button', { name: 'Antalya' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ankara' })).toBeNull();
});

it('selects the first suggestion on the return key', async () => {
  const app = await openRouteScreen();
  await searchPlace(app, 'destination', 'an');
  await screen.findByRole('button', { name: 'Ankara' });

  fireEvent(getSearchField(), 'submitEditing');

  expect(await screen.findByRole('button', { name: 'To: Ankara' })).toBeOnTheScreen();
});

it('lists a place that was chosen twice once, after a restart', async () => {
  const app = await openRouteScreen();
  await choosePlace(app, 'destination', 'Bodrum');
  await choosePlace(app, 'origin', 'Bodrum');

  await app.open('/route');
  await pressButton(app, /^To:/);
  await screen.findByText(t('route.placeSearch.recent'));

  expect(screen.getAllByLabelText('Bodrum')).toHaveLength(1);
});

it('clears the recent places', async () => {
  const app = await openRouteScreen();
  await choosePlace(app, 'destination', 'Bodrum');
  await pressButton(app, /^To:/);

  await pressButton(app, t('route.placeSearch.clearRecent'));

  expect(await screen.findByText(t('route.placeSearch.promptTitle'))).toBeOnTheScreen();
});

it('says when no place matches', async () => {
  const app = await openRouteScreen();

  await searchPlace(app, 'destination', 'qqq');

  expect(await screen.findByText(t('route.placeSearch.emptyTitle'))).toBeOnTheScreen();
});

it('shows "Needs connection" offline', async () => {
  const app = await openRouteScreen();
  await act(async () => app.platform.connectivity.setOnline(false));

  await searchPlace(app, 'destination', 'bodrum');

  expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
});
