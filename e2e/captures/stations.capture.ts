import { expect, test } from '../support/captureFixtures';
import { signInNewDriver } from '../support/signIn';
import { replaceStations } from '../support/stations';

const LONG_NAME = 'Fenerbahçe Kalamış Marina Rezidans ve Alışveriş Merkezi Kapalı Otoparkı';
const STATIONS = [
  { name: 'Moda İskele Otoparkı', operator: 'ZES', lat: 40.986, lng: 29.026 },
  { name: LONG_NAME, operator: 'Trugo', lat: 40.982, lng: 29.038 },
  { name: 'Opet Söğütlüçeşme', operator: 'Eşarj', lat: 40.9861, lng: 29.0261 },
  { name: 'Tepe Nautilus', operator: 'Voltrun', lat: 41.03, lng: 29.08 },
  { name: 'Haydarpaşa Otopark', operator: 'Örnek Şarj', lat: 40.997, lng: 29.02 },
];

test('stations: location states', async ({ phone, page, t, capture }) => {
  await phone.setDeviceState({ locationOutcome: 'blocked' });
  await phone.open('/stations');
  const locateButton = page.getByRole('button', { name: t('stations.location.useCurrent') });
  await expect(locateButton).toBeVisible();
  await capture('stations-permission');

  await locateButton.click();
  await expect(page.getByText(t('stations.location.openSettings'))).toBeVisible();
  await capture('stations-location-blocked');
});

test('stations: results and detail', async ({ backend, phone, page, t, capture }) => {
  replaceStations(backend, STATIONS);
  const { api } = await signInNewDriver(phone, backend);
  for (const [id, status] of [
    ['TEST/0', 'free'],
    ['TEST/1', 'busy'],
  ] as const) {
    await api.POST('/stations/{id}/reports', { params: { path: { id } }, body: { status } });
  }
  await phone.setDeviceState({ locationPermission: 'granted' });
  await phone.open('/stations');
  await expect(page.getByTestId('ranked-station')).toHaveCount(3);
  await capture('stations-list');

  await capture('stations-unpriced', page.getByText('Haydarpaşa Otopark'));

  await page.getByLabel(t('stations.map'), { exact: true }).click();
  await capture('stations-map');

  await phone.setOffline(true);
  await expect(page.getByText(t('stations.stale'))).toBeVisible();
  await capture('stations-map-offline');
  await phone.setOffline(false);

  await page.getByLabel(t('stations.list'), { exact: true }).click();
  await page.getByText(LONG_NAME).click();
  await expect(page.getByText(t('stations.detail.reportTitle'))).toBeVisible();
  await capture('station-detail');

  await capture('station-detail-reports', page.getByText(t('stations.detail.reports')));

  await page.getByRole('button', { name: t('stations.directions'), exact: true }).click();
  await expect(page.getByText('Google', { exact: false })).toBeVisible();
  await capture('station-navigation');
});

test('stations: imported data', async ({ phone, page, t, capture }) => {
  await phone.setDeviceState({ locationPermission: 'granted' });
  await phone.open('/stations');
  const cards = page.getByTestId('ranked-station');
  await expect(cards).toHaveCount(3);
  await capture('stations-imported');

  await page.getByLabel('AC', { exact: true }).click();
  await page.getByText(t('stations.unpricedSubtitle')).waitFor();
  await capture('stations-imported-unpriced', page.getByText(t('stations.dataDate', { date: '' })));

  await cards.first().getByRole('button').first().click();
  await expect(page.getByText(t('stations.detail.reportTitle'))).toBeVisible();
  await capture('station-detail-imported');
});

test('stations: unpriced and outdated', async ({ backend, phone, page, t, capture }) => {
  replaceStations(backend, STATIONS.slice(-1));
  await phone.setDeviceState({ locationPermission: 'granted' });
  await phone.open('/stations');
  await expect(page.getByText(t('stations.best.nonePriced', { kind: 'DC' }))).toBeVisible();
  await capture('stations-none-priced');

  await page.getByText('Haydarpaşa Otopark').click();
  await expect(page.getByText(t('stations.detail.reportTitle'))).toBeVisible();
  await phone.setOffline(true);
  await capture('station-detail-offline-cached');

  await capture('station-detail-no-tariff', page.getByText(t('stations.detail.noReports')));

  await phone.setOffline(false);
  replaceStations(backend, STATIONS.slice(0, 2));
  replaceStations(backend, STATIONS.slice(0, 1));
  await phone.open('/stations/TEST%2F1');
  await expect(page.getByText(t('stations.detail.inactive'))).toBeVisible();
  await capture('station-detail-inactive');
});

test('stations: empty and failure states', async ({ backend, phone, page, t, capture }) => {
  replaceStations(backend, STATIONS.slice(0, 1));
  await phone.setDeviceState({ locationPermission: 'granted', mapUnavailable: true });
  await phone.open('/stations');
  await page.getByLabel(t('stations.map'), { exact: true }).click();
  await expect(page.getByText(t('route.map.unavailableTitle'))).toBeVisible();
  await capture('stations-map-unavailable');

  await phone.setDeviceState({ coordinate: { lat: 42.5, lng: 33 } });
  await phone.open('/stations');
  await expect(page.getByText(t('stations.best.emptyAction'))).toBeVisible();
  await capture('stations-empty');

  await phone.open('/stations/missing');
  await expect(page.getByText(t('stations.detail.notFoundTitle'))).toBeVisible();
  await capture('station-detail-not-found');

  await page.route(`${backend.url}/stations/*`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await phone.open('/stations');
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture('stations-error');

  await page.route(`${backend.url}/stations/*`, () => undefined);
  await phone.open('/stations/TEST%2F0');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('station-detail-loading');

  await phone.open('/stations');
  await expect(page.getByLabel(t('stations.map'), { exact: true })).toBeVisible();
  await capture('stations-loading');

  await phone.setOffline(true);
  await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
  await capture('stations-offline');
});
