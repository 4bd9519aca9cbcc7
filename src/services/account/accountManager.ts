import {
  focusManager,
  onlineManager,
  type QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, SecureStorage } from '../../platform/storage';
import { type AuthStore, removeSession, type Session, writeSession } from '../../stores/authStore';
import { type ApiClient, createApiClient } from '../api/client';
import { type ApiError, hasErrorCode } from '../api/errors';
import type { User } from '../api/types';
import { EMPTY_RECORDS } from '../records/driverRecords';
import { createSerialExecutor } from '../storage/serialExecutor';
import { type Account, type AccountSnapshot, openAccount } from './account';

export type ClearReason = 'signOut' | 'accountDeletion';

/** A feature with personal data outside the sync queue, such as photos or calendar events. */
export interface AccountParticipant {
  /** Edits that a sign-out would lose. They are added to the count in its warning. */
  countUnsentEdits?(): number;
  /** Runs before the account's storage is emptied. */
  clearAccountData?(reason: ClearReason): Promise<void>;
}

export interface AccountState extends AccountSnapshot {
  /** Null for a guest. */
  account: Account | null;
}

export interface AccountManager {
  /** Sends the token of whoever is signed in. */
  api: ApiClient;
  store: StoreApi<AccountState>;
  /** Starts syncing, and returns the function that stops it. */
  start(): () => void;
  signIn(session: Session): Promise<void>;
  /** Ignored unless `user` is the one signed in. */
  updateUser(user: User): Promise<void>;
  /** Removes the driver's data from the phone, including unsent edits. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  countUnsentEdits(): number;
  /** Returns the function that unregisters `participant`. */
  registerParticipant(participant: AccountParticipant): () => void;
}

interface AccountManagerOptions {
  apiUrl: string;
  authStore: AuthStore;
  queryClient: QueryClient;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
}

const GUEST_SNAPSHOT: AccountSnapshot = {
  records: EMPTY_RECORDS,
  serverRecords: undefined,
  loadError: null,
  queue: { pending: [], rejected: [], unreadableCount: 0, isRetrying: false },
};

