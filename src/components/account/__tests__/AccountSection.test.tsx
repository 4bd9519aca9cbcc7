import { screen } from '@testing-library/react-native';

import { createProblem } from '../../../../dev/fake-server/fakeServer';
import { t } from '../../../../dev/testing/appHarness';
import { type DriverHarness, setUpDriver } from '../../../../dev/testing/carSteps';
import { buildChargeSession } from '../../../../dev/testing/recordBuilders';

async function startSignOutWithUnsentEdit(): Promise<DriverHarness> {
  const app = await setUpDriver();
  app.server.handle('put', '/charge-sessions/{id}', () => createProblem(503, 'overloaded'));
  await app.storeQueuedEdit({
    operation: 'save',
    resource: 'chargeSessions',
    record: buildChargeSession(),
  });
  await app.open('/my-car');
  await app.pressButton(t('account.signOut.action'));
  return app;
}

it('warns about unsent edits before signing out', async () => {
  await startSignOutWithUnsentEdit();

  expect(
    await screen.findByText(t('account.signOut.unsentMessage', { count: 1 })),
  ).toBeOnTheScreen();
});

it('keeps unsent edits when the sign-out is cancelled', async () => {
  const app = await startSignOutWithUnsentEdit();

  await app.pressButton(t('common.cancel'));

  expect(await app.platform.storage.getAllKeys()).toContain(
    `account/${app.account.user.id}/queue/1`,
  );
});

it('deletes the account after a confirmation', async () => {
  const app = await setUpDriver();
  await app.open('/my-car');

  await app.pressButton(t('account.deletion.action'));
  await app.pressButton(t('account.deletion.confirm'));

  await screen.findByText(t('account.deletion.done'));
  expect(app.accounts.findAccount(app.account.user.email)).toBeUndefined();
});

it('reports an account that another phone deleted', async () => {
  const app = await setUpDriver();
  app.accounts.deleteAccount(app.account);

  await app.open('/my-car');

  expect(await screen.findByText(t('errors.codes.account_deleted'))).toBeOnTheScreen();
});

it('has no Editor entry for a driver', async () => {
  const app = await setUpDriver();

  await app.open('/my-car');

  await screen.findByText(app.account.user.email);
  expect(screen.queryByRole('button', { name: t('account.section.editor') })).toBeNull();
});

it('shows the Editor entry when the server grants the role after sign-in', async () => {
  const app = await setUpDriver();
  app.account.user = { ...app.account.user, isEditor: true };

  await app.open('/my-car');

  expect(
    await screen.findByRole('button', { name: t('account.section.editor') }),
  ).toBeOnTheScreen();
});
