import { z } from 'zod';

import { createMemoryStorage } from '../../../../dev/testing/fakePlatform';
import { buildChargeSession } from '../../../../dev/testing/recordBuilders';
import type { KeyValueStorage } from '../../../platform/storage';
import { driverRecordsSchema, EMPTY_RECORDS } from '../../records/driverRecords';
import { createCacheDocument } from '../cacheDocument';

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;

function openTextDocument(storage: KeyValueStorage, version = 1) {
  return createCacheDocument({ storage, key: 'text', version, schema: z.string() });
}

async function measureEntrySizes(storage: KeyValueStorage): Promise<number[]> {
  const values = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
  return values.map((value) => Buffer.byteLength(value ?? ''));
}

afterEach(() => jest.restoreAllMocks());

it.each([3_000, 30_000])('stores %i sessions in entries below 2 MB', async (sessionCount) => {
  const storage = createMemoryStorage();
  const options = { storage, key: 'records', version: 1, schema: driverRecordsSchema };
  const chargeSessions = Array.from({ length: sessionCount }, () =>
    buildChargeSession({ stationName: 'ş'.repeat(70), stationId: 'ŞRJ/1000', odometerKm: 120_000 }),
  );

  await createCacheDocument(options).write({ ...EMPTY_RECORDS, chargeSessions });

  expect(Math.max(...(await measureEntrySizes(storage)))).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
  expect((await createCacheDocument(options).read())?.chargeSessions).toHaveLength(sessionCount);
});

it('never splits a surrogate pair between entries', async () => {
  const storage = createMemoryStorage();
  const { setItem } = storage;
  storage.setItem = (key, value) => setItem(key, Buffer.from(value).toString());
  const text = '🔌'.repeat(600_000);

  await openTextDocument(storage).write(text);

  expect((await openTextDocument(storage).read()) === text).toBe(true);
});

it('keeps the previous value when a write is interrupted', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = createMemoryStorage();
  await openTextDocument(storage).write('previous');
  const failingStorage: KeyValueStorage = {
    ...storage,
    setItem: (key, value) =>
      key === 'text' ? Promise.reject(new Error('disk full')) : storage.setItem(key, value),
  };

  await openTextDocument(failingStorage).write('next');

  expect(await openTextDocument(storage).read()).toBe('previous');
});

it('releases the space of a write that fills the storage', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = createMemoryStorage();
  await openTextDocument(storage).write('previous');
  const fullStorage: KeyValueStorage = {
    ...storage,
    setItem: (key, value) =>
      key === 'text/2/2' ? Promise.reject(new Error('disk full')) : storage.setItem(key, value),
  };

  await openTextDocument(fullStorage).write('a'.repeat(1_200_000));

  expect([...(await storage.getAllKeys())].sort()).toEqual(['text', 'text/1/0']);
});

it('removes the chunks of the previous value', async () => {
  const storage = createMemoryStorage();
  await openTextDocument(storage).write('a'.repeat(1_200_000));

  await openTextDocument(storage).write('short');

  expect([...(await storage.getAllKeys())].sort()).toEqual(['text', 'text/2/0']);
});

it('reads another format version as absent', async () => {
  const storage = createMemoryStorage();
  await openTextDocument(storage, 2).write('newer');

  expect(await openTextDocument(storage, 1).read()).toBeNull();
});

it('reads a value that fails the schema as absent', async () => {
  const storage = createMemoryStorage();
  await createCacheDocument({ storage, key: 'text', version: 1, schema: z.number() }).write(42);

  expect(await openTextDocument(storage).read()).toBeNull();
});
