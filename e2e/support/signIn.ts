import { randomUUID } from 'node:crypto';

import { readData } from '../../src/services/api/client';
import type { ChargeSession, Vehicle } from '../../src/services/api/types';
import { writeSession } from '../../src/stores/authStore';
import { getToday } from '../../src/utils/dates';
import type { Account, Backend } from './backend';
import type { Phone } from './phone';

export const DRIVER_CREDENTIALS = { email: 'deniz@example.com', password: 'e2e-password' };

/** Stores the session of `account` on `phone`, so that the next `phone.open` starts signed in. */
export async function signInPhone({ page }: Phone, { api, token }: Account): Promise<void> {
  const user = await readData(api.GET('/me'));
  const setItem = (key: string, value: string): Promise<void> =>
    page.evaluate((item) => localStorage.setItem(`secure:${item.key}`, item.value), { key, value });
  await writeSession({ setItem }, { user, token });
}

/** Creates an account and signs `phone` in to it. */
export async function signInNewDriver(
  phone: Phone,
  backend: Backend,
  options?: { isEditor?: boolean },
): Promise<Account> {
  const account = await backend.createAccount(DRIVER_CREDENTIALS, options);
  await signInPhone(phone, account);
  return account;
}

/** Adds a car of the catalogue's first model of `make` to the account, on the server. */
export async function createVehicle({ api }: Account, make = 'Togg'): Promise<Vehicle> {
  const model = (await readData(api.GET('/vehicle-models'))).find((item) => item.make === make);
  if (!model) {
    throw new Error(`the catalogue has no model of make ${make}`);
  }
  const params = { path: { id: randomUUID() } };
  const body = { modelId: model.id, nickname: '', isPrimary: false };
  return readData(api.PUT('/vehicles/{id}', { params, body }));
}

export function createChargeSession(
  { api }: Account,
  values: Partial<Omit<ChargeSession, 'id'>> & { vehicleId: string },
): Promise<ChargeSession> {
  const defaults = { date: getToday(), kwh: 30, amountTry: 300, kind: 'DC' } as const;
  const body = { ...defaults, stationId: null, stationName: '', odometerKm: null, ...values };
  return readData(
    api.PUT('/charge-sessions/{id}', { params: { path: { id: randomUUID() } }, body }),
  );
}
