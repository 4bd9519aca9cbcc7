import type { Locator } from '@playwright/test';

import {
  chooseComparedTrip,
  createCatalogueEditor,
  createVehicleModel,
  findModelId,
} from './support/catalogue';
import { expect, test } from './support/fixtures';

test.describe('from an empty database', () => {
  test.use({ hasData: false });

  test('acceptance 2: Compare shows a 50 km difference and highlights the 500 km model', async ({
    phone,
    page,
    backend,
  }) => {
    const editor = await createCatalogueEditor(backend);
    await createVehicleModel(editor, { model: 'Standard', wltpCombinedKm: 450 });
    await createVehicleModel(editor, { model: 'Extended', wltpCombinedKm: 500 });
    await phone.open();

    await page.getByRole('checkbox', { name: 'Compare' }).click();
    await page.getByRole('checkbox', { name: 'Togg Standard' }).click();
    await page.getByRole('checkbox', { name: 'Togg Extended' }).click();
    await page.getByRole('button', { name: 'See result' }).click();

    const rangeRow = page.getByRole('group', { name: 'Combined range' });
    await expect(rangeRow.getByText('50 km difference')).toBeVisible();
    await expect(rangeRow.getByRole('group', { name: 'better' })).toHaveAccessibleName(
      'Togg Extended, 500 km, better',
    );
  });
});

test('shows the cached catalogue under a banner after an offline restart', async ({
  phone,
  page,
  t,
}) => {
  const firstCard = page.getByRole('button', { name: /km range/ }).first();
  await phone.open();
  await expect(firstCard).toBeVisible();

  await phone.setOffline(true);
  await phone.open();

  await expect(page.getByText(t('catalogue.offlineBanner'))).toBeVisible();
  await expect(firstCard).toBeVisible();
});

test('closes a filter sheet after a choice, and opens it again', async ({ phone, page }) => {
  const makeOption = page.getByRole('radio', { name: 'BYD' });
  await phone.open();
  await page.getByRole('button', { name: 'Make', exact: true }).click();
  await makeOption.click();
  await expect(makeOption).toBeHidden();

  await page.getByRole('button', { name: 'Make: BYD' }).click();

  await expect(makeOption).toBeChecked();
});

test('prices the energy of a compared trip that has no stop', async ({
  phone,
  page,
  backend,
  t,
}) => {
  const modelIds = [
    await findModelId(backend, 'T10X V2 RWD'),
    await findModelId(backend, 'Seal E'),
  ];
  await phone.open(`/compare/${modelIds.join(',')}`);

  await chooseComparedTrip(page, t, { origin: 'Ankara', destination: 'Kırıkkale' });

  const getCells = (rowName: string): Locator =>
    page.getByRole('group', { name: rowName }).getByRole('group');
  await expect(getCells('Charging stops')).toHaveText(['0', '0']);
  await expect(getCells('Energy cost')).toHaveText([/^₺[1-9]/, /^₺[1-9]/]);
});
