import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { DRIVER_CREDENTIALS, signInNewDriver } from './support/signIn';
import { replaceStations } from './support/stations';

test('acceptance 6: shows exactly three of five priced stations, ordered by score', async ({
  backend,
  phone,
  page,
  t,
}) => {
  // Scores: A 0.55, B 0.45, C 0.40, D 0.65, E 0.70.
  const stations = [
    { name: 'A', latOffset: 0.01, dcTryPerKwh: 20 },
    { name: 'B', latOffset: 0.02, dcTryPerKwh: 14 },
    { name: 'C', latOffset: 0.03, dcTryPerKwh: 10 },
    { name: 'D', latOffset: 0.05, dcTryPerKwh: 16 },
    { name: 'E', latOffset: 0.1, dcTryPerKwh: 8 },
  ];
  const editor = await backend.createAccount(DRIVER_CREDENTIALS, { isEditor: true });
  for (const { name, dcTryPerKwh } of stations) {
    await editor.api.PUT('/tariffs/{id}', {
      params: { path: { id: randomUUID() } },
      body: { operator: `Operator ${name}`, dcTryPerKwh },
    });
  }
  replaceStations(
    backend,
    stations.map(({ name, latOffset }) => ({
      name: `Station ${name}`,
      operator: `Operator ${name}`,
      lat: 41 + latOffset,
      lng: 29,
    })),
  );
  await phone.setDeviceState({ coordinate: { lat: 41, lng: 29 } });
  await phone.open('/stations');

  await page.getByRole('button', { name: t('stations.location.useCurrent') }).click();

  await expect(page.getByTestId('ranked-station')).toContainText([
    'Station C',
    'Station B',
    'Station A',
  ]);
  await expect(page.getByTestId('ranked-station')).toHaveCount(3);
});

test('acceptance 7: finds stations for a typed city when location is denied', async ({
  phone,
  page,
  t,
}) => {
  await phone.setDeviceState({ locationOutcome: 'denied' });
  await phone.open('/stations');
  await page.getByRole('button', { name: t('stations.location.useCurrent') }).click();
  await expect(page.getByText(t('route.states.location.denied.title'))).toBeVisible();

  await page.getByRole('button', { name: 'Use a typed location' }).click();
  await page.getByLabel(t('route.placeSearch.label'), { exact: true }).fill('ankara');
  await page.getByRole('dialog').getByText('Ankara', { exact: true }).first().click();

  await expect(page.getByTestId('ranked-station')).toHaveCount(3);
  await expect(page.getByTestId('ranked-station').first()).toContainText('Ankara');
});

test('acceptance 8: a report reaches an open screen and expires after 61 minutes', async ({
  backend,
  phone,
  secondPhone,
}) => {
  replaceStations(backend, [{ name: 'Moda', operator: 'ZES', lat: 40.98, lng: 29.02 }]);
  await signInNewDriver(phone, backend);
  await phone.open('/stations/TEST%2F0');
  await secondPhone.page.clock.install();
  await secondPhone.setDeviceState({ locationPermission: 'granted' });
  await secondPhone.open('/stations');
  const observedCard = secondPhone.page.getByTestId('ranked-station');
  await expect(observedCard).toContainText('Status unknown');

  await phone.page.getByRole('button', { name: 'Report: Faulty' }).click();
  await expect(observedCard).toContainText('Faulty');

  await secondPhone.page.clock.fastForward('01:01:00');
  await expect(observedCard).toContainText('Status unknown');
});