export async function loadAccountManager(options: AccountManagerOptions): Promise<AccountManager> {
  const { authStore, queryClient, secureStorage, storage } = options;
  const store = createStore<AccountState>(() => ({ ...GUEST_SNAPSHOT, account: null }));
  const participants = new Set<AccountParticipant>();
  const runSerially = createSerialExecutor();
  let account: Account | null = null;
  let isStarted = false;

  const getSession = (): Session | null => authStore.getState().session;

  async function persistSession(): Promise<void> {
    const session = getSession();
    if (session) {
      await writeSession(secureStorage, session);
    }
  }

  function publishSnapshot(): void {
    const snapshot = account?.getSnapshot() ?? GUEST_SNAPSHOT;
    // Unchanged records keep their identity, so screens render only for what they show.
    const records = replaceEqualDeep(store.getState().records, snapshot.records);
    store.setState({ ...snapshot, records, account });
  }

  function updateSyncActivity(): void {
    const isAuthenticated = isStarted && !!getSession()?.token;
    account?.cache.setEnabled(isAuthenticated);
    if (isAuthenticated && onlineManager.isOnline()) {
      account?.queue.resume();
    } else {
      account?.queue.pause();
    }
  }

  function handleUnauthorized(refusedToken: string, refusal: ApiError): void {
    const session = getSession();
    // A late 401 for a token that has since been replaced must not end the new session.
    if (session?.token !== refusedToken) {
      return;
    }
    if (hasErrorCode(refusal, 'account_deleted')) {
      clearDeletedAccount(session.user.id).then(
        (isCleared) => isCleared && authStore.setState({ isAccountDeleted: true }),
        (error: unknown) => console.warn("failed to remove a deleted account's data", error),
      );
    } else {
      authStore.setState({ session: { ...session, token: null } });
      runSerially(persistSession).catch((error: unknown) => {
        console.warn('failed to remove the expired token from secure storage', error);
      });
    }
  }

  function createClient(getToken: () => string | null): ApiClient {
    return createApiClient({
      baseUrl: options.apiUrl,
      getToken,
      onUnauthorized: handleUnauthorized,
    });
  }

  function openUserAccount(userId: string): Promise<Account> {
    const api = createClient(() => {
      const session = getSession();
      return session?.user.id === userId ? session.token : null;
    });
    return openAccount({ userId, api, queryClient, storage, onChange: publishSnapshot });
  }

  function activateSession(session: Session | null, nextAccount: Account | null): void {
    if (account !== nextAccount) {
      account?.queue.pause();
      account?.cache.close();
      account = nextAccount;
    }
    publishSnapshot();
    authStore.setState({ session, isAccountDeleted: false });
  }

  async function clearAccount(reason: ClearReason): Promise<void> {
    account?.queue.pause();
    try {
      for (const participant of participants) {
        await participant.clearAccountData?.(reason).catch((error: unknown) => {
          console.warn(`an account participant failed to clear its data for ${reason}`, error);
        });
      }
      // Data goes first: after an interruption, the driver can still sign out to remove the rest.
      await account?.storage.destroy();
      await removeSession(secureStorage);
      activateSession(null, null);
    } finally {
      updateSyncActivity();
    }
  }

  /** Resolves to false if `userId` is no longer signed in, as after an earlier call. */
  function clearDeletedAccount(userId: string | undefined): Promise<boolean> {
    return runSerially(async () => {
      if (!account || account.userId !== userId) {
        return false;
      }
      await clearAccount('accountDeletion');
      return true;
    });
  }

  function countUnsentEdits(): number {
    const { pending, rejected, unreadableCount } = store.getState().queue;
    const counts = [
      pending.length,
      unreadableCount,
      ...rejected.map(({ dependants }) => 1 + dependants.length),
      ...Array.from(participants, (participant) => participant.countUnsentEdits?.() ?? 0),
    ];
    return counts.reduce((total, count) => total + count);
  }

  const storedSession = getSession();
  if (storedSession) {
    activateSession(storedSession, await openUserAccount(storedSession.user.id));
  }
  const api = createClient(() => getSession()?.token ?? null);

  return {
    api,
    store,

    start() {
      isStarted = true;
      const subscriptions = [
        authStore.subscribe(updateSyncActivity),
        onlineManager.subscribe(updateSyncActivity),
        focusManager.subscribe(updateSyncActivity),
      ];
      updateSyncActivity();
      return () => {
        isStarted = false;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        updateSyncActivity();
      };
    },

    signIn: (session) =>
      runSerially(async () => {
        const userId = session.user.id;
        // Another driver's data stays on disk only if it has edits to send at their next sign-in.
        if (account && account.userId !== userId && countUnsentEdits() === 0) {
          await clearAccount('signOut');
        }
        const nextAccount = account?.userId === userId ? account : await openUserAccount(userId);
        await writeSession(secureStorage, session);
        activateSession(session, nextAccount);
      }),

    updateUser: (user) =>
      runSerially(async () => {
        const session = getSession();
        if (session?.user.id === user.id && replaceEqualDeep(session.user, user) !== session.user) {
          authStore.setState({ session: { ...session, user } });
          await persistSession();
        }
      }),

    signOut: () => runSerially(() => clearAccount('signOut')),

    async deleteAccount() {
      const userId = account?.userId;
      await api.DELETE('/me').catch((error: unknown) => {
        // A retry gets `account_deleted` if the response to the first request was lost.
        if (!hasErrorCode(error, 'account_deleted')) {
          throw error;
        }
      });
      await clearDeletedAccount(userId);
    },

    countUnsentEdits,

    registerParticipant(participant) {
      participants.add(participant);
      return () => participants.delete(participant);
    },
  };
}
