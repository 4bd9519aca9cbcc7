import { screen, waitFor } from '@testing-library/react-native';

import { setUpApp } from '../../dev/testing/appHarness';

it('shows all five tabs to a guest', async () => {
  const app = await setUpApp();

  await app.open();

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

it('hides the splash screen once navigation is ready', async () => {
  const app = await setUpApp();

  await app.open();

  await waitFor(() => expect(app.platform.system.hideSplashScreen).toHaveBeenCalled());
});
