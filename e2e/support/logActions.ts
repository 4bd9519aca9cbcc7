import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, saveForm } from './carActions';
import type { Phone } from './phone';

export interface ChargeInput {
  kwh: string;
  amount: string;
  station?: string;
}

export async function fillChargeForm(page: Page, t: TFunction, input: ChargeInput): Promise<void> {
  await page.getByRole('textbox', { name: t('log.station.label') }).fill(input.station ?? '');
  await page.getByRole('textbox', { name: t('log.form.kwh') }).fill(input.kwh);
  await page.getByRole('textbox', { name: t('log.form.amount') }).fill(input.amount);
}

/** Logs a charge from the Log tab, and waits for the form to close. */
export async function logCharge(page: Page, t: TFunction, input: ChargeInput): Promise<void> {
  await getButton(page, t('log.add')).click();
  await fillChargeForm(page, t, input);
  await saveForm(page, t);
}

/** Opens an empty log, waits until `phone` has read the records, and then cuts its connection. */
export async function openEmptyLogOffline(phone: Phone, t: TFunction): Promise<void> {
  await phone.open('/log');
  await expect(phone.page.getByText(t('log.emptyTitle'))).toBeVisible();
  await phone.setOffline(true);
}
