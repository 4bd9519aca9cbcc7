import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { PlatformServices } from '../platform/services';
import { type AuthStore, loadAuthStore } from '../stores/authStore';
import { type AccountManager, loadAccountManager } from './account/accountManager';
import { restoreCatalogue } from './catalogueCache';
import { createLiveUpdates, type LiveUpdates } from './liveUpdates';
import { createQueryClient } from './queryClient';
import { removeGuestValues } from './storage/guestValues';

export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  accounts: AccountManager;
  authStore: AuthStore;
  liveUpdates: LiveUpdates;
  queryClient: QueryClient;
  /** Starts all network activity, and returns the function that stops it. */
  start(): () => void;
}

/** Restores the session, the caches and the sync queue from storage. Sends no request. */
export async function loadServices(
  configuredApiUrl: string,
  platform: Pick<PlatformServices, 'connectivity' | 'secureStorage' | 'sharing' | 'storage'>,
): Promise<Services> {
  const { connectivity, secureStorage, sharing, storage } = platform;
  const apiUrl = configuredApiUrl.replace(/\/+$/, '');
  const queryClient = createQueryClient();
  const authStore = await loadAuthStore(secureStorage);
  const [accounts] = await Promise.all([
    loadAccountManager({ apiUrl, authStore, queryClient, secureStorage, storage }),
    restoreCatalogue(queryClient, storage),
  ]);
  // A driver's places and trips from before the sign-in are as personal as the later ones.
  accounts.registerParticipant({ clearAccountData: () => removeGuestValues(storage) });
  accounts.registerParticipant({ clearAccountData: () => sharing.deleteSharedFiles() });
  const liveUpdates = createLiveUpdates(apiUrl);

  function updateLiveConditions(): void {
    liveUpdates.setConditions({
      isActive: focusManager.isFocused() && onlineManager.isOnline(),
      token: authStore.getState().session?.token ?? null,
    });
  }

  function startServices(): () => void {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      // iOS is `inactive` behind a system prompt, which is no reason to disconnect or refetch.
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return () => subscription.remove();
    });
    // Mounting resumes paused reads on reconnection, and the sync queue may be waiting for one.
    queryClient.mount();
    const subscriptions = [
      accounts.start(),
      authStore.subscribe(updateLiveConditions),
      focusManager.subscribe(updateLiveConditions),
      onlineManager.subscribe(updateLiveConditions),
    ];
    updateLiveConditions();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      liveUpdates.setConditions({ isActive: false, token: null });
      queryClient.unmount();
      queryClient.clear();
    };
  }

  return { apiUrl, accounts, authStore, liveUpdates, queryClient, start: startServices };
}
