import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import type { BatteryHealthEntry, Reminder } from '../../src/services/api/types';
import type { Account } from './backend';

const PHOTO_PATH = path.join(PROJECT_DIRECTORY, 'assets/icon.png');

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Saves the open form and waits for it to close. */
export async function saveForm(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, t('common.save'))).toBeHidden();
}

export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByTestId('date-picker-input').fill(date);
  await page.getByTestId('date-picker-confirm').click();
}

/** Adds the model picker's first model from My Car, and resolves to the model's name. */
export async function addVehicle(page: Page, t: TFunction): Promise<string> {
  await getButton(page, t('car.form.addTitle')).click();
  await page.getByRole('button', { name: `${t('car.form.model')}: ` }).click();
  const option = page.getByRole('radio').first();
  const modelName = (await option.getAttribute('aria-label')) ?? '';
  await option.click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await saveForm(page, t);
  return modelName;
}

export async function addPhoto(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('car.photo.add')).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('car.photo.library')).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(getButton(page, t('car.photo.change'))).toBeVisible();
}

/** Waits until the car's photo is decoded, which a broken image never is. */
export async function expectPhotoShown(page: Page, t: TFunction, name: string): Promise<void> {
  const photo = page.getByAltText(t('car.photo.label', { name }));
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
}

export async function createReminder(
  { api }: Account,
  values: Partial<Reminder> & Pick<Reminder, 'vehicleId' | 'title'>,
): Promise<void> {
  const params = { path: { id: randomUUID() } };
  await api.PUT('/reminders/{id}', { params, body: { state: 'open', note: '', ...values } });
}

export async function createHealthEntry(
  { api }: Account,
  body: Omit<BatteryHealthEntry, 'id'>,
): Promise<void> {
  await api.PUT('/battery-health-entries/{id}', { params: { path: { id: randomUUID() } }, body });
}
