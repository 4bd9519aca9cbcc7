import { waitFor } from '@testing-library/react-native';

import type { FakeAccount } from '../../../../dev/fake-server/accounts';
import { registerDefaultHandlers } from '../../../../dev/fake-server/defaultHandlers';
import { createProblem, startFakeServer } from '../../../../dev/fake-server/fakeServer';
import { createFakePlatform } from '../../../../dev/testing/fakePlatform';
import { buildChargeSession, buildVehicle } from '../../../../dev/testing/recordBuilders';
import type { ChargeSession } from '../../api/types';
import { loadServices } from '../../services';

let tearDown: () => Promise<void>;

afterEach(() => tearDown());

/** A signed-in driver with one car, whose records the phone has read. */
async function setUp() {
  const platform = createFakePlatform();
  const server = await startFakeServer();
  const fakeAccounts = registerDefaultHandlers(server, []);
  const driver = fakeAccounts.createAccount({ vehicles: [buildVehicle()] });
  const { accounts, authStore, start } = await loadServices(server.url, platform);
  const stopServices = start();
  tearDown = () => {
    stopServices();
    return server.close();
  };
  const getState = accounts.store.getState;
  const waitUntil = (condition: () => unknown) => waitFor(() => expect(condition()).toBeTruthy());

  async function signIn({ user, token }: FakeAccount) {
    await accounts.signIn({ user, token });
    await waitUntil(() => getState().serverRecords);
  }

  async function saveSessions(...records: ChargeSession[]) {
    for (const record of records) {
      await getState().account?.queue.enqueueMutation({
        operation: 'save',
        resource: 'chargeSessions',
        record,
      });
    }
  }

  /** Queues `records` offline, and reconnects with a revoked token. */
  async function expireSessionWith(...records: ChargeSession[]) {
    platform.connectivity.setOnline(false);
    await saveSessions(...records);
    driver.token = 'replacement-token';
    platform.connectivity.setOnline(true);
    void getState().account?.cache.refetchRecords();
    await waitUntil(() => authStore.getState().session?.token === null);
  }

  await signIn(driver);
  const listAccountKeys = async () =>
    (await platform.storage.getAllKeys()).filter((key) => key.includes(driver.user.id));
  return {
    platform,
    server,
    fakeAccounts,
    driver,
    accounts,
    getState,
    waitUntil,
    signIn,
    saveSessions,
    expireSessionWith,
    listAccountKeys,
  };
}

describe('after a 401', () => {
  it('sends three queued edits in order once the same driver signs in', async () => {
    const app = await setUp();
    const sessions = [1, 2, 3].map((amountTry) => buildChargeSession({ amountTry }));
    await app.expireSessionWith(...sessions);

    await app.signIn(app.driver);
    await app.waitUntil(() => app.getState().queue.pending.length === 0);

    expect(app.driver.records.chargeSessions).toEqual(sessions);
  });

  it('neither shows nor sends the edits under another account', async () => {
    const app = await setUp();
    const otherDriver = app.fakeAccounts.createAccount({
      email: 'other@example.com',
      vehicles: [buildVehicle()],
    });
    await app.expireSessionWith(buildChargeSession());

    await app.signIn(otherDriver);

    expect(app.getState().records.chargeSessions).toEqual([]);
    expect(app.server.requests).not.toContainEqual(
      expect.objectContaining({ method: 'put', token: otherDriver.token }),
    );
  });

  it("keeps the edits through another account's sign-in and sign-out", async () => {
    const app = await setUp();
    await app.expireSessionWith(buildChargeSession());
    await app.signIn(app.fakeAccounts.createAccount({ email: 'other@example.com' }));
    await app.accounts.signOut();

    await app.signIn(app.driver);
    await app.waitUntil(() => app.getState().queue.pending.length === 0);

    expect(app.driver.records.chargeSessions).toHaveLength(1);
  });

  it('keeps the edits when the same address gets a new account, as after a restore', async () => {
    const app = await setUp();
    await app.expireSessionWith(buildChargeSession());

    await app.signIn(app.fakeAccounts.createAccount({ email: app.driver.user.email }));

    expect(await app.listAccountKeys()).toContain(`account/${app.driver.user.id}/queue/1`);
  });

  it('removes the data of a driver without unsent edits when another signs in', async () => {
    const app = await setUp();
    await app.expireSessionWith();

    await app.signIn(app.fakeAccounts.createAccount({ email: 'other@example.com' }));

    expect(await app.listAccountKeys()).toEqual([]);
  });
});

