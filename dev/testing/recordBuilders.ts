import { randomUUID } from 'node:crypto';

import type {
  BatteryHealthEntry,
  ChargeSession,
  Reminder,
  User,
  Vehicle,
  VehicleModel,
} from '../../src/services/api/types';
import { getToday } from '../../src/utils/dates';

const VEHICLE_ID = '0b8f6c52-3d1e-4a7b-9c55-1f2e3d4c5b6a';

/** 60 kWh for 400 km, so 15 kWh per 100 km. */
export function buildVehicleModel(overrides: Partial<VehicleModel> = {}): VehicleModel {
  return {
    id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    make: 'Togg',
    model: 'T10X',
    wltpCombinedKm: 400,
    wltpCityKm: 520,
    batteryKwh: 60,
    accel0to100S: 7.4,
    dcChargeMin: 28,
    dcChargeFromPct: 10,
    dcMaxKw: 150,
    priceTry: 1_500_000,
    priceDate: '2027-01-01',
    bodyType: 'suv',
    source: '',
    active: true,
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  const model = overrides.model ?? buildVehicleModel();
  return {
    id: VEHICLE_ID,
    modelId: model.id,
    nickname: '',
    isPrimary: true,
    photoUrl: null,
    model,
    ...overrides,
  };
}

/** A session dated today that belongs to the default vehicle of `buildVehicle`. */
export function buildChargeSession(overrides: Partial<ChargeSession> = {}): ChargeSession {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    date: getToday(),
    kwh: 30,
    amountTry: 300,
    kind: 'DC',
    stationId: null,
    stationName: 'ZES Kadıköy',
    odometerKm: null,
    ...overrides,
  };
}

export function buildHealthEntry(overrides: Partial<BatteryHealthEntry> = {}): BatteryHealthEntry {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    date: getToday(),
    odometerKm: 10_000,
    sohPct: 98,
    ...overrides,
  };
}

/** An open reminder without a due date or distance. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    title: 'Cabin filter',
    dueDate: null,
    dueKm: null,
    note: '',
    calendarEventId: null,
    state: 'open',
    repeatMonths: null,
    repeatKm: null,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'driver@example.com',
    isEditor: false,
    isEmailVerified: true,
    hasPassword: false,
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}
