import type { VehicleModel } from '../../src/services/api/types';
import { type FakeAccounts, registerAccountHandlers } from './accounts';
import { registerBannerHandlers } from './banners';
import type { FakeServer } from './fakeServer';
import { registerPhotoHandlers } from './photos';
import { registerPlaceHandlers } from './places';
import { registerRecordHandlers } from './records';
import { registerRouteHandlers } from './routePlans';

/** Registers the routes that the app calls on any screen. A test overrides them as it needs. */
export function registerDefaultHandlers(
  server: FakeServer,
  vehicleModels: VehicleModel[],
): FakeAccounts {
  const accounts = registerAccountHandlers(server);
  registerRecordHandlers(server, accounts, (modelId) =>
    vehicleModels.find(({ id }) => id === modelId),
  );
  server.handle('get', '/vehicle-models', () => vehicleModels);
  registerBannerHandlers(server, []);
  registerPhotoHandlers(server, accounts);
  registerPlaceHandlers(server);
  registerRouteHandlers(server);
  return accounts;
}
