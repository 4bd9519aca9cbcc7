import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SecureStorage } from '../platform/storage';
import type { User } from '../services/api/types';
import { userSchema } from '../services/records/recordSchemas';
import { parseJson } from '../services/storage/parseJson';

const SESSION_KEY = 'session';
const FORMAT_VERSION = 1;

const storedSessionSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  user: userSchema,
  token: z.string().nullable(),
});

export interface Session {
  user: User;
  /** Null after a 401: the driver's data stays on the phone, and nothing is sent. */
  token: string | null;
}

export interface AuthState {
  /** Null for a guest. */
  session: Session | null;
  /** The action that a guest asked for, which runs after Sign In succeeds. */
  actionAfterSignIn: (() => void) | null;
  /** For a short time after a code sign-in, a new password does not need the current one. */
  hasSignedInWithCode: boolean;
  /** Whether the last session ended because a 401 reported its account as deleted. */
  isAccountDeleted: boolean;
}

export type AuthStore = StoreApi<AuthState>;

export async function loadAuthStore(secureStorage: SecureStorage): Promise<AuthStore> {
  const storedSession = parseJson(await secureStorage.getItem(SESSION_KEY), storedSessionSchema);
  const session = storedSession && { user: storedSession.user, token: storedSession.token };
  return createStore<AuthState>(() => ({
    session,
    actionAfterSignIn: null,
    hasSignedInWithCode: false,
    isAccountDeleted: false,
  }));
}

export function writeSession(
  secureStorage: Pick<SecureStorage, 'setItem'>,
  session: Session,
): Promise<void> {
  return secureStorage.setItem(
    SESSION_KEY,
    JSON.stringify({ version: FORMAT_VERSION, ...session }),
  );
}

export function removeSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
