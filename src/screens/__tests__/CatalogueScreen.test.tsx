import { act, screen, within } from '@testing-library/react-native';

import { buildBanner, registerBannerHandlers } from '../../../dev/fake-server/banners';
import { createProblem } from '../../../dev/fake-server/fakeServer';
import { setUpApp, t, type AppHarness } from '../../../dev/testing/appHarness';
import { buildVehicleModel } from '../../../dev/testing/recordBuilders';
import type { Schemas } from '../../services/api/types';

const MODELS = [
  buildVehicleModel({ id: 'togg', make: 'Togg', model: 'T10X', priceTry: 1_500_000 }),
  buildVehicleModel({ id: 'kia', make: 'Kia', model: 'EV3', priceTry: 2_100_000 }),
  buildVehicleModel({ id: 'fiat', make: 'Fiat', model: '500e', priceTry: 1_200_000 }),
];

async function openCatalogue(): Promise<AppHarness> {
  const app = await setUpApp(MODELS);
  await app.open();
  await screen.findByText('T10X');
  return app;
}

async function chooseOption(
  { user }: AppHarness,
  menuName: string,
  optionName: string,
): Promise<void> {
  await user.press(screen.getByRole('button', { name: menuName }));
  await user.press(await screen.findByRole('radio', { name: optionName }));
}

async function selectModels({ user }: AppHarness, makes: string[]): Promise<void> {
  await user.press(screen.getByRole('checkbox', { name: 'Compare' }));
  for (const make of makes) {
    await user.press(screen.getByRole('checkbox', { name: new RegExp(`^${make} `) }));
  }
}

function listVisibleModels(): string[] {
  return screen.queryAllByText(/^(T10X|EV3|500e)$/).map(({ props }) => props.children);
}

