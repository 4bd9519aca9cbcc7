import { z } from 'zod';

import { schemaLimits } from '../api/limits';
import type { BatteryHealthEntry, ChargeSession, Reminder, Settings, Vehicle } from '../api/types';
import {
  batteryHealthEntrySchema,
  chargeSessionSchema,
  reminderSchema,
  settingsSchema,
  vehicleSchema,
} from './recordSchemas';

/** Everything that one driver owns. */
export interface DriverRecords {
  vehicles: Vehicle[];
  chargeSessions: ChargeSession[];
  batteryHealthEntries: BatteryHealthEntry[];
  reminders: Reminder[];
  settings: Settings;
}

export type CollectionName = Exclude<keyof DriverRecords, 'settings'>;
export type RecordOf<Name extends CollectionName> = DriverRecords[Name][number];

export const driverRecordsSchema: z.ZodType<DriverRecords> = z.object({
  vehicles: z.array(vehicleSchema),
  chargeSessions: z.array(chargeSessionSchema),
  batteryHealthEntries: z.array(batteryHealthEntrySchema),
  reminders: z.array(reminderSchema),
  settings: settingsSchema,
});

export const DEFAULT_SETTINGS: Settings = {
  petrolPriceTryPerL: null,
  petrolLPer100Km: schemaLimits.Settings.petrolLPer100Km.default,
  rangeFactor: schemaLimits.Settings.rangeFactor.default,
  arrivalReservePct: schemaLimits.Settings.arrivalReservePct.default,
  chargeToPct: schemaLimits.Settings.chargeToPct.default,
  language: 'tr',
};

export const EMPTY_RECORDS: DriverRecords = {
  vehicles: [],
  chargeSessions: [],
  batteryHealthEntries: [],
  reminders: [],
  settings: DEFAULT_SETTINGS,
};
