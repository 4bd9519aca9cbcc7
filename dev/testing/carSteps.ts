import { fireEvent, screen } from '@testing-library/react-native';

import type { Mutation } from '../../src/services/records/mutations';
import { createAccountStorage } from '../../src/services/storage/accountStorage';
import { writeEntry } from '../../src/services/sync/queueStorage';
import type { FakeAccount, FakeAccountOptions } from '../fake-server/accounts';
import { type AppHarness, setUpApp, t } from './appHarness';
import { buildVehicle, buildVehicleModel } from './recordBuilders';

export interface DriverHarness extends AppHarness {
  account: FakeAccount;
  pressButton(name: string | RegExp): Promise<void>;
  /** Picks `date` in the date field with `label`. */
  pickDate(label: string, date: string): Promise<void>;
  /** Stores `mutation` as the only queued edit, for the next `open`. */
  storeQueuedEdit(mutation: Mutation): Promise<void>;
  /** Presses the open form's delete button, and confirms. */
  deleteOpenRecord(): Promise<void>;
  /** Opens the only rejected edit's form from the sync notice. */
  openRejectedEdit(): Promise<void>;
}

/** A signed-in driver with the default vehicle, unless `options` gives others. */
export async function setUpDriver(options?: FakeAccountOptions): Promise<DriverHarness> {
  const app = await setUpApp([buildVehicleModel()]);
  const account = await app.signIn({ vehicles: [buildVehicle()], ...options });
  const pressButton: DriverHarness['pressButton'] = async (name) =>
    app.user.press(await screen.findByRole('button', { name }));
  return {
    ...app,
    account,
    pressButton,
    async pickDate(label, date) {
      await pressButton(new RegExp(`^${label}: `));
      fireEvent.changeText(screen.getByTestId('date-picker-input'), date);
    },
    storeQueuedEdit: (mutation) =>
      writeEntry(createAccountStorage(app.platform.storage, account.user.id), {
        sequence: 1,
        mutation,
        rejection: null,
      }),
    async deleteOpenRecord() {
      await pressButton(t('common.delete'));
      await app.user.press(await screen.findByText(t('common.delete')));
    },
    async openRejectedEdit() {
      await pressButton(t('sync.status.review'));
      await pressButton(t('sync.correct'));
    },
  };
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
