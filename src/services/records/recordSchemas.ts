/**
 * Schemas of the records that the phone stores. `satisfies` ties each to the API's type, so an API
 * change that affects a stored format fails compilation. They check shape only: a record outside
 * the server's limits must stay readable, so that the driver can correct it.
 */
import { z } from 'zod';

import type {
  BatteryHealthEntry,
  ChargeSession,
  Reminder,
  Settings,
  User,
  Vehicle,
  VehicleModel,
} from '../api/types';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  isEditor: z.boolean(),
  isEmailVerified: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
}) satisfies z.ZodType<User>;

export const vehicleModelSchema = z.object({
  id: z.string(),
  make: z.string(),
  model: z.string(),
  wltpCombinedKm: z.number(),
  wltpCityKm: z.number().nullable(),
  batteryKwh: z.number(),
  accel0to100S: z.number().nullable(),
  dcChargeMin: z.number().nullable(),
  dcChargeFromPct: z.number(),
  dcMaxKw: z.number().nullable(),
  priceTry: z.number(),
  priceDate: z.string(),
  bodyType: z.enum(['hatchback', 'sedan', 'suv', 'van']).nullable(),
  source: z.string(),
  active: z.boolean(),
}) satisfies z.ZodType<VehicleModel>;

export const vehicleSchema = z.object({
  id: z.string(),
  modelId: z.string(),
  nickname: z.string(),
  isPrimary: z.boolean(),
  photoUrl: z.string().nullable(),
  model: vehicleModelSchema,
}) satisfies z.ZodType<Vehicle>;

export const chargeSessionSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  date: z.string(),
  kwh: z.number(),
  amountTry: z.number(),
  kind: z.enum(['AC', 'DC']),
  stationId: z.string().nullable(),
  stationName: z.string(),
  odometerKm: z.number().nullable(),
}) satisfies z.ZodType<ChargeSession>;

export const batteryHealthEntrySchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  date: z.string(),
  odometerKm: z.number(),
  sohPct: z.number(),
}) satisfies z.ZodType<BatteryHealthEntry>;

export const reminderSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  title: z.string(),
  dueDate: z.string().nullable(),
  dueKm: z.number().nullable(),
  note: z.string(),
  calendarEventId: z.string().nullable(),
  state: z.enum(['open', 'done']),
  repeatMonths: z.number().nullable(),
  repeatKm: z.number().nullable(),
}) satisfies z.ZodType<Reminder>;

export const settingsSchema = z.object({
  petrolPriceTryPerL: z.number().nullable(),
  petrolLPer100Km: z.number(),
  rangeFactor: z.number(),
  arrivalReservePct: z.number(),
  chargeToPct: z.number(),
  language: z.enum(['tr', 'en']),
}) satisfies z.ZodType<Settings>;
