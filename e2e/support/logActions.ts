import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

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
  await page.getByRole('button', { name: t('log.add'), exact: true }).click();
  await fillChargeForm(page, t, input);
  const saveButton = page.getByRole('button', { name: t('common.save'), exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

export async function pickChargeDate(page: Page, t: TFunction, date: string): Promise<void> {
  await page.getByRole('button', { name: `${t('log.form.date')}: ` }).click();
  await page.getByTestId('date-picker-input').fill(date);
  await page.getByTestId('date-picker-confirm').click();
}
