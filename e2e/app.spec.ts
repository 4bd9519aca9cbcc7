import { expect, test } from './support/fixtures';

test.describe('on a Turkish phone', () => {
  test.use({ locale: 'tr-TR' });

  test('starts in Turkish', async ({ phone, page }) => {
    await phone.open();

    await expect(page.getByRole('tab', { name: 'Katalog' })).toBeVisible();
  });
});
