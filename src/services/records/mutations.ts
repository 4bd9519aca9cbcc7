import { z } from 'zod';

import type { Settings, Vehicle } from '../api/types';
import type { CollectionName, DriverRecords, RecordOf } from './driverRecords';
import {
  batteryHealthEntrySchema,
  chargeSessionSchema,
  reminderSchema,
  settingsSchema,
  vehicleSchema,
} from './recordSchemas';

/** A record together with the name of its collection. */
export type RecordReference = {
  [Name in CollectionName]: { resource: Name; record: RecordOf<Name> };
}[CollectionName];

/** A deletion also carries the whole record, so that the driver can recognise a rejected one. */
export type RecordMutation = RecordReference & { operation: 'save' | 'delete' };

export interface SettingsMutation {
  resource: 'settings';
  changes: Partial<Settings>;
}

/** One edit by the driver. Applying or sending it twice has the effect of doing so once. */
export type Mutation = RecordMutation | SettingsMutation;

const operationSchema = z.enum(['save', 'delete']);

export const mutationSchema: z.ZodType<Mutation> = z.discriminatedUnion('resource', [
  z.object({ resource: z.literal('vehicles'), operation: operationSchema, record: vehicleSchema }),
  z.object({
    resource: z.literal('chargeSessions'),
    operation: operationSchema,
    record: chargeSessionSchema,
  }),
  z.object({
    resource: z.literal('batteryHealthEntries'),
    operation: operationSchema,
    record: batteryHealthEntrySchema,
  }),
  z.object({
    resource: z.literal('reminders'),
    operation: operationSchema,
    record: reminderSchema,
  }),
  z.object({ resource: z.literal('settings'), changes: settingsSchema.partial() }),
]);

/** Replaces the item with the id of `item`, or appends `item`. */
function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
    : [...items, item];
}

/** Leaves exactly one primary vehicle, as the server does: `primaryId`, or else the oldest. */
function assignPrimaryVehicle(vehicles: Vehicle[], primaryId: string | undefined): Vehicle[] {
  const assignedId = primaryId ?? vehicles[0]?.id;
  return vehicles.map((vehicle) => ({ ...vehicle, isPrimary: vehicle.id === assignedId }));
}

function saveVehicle(records: DriverRecords, vehicle: Vehicle): DriverRecords {
  // A queued edit may predate a photo upload, and saving a vehicle never changes its photo.
  const { photoUrl } = records.vehicles.find(({ id }) => id === vehicle.id) ?? vehicle;
  const vehicles = upsertItem(records.vehicles, { ...vehicle, photoUrl });
  const primaryVehicle = [vehicle, ...vehicles].find(({ isPrimary }) => isPrimary);
  return { ...records, vehicles: assignPrimaryVehicle(vehicles, primaryVehicle?.id) };
}

function deleteVehicle(records: DriverRecords, vehicleId: string): DriverRecords {
  const vehicles = records.vehicles.filter(({ id }) => id !== vehicleId);
  const hasOtherVehicle = (record: { vehicleId: string }): boolean =>
    record.vehicleId !== vehicleId;
  return {
    vehicles: assignPrimaryVehicle(vehicles, vehicles.find(({ isPrimary }) => isPrimary)?.id),
    chargeSessions: records.chargeSessions.filter(hasOtherVehicle),
    batteryHealthEntries: records.batteryHealthEntries.filter(hasOtherVehicle),
    reminders: records.reminders.filter(hasOtherVehicle),
    settings: records.settings,
  };
}

/** Returns the records as the server holds them after `mutation`. */
export function applyMutation(records: DriverRecords, mutation: Mutation): DriverRecords {
  if (mutation.resource === 'settings') {
    return { ...records, settings: { ...records.settings, ...mutation.changes } };
  }
  if (mutation.resource === 'vehicles') {
    return mutation.operation === 'save'
      ? saveVehicle(records, mutation.record)
      : deleteVehicle(records, mutation.record.id);
  }
  const items: { id: string }[] = records[mutation.resource];
  return {
    ...records,
    [mutation.resource]:
      mutation.operation === 'save'
        ? upsertItem(items, mutation.record)
        : items.filter(({ id }) => id !== mutation.record.id),
  };
}

export function isDeletion(mutation: Mutation): boolean {
  return mutation.resource !== 'settings' && mutation.operation === 'delete';
}
