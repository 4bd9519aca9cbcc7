import { screen } from '@testing-library/react-native';

import { setUpApp } from '../../../dev/testing/appHarness';

describe('About', () => {
  it('shows the installed version', async () => {
    const app = await setUpApp();
    app.platform.system.appVersion = '2.3.4';

    await app.open('/about');

    expect(await screen.findByText('Version 2.3.4')).toBeOnTheScreen();
  });

  it('credits the sources whose licences require it', async () => {
    await (await setUpApp()).open('/about');

    for (const credit of [
      /OpenStreetMap contributors/,
      /GeoNames/,
      /EPDK/,
      /Mapzen/,
      /Gaia EVDB/,
    ]) {
      expect(await screen.findByText(credit)).toBeOnTheScreen();
    }
  });
});
