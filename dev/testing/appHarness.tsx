import { getStateFromPath } from '@react-navigation/native';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { translators } from '../../src/i18n/translators';
import { linking } from '../../src/navigation/linking';
import type { LiveEvent, VehicleModel } from '../../src/services/api/types';
import { writeSession } from '../../src/stores/authStore';
import type { FakeAccount, FakeAccountOptions, FakeAccounts } from '../fake-server/accounts';
import { registerDefaultHandlers } from '../fake-server/defaultHandlers';
import { startFakeServer, type FakeServer } from '../fake-server/fakeServer';
import { createFakePlatform, type FakePlatform } from './fakePlatform';
import { FakeWebSocket } from './FakeWebSocket';

/** The app's English text. */
export const { t } = translators.en;

export interface AppHarness {
  platform: FakePlatform;
  server: FakeServer;
  accounts: FakeAccounts;
  user: ReturnType<typeof userEvent.setup>;
  /** Creates an account on the fake server and stores its session on the phone. */
  signIn(options?: FakeAccountOptions): Promise<FakeAccount>;
  /** Starts the app at deep link `path`. A second call restarts it with its storage intact. */
  open(path?: string): Promise<void>;
  emitLiveEvent(event: LiveEvent): Promise<void>;
}

let stopCurrentHarness: (() => Promise<void>) | undefined;

afterEach(async () => {
  await stopCurrentHarness?.();
  stopCurrentHarness = undefined;
});

/** Prepares the whole app on a fake phone and the fake server. Nothing renders until `open`. */
export async function setUpApp(vehicleModels: VehicleModel[] = []): Promise<AppHarness> {
  // HTTP responses update the app at any time, which no act() scope can cover. Tests wait for the
  // result with `findBy` and `waitFor` instead.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false, WebSocket: FakeWebSocket });
  const platform = createFakePlatform();
  const server = await startFakeServer();
  const accounts = registerDefaultHandlers(server, vehicleModels);
  let isMounted = false;
  stopCurrentHarness = server.close;

  return {
    platform,
    server,
    accounts,
    user: userEvent.setup(),
    async signIn(options) {
      const account = accounts.createAccount(options);
      await writeSession(platform.secureStorage, { user: account.user, token: account.token });
      return account;
    },
    async open(path = '/') {
      if (isMounted) {
        await screen.unmountAsync();
      }
      isMounted = true;
      const navigationState = getStateFromPath(path, linking.config);
      await renderAsync(
        <App platform={platform} apiUrl={server.url} initialNavigationState={navigationState} />,
      );
    },
    emitLiveEvent: (event) => act(async () => FakeWebSocket.broadcastEvent(event)),
  };
}
