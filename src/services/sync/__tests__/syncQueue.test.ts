import { createMemoryStorage } from '../../../../dev/testing/fakePlatform';
import { buildChargeSession, buildVehicle } from '../../../../dev/testing/recordBuilders';
import { ApiError, ConnectionError } from '../../api/errors';
import { MAX_RETRY_DELAY_MS } from '../../backoff';
import type { Mutation } from '../../records/mutations';
import { openSyncQueue, type SyncQueue } from '../syncQueue';

const vehicle = buildVehicle();
const session = buildChargeSession();
const saveVehicle: Mutation = { operation: 'save', resource: 'vehicles', record: vehicle };
const saveSession: Mutation = { operation: 'save', resource: 'chargeSessions', record: session };
const savePrice: Mutation = { resource: 'settings', changes: { petrolPriceTryPerL: 45 } };
const validationError = new ApiError(422, 'validation_failed', [
  { field: 'kwh', code: 'too_large' },
]);

/** `errors` are thrown by the first deliveries, in order; the later ones succeed. */
async function setUp({
  errors = [] as Error[],
  storage = createMemoryStorage(),
  isVehicleStored = false,
} = {}) {
  const delivered: Mutation[] = [];
  const deliverMutation = jest.fn(async (mutation: Mutation) => {
    const error = errors.shift();
    if (error) {
      throw error;
    }
    delivered.push(mutation);
  });
  const queue = await openSyncQueue({
    storage,
    deliverMutation,
    isVehicleOnServer: () =>
      isVehicleStored || delivered.some(({ resource }) => resource === 'vehicles'),
    onChange: () => {},
  });
  return { queue, storage, delivered, deliverMutation };
}

async function sendMutations(queue: SyncQueue, ...mutations: Mutation[]): Promise<void> {
  queue.pause();
  for (const mutation of mutations) {
    await queue.enqueueMutation(mutation);
  }
  queue.resume();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('storage', () => {
  it('sends the edits of an earlier run in order', async () => {
    const { queue: firstQueue, storage } = await setUp();
    const mutations = Array.from({ length: 12 }, (_, index): Mutation => ({
      resource: 'settings',
      changes: { petrolPriceTryPerL: index },
    }));
    await Promise.all(mutations.map(firstQueue.enqueueMutation));

    const { queue, delivered } = await setUp({ storage });
    await sendMutations(queue);

    expect(delivered).toEqual(mutations);
  });

  it('refuses an edit that it cannot store', async () => {
    const { queue, storage } = await setUp();
    storage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(queue.enqueueMutation(saveSession)).rejects.toThrow('disk full');
    expect(queue.getState().pending).toEqual([]);
  });

  it('refuses an edit that it could not read back', async () => {
    const { queue } = await setUp();
    const mutation = { ...saveSession, record: { ...session, kwh: NaN } };

    await expect(queue.enqueueMutation(mutation)).rejects.toThrow('kwh');
  });

  it.each(['{"version":1,"mut', '{"version":2}'])('never overwrites entry %s', async (text) => {
    const storage = createMemoryStorage();
    await storage.setItem('queue/1', text);
    const { queue, delivered } = await setUp({ storage });

    await sendMutations(queue, savePrice);

    expect(delivered).toEqual([savePrice]);
    expect(await storage.getItem('queue/1')).toBe(text);
    expect(queue.getState().unreadableCount).toBe(1);
  });

  it('fails to open rather than skip an entry that storage fails to read', async () => {
    const { queue, storage } = await setUp();
    await queue.enqueueMutation(savePrice);
    storage.getItem = () => Promise.reject(new Error('database is locked'));

    await expect(setUp({ storage })).rejects.toThrow('database is locked');
  });
});

describe('retries', () => {
  it.each([
    new ConnectionError('timeout'),
    ...[401, 408, 429, 500, 503].map((status) => new ApiError(status, null)),
  ])('retains the edit and its position after: %s', async (error) => {
    const { queue, delivered } = await setUp({ errors: [error] });

    await sendMutations(queue, saveVehicle, saveSession);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(delivered).toEqual([saveVehicle, saveSession]);
  });

  it('doubles the delay between attempts', async () => {
    const errors = Array.from({ length: 20 }, () => new ApiError(503, null));
    const { queue, deliverMutation } = await setUp({ errors });
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);

    await sendMutations(queue, savePrice);
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7999);
    random.mockRestore();

    expect(deliverMutation).toHaveBeenCalledTimes(4);
  });

  it('sends nothing while paused', async () => {
    const { queue, delivered } = await setUp({ errors: [new ApiError(503, null)] });
    await sendMutations(queue, savePrice);

    queue.pause();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(delivered).toEqual([]);
  });
});

describe('rejections', () => {
  it('keeps the values and the reason across a restart', async () => {
    const { queue: firstQueue, storage } = await setUp({ errors: [validationError] });
    await sendMutations(firstQueue, saveSession);

    const { queue } = await setUp({ storage });

    expect(queue.getState().rejected).toMatchObject([
      { mutation: saveSession, rejection: { status: 422, fieldErrors: [{ field: 'kwh' }] } },
    ]);
  });

  it('sends later edits that do not depend on the rejected one', async () => {
    const { queue, delivered } = await setUp({ errors: [validationError] });

    await sendMutations(queue, saveVehicle, saveSession, savePrice);

    expect(delivered).toEqual([savePrice]);
  });

  it("keeps a rejected car's sessions with it", async () => {
    const { queue } = await setUp({ errors: [validationError] });

    await sendMutations(queue, saveVehicle, saveSession);

    expect(queue.getState()).toMatchObject({
      pending: [],
      rejected: [{ mutation: saveVehicle, dependants: [{ mutation: saveSession }] }],
    });
  });

  it('sends the sessions of a car whose renaming is rejected', async () => {
    const { queue, delivered } = await setUp({ errors: [validationError], isVehicleStored: true });

    await sendMutations(queue, saveVehicle, saveSession);

    expect(delivered).toEqual([saveSession]);
  });

  it('sends a corrected car before its sessions', async () => {
    const { queue, storage, delivered } = await setUp({ errors: [validationError] });
    await sendMutations(queue, saveVehicle, saveSession);
    const correction = { ...saveVehicle, record: { ...vehicle, nickname: 'Mavi' } };

    await sendMutations(queue, correction);

    expect(delivered).toEqual([correction, saveSession]);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('does not restore a deferred session that was later deleted', async () => {
    const { queue, delivered } = await setUp({ errors: [validationError] });
    const deleteSession = { ...saveSession, operation: 'delete' } as const;
    await sendMutations(queue, saveVehicle, saveSession, deleteSession);

    await sendMutations(queue, saveVehicle);

    expect(delivered).toEqual([deleteSession, saveVehicle]);
  });

  it('drops the edits of a rejected car that was later deleted', async () => {
    const { queue, storage } = await setUp({ errors: [validationError] });

    await sendMutations(queue, saveVehicle, saveSession, { ...saveVehicle, operation: 'delete' });

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('keeps a rejected setting when another setting is saved', async () => {
    const { queue } = await setUp({ errors: [validationError] });

    await sendMutations(queue, savePrice, { resource: 'settings', changes: { language: 'en' } });

    expect(queue.getState().rejected).toMatchObject([{ mutation: savePrice }]);
  });

  it('discards a rejected car together with its sessions', async () => {
    const { queue, storage } = await setUp({ errors: [validationError] });
    await sendMutations(queue, saveVehicle, saveSession);

    await queue.discardRejectedEntry(queue.getState().rejected[0]!.sequence);

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
