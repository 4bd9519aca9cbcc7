import type { Page } from '@playwright/test';

import {
  getDeviceStateKey,
  parseDeviceState,
  type DeviceState,
} from '../../dev/stand-ins/deviceState';
import { getRunVariable } from './runState';

/** The app in one browser context, with control of the simulated device. */
export interface Phone {
  page: Page;
  /** Starts or restarts the app at deep link `path`. */
  open(path?: string): Promise<void>;
  /** Works before and after `open`, and lasts across restarts. */
  setDeviceState(state: Partial<DeviceState>): Promise<void>;
  getDeviceState<Field extends keyof DeviceState>(field: Field): Promise<DeviceState[Field]>;
  /** Cuts or restores the connection to the API. The app's own files stay available. */
  setOffline(isOffline: boolean): Promise<void>;
}

export async function createPhone(page: Page, apiUrl: string): Promise<Phone> {
  const previewUrl = getRunVariable('E2E_PREVIEW_URL');
  const apiUrlPattern = `${apiUrl}/**`;

  const setDeviceState: Phone['setDeviceState'] = (state) =>
    page.evaluate(
      (entries) => {
        entries.forEach(([key, json]) => localStorage.setItem(key, json));
        window.dispatchEvent(new Event('storage'));
      },
      Object.entries(state).map(
        ([field, value]) =>
          [getDeviceStateKey(field as keyof DeviceState), JSON.stringify(value)] as const,
      ),
    );

  // A static file gives access to the preview's localStorage without starting the app.
  await page.goto(`${previewUrl}/metadata.json`);
  await setDeviceState({ apiUrl });

  return {
    page,
    async open(path = '/') {
      await page.goto(previewUrl + path);
    },
    setDeviceState,
    async getDeviceState(field) {
      const json = await page.evaluate(
        (key) => localStorage.getItem(key),
        getDeviceStateKey(field),
      );
      return parseDeviceState(field, json);
    },
    async setOffline(isOffline) {
      if (isOffline) {
        await page.route(apiUrlPattern, (route) => route.abort('internetdisconnected'));
      } else {
        await page.unroute(apiUrlPattern);
      }
      await setDeviceState({ isOffline });
    },
  };
}
