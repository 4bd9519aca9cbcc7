import { type ApiClient, readData } from '../api/client';
import type { DriverRecords } from './driverRecords';
import type { Mutation, RecordReference } from './mutations';

const RECORD_PATHS = {
  vehicles: '/vehicles/{id}',
  chargeSessions: '/charge-sessions/{id}',
  batteryHealthEntries: '/battery-health-entries/{id}',
  reminders: '/reminders/{id}',
} as const;

export async function fetchDriverRecords(
  api: ApiClient,
  signal: AbortSignal,
): Promise<DriverRecords> {
  const [vehicles, chargeSessions, batteryHealthEntries, reminders, settings] = await Promise.all([
    readData(api.GET('/vehicles', { signal })),
    readData(api.GET('/charge-sessions', { signal })),
    readData(api.GET('/battery-health-entries', { signal })),
    readData(api.GET('/reminders', { signal })),
    readData(api.GET('/settings', { signal })),
  ]);
  return { vehicles, chargeSessions, batteryHealthEntries, reminders, settings };
}

async function putRecord(
  api: ApiClient,
  { resource, record }: RecordReference,
): Promise<RecordReference> {
  const params = { path: { id: record.id } };
  switch (resource) {
    case 'vehicles': {
      const { id, model, photoUrl, ...body } = record;
      return {
        resource,
        record: await readData(api.PUT(RECORD_PATHS[resource], { params, body })),
      };
    }
    case 'chargeSessions': {
      const { id, ...body } = record;
      return {
        resource,
        record: await readData(api.PUT(RECORD_PATHS[resource], { params, body })),
      };
    }
    case 'batteryHealthEntries': {
      const { id, ...body } = record;
      return {
        resource,
        record: await readData(api.PUT(RECORD_PATHS[resource], { params, body })),
      };
    }
    case 'reminders': {
      const { id, ...body } = record;
      return {
        resource,
        record: await readData(api.PUT(RECORD_PATHS[resource], { params, body })),
      };
    }
  }
}

/** Sends `mutation`, and resolves to it with the values that the server stored. */
export async function sendMutation(api: ApiClient, mutation: Mutation): Promise<Mutation> {
  if (mutation.resource === 'settings') {
    // The server keeps omitted settings, so another phone's changes survive.
    const body = mutation.changes;
    return { resource: 'settings', changes: await readData(api.PUT('/settings', { body })) };
  }
  if (mutation.operation === 'delete') {
    await api.DELETE(RECORD_PATHS[mutation.resource], {
      params: { path: { id: mutation.record.id } },
    });
    return mutation;
  }
  return { operation: 'save', ...(await putRecord(api, mutation)) };
}