describe('signing out', () => {
  it('removes the token, the cache and the queue from the phone', async () => {
    const app = await setUp();
    app.platform.connectivity.setOnline(false);
    await app.saveSessions(buildChargeSession());

    await app.accounts.signOut();

    expect(await app.listAccountKeys()).toEqual([]);
    expect(await app.platform.secureStorage.getItem('session')).toBeNull();
    expect(app.getState().records.vehicles).toEqual([]);
  });

  it('deletes the exported files', async () => {
    const app = await setUp();

    await app.accounts.signOut();

    expect(app.platform.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it("refuses late changes through the previous sign-in's storage", async () => {
    const app = await setUp();
    const { storage } = app.getState().account!;

    await app.accounts.signOut();

    await expect(storage.setItem('records', '{}')).rejects.toThrow('destroyed');
    await expect(storage.removeItem('queue/1')).rejects.toThrow('destroyed');
  });

  it("counts participants' edits with those of the queue", async () => {
    const app = await setUp();
    app.platform.connectivity.setOnline(false);
    await app.saveSessions(buildChargeSession());

    app.accounts.registerParticipant({ countUnsentEdits: () => 2 });

    expect(app.accounts.countUnsentEdits()).toBe(3);
  });
});

describe('deleting the account', () => {
  it('passes the reason to participants', async () => {
    const app = await setUp();
    const clearAccountData = jest.fn(async () => {});
    app.accounts.registerParticipant({ clearAccountData });

    await app.accounts.deleteAccount();

    expect(clearAccountData).toHaveBeenCalledWith('accountDeletion');
  });

  it('keeps the data on the phone if the server fails', async () => {
    const app = await setUp();
    app.server.handle('delete', '/me', () => createProblem(503, 'service_unavailable'));

    await expect(app.accounts.deleteAccount()).rejects.toMatchObject({ status: 503 });

    expect(app.getState().records.vehicles).toHaveLength(1);
  });

  it('succeeds on the retry after a lost response', async () => {
    const app = await setUp();
    app.fakeAccounts.deleteAccount(app.driver);

    await app.accounts.deleteAccount();

    expect(await app.listAccountKeys()).toEqual([]);
  });
});

describe('after a deletion on another phone', () => {
  it("removes the account's data at the next request", async () => {
    const app = await setUp();
    app.fakeAccounts.deleteAccount(app.driver);

    await app.saveSessions(buildChargeSession());
    await app.waitUntil(() => app.getState().account === null);

    expect(await app.listAccountKeys()).toEqual([]);
  });

  it('calls each participant once for concurrent requests', async () => {
    const app = await setUp();
    const clearAccountData = jest.fn(async () => {});
    app.accounts.registerParticipant({ clearAccountData });
    app.fakeAccounts.deleteAccount(app.driver);

    await Promise.allSettled([app.accounts.api.GET('/me'), app.accounts.deleteAccount()]);

    expect(clearAccountData.mock.calls).toEqual([['accountDeletion']]);
  });
});

it('keeps a setting that another phone changed', async () => {
  const app = await setUp();
  const { driver } = app;
  driver.records = {
    ...driver.records,
    settings: { ...driver.records.settings, rangeFactor: 0.7 },
  };

  await app
    .getState()
    .account?.queue.enqueueMutation({ resource: 'settings', changes: { petrolPriceTryPerL: 45 } });
  await app.waitUntil(() => app.getState().queue.pending.length === 0);

  expect(driver.records.settings).toMatchObject({ rangeFactor: 0.7, petrolPriceTryPerL: 45 });
});

it("reads the records again when an edit is rejected for another phone's change", async () => {
  const app = await setUp();
  app.driver.records = { ...app.driver.records, vehicles: [] };

  await app.saveSessions(buildChargeSession());
  await app.waitUntil(() => app.getState().queue.rejected.length === 1);

  expect(app.getState().records.vehicles).toEqual([]);
});
