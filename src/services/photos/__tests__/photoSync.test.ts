import { QueryClient } from '@tanstack/react-query';

import { registerDefaultHandlers } from '../../../../dev/fake-server/defaultHandlers';
import { createProblem, startFakeServer } from '../../../../dev/fake-server/fakeServer';
import { registerPhotoHandlers } from '../../../../dev/fake-server/photos';
import { createFakePlatform } from '../../../../dev/testing/fakePlatform';
import { buildVehicle } from '../../../../dev/testing/recordBuilders';
import { openAccount } from '../../account/account';
import { createApiClient } from '../../api/client';
import type { Vehicle } from '../../api/types';
import { createPhotoSync } from '../photoSync';

const PHOTO_PATH = '/vehicles/{id}/photo';
const vehicle = buildVehicle();
const teardownTasks: (() => unknown)[] = [];

afterEach(() => Promise.all(teardownTasks.splice(0).map((task) => task())));

async function setUp(vehicles: Vehicle[] = [vehicle]) {
  const { photos, storage } = createFakePlatform();
  const server = await startFakeServer();
  const accounts = registerDefaultHandlers(server, [vehicle.model]);
  const serverAccount = accounts.createAccount({ vehicles });
  const getToken = () => serverAccount.token;
  const account = await openAccount({
    api: createApiClient({ baseUrl: server.url, getToken, onUnauthorized: jest.fn() }),
    userId: serverAccount.user.id,
    queryClient: new QueryClient(),
    storage,
    onChange: jest.fn(),
  });
  await account.cache.ensureRecords();
  teardownTasks.push(server.close, account.cache.close);

  /** A second call is a restart. */
  function startPhotoSync(isEnabled = true) {
    const photoSync = createPhotoSync(account, photos);
    photoSync.setEnabled(isEnabled);
    teardownTasks.push(() => photoSync.setEnabled(false));
    async function choosePhoto(): Promise<string> {
      const photoId = await photos.savePhoto(new Uint8Array([0xff, 0xd8]));
      await photoSync.setPhoto(vehicle.id, photoId);
      return photoId;
    }
    return { ...photoSync, choosePhoto, getEntry: () => photoSync.store.getState()?.[vehicle.id] };
  }

  return {
    account,
    server,
    serverAccount,
    startPhotoSync,
    restoreServer: () => registerPhotoHandlers(server, accounts),
    listFileIds: () => [...photos.files.keys()],
    listPhotoRequests: () =>
      server.requests.filter(({ path }) => path.endsWith('/photo')).map(({ method }) => method),
  };
}

it('uploads a photo chosen offline once after a restart, and does not download it', async () => {
  const { startPhotoSync, listPhotoRequests } = await setUp();
  await startPhotoSync(false).choosePhoto();

  await startPhotoSync().syncPhotos();
  await startPhotoSync().syncPhotos();

  expect(listPhotoRequests()).toEqual(['post']);
});

it('keeps the photo of a car that is not on the server yet, without a request', async () => {
  const { account, startPhotoSync, listPhotoRequests } = await setUp([]);
  await account.queue.enqueueMutation({ resource: 'vehicles', operation: 'save', record: vehicle });
  const photoSync = startPhotoSync();

  await photoSync.choosePhoto();
  await photoSync.syncPhotos();

  expect(listPhotoRequests()).toEqual([]);
  expect(photoSync.getEntry()?.status).toBe('pendingUpload');
});

it('retries automatically after a server failure', async () => {
  const { server, restoreServer, startPhotoSync, listPhotoRequests } = await setUp();
  const photoSync = startPhotoSync();
  await photoSync.syncPhotos();
  server.handle('post', PHOTO_PATH, () => {
    restoreServer();
    return createProblem(503, 'overloaded');
  });

  await photoSync.choosePhoto();
  await new Promise((resolve) => photoSync.store.subscribe(resolve));

  expect(photoSync.getEntry()?.status).toBe('synced');
  expect(listPhotoRequests()).toEqual(['post', 'post']);
});

it('keeps a refused photo with its reason, and does not send it again', async () => {
  const { server, startPhotoSync, listPhotoRequests } = await setUp();
  server.handle('post', PHOTO_PATH, () => createProblem(422, 'invalid_photo'));
  const photoSync = startPhotoSync();

  const photoId = await photoSync.choosePhoto();
  await photoSync.syncPhotos();

  expect(photoSync.getEntry()).toEqual({ status: 'rejected', photoId, code: 'invalid_photo' });
  expect(listPhotoRequests()).toEqual(['post']);
});

it('keeps the later photo when the driver chooses one during an upload', async () => {
  const { server, restoreServer, startPhotoSync, listFileIds } = await setUp();
  const photoSync = startPhotoSync();
  let laterPhotoId: string | undefined;
  server.handle('post', PHOTO_PATH, async () => {
    restoreServer();
    laterPhotoId = await photoSync.choosePhoto();
    return { photoUrl: 'earlier' };
  });

  await photoSync.choosePhoto();
  await photoSync.syncPhotos();

  expect(photoSync.getEntry()).toMatchObject({ status: 'synced', photoId: laterPhotoId });
  expect(listFileIds()).toEqual([laterPhotoId]);
});

it('replaces its copy when another phone changes the photo', async () => {
  const app = await setUp([{ ...vehicle, photoUrl: 'first' }]);
  const photoSync = app.startPhotoSync();
  await photoSync.syncPhotos();
  const vehicles = [{ ...vehicle, photoUrl: 'second' }];

  await app.account.cache.updateRecords((records) => ({ ...records, vehicles }));
  await photoSync.syncPhotos();

  expect(app.listPhotoRequests()).toEqual(['get', 'get']);
  expect(app.listFileIds()).toEqual([photoSync.getEntry()?.photoId]);
});

it('sends a removal made offline, and does not download the photo again', async () => {
  const app = await setUp([{ ...vehicle, photoUrl: 'first' }]);
  await app.startPhotoSync(false).setPhoto(vehicle.id, null);

  await app.startPhotoSync().syncPhotos();

  expect(app.listPhotoRequests()).toEqual(['delete']);
  expect(app.serverAccount.records.vehicles).toMatchObject([{ photoUrl: null }]);
});

it('deletes the file of a deleted car', async () => {
  const { account, startPhotoSync, listFileIds } = await setUp();
  const photoSync = startPhotoSync(false);
  await photoSync.choosePhoto();

  await account.cache.updateRecords((records) => ({ ...records, vehicles: [] }));
  await photoSync.syncPhotos();

  expect(listFileIds()).toEqual([]);
});

it('leaves no file from a download that ends after sign-out', async () => {
  const { server, startPhotoSync, listFileIds } = await setUp([{ ...vehicle, photoUrl: 'first' }]);
  server.handle('get', PHOTO_PATH, async () => {
    await photoSync.clearAccountData('signOut');
    return new Response(new Uint8Array([0xff]), { headers: { 'content-type': 'image/jpeg' } });
  });
  const photoSync = startPhotoSync();

  await photoSync.syncPhotos();

  expect(listFileIds()).toEqual([]);
});
