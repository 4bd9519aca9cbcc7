/** The driver's records, with queued edits applied. A guest has no records and default settings. */
import type {
  BatteryHealthEntry,
  ChargeSession,
  Reminder,
  Settings,
  Vehicle,
} from '../../services/api/types';
import { useIsSessionExpired } from '../account/useCurrentUser';
import { useAccountState } from './useAccountState';
import { useIsOnline } from './useIsOnline';

export function useVehicles(): Vehicle[] {
  return useAccountState(({ records }) => records.vehicles);
}

export function usePrimaryVehicle(): Vehicle | undefined {
  return useVehicles().find(({ isPrimary }) => isPrimary);
}

export function useChargeSessions(): ChargeSession[] {
  return useAccountState(({ records }) => records.chargeSessions);
}

export function useBatteryHealthEntries(): BatteryHealthEntry[] {
  return useAccountState(({ records }) => records.batteryHealthEntries);
}

export function useReminders(): Reminder[] {
  return useAccountState(({ records }) => records.reminders);
}

export function useSettings(): Settings {
  return useAccountState(({ records }) => records.settings);
}

/** `loading`, `offline` and `error` occur only until this phone has read the records once. */
export type RecordsStatus = 'guest' | 'loading' | 'offline' | 'error' | 'ready';

export interface RecordsLoadState {
  status: RecordsStatus;
  /** The failure of the last read, also when cached records are shown. */
  error: Error | null;
  /** Reads the records again and retries unsent edits, for pull to refresh. */
  refreshRecords(): Promise<void>;
}

export function useRecordsLoadState(): RecordsLoadState {
  const account = useAccountState((state) => state.account);
  const hasRecords = useAccountState((state) => state.serverRecords !== undefined);
  const error = useAccountState((state) => state.loadError);
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();

  function getStatus(): RecordsStatus {
    if (hasRecords) {
      return 'ready';
    }
    if (!account || isSessionExpired) {
      return 'guest';
    }
    if (!isOnline) {
      return 'offline';
    }
    return error ? 'error' : 'loading';
  }

  async function refreshRecords(): Promise<void> {
    if (account && isOnline && !isSessionExpired) {
      account.queue.resume();
      await account.cache.refetchRecords();
    }
  }

  return { status: getStatus(), error, refreshRecords };
}
