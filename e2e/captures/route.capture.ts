import { expect, test as base } from '../support/captureFixtures';
import { createRoutePage, type RoutePage } from '../support/routePage';

const LONG_RANGE_MODEL = 'Togg T10X V2 RWD Uzun Menzil';
const SHORT_RANGE_MODEL = 'Togg T10X V1 RWD Standart Menzil';
const LONG_STATION_NAME = 'Kahramanmaraş Büyükşehir Belediyesi Şehirlerarası Otogarı Güney Sitesi';

const test = base.extend<{ route: RoutePage }>({
  route: async ({ phone, page, t }, use) => {
    await phone.open('/route');
    await use(createRoutePage(page, t));
  },
});

async function fillBodrumTrip(route: RoutePage): Promise<void> {
  await route.choosePlace('destination', 'Bodrum');
  await route.chooseModel(LONG_RANGE_MODEL);
}

test('route form', async ({ route, page, phone, t, capture }) => {
  await expect(route.getField('destination')).toBeVisible();
  await capture('route-form-empty');

  await fillBodrumTrip(route);
  await capture('route-form');

  await page.getByRole('radio', { name: t('route.conditions.winter') }).click();
  await capture('route-form-winter', page.getByText(t('route.conditions.label')));

  await phone.setOffline(true);
  await capture('route-form-offline', page.getByText(t('common.states.offlineTitle')));
});

test('place search', async ({ route, page, phone, t, capture }) => {
  const searchField = page.getByRole('searchbox');
  await route.getField('origin').click();
  await capture('place-search-prompt');

  await searchField.fill('ka');
  await expect(route.getButton('Kayseri').first()).toBeVisible();
  await capture('place-search-results');

  await route.getButton('Kayseri').first().click();
  await route.getField('destination').click();
  await capture('place-search-recent');

  await searchField.fill('qqqq');
  await expect(page.getByText(t('route.placeSearch.emptyTitle'))).toBeVisible();
  await capture('place-search-empty');

  await page.route('**/places?*', () => {});
  await searchField.fill('bodrum');
  await capture('place-search-loading');

  await phone.setOffline(true);
  await capture('place-search-offline');
});

test('route plan', async ({ route, page, t, capture }) => {
  await fillBodrumTrip(route);
  await route.planTrip();
  await capture('route-plan');

  // Scrolling to a control in a half-open sheet would displace the sheet's clipped container.
  await route.expandSheet();
  await route
    .getButton(t('route.notices.returnToPreset', { preset: t('route.conditions.normal') }))
    .click();
  await capture('route-plan-stranding');

  await route.getButton(t('route.notices.useExpected')).click();
  await page.getByRole('radio', { name: t('route.modes.fastest') }).click();
  await capture('route-plan-expanded');

  await capture('route-timeline', page.getByRole('heading', { name: t('route.timeline.title') }));

  await route.stops.first().click();
  await capture('route-stop');

  await route.getButton(t('route.stop.excludeStation')).click();
  await route.getButton(t('route.options.title')).click();
  await capture('route-options');

  await route.getButton(t('route.options.apply')).click();
  await expect(page.getByText(t('route.replan.loading'))).toBeHidden();
  await capture(
    'route-assumptions',
    page.getByRole('heading', { name: t('route.assumptions.title') }),
  );

  await route.getButton(t('route.replan.action')).click();
  await capture('route-replan');
});

test('route replan failures', async ({ route, page, phone, t, capture }) => {
  await fillBodrumTrip(route);
  await route.planTrip();
  await page.route('**/route?*', () => {});
  await route.getButton(t('route.options.title')).click();
  await route.getButton(t('route.options.apply')).click();
  await capture('route-replan-loading');

  await phone.setOffline(true);
  await route.getButton(t('route.options.title')).click();
  await route.getButton(t('route.options.apply')).click();
  await expect(page.getByText(t('route.replan.offline'))).toBeVisible();
  await capture('route-replan-offline');
});

test('route plan with 15 or more stops', async ({ route, page, t, capture }) => {
  await route.choosePlace('origin', 'Edirne');
  await route.choosePlace('destination', 'Hakkâri');
  await route.chooseModel(SHORT_RANGE_MODEL);
  await page.getByRole('radio', { name: t('route.conditions.winter') }).click();
  await route
    .getButton(t('route.conditions.increase', { label: t('route.conditions.speed') }))
    .click({ clickCount: 4 });
  await route.planTrip();
  expect(await route.stops.count()).toBeGreaterThanOrEqual(15);
  await capture('route-longest');

  await route.expandSheet();
  await capture('route-longest-chart', page.getByRole('heading', { name: t('route.chart.title') }));
});

test('route plan with many stops and long names', async ({ route, page, backend, t, capture }) => {
  await backend.runQuery('UPDATE stations SET name = $1', [LONG_STATION_NAME]);
  await route.choosePlace('origin', 'Edirne');
  await route.choosePlace('destination', 'Kars');
  await route.chooseModel(SHORT_RANGE_MODEL);
  await route.planTrip();
  expect(await route.stops.count()).toBeGreaterThanOrEqual(9);
  await capture('route-long');

  await route.expandSheet();
  await capture('route-long-timeline', page.getByRole('heading', { name: t('route.chart.title') }));

  await route.stops.first().click();
  await capture('route-long-stop');
});

test('route plan out of range', async ({ route, page, backend, t, capture }) => {
  await backend.runQuery('UPDATE stations SET active = false WHERE lat BETWEEN 37.3 AND 40.1');
  await fillBodrumTrip(route);
  await route.planTrip();
  await capture('route-unreachable');

  await route.expandSheet();
  await capture(
    'route-unreachable-timeline',
    page.getByRole('heading', { name: t('route.chart.title') }),
  );
});

test('route plan from an empty battery', async ({ route, t, capture }) => {
  await fillBodrumTrip(route);
  await route.moveSlider(t('route.form.startCharge'), 0.08);
  await route.planTrip();
  await capture('route-low-charge');
});

test('route failures', async ({ route, page, phone, t, capture }) => {
  const retryButton = route.getButton(t('common.retry'));
  await fillBodrumTrip(route);
  await phone.setDeviceState({ locationOutcome: 'blocked' });
  await route.getButton(t('route.form.submit')).click();
  await expect(retryButton).toBeVisible();
  await capture('route-location-blocked');

  await phone.setDeviceState({ locationOutcome: 'located' });
  await phone.setOffline(true);
  await retryButton.click();
  await capture('route-offline');

  await page.route('**/route?*', () => {});
  await phone.setOffline(false);
  await capture('route-loading');

  await page.unroute('**/route?*');
  await phone.setDeviceState({ coordinate: { lat: 43, lng: 34 } });
  await route.getButton(t('route.summary.edit')).click();
  await route.getButton(t('route.form.submit')).click();
  await expect(page.getByText(t('route.states.notFoundTitle'))).toBeVisible();
  await capture('route-not-found');
});

test('route plan without a map', async ({ route, phone, capture }) => {
  await phone.setDeviceState({ mapUnavailable: true });
  await phone.open('/route');
  await route.choosePlace('destination', 'Bursa');
  await route.chooseModel(LONG_RANGE_MODEL);
  await route.planTrip();
  await capture('route-map-unavailable');
});
