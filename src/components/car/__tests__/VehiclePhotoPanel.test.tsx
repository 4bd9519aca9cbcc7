import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '../../../../dev/fake-server/fakeServer';
import { t } from '../../../../dev/testing/appHarness';
import { type DriverHarness, setUpDriver } from '../../../../dev/testing/carSteps';

async function takePhoto(app: DriverHarness): Promise<void> {
  await app.open('/my-car');
  await app.pressButton(t('car.photo.add'));
  await app.pressButton(t('car.photo.camera'));
}

async function startSignOutWithUnsentPhoto(): Promise<DriverHarness> {
  const app = await setUpDriver();
  app.server.handle('post', '/vehicles/{id}/photo', () => createProblem(503, 'overloaded'));
  await takePhoto(app);
  await screen.findByText(t('car.photo.pending'));
  await app.pressButton(t('account.signOut.action'));
  return app;
}

it('warns about an unsent photo before signing out', async () => {
  await startSignOutWithUnsentPhoto();

  expect(
    await screen.findByText(t('account.signOut.unsentMessage', { count: 1 })),
  ).toBeOnTheScreen();
});

it('deletes the file of an unsent photo at sign-out', async () => {
  const app = await startSignOutWithUnsentPhoto();

  await app.pressButton(t('account.signOut.unsentAction'));

  await screen.findByText(t('car.guestTitle'));
  expect(app.platform.photos.files.size).toBe(0);
});

it('lists an unsent photo among the unsent edits', async () => {
  const app = await setUpDriver();
  app.server.handle('post', '/vehicles/{id}/photo', () => createProblem(503, 'overloaded'));
  await takePhoto(app);

  await app.pressButton(t('sync.title'));

  expect(await screen.findByText(t('car.photo.unsent', { count: 1 }))).toBeOnTheScreen();
});

it('sends other edits while an upload stalls', async () => {
  const app = await setUpDriver();
  app.server.handle('post', '/vehicles/{id}/photo', () => new Promise<never>(() => {}));
  await takePhoto(app);
  await screen.findByText(t('car.photo.pending'));

  await app.pressButton(t('settings.language'));
  await app.user.press(await screen.findByRole('radio', { name: 'English' }));

  await waitFor(() => expect(app.account.records.settings.language).toBe('en'));
});

it('shows the reason for a rejected photo', async () => {
  const app = await setUpDriver();
  app.server.handle('post', '/vehicles/{id}/photo', () => createProblem(422, 'invalid_photo'));

  await takePhoto(app);

  expect(await screen.findByText(t('errors.codes.invalid_photo'))).toBeOnTheScreen();
});

it("offers the phone's settings when the camera is denied", async () => {
  const app = await setUpDriver();
  app.platform.photos.pickPhoto = async () => ({ status: 'denied' });
  await takePhoto(app);

  await app.pressButton(t('car.photo.openSettings'));

  expect(app.platform.system.openSettings).toHaveBeenCalled();
});
