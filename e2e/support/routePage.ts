import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { EndpointRole } from '../../src/domain/tripInputs';

/** The steps that a driver takes on the Route screen. */
export interface RoutePage {
  stops: Locator;
  getButton(name: string): Locator;
  getField(field: EndpointRole | 'vehicle'): Locator;
  choosePlace(role: EndpointRole, name: string): Promise<void>;
  chooseModel(name: string): Promise<void>;
  /** Taps the slider's track at `ratio` of its width. */
  moveSlider(label: string, ratio: number): Promise<void>;
  /** Submits the form and waits for the plan. */
  planTrip(): Promise<void>;
  expandSheet(): Promise<void>;
}

export function createRoutePage(page: Page, t: TFunction): RoutePage {
  const getButton = (name: string): Locator => page.getByRole('button', { name });
  const getField: RoutePage['getField'] = (field) => getButton(`${t(`route.form.${field}`)}:`);
  const stopLabel = t('route.timeline.stop', { number: '#', name: '' }).replace('#', '\\d+');

  return {
    stops: page.getByRole('button', { name: new RegExp(`^${stopLabel}`) }),
    getButton,
    getField,
    async choosePlace(role, name) {
      await getField(role).click();
      await page.getByRole('searchbox', { name: t('route.placeSearch.label') }).fill(name);
      await page.getByRole('dialog').getByRole('button', { name, exact: true }).first().click();
    },
    async chooseModel(name) {
      await getField('vehicle').click();
      const searchField = page.getByRole('searchbox', { name: t('catalogue.searchLabel') });
      await searchField.fill(name);
      await page.getByRole('radio', { name, exact: true }).click();
      await expect(searchField).toBeHidden();
    },
    async moveSlider(label, ratio) {
      const slider = page.getByRole('slider', { name: label });
      const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
      await slider.click({ position: { x: width * ratio, y: height / 2 } });
    },
    async planTrip() {
      await getButton(t('route.form.submit')).click();
      await expect(page.getByRole('radiogroup', { name: t('route.modes.label') })).toBeVisible();
    },
    async expandSheet() {
      await getButton(t('route.summary.sheet')).click();
      await expect(getButton(t('route.summary.sheet'))).toHaveAttribute('aria-expanded', 'true');
    },
  };
}
