import { randomUUID } from 'node:crypto';

import type { SignInResponse, User } from '../../src/services/api/types';
import { type DriverRecords, EMPTY_RECORDS } from '../../src/services/records/driverRecords';
import { buildUser } from '../testing/recordBuilders';
import { createProblem, type FakeRequest, type FakeServer } from './fakeServer';

/** The one-time code that the fake server accepts. */
export const FAKE_SIGN_IN_CODE = '246810';

export interface FakeAccount {
  user: User;
  /** Assign another value to revoke the token that the app holds. */
  token: string;
  password: string | null;
  records: DriverRecords;
}

export interface FakeAccountOptions extends Partial<DriverRecords> {
  email?: string;
  password?: string;
  isEditor?: boolean;
}

export interface FakeAccounts {
  createAccount(options?: FakeAccountOptions): FakeAccount;
  findAccount(email: string): FakeAccount | undefined;
  /** Later requests with the token of `account` get `account_deleted`. */
  deleteAccount(account: FakeAccount): void;
  /** Wraps `handler`, which then responds with 401 unless the request has an account's token. */
  requireAccount<Body, Result>(
    handler: (account: FakeAccount, request: FakeRequest<Body>) => Result,
  ): (request: FakeRequest<Body>) => Result | Response;
}

export function registerAccountHandlers(server: FakeServer): FakeAccounts {
  const accounts = new Map<string, FakeAccount>();
  const deletedTokens = new Set<string | undefined>();

  const createAccount: FakeAccounts['createAccount'] = (options = {}) => {
    const { email = 'driver@example.com', password = null, isEditor = false, ...records } = options;
    const user = buildUser({
      email,
      isEditor,
      isEmailVerified: !password,
      hasPassword: !!password,
    });
    const account = {
      user,
      token: randomUUID(),
      password,
      records: { ...EMPTY_RECORDS, ...records },
    };
    accounts.set(email, account);
    return account;
  };

  function deleteAccount({ user, token }: FakeAccount): void {
    accounts.delete(user.email);
    deletedTokens.add(token);
  }

  const requireAccount: FakeAccounts['requireAccount'] = (handler) => (request) => {
    const account = [...accounts.values()].find(({ token }) => token === request.token);
    const errorCode = deletedTokens.has(request.token) ? 'account_deleted' : 'unauthorized';
    return account ? handler(account, request) : createProblem(401, errorCode);
  };

  function signIn(email: string, password?: string): SignInResponse {
    const existingAccount = accounts.get(email);
    const { token, user } = existingAccount ?? createAccount({ email, password });
    return { token, user, isNewAccount: !existingAccount };
  }

  server.handle('post', '/auth/password', ({ body: { email, password } }) =>
    accounts.has(email) && accounts.get(email)?.password !== password
      ? createProblem(401, 'invalid_credentials')
      : signIn(email, password),
  );
  server.handle('post', '/auth/code/request', () => new Response(null, { status: 204 }));
  server.handle('post', '/auth/code/verify', ({ body: { email, code } }) =>
    code === FAKE_SIGN_IN_CODE ? signIn(email) : createProblem(401, 'invalid_code'),
  );
  server.handle(
    'get',
    '/me',
    requireAccount(({ user }) => user),
  );
  server.handle(
    'delete',
    '/me',
    requireAccount((account) => void deleteAccount(account)),
  );
  server.handle(
    'put',
    '/me/password',
    requireAccount((account, { body }) => {
      if (account.password !== null && body.currentPassword !== account.password) {
        const code = body.currentPassword ? 'incorrect' : 'required';
        const errors = [{ field: 'currentPassword', code, message: code }] as const;
        return createProblem(422, 'validation_failed', [...errors]);
      }
      account.password = body.password;
      account.user = { ...account.user, hasPassword: true };
      account.token = randomUUID();
      return signIn(account.user.email);
    }),
  );

  return {
    createAccount,
    deleteAccount,
    findAccount: (email) => accounts.get(email),
    requireAccount,
  };
}
