import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Mutation } from '../../services/records/mutations';
import type { RejectedEntry } from '../../services/sync/classifyEntries';
import { useAccountState } from '../data/useAccountState';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

export interface RejectedEntryActions {
  /** Opens the edit's form with the refused values. */
  correctEdit(): void;
  resendEdit(): Promise<void>;
  discardEdit(): Promise<void>;
}

export function useRejectedEntryActions(entry: RejectedEntry): RejectedEntryActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const queue = useAccountState(({ account }) => account?.queue);
  const showStorageError = (): void => showToast(t('errors.saveFailed'), 'error');

  function openForm(mutation: Mutation): void {
    if (mutation.resource === 'settings') {
      return navigation.navigate('DrivingSettings');
    }
    const { resource, record } = mutation;
    const rejectedId = record.id;
    switch (resource) {
      case 'vehicles':
        return navigation.navigate('VehicleForm', { rejectedId });
      case 'chargeSessions':
        return navigation.navigate('SessionForm', { rejectedId });
      case 'batteryHealthEntries':
        return navigation.navigate('BatteryHealthForm', {
          vehicleId: record.vehicleId,
          rejectedId,
        });
      case 'reminders':
        return navigation.navigate('ReminderForm', { vehicleId: record.vehicleId, rejectedId });
    }
  }

  return {
    correctEdit: () => openForm(entry.mutation),
    resendEdit: async () => queue?.enqueueMutation(entry.mutation).catch(showStorageError),
    async discardEdit() {
      const count = entry.dependants.length;
      const isConfirmed = await confirm({
        title: t('sync.discard.title'),
        message:
          count > 0 ? t('sync.discard.withDependants', { count }) : t('sync.discard.message'),
        confirmLabel: t('sync.discard.confirm'),
        icon: 'trash-outline',
        isDestructive: true,
      });
      if (isConfirmed) {
        await queue?.discardRejectedEntry(entry.sequence).catch(showStorageError);
      }
    },
  };
}
