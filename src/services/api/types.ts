import type { components } from './schema';

export type Schemas = components['schemas'];

export type BatteryHealthEntry = Schemas['BatteryHealthEntry'];
export type ChargeSession = Schemas['ChargeSession'];
export type ChargeKind = ChargeSession['kind'];
export type ErrorCode = Schemas['ErrorCode'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
export type LiveEvent = Schemas['LiveEvent'];
export type Reminder = Schemas['Reminder'];
export type Settings = Schemas['Settings'];
export type SignInResponse = Schemas['SignInResponse'];
export type StationDetail = Schemas['StationDetail'];
export type StationSummary = Schemas['StationSummary'];
export type User = Schemas['User'];
export type Vehicle = Schemas['Vehicle'];
export type VehicleModel = Schemas['VehicleModel'];
