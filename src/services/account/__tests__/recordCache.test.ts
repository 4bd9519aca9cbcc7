import { QueryClient } from '@tanstack/react-query';

import { createMemoryStorage } from '../../../../dev/testing/fakePlatform';
import { buildVehicle } from '../../../../dev/testing/recordBuilders';
import type { KeyValueStorage } from '../../../platform/storage';
import type { ApiClient } from '../../api/client';
import { EMPTY_RECORDS } from '../../records/driverRecords';
import { openRecordCache } from '../recordCache';

const recordsWithVehicle = { ...EMPTY_RECORDS, vehicles: [buildVehicle()] };

function openCache(storage: KeyValueStorage, queryClient = new QueryClient()) {
  const api = {} as ApiClient;
  return openRecordCache({ api, queryClient, storage, userId: 'user', onChange: jest.fn() });
}

/** A cache whose empty records are on disk. */
async function setUpCache() {
  const storage = createMemoryStorage();
  const queryClient = new QueryClient();
  const cache = await openCache(storage, queryClient);
  queryClient.setQueryData(['driverRecords', 'user'], EMPTY_RECORDS);
  await cache.updateRecords((records) => records);
  return { storage, cache };
}

afterEach(() => jest.restoreAllMocks());

it('has a confirmed change after a restart', async () => {
  const { storage, cache } = await setUpCache();

  await cache.updateRecords(() => recordsWithVehicle);

  expect((await openCache(storage)).getRecords()).toEqual(recordsWithVehicle);
});

it('has no outdated records after a failed write and a restart', async () => {
  const { storage, cache } = await setUpCache();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await cache.updateRecords(() => recordsWithVehicle);

  expect((await openCache(storage)).getRecords()).toBeUndefined();
});
