import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../../../dev/fake-server/accounts';
import { type AppHarness, setUpApp, t } from '../../../dev/testing/appHarness';
import { fillField } from '../../../dev/testing/carSteps';
import { installFakeClock } from '../../../dev/testing/fakeClock';
import { buildVehicle } from '../../../dev/testing/recordBuilders';
import { writeSession } from '../../stores/authStore';

const EMAIL = 'driver@example.com';
const PASSWORD = 'correct password';

async function submitPassword(email: string, password: string): Promise<void> {
  await fillField(t('account.signIn.email'), email);
  await fillField(t('account.signIn.password'), password);
  fireEvent(screen.getByLabelText(t('account.signIn.password')), 'submitEditing');
}

async function requestCode({ user }: AppHarness) {
  await user.press(await screen.findByRole('radio', { name: t('account.signIn.withCode') }));
  await fillField(t('account.signIn.email'), EMAIL);
  await user.press(screen.getByRole('button', { name: t('account.signIn.sendCode') }));
  return screen.findByLabelText(t('account.code.label'));
}

it('completes the action that opened it', async () => {
  const app = await setUpApp();
  app.accounts.createAccount({ password: PASSWORD, vehicles: [buildVehicle()] });
  await app.open('/log');
  await app.user.press(await screen.findByRole('button', { name: t('log.add') }));

  await submitPassword(' Driver@Example.com ', PASSWORD);

  expect(await screen.findByLabelText(t('log.form.kwh'))).toBeOnTheScreen();
});

it('cancels the action when it is closed', async () => {
  const app = await setUpApp();
  app.accounts.createAccount({ password: PASSWORD, vehicles: [buildVehicle()] });
  await app.open('/log');
  await app.user.press(await screen.findByRole('button', { name: t('log.add') }));
  await app.user.press(await screen.findByRole('button', { name: t('common.close') }));

  await app.user.press(await screen.findByRole('button', { name: t('common.signIn') }));
  await submitPassword(EMAIL, PASSWORD);

  expect(await screen.findByText(t('log.emptyTitle'))).toBeOnTheScreen();
  expect(screen.queryByLabelText(t('log.form.kwh'))).toBeNull();
});

it('names the address of a new account', async () => {
  const app = await setUpApp();
  await app.open('/sign-in');

  await submitPassword('drivr@example.com', PASSWORD);

  expect(
    await screen.findByText('A new account was created for drivr@example.com.'),
  ).toBeOnTheScreen();
});

it('shows the errors of the fields without sending a request', async () => {
  const app = await setUpApp();
  await app.open('/sign-in');

  await submitPassword('driver', 'short');

  expect(await screen.findByText(t('account.signIn.invalidEmail'))).toBeOnTheScreen();
  expect(screen.getByText('Enter at least 8 characters.')).toBeOnTheScreen();
  expect(app.server.requests.map(({ path }) => path)).not.toContain('/auth/password');
});

it('reports a wrong password', async () => {
  const app = await setUpApp();
  app.accounts.createAccount({ password: PASSWORD });
  await app.open('/sign-in');

  await submitPassword(EMAIL, 'wrong password');

  expect(await screen.findByText(t('errors.codes.invalid_credentials'))).toBeOnTheScreen();
});

it('reports an unreachable server', async () => {
  const app = await setUpApp();
  app.server.handle('post', '/auth/password', () => {
    throw new Error('connection dropped');
  });
  await app.open('/sign-in');

  await submitPassword(EMAIL, PASSWORD);

  expect(await screen.findByText(t('errors.connection'))).toBeOnTheScreen();
});

it('opens with the address filled in when the server refuses the token', async () => {
  const app = await setUpApp();
  const account = await app.signIn({ password: PASSWORD });
  account.token = 'replacement-token';

  await app.open('/log');

  expect(await screen.findByText(t('account.signIn.expired'))).toBeOnTheScreen();
  expect(screen.getByLabelText(t('account.signIn.email'))).toHaveDisplayValue(EMAIL);
});

