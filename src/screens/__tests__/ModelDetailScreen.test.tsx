import { fireEvent, screen } from '@testing-library/react-native';

import { setUpApp, t, type AppHarness } from '../../../dev/testing/appHarness';
import { fillField } from '../../../dev/testing/carSteps';
import { buildVehicle, buildVehicleModel } from '../../../dev/testing/recordBuilders';

const MODEL = buildVehicleModel({ dcChargeFromPct: 20, source: 'Togg | Gaia EVDB' });
const SPARSE_MODEL = buildVehicleModel({ id: 'kia', make: 'Kia', model: 'EV3', wltpCityKm: null });

async function openModel(modelId: string, { isSignedIn = false } = {}): Promise<AppHarness> {
  const app = await setUpApp([MODEL, SPARSE_MODEL]);
  if (isSignedIn) {
    await app.signIn();
  }
  await app.open(`/models/${modelId}`);
  return app;
}

describe('Model Detail', () => {
  it('shows the date of the price', async () => {
    await openModel(MODEL.id);

    expect(await screen.findByText('List price on 1 Jan 2027')).toBeOnTheScreen();
  });

  it('shows every figure', async () => {
    await openModel(MODEL.id);

    for (const text of [
      '₺1,500,000',
      '400 km',
      '520 km',
      '60 kWh',
      '7.4 s',
      '28 min',
      /20–80%/,
      '150 kW',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('opens About from the list of sources', async () => {
    const { user } = await openModel(MODEL.id);

    await user.press(await screen.findByText('Togg, Gaia EVDB'));

    expect(await screen.findByText(t('about.creditsTitle'))).toBeOnTheScreen();
  });

  it('marks a figure without a source', async () => {
    await openModel(SPARSE_MODEL.id);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });

  it('shows the not-found state for a deleted model', async () => {
    await openModel('deleted');

    expect(await screen.findByText(t('catalogue.detail.notFoundTitle'))).toBeOnTheScreen();
  });

  it("adds the model to a driver's profile", async () => {
    const { user } = await openModel(MODEL.id, { isSignedIn: true });

    await user.press(await screen.findByRole('button', { name: 'Add to my profile' }));

    expect(await screen.findByRole('button', { name: 'In my profile' })).toBeOnTheScreen();
  });

  it('asks a guest to sign in before adding the model', async () => {
    const { user } = await openModel(MODEL.id);

    await user.press(await screen.findByRole('button', { name: 'Add to my profile' }));

    expect(await screen.findByRole('heading', { name: t('common.signIn') })).toBeOnTheScreen();
  });

  it('adds no second car when a guest signs in to an account that has the model', async () => {
    const { user, accounts } = await openModel(MODEL.id);
    const credentials = { email: 'driver@example.com', password: 'correct password' };
    const account = accounts.createAccount({
      ...credentials,
      vehicles: [buildVehicle({ modelId: MODEL.id })],
    });
    await user.press(await screen.findByRole('button', { name: 'Add to my profile' }));

    await fillField(t('account.signIn.email'), credentials.email);
    await fillField(t('account.signIn.password'), credentials.password);
    fireEvent(screen.getByLabelText(t('account.signIn.password')), 'submitEditing');

    expect(await screen.findByText(/is already in your profile/)).toBeOnTheScreen();
    expect(account.records.vehicles).toHaveLength(1);
  });

  it('compares the model with another one', async () => {
    const { user } = await openModel(MODEL.id);
    await user.press(await screen.findByRole('button', { name: 'Compare' }));

    await user.press(await screen.findByRole('radio'));

    expect(await screen.findByRole('button', { name: 'Change model: Kia EV3' })).toBeOnTheScreen();
  });

  it('opens Route with the model', async () => {
    const { user } = await openModel(SPARSE_MODEL.id);

    await user.press(await screen.findByRole('button', { name: t('catalogue.detail.planTrip') }));

    expect(await screen.findByRole('tab', { name: 'Route' })).toBeSelected();
    expect(await screen.findByText(/Kia EV3/)).toBeOnTheScreen();
  });
});
