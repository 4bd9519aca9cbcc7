import type { RoutePlan } from '../src/domain/routePlan';
import type { Backend } from './support/backend';
import { expect, test as base } from './support/fixtures';
import { createRoutePage, type RoutePage } from './support/routePage';

const MODEL_NAME = 'Togg T10X V2 RWD Uzun Menzil';
const JANUARY = new Date('2027-01-15T09:00:00Z');

const test = base.extend<{ route: RoutePage }>({
  route: async ({ phone, page, t }, use) => {
    await page.clock.install({ time: JANUARY });
    await phone.open('/route');
    await use(createRoutePage(page, t));
  },
});

async function planBodrumTrip(route: RoutePage): Promise<void> {
  await route.choosePlace('destination', 'Bodrum');
  await route.chooseModel(MODEL_NAME);
  await route.planTrip();
}

async function openFirstStop(route: RoutePage): Promise<void> {
  await route.expandSheet();
  await route.stops.first().click();
}

async function setModelRange(backend: Backend, rangeKm: number): Promise<void> {
  await backend.runQuery('UPDATE vehicle_models SET wltp_combined_km = $1', [rangeKm]);
}

async function readArrivalPercentages(route: RoutePage): Promise<number[]> {
  const texts = await route.stops.allInnerTexts();
  return texts.map((text) => Number(/(\d+)% →/.exec(text)?.[1]));
}

test('acceptance 4: a 400 km car reaches every stop of a 600 km route with 10 % or more', async ({
  route,
  backend,
  phone,
  page,
}) => {
  await setModelRange(backend, 400);
  await phone.open('/route');
  const standardResponse = page.waitForResponse(/\/route\?.*mode=standard/);
  await planBodrumTrip(route);
  await route.getButton('Back to “Normal”').click();

  const plan: RoutePlan = await (await standardResponse).json();
  expect(plan.distanceKm).toBeGreaterThanOrEqual(600);
  await expect(page.getByText('Estimated range 340 km 400 km WLTP × 0.85')).toBeAttached();
  await expect(page.getByText('Leave with 90%')).toBeAttached();
  const arrivalPercentages = await readArrivalPercentages(route);
  expect(arrivalPercentages.length).toBeGreaterThanOrEqual(1);
  expect(Math.min(...arrivalPercentages)).toBeGreaterThanOrEqual(10);
});

test('acceptance 5: the missing navigation app is disabled and the other opens', async ({
  route,
  phone,
}) => {
  await phone.setDeviceState({ installedNavigationApps: ['yandexNavigation'] });
  await planBodrumTrip(route);
  await openFirstStop(route);

  await expect(route.getButton('Google Maps, Not installed')).toBeDisabled();
  await route.getButton('Yandex Navigation, Get directions').click();

  await expect
    .poll(() => phone.getDeviceState('openedUrls'))
    .toEqual([expect.stringMatching(/^yandexnavi:.*lat_to=\d+\.\d+&lon_to=\d+\.\d+$/)]);
});

test('opens on real conditions when Normal would strand', async ({ route, page }) => {
  await planBodrumTrip(route);

  await expect(page.getByText('Planned for real conditions')).toBeVisible();
  await expect(page.getByText('km Level road at 120 km/h')).toBeAttached();
});

test('warns of stranding after a return to Normal', async ({ route, page }) => {
  await planBodrumTrip(route);

  await route.getButton('Back to “Normal”').click();

  await expect(page.getByText('This plan may leave you stranded')).toBeVisible();
  await expect(page.getByText('Estimated range 445 km 523 km WLTP × 0.85')).toBeAttached();
});

test('replans without an excluded stop', async ({ route, t }) => {
  await planBodrumTrip(route);
  const [stationName = ''] = (await route.stops.first().innerText()).split('\n');
  await openFirstStop(route);

  await route.getButton(t('route.stop.excludeStation')).click();

  await expect(route.getButton(t('route.stop.excludeStation'))).toBeHidden();
  await expect(route.stops.first()).not.toContainText(stationName);
});

test('scrolls to the notice above the previous plan after an offline replan', async ({
  route,
  phone,
  page,
  t,
}) => {
  await planBodrumTrip(route);
  await route.expandSheet();
  await phone.setOffline(true);

  await route.getButton(t('route.replan.action')).click();
  await page.getByRole('button', { name: t('route.replan.submit'), exact: true }).click();

  await expect(page.getByText(t('route.replan.offline'))).toBeInViewport();
});

test('shows Apply without scrolling on a small phone', async ({ route, page, t }) => {
  await page.setViewportSize({ width: 320, height: 480 });

  await route.getButton(t('route.options.title')).click();

  await expect(route.getButton(t('route.options.apply'))).toBeInViewport({ ratio: 1 });
});

test('scrolls to the steppers of a tapped preset on a small phone', async ({ route, page, t }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.getByRole('radio', { name: t('route.conditions.winter') }).click();

  await expect(route.getButton('Decrease: Temperature')).toBeInViewport();
});

test('expands the sheet when it is dragged up', async ({ route, page, t }) => {
  await planBodrumTrip(route);
  const handle = route.getButton(t('route.summary.sheet'));

  await page.getByText(t('route.summary.distance'), { exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(60, 200, { steps: 10 });
  await page.mouse.up();

  await expect(handle).toHaveAttribute('aria-expanded', 'true');
});

test('collapses the sheet when its handle is dragged down', async ({ route, page, t }) => {
  await planBodrumTrip(route);
  const handle = route.getButton(t('route.summary.sheet'));

  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(195, 600, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Planned for real conditions')).not.toBeInViewport();
  await expect(handle).toHaveAttribute('aria-expanded', 'false');
});

test('opens Station Detail from a stop’s map marker', async ({ route, page, t }) => {
  await planBodrumTrip(route);

  await route.getButton('Stop 1 on the map').click();
  await route.getButton(t('route.navigation.stationDetail')).click();

  await expect(page).toHaveURL(/\/stations\/.+/);
});

test('opens the sheet from the pin of a stop next to the origin', async ({ route, page, t }) => {
  await route.choosePlace('destination', 'Bodrum');
  await route.chooseModel(MODEL_NAME);
  await route.moveSlider(t('route.form.startCharge'), 0.08);
  await route.planTrip();

  await route.getButton('Stop 1 on the map').click();

  await expect(page.getByText(t('route.stop.excludeStation'))).toBeVisible();
});

test('keeps the last trip and mode after a restart', async ({ route, phone, page }) => {
  await planBodrumTrip(route);
  await page.getByRole('radio', { name: 'Fastest' }).click();

  await phone.open('/route');

  await expect(route.getButton('To: Bodrum')).toBeVisible();
  await expect(route.getButton(`Car: ${MODEL_NAME}`)).toBeVisible();
  await route.planTrip();
  await expect(page.getByRole('radio', { name: 'Fastest' })).toBeChecked();
});

test('finds no route from the open sea', async ({ route, phone, page, t }) => {
  await phone.setDeviceState({ coordinate: { lat: 43, lng: 34 } });
  await route.choosePlace('destination', 'Bodrum');
  await route.chooseModel(MODEL_NAME);

  await route.getButton(t('route.form.submit')).click();

  await expect(page.getByText('Route not found')).toBeVisible();
});

test("keeps a sheet's footer visible when the window shrinks", async ({ route, page, t }) => {
  const applyButton = route.getButton(t('route.options.apply'));
  await route.getButton(t('route.options.title')).click();
  await expect(applyButton).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(applyButton).toBeInViewport({ ratio: 1 });
});
