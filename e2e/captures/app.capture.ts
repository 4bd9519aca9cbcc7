import { expect, test } from '../support/captureFixtures';
import { createVehicle, signInNewDriver } from '../support/signIn';

test('discard prompt', async ({ phone, page, backend, t, capture }) => {
  await createVehicle(await signInNewDriver(phone, backend));
  await phone.open('/session-form');
  await page.getByRole('textbox').first().fill('42');
  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await capture('discard-prompt');
});

test.describe('after a rendering error', () => {
  test.use({ expectedError: /TypeError: .*find is not a function/ });

  test('recovery screen', async ({ phone, page, backend, t, capture }) => {
    await page.route(`${backend.url}/banners`, async (route) =>
      route.fulfill({ response: await route.fetch(), json: {} }),
    );
    await phone.open();
    await expect(page.getByText(t('common.states.recoveryTitle'))).toBeVisible();
    await capture('recovery');
  });
});