describe('with a code', () => {
  it('submits a pasted code', async () => {
    const app = await setUpApp();
    app.accounts.createAccount();
    await app.open('/sign-in');

    fireEvent.changeText(await requestCode(app), ` ${FAKE_SIGN_IN_CODE.replace(/^.../, '$& ')}`);

    expect(await screen.findByText(t('account.signIn.signedIn'))).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    const app = await setUpApp();
    await app.open('/sign-in');

    fireEvent.changeText(await requestCode(app), '000000');

    expect(await screen.findByText(t('errors.codes.invalid_code'))).toBeOnTheScreen();
  });

  it('shows a countdown in place of the resend button', async () => {
    const app = await setUpApp();
    await app.open('/sign-in');

    await requestCode(app);

    expect(screen.getByText(/^Request a new code in \d+ s$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: t('account.code.resend') })).toBeNull();
  });

  it('sends a new code after the countdown', async () => {
    const clock = installFakeClock();
    const app = await setUpApp();
    await app.open('/sign-in');
    await requestCode(app);

    await clock.advanceTime(31_000);
    await app.user.press(screen.getByRole('button', { name: t('account.code.resend') }));

    expect(await screen.findByText(t('account.code.resent'))).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  /** Revokes the token of a driver who has typed a title into the reminder form. */
  async function expireSessionInForm(): Promise<AppHarness> {
    const clock = installFakeClock();
    const app = await setUpApp();
    const vehicle = buildVehicle();
    const account = await app.signIn({ password: PASSWORD, vehicles: [vehicle] });
    await app.open(`/vehicles/${vehicle.id}/reminder-form`);
    await fillField(t('reminders.form.title'), 'Typed title');
    account.token = 'replacement-token';
    // Reconnecting refetches only stale queries.
    await clock.advanceTime(60_000);
    await act(async () => app.platform.connectivity.setOnline(false));
    await act(async () => app.platform.connectivity.setOnline(true));
    return app;
  }

  it('returns the same driver to the form with its text', async () => {
    await expireSessionInForm();

    await submitPassword(EMAIL, PASSWORD);

    expect(await screen.findByDisplayValue('Typed title')).toBeOnTheScreen();
  });

  it("does not show the form's text to another driver", async () => {
    const app = await expireSessionInForm();
    const email = 'other@example.com';
    app.accounts.createAccount({ email, password: PASSWORD, vehicles: [buildVehicle()] });

    await submitPassword(email, PASSWORD);

    expect(await screen.findByLabelText(t('reminders.form.title'))).toHaveDisplayValue('');
  });

  it('asks for a sign-in before an account deletion', async () => {
    const app = await setUpApp();
    const { user } = app.accounts.createAccount({ password: PASSWORD });
    await writeSession(app.platform.secureStorage, { user, token: null });
    await app.open('/my-car');
    await app.user.press(await screen.findByRole('button', { name: t('account.deletion.action') }));

    await submitPassword(EMAIL, PASSWORD);

    expect(await screen.findByText(t('account.deletion.title'))).toBeOnTheScreen();
  });
});

describe('Set Password', () => {
  async function changePassword(app: AppHarness, currentPassword: string): Promise<void> {
    await app.open('/set-password');
    await fillField(t('account.password.current'), currentPassword);
    await fillField(t('account.password.new'), 'new password');
    await app.user.press(screen.getByRole('button', { name: t('common.save') }));
  }

  it('stores the token that replaces the revoked one', async () => {
    const app = await setUpApp();
    const account = await app.signIn({ password: PASSWORD });

    await changePassword(app, PASSWORD);

    await screen.findByText(t('account.password.saved'));
    expect(await app.platform.secureStorage.getItem('session')).toContain(account.token);
  });

  it('reports a wrong current password beside its field', async () => {
    const app = await setUpApp();
    await app.signIn({ password: PASSWORD });

    await changePassword(app, 'wrong password');

    expect(await screen.findByText(t('errors.fieldCodes.incorrect'))).toBeOnTheScreen();
  });

  it('does not ask for the current password after a code sign-in', async () => {
    const app = await setUpApp();
    await app.signIn({ password: PASSWORD });
    await app.open('/set-password');
    await app.user.press(
      await screen.findByRole('button', { name: t('account.signIn.forgotPassword') }),
    );

    fireEvent.changeText(await requestCode(app), FAKE_SIGN_IN_CODE);

    await screen.findByLabelText(t('account.password.new'));
    expect(screen.queryByLabelText(t('account.password.current'))).toBeNull();
  });
});
