import { expect, test } from './support/fixtures';
import { signInNewDriver } from './support/signIn';

test.describe('from an empty database', () => {
  test.use({ hasData: false });

  test('acceptance 1: a guest sees the model that an editor adds, with its price', async ({
    backend,
    phone,
    page,
    secondPhone,
    t,
  }) => {
    await signInNewDriver(phone, backend, { isEditor: true });
    await phone.open('/editor');
    await page.getByRole('button', { name: t('editor.models.add') }).click();
    const values = {
      [t('editor.models.make')]: 'Togg',
      [t('editor.models.model')]: 'T8X',
      [t('catalogue.figures.priceTry')]: '1.500.000',
      [t('catalogue.figures.wltpCombinedKm')]: '450',
      [t('catalogue.figures.batteryKwh')]: '52,4',
    };
    for (const [name, value] of Object.entries(values)) {
      await page.getByRole('textbox', { name, exact: true }).fill(value);
    }
    await page.getByRole('button', { name: t('common.save') }).click();
    await expect(page.getByRole('button', { name: 'Togg T8X', exact: true })).toBeVisible();

    await secondPhone.open('/');

    await expect(
      secondPhone.page.getByRole('button', { name: /Togg T8X.*₺1,500,000/ }),
    ).toBeVisible();
  });
});

test('a tariff added for an unpriced operator reaches the API', async ({
  backend,
  phone,
  page,
  t,
}) => {
  await signInNewDriver(phone, backend, { isEditor: true });
  await phone.open('/editor');
  await page.getByRole('radio', { name: t('editor.tariffs.tab') }).click();
  await page.getByRole('button', { name: 'Örnek Şarj' }).click();

  await page.getByRole('textbox', { name: t('editor.tariffs.dcPrice'), exact: true }).fill('11,49');
  await page.getByRole('button', { name: t('common.save') }).click();

  await expect(page.getByText(t('editor.saved'))).toBeVisible();
  const { data: tariffs } = await backend.api.GET('/tariffs');
  expect(tariffs).toContainEqual(
    expect.objectContaining({ operator: 'Örnek Şarj', dcTryPerKwh: 11.49 }),
  );
});

test('an editor deletes the house banner', async ({ backend, phone, page, t }) => {
  const { data: banners } = await backend.api.GET('/banners');
  await signInNewDriver(phone, backend, { isEditor: true });
  await phone.open('/editor');
  await page.getByRole('radio', { name: t('editor.banners.tab') }).click();
  await page.getByRole('button', { name: banners?.[0]?.titleEn, exact: true }).click();

  await page.getByRole('button', { name: t('common.delete') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete') })
    .click();

  await expect(page.getByText(t('editor.banners.empty'))).toBeVisible();
});
