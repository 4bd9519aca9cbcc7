import { screen } from '@testing-library/react-native';

import { createProblem } from '../../../../dev/fake-server/fakeServer';
import { t } from '../../../../dev/testing/appHarness';
import { setUpDriver } from '../../../../dev/testing/carSteps';
import { buildChargeSession } from '../../../../dev/testing/recordBuilders';
import { createAccountStorage } from '../../../services/storage/accountStorage';
import { writeEntry } from '../../../services/sync/queueStorage';

it('warns about unsent edits before signing out, and keeps them on cancel', async () => {
  const app = await setUpDriver();
  app.server.handle('put', '/charge-sessions/{id}', () => createProblem(503, 'overloaded'));
  const storage = createAccountStorage(app.platform.storage, app.account.user.id);
  await writeEntry(storage, {
    sequence: 1,
    mutation: { operation: 'save', resource: 'chargeSessions', record: buildChargeSession() },
    rejection: null,
  });
  await app.open('/my-car');

  await app.pressButton(t('account.signOut.action'));
  expect(
    await screen.findByText(t('account.signOut.unsentMessage', { count: 1 })),
  ).toBeOnTheScreen();
  await app.pressButton(t('common.cancel'));

  expect(await storage.getAllKeys()).toContain('queue/1');
});

it('deletes the account after a confirmation', async () => {
  const app = await setUpDriver();
  await app.open('/my-car');

  await app.pressButton(t('account.deletion.action'));
  await app.pressButton(t('account.deletion.confirm'));

  await screen.findByText(t('account.deletion.done'));
  expect(app.accounts.findAccount(app.account.user.email)).toBeUndefined();
});

it('has no Editor entry for a driver', async () => {
  const app = await setUpDriver();

  await app.open('/my-car');

  await screen.findByText(app.account.user.email);
  expect(screen.queryByRole('button', { name: t('account.section.editor') })).toBeNull();
});

it('gains the Editor entry when the server grants the role after sign-in', async () => {
  const app = await setUpDriver();
  app.account.user = { ...app.account.user, isEditor: true };

  await app.open('/my-car');

  expect(
    await screen.findByRole('button', { name: t('account.section.editor') }),
  ).toBeOnTheScreen();
});
