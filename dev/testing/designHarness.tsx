import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { DesignProvider } from '../../src/components/DesignProvider';
import { PlatformContext } from '../../src/platform/PlatformContext';
import { createFakePlatform, type FakePlatform } from './fakePlatform';

/** Renders `element` with the theme, translations and dialogs, and without the app's services. */
export async function renderWithDesign(
  element: ReactElement,
  languageCode = 'en',
): Promise<FakePlatform> {
  const platform = createFakePlatform();
  platform.system.getLanguageCode = () => languageCode;
  await renderAsync(
    <PlatformContext value={platform}>
      <DesignProvider>{element}</DesignProvider>
    </PlatformContext>,
  );
  return platform;
}

export async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
