import { screen, waitFor } from '@testing-library/react-native';

import { setUpApp, t } from '../../dev/testing/appHarness';
import { buildVehicle, buildVehicleModel } from '../../dev/testing/recordBuilders';
import snapshot from '../../dev/testing/released-storage/1.0.0.json';
import { darkColors } from '../theme/colors';

const PHOTO_ID = '81cbb94c-feaa-44eb-8a3b-b0f979b112a7';
const EVENT_ID = '18c3c84c-2cbc-4b2f-95d4-537517fd8e97';

/** An offline phone with the storage, photo file and calendar event that release 1.0.0 wrote. */
async function setUpUpgradedPhone() {
  const app = await setUpApp([buildVehicleModel()]);
  const { storage, secureStorage, photos, calendar, connectivity } = app.platform;
  await secureStorage.setItem('session', snapshot.secureStorage.session);
  for (const [key, value] of Object.entries(snapshot.storage)) {
    await storage.setItem(key, value);
  }
  photos.files.set(PHOTO_ID, new Blob([new Uint8Array([0xff, 0xd8, 0xff, 0xd9])]));
  calendar.events.set(EVENT_ID, { title: 'Cabin filter', notes: '', date: '2027-03-15' });
  connectivity.setOnline(false);
  return app;
}

async function openOnline() {
  const app = await setUpUpgradedPhone();
  const { user, token } = JSON.parse(snapshot.secureStorage.session);
  const account = app.accounts.createAccount({ vehicles: [buildVehicle()] });
  Object.assign(account, { user, token });
  app.platform.connectivity.setOnline(true);
  await app.open();
  return { ...app, account };
}

describe('the storage of release 1.0.0', () => {
  it.each([
    ['catalogue', '/', '₺1,500,000'],
    ['cached and queued sessions', '/log?month=2027-01', '₺750'],
    ['battery readings', `/vehicles/${buildVehicle().id}/battery-health`, /10,000\skm/],
    ['last trip', '/route', /^Bodrum/],
  ])('keeps its %s', async (_name, path, expectedText) => {
    await (await setUpUpgradedPhone()).open(path);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  it('keeps its theme', async () => {
    await (await setUpUpgradedPhone()).open('/about');

    expect(await screen.findByText(t('about.title'))).toHaveStyle({ color: darkColors.heading });
  });

  it('sends its queued edits', async () => {
    const { account } = await openOnline();

    await waitFor(() =>
      expect(account.records).toMatchObject({
        reminders: [{ title: 'Cabin filter', dueDate: '2027-03-15' }],
        chargeSessions: [{ kwh: 42.5, amountTry: 450 }],
        settings: { petrolPriceTryPerL: 54.25 },
      }),
    );
  });

  it('uploads its pending photo', async () => {
    const { account } = await openOnline();

    await waitFor(() => expect(account.records.vehicles[0]?.photoUrl).toEqual(expect.any(String)));
  });

  it('deletes its calendar event with the reminder', async () => {
    const app = await setUpUpgradedPhone();
    await app.open('/my-car');

    await app.user.press(await screen.findByRole('button', { name: /^Cabin filter/ }));
    await app.user.press(await screen.findByRole('button', { name: t('common.delete') }));
    await app.user.press(await screen.findByText(t('common.delete')));

    await waitFor(() => expect(app.platform.calendar.events.size).toBe(0));
  });
});
