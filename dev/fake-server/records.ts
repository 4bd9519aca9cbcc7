import type { VehicleModel } from '../../src/services/api/types';
import type { CollectionName, RecordOf } from '../../src/services/records/driverRecords';
import { applyMutation, type Mutation } from '../../src/services/records/mutations';
import type { FakeAccount, FakeAccounts } from './accounts';
import { createProblem, type FakeServer } from './fakeServer';

type VehicleRecordName = Exclude<CollectionName, 'vehicles'>;

const COLLECTION_PATHS = [
  ['vehicles', '/vehicles'],
  ['chargeSessions', '/charge-sessions'],
  ['batteryHealthEntries', '/battery-health-entries'],
  ['reminders', '/reminders'],
] as const;

function createMissingReferenceProblem(field: string): Response {
  return createProblem(422, 'validation_failed', [{ field, code: 'not_found', message: field }]);
}

function saveVehicleRecord<Name extends VehicleRecordName>(
  account: FakeAccount,
  resource: Name,
  input: { id: string | undefined; vehicleId: string },
): RecordOf<Name> | Response {
  if (!account.records.vehicles.some(({ id }) => id === input.vehicleId)) {
    return createMissingReferenceProblem('vehicleId');
  }
  // The app always sends the input's optional fields, so the input and its id form a record.
  const record = input as RecordOf<Name>;
  const mutation = { operation: 'save', resource, record } as Mutation;
  account.records = applyMutation(account.records, mutation);
  return record;
}

/** Serves each account's `records`. `findModel` resolves the model of a new vehicle. */
export function registerRecordHandlers(
  server: FakeServer,
  { requireAccount }: FakeAccounts,
  findModel: (modelId: string) => VehicleModel | undefined,
): void {
  for (const [resource, path] of COLLECTION_PATHS) {
    server.handle(
      'get',
      path,
      requireAccount(({ records }) => records[resource]),
    );
    server.handle(
      'delete',
      `${path}/{id}`,
      requireAccount((account, { params }) => {
        const mutation = { operation: 'delete', resource, record: { id: params.id } } as Mutation;
        account.records = applyMutation(account.records, mutation);
        return undefined;
      }),
    );
    if (resource !== 'vehicles') {
      server.handle(
        'put',
        `${path}/{id}`,
        requireAccount((account, { params, body }) =>
          saveVehicleRecord(account, resource, { ...body, id: params.id }),
        ),
      );
    }
  }

  server.handle(
    'put',
    '/vehicles/{id}',
    requireAccount((account, { params: { id = '' }, body }) => {
      const ownedModel = account.records.vehicles.find(({ modelId }) => modelId === body.modelId);
      const model = ownedModel?.model ?? findModel(body.modelId);
      if (!model) {
        return createMissingReferenceProblem('modelId');
      }
      const record = { nickname: '', isPrimary: false, ...body, id, model, photoUrl: null };
      account.records = applyMutation(account.records, {
        operation: 'save',
        resource: 'vehicles',
        record,
      });
      return account.records.vehicles.find((vehicle) => vehicle.id === id)!;
    }),
  );

  server.handle(
    'get',
    '/settings',
    requireAccount(({ records }) => records.settings),
  );
  server.handle(
    'put',
    '/settings',
    requireAccount((account, { body }) => {
      account.records = applyMutation(account.records, { resource: 'settings', changes: body });
      return account.records.settings;
    }),
  );
}
