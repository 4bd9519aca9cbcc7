import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { t } from '../../../dev/testing/appHarness';
import { fillField, setUpDriver } from '../../../dev/testing/carSteps';
import { setSliderValue } from '../../../dev/testing/sliderSteps';

async function moveSlider(name: 'rangeFactor' | 'reserve' | 'target', value: number) {
  await setSliderValue(t(`settings.trip.${name}`), value);
}

it('saves the trip and petrol settings', async () => {
  const app = await setUpDriver();
  await app.open('/driving-settings');

  await moveSlider('rangeFactor', 70);
  await moveSlider('reserve', 15);
  await moveSlider('target', 90);
  await fillField(t('settings.petrol.price'), '54,25');
  await app.pressButton(t('common.save'));

  await waitFor(() =>
    expect(app.account.records.settings).toMatchObject({
      rangeFactor: 0.7,
      arrivalReservePct: 15,
      chargeToPct: 90,
      petrolPriceTryPerL: 54.25,
      petrolLPer100Km: 7,
    }),
  );
});

it('keeps a setting that another phone changed while the form was open', async () => {
  const app = await setUpDriver();
  await app.open('/driving-settings');
  await fillField(t('settings.petrol.price'), '50');
  const { records } = app.account;
  app.account.records = { ...records, settings: { ...records.settings, rangeFactor: 0.7 } };

  await app.pressButton(t('common.save'));

  await waitFor(() => expect(app.account.records.settings.petrolPriceTryPerL).toBe(50));
  expect(app.account.records.settings.rangeFactor).toBe(0.7);
});

it('refuses a charge target that is not above the reserve', async () => {
  const app = await setUpDriver();
  await app.open('/driving-settings');

  await moveSlider('reserve', 50);
  await moveSlider('target', 50);
  await app.pressButton(t('common.save'));

  expect(await screen.findByText(t('settings.trip.targetBelowReserve'))).toBeOnTheScreen();
});

it('opens with the values of a rejected edit', async () => {
  const app = await setUpDriver();
  app.server.handle('put', '/settings', () => createProblem(422, 'validation_failed'));
  await app.open('/my-car');
  await app.pressButton(t('settings.petrol.title'));
  await fillField(t('settings.petrol.price'), '99');
  await app.pressButton(t('common.save'));

  await app.openRejectedEdit();

  expect(await screen.findByDisplayValue('99')).toBeOnTheScreen();
});
