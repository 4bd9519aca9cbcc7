import { getButton } from '../support/carActions';
import { expect, test } from '../support/captureFixtures';
import { DRIVER_CREDENTIALS, signInNewDriver, signInPhone } from '../support/signIn';

const LONG_EMAIL = 'abdurrahman.karaosmanoglu.filo@example.com';

test('sign in', async ({ phone, page, backend, t, capture }) => {
  const submitButton = page.getByRole('button', { name: t('common.signIn'), exact: true });
  await phone.open('/sign-in');
  await expect(submitButton).toBeVisible();
  await capture('sign-in');

  await page.getByRole('textbox', { name: t('account.signIn.email') }).fill('deniz@');
  await submitButton.click();
  await capture('sign-in-validation');

  await page.getByRole('textbox', { name: t('account.signIn.email') }).fill('deniz@example.com');
  await page.getByRole('radio', { name: t('account.signIn.withCode') }).click();
  await phone.setOffline(true);
  await page.getByRole('button', { name: t('account.signIn.sendCode') }).click();
  await expect(page.getByText(t('errors.connection'))).toBeVisible();
  await capture('sign-in-offline');

  await phone.setOffline(false);
  await page.getByRole('button', { name: t('account.signIn.sendCode') }).click();
  const codeInput = page.getByRole('textbox', { name: t('account.code.label') });
  await codeInput.fill('482');
  await capture('sign-in-code');

  await codeInput.fill(backend.mails[0]?.code === '000000' ? '111111' : '000000');
  await expect(page.getByText(t('errors.codes.invalid_code'))).toBeVisible();
  await capture('sign-in-code-error');
});

test('set password and expired session', async ({ phone, page, backend, t, capture }) => {
  await signInNewDriver(phone, backend);
  await phone.open('/set-password');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('set-password-validation');

  await backend.runQuery('UPDATE users SET token_version = token_version + 1');
  await phone.open('/log');
  await expect(page.getByText(t('account.signIn.expired'))).toBeVisible();
  await capture('sign-in-expired');
});

test('account section and deletion', async ({ phone, page, backend, t, capture }) => {
  const credentials = { ...DRIVER_CREDENTIALS, email: LONG_EMAIL };
  await signInPhone(phone, await backend.createAccount(credentials, { isEditor: true }));
  await phone.open('/my-car');
  await expect(page.getByText(t('car.emptyTitle'))).toBeVisible();
  await capture(
    'account-editor',
    page.getByRole('heading', { name: t('account.section.title'), exact: true }),
  );

  await getButton(page, t('account.deletion.action')).click();
  await capture('account-deletion');
});
