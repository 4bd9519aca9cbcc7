import { expect, test } from '../support/captureFixtures';
import {
  chooseComparedTrip,
  createCatalogueEditor,
  createVehicleModel,
  findModelId,
} from '../support/catalogue';
import { signInNewDriver } from '../support/signIn';

test('catalogue', async ({ phone, page, t, capture }) => {
  const searchField = page.getByRole('searchbox');
  const cards = page.getByRole('checkbox', { name: /km/ });
  await phone.open();
  await expect(page.getByRole('button', { name: /km/ }).first()).toBeVisible();
  await capture('catalogue');

  await page.getByRole('button', { name: t('catalogue.filters.sort'), exact: true }).click();
  await capture('catalogue-sort-sheet');
  await page.getByRole('radio', { name: t('catalogue.sortOrders.priceDescending') }).click();
  await capture('catalogue-sorted');

  await page.getByRole('button', { name: t('catalogue.filters.price'), exact: true }).click();
  await capture('catalogue-price-sheet');
  await page.getByRole('radio').nth(1).click();
  await page.getByRole('button', { name: t('catalogue.filters.make'), exact: true }).click();
  await capture('catalogue-make-sheet');
  await page.getByRole('radio', { name: 'Togg' }).click();
  await page.getByRole('checkbox', { name: t('catalogue.compare.title') }).click();
  await cards.nth(0).click();
  await capture('catalogue-compare-mode-one');
  await cards.nth(1).click();
  await capture('catalogue-compare-mode');

  await page.getByRole('checkbox', { name: t('catalogue.compare.title') }).click();
  await searchField.fill('zzz');
  await capture('catalogue-no-results');

  await searchField.fill('');
  await phone.setOffline(true);
  await capture('catalogue-offline-cached');
});

test('model detail and compare', async ({ phone, page, backend, t, capture }) => {
  await phone.open(`/models/${await findModelId(backend, 'T10X V2 RWD')}`);
  await expect(page.getByText(t('catalogue.detail.planTrip'))).toBeVisible();
  await capture('model-detail');
  await capture('model-detail-sources', page.getByText(t('catalogue.detail.sources')));

  await page.getByRole('button', { name: t('catalogue.compare.title') }).click();
  await capture('model-picker');
  await page.getByRole('searchbox').fill('seal excellence');
  await page.getByRole('radio').first().click();
  await capture('compare');

  await chooseComparedTrip(page, t, { origin: 'Ankara', destination: 'Bodrum' });
  await capture('compare-trip', page.getByText(t('catalogue.trip.petrolTitle'), { exact: true }));
  await page.getByLabel(t('catalogue.trip.petrolPrice')).fill('45');
  await capture('compare-trip-petrol');
  await page.getByLabel(t('catalogue.trip.energyPrice')).fill('1,2,3');
  await capture('compare-trip-invalid-price', page.getByText(t('catalogue.trip.pricesNote')));
});

test('compared trip states', async ({ phone, page, backend, t, capture }) => {
  const modelIds = [await findModelId(backend, 'EX40'), await findModelId(backend, 'CLA')];
  await page.route(`${backend.url}/route?*`, (route) =>
    route.fulfill({ status: 404, json: { code: 'route_not_found' } }),
  );
  await phone.open(`/compare/${modelIds.join(',')}`);
  await capture('compare-trip-empty', page.getByText(t('catalogue.trip.emptyMessage')));

  await chooseComparedTrip(page, t, { origin: 'Ankara', destination: 'Bodrum' });
  await capture('compare-trip-not-found', page.getByText(t('catalogue.trip.routeNotFoundMessage')));
});

test('model in the profile', async ({ phone, page, backend, t, capture }) => {
  await signInNewDriver(phone, backend);
  await phone.open(`/models/${await findModelId(backend, 'EX40')}`);
  await page.getByRole('button', { name: t('catalogue.detail.addToProfile') }).click();
  await expect(page.getByRole('button', { name: t('catalogue.detail.inProfile') })).toBeVisible();
  await capture('model-detail-in-profile');
});

test('about', async ({ phone, page, t, capture }) => {
  await phone.open('/about');
  await expect(page.getByText(t('about.tagline'))).toBeVisible();
  await capture('about');
  await capture('about-credits', page.getByText(t('about.credits.map.title'), { exact: true }));
  await capture('about-privacy', page.getByText(t('about.privacy.deletion.text')));
});

test.describe('with an empty database', () => {
  test.use({ hasData: false });

  test('catalogue states', async ({ phone, page, backend, t, capture }) => {
    const modelsUrl = `${backend.url}/vehicle-models`;
    await page.route(modelsUrl, () => undefined);
    await phone.open();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('catalogue-loading');

    await page.route(modelsUrl, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    );
    await phone.open();
    await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
    await capture('catalogue-error');

    await phone.setOffline(true);
    await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
    await capture('catalogue-offline');

    await phone.setOffline(false);
    await page.unroute(modelsUrl);
    await phone.open();
    await expect(page.getByText(t('catalogue.emptyTitle'))).toBeVisible();
    await capture('catalogue-empty');
  });

  test('long and missing values', async ({ phone, page, backend, t, capture }) => {
    const editor = await createCatalogueEditor(backend);
    const longModel = await createVehicleModel(editor, {
      make: 'Mercedes-Benz',
      model: 'EQS 580 4MATIC Inspiration Uzun Menzil',
      priceTry: 12_345_678,
      bodyType: 'sedan',
    });
    const sparseModel = await createVehicleModel(editor, {
      make: 'Ford',
      model: 'E-Tourneo Custom',
      priceTry: 13_000_000,
      bodyType: 'van',
      wltpCityKm: null,
      accel0to100S: null,
      dcChargeMin: null,
    });
    await createVehicleModel(editor, { make: 'Fiat', model: '500e', bodyType: 'hatchback' });
    await createVehicleModel(editor, { make: 'Kia', model: 'PV5', bodyType: null });

    await phone.open();
    await expect(page.getByText(sparseModel.model)).toBeVisible();
    await capture('catalogue-body-types');
    await page.getByText(sparseModel.model).click();
    await capture('model-detail-missing-values');
    await phone.open(`/compare/${longModel.id},${sparseModel.id}`);
    await expect(page.getByText(t('catalogue.figures.batteryKwh'), { exact: true })).toBeVisible();
    await capture('compare-long-values');
    await phone.open('/models/unknown');
    await expect(page.getByText(t('catalogue.detail.notFoundTitle'))).toBeVisible();
    await capture('model-detail-not-found');
  });
});
