import { expect, test } from '../support/captureFixtures';
import { signInNewDriver } from '../support/signIn';

test('editor: guest', async ({ phone, page, t, capture }) => {
  await phone.open('/editor');
  await expect(page.getByText(t('editor.forbiddenTitle'))).toBeVisible();
  await capture('editor-guest');
});

test('editor: lists and forms', async ({ backend, phone, page, t, capture }) => {
  await signInNewDriver(phone, backend, { isEditor: true });
  for (const section of ['models', 'tariffs', 'banners'] as const) {
    await phone.open('/editor');
    await page.getByRole('radio', { name: t(`editor.${section}.tab`) }).click();
    const row = page.getByTestId('editor-row').first();
    await expect(row).toBeVisible();
    await capture(`editor-${section}`);

    await row.click();
    await expect(page.getByRole('button', { name: t('common.save') })).toBeVisible();
    await capture(`editor-${section}-form`);
  }

  await page.getByRole('button', { name: t('common.delete') }).click();
  await expect(page.getByText(t('editor.banners.deleteMessage'))).toBeVisible();
  await capture('editor-delete-confirmation');

  await phone.open('/editor');
  await page.getByRole('searchbox').fill('zzz');
  await capture('editor-no-results');

  await page.getByRole('radio', { name: t('editor.tariffs.tab') }).click();
  await page.getByRole('searchbox').fill('zes');
  await expect(page.getByRole('button', { name: 'ZES', exact: true })).toBeVisible();
  await capture('editor-tariffs-priced');

  await phone.open('/editor/model-form?modelId=unknown');
  await expect(page.getByText(t('editor.notFound'))).toBeVisible();
  await capture('editor-not-found');

  await phone.open('/editor/model-form');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('common.validation.required')).first()).toBeVisible();
  await capture('editor-models-form-errors');
  await capture('editor-models-form-end', page.getByText(t('editor.models.sourceHint')));

  await phone.open('/editor/tariff-form?operator=Yeni');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await capture('editor-tariffs-form-errors');

  await phone.setOffline(true);
  await phone.open('/editor');
  await page.getByRole('radio', { name: t('editor.tariffs.tab') }).click();
  await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
  await capture('editor-offline');
});
