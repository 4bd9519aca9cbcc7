import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildVehicleModel } from '../../dev/testing/recordBuilders';
import { readData } from '../../src/services/api/client';
import type { VehicleModel } from '../../src/services/api/types';
import type { Account, Backend } from './backend';

export function createCatalogueEditor(backend: Backend): Promise<Account> {
  return backend.createAccount(
    { email: 'editor@example.com', password: 'e2e-password' },
    { isEditor: true },
  );
}

export function createVehicleModel(
  editor: Account,
  overrides: Partial<VehicleModel>,
): Promise<VehicleModel> {
  const { id, active, ...body } = buildVehicleModel({ id: randomUUID(), ...overrides });
  return readData(editor.api.PUT('/vehicle-models/{id}', { params: { path: { id } }, body }));
}

/** The id of the first model whose name starts with `modelName`. */
export async function findModelId(backend: Backend, modelName: string): Promise<string> {
  const models = await readData(backend.api.GET('/vehicle-models'));
  const match = models.find(({ model }) => model.startsWith(modelName));
  if (!match) {
    throw new Error(`no vehicle model starts with modelName "${modelName}"`);
  }
  return match.id;
}

/** Fills the trip of the Compare screen with the first suggestion for each place name. */
export async function chooseComparedTrip(
  page: Page,
  t: TFunction,
  placeNames: { origin: string; destination: string },
): Promise<void> {
  for (const endpointRole of ['origin', 'destination'] as const) {
    const label = t(`catalogue.trip.${endpointRole}`);
    await page.getByRole('button', { name: `${label}:` }).click();
    const dialog = page.getByRole('dialog', { name: label });
    await dialog.getByRole('searchbox').fill(placeNames[endpointRole]);
    await dialog
      .getByRole('button', { name: placeNames[endpointRole], exact: true })
      .first()
      .click();
  }
}