describe('the model list', () => {
  it('names each model with its range and price', async () => {
    await openCatalogue();

    expect(
      screen.getByRole('button', { name: 'Togg T10X, 400 km range, ₺1,500,000' }),
    ).toBeOnTheScreen();
  });

  it('filters by search text', async () => {
    const { user } = await openCatalogue();

    await user.type(screen.getByRole('searchbox'), 'KİA');

    expect(listVisibleModels()).toEqual(['EV3']);
  });

  it('filters by make', async () => {
    await chooseOption(await openCatalogue(), 'Make', 'Fiat');

    expect(listVisibleModels()).toEqual(['500e']);
  });

  it('filters by price band', async () => {
    await chooseOption(await openCatalogue(), 'Price', '₺1.5 – 2 million');

    expect(listVisibleModels()).toEqual(['T10X']);
  });

  it.each([
    ['Under ₺1.5 million', '1 model'],
    ['₺1.5 – 2 million', '0 models'],
  ])('counts the search results in price band "%s" as %s', async (name, expectedCount) => {
    const { user } = await openCatalogue();
    await user.paste(screen.getByRole('searchbox'), 'fiat');

    await user.press(screen.getByRole('button', { name: 'Price' }));

    const option = await screen.findByRole('radio', { name });
    expect(within(option).getByText(expectedCount)).toBeOnTheScreen();
  });

  it('omits a price band that contains no model of the catalogue', async () => {
    const { user } = await openCatalogue();

    await user.press(screen.getByRole('button', { name: 'Price' }));

    await screen.findByRole('radio', { name: 'All prices' });
    expect(screen.queryByRole('radio', { name: '₺4 million and over' })).toBeNull();
  });

  it('keeps the label of the sort chip after a choice', async () => {
    await chooseOption(await openCatalogue(), 'Sort', 'Highest price');

    expect(screen.getByRole('button', { name: 'Sort: Highest price' })).toHaveTextContent(/Sort/);
  });

  it('names the default sort order', async () => {
    await openCatalogue();

    expect(screen.getByText('Lowest price')).toBeOnTheScreen();
  });

  it('offers to clear a search without results', async () => {
    const { user } = await openCatalogue();
    await user.type(screen.getByRole('searchbox'), 'zzz');

    await user.press(screen.getByRole('button', { name: t('catalogue.clearFilters') }));

    expect(listVisibleModels()).toHaveLength(3);
  });

  it('shows the empty state without models', async () => {
    await (await setUpApp([])).open();

    expect(await screen.findByText('No models yet')).toBeOnTheScreen();
  });

  it('retries a failed read', async () => {
    const app = await setUpApp();
    app.server.handle('get', '/vehicle-models', () => createProblem(403, 'forbidden'));
    await app.open();
    const retryButton = await screen.findByRole('button', { name: t('common.retry') });
    app.server.handle('get', '/vehicle-models', () => MODELS);

    await app.user.press(retryButton);

    expect(await screen.findByText('T10X')).toBeOnTheScreen();
  });

  it('shows the cached list under a banner when offline', async () => {
    const { platform } = await openCatalogue();

    await act(async () => platform.connectivity.setOnline(false));

    expect(screen.getByText(t('catalogue.offlineBanner'))).toBeOnTheScreen();
    expect(listVisibleModels()).toHaveLength(3);
  });

  it('shows "Needs connection" offline without a cached list', async () => {
    const app = await setUpApp(MODELS);
    app.platform.connectivity.setOnline(false);

    await app.open();

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('compare mode', () => {
  it('offers no result for one model', async () => {
    await selectModels(await openCatalogue(), ['Togg']);

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: t('catalogue.compare.open') })).toBeNull();
  });

  it('labels a selected slot with the model name', async () => {
    await selectModels(await openCatalogue(), ['Togg']);

    expect(screen.getByRole('button', { name: 'Deselect Togg T10X' })).toHaveTextContent(/T10X/);
  });

  it('rejects a third model', async () => {
    await selectModels(await openCatalogue(), ['Togg', 'Kia', 'Fiat']);

    expect(screen.getByRole('checkbox', { name: /^Fiat / })).not.toBeChecked();
    expect(screen.getByText(t('catalogue.compare.selectionFull'))).toBeOnTheScreen();
  });

  it('deselects a model that the search hides', async () => {
    const app = await openCatalogue();
    await selectModels(app, ['Togg', 'Kia']);
    await app.user.paste(screen.getByRole('searchbox'), 'fiat');

    await app.user.press(screen.getByRole('button', { name: 'Deselect Kia EV3' }));

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('opens Compare with the two models', async () => {
    const app = await openCatalogue();
    await selectModels(app, ['Togg', 'Kia']);

    await app.user.press(screen.getByRole('button', { name: t('catalogue.compare.open') }));

    expect(await screen.findByText('₺600,000 difference')).toBeOnTheScreen();
  });
});

describe('the advertisement', () => {
  async function openWithBanners(...banners: Schemas['Banner'][]): Promise<AppHarness> {
    const app = await setUpApp(MODELS);
    registerBannerHandlers(app.server, banners);
    await app.open();
    return app;
  }

  it('is absent when the server has no banner', async () => {
    await openCatalogue();

    expect(screen.queryByText('Ad')).toBeNull();
  });

  it('skips an inactive banner', async () => {
    await openWithBanners(buildBanner({ active: false }), buildBanner({ titleEn: 'Active' }));

    expect(await screen.findByRole('link', { name: 'Ad: Active' })).toBeOnTheScreen();
  });

  it('opens the promoted tab', async () => {
    const { user } = await openWithBanners(buildBanner({ target: 'log' }));

    await user.press(await screen.findByRole('link', { name: /^Ad: / }));

    expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
  });

  it('opens an external link', async () => {
    const linkUrl = 'https://example.com/offer';
    const { user, platform } = await openWithBanners(buildBanner({ target: null, linkUrl }));

    await user.press(await screen.findByRole('link', { name: /^Ad: / }));

    expect(platform.system.openUrl).toHaveBeenCalledWith(linkUrl);
  });
});
