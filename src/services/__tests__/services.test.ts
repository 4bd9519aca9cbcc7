import { AppState, type AppStateStatus } from 'react-native';

import { createFakePlatform } from '../../../dev/testing/fakePlatform';
import { FakeWebSocket } from '../../../dev/testing/FakeWebSocket';
import { loadServices } from '../services';

const event = { type: 'reminderDue', reminderId: '1', title: 'Polen filtresi' } as const;

let stopServices: () => void;

afterEach(() => {
  stopServices();
  jest.restoreAllMocks();
});

it.each<[AppStateStatus[], number]>([
  [['active', 'background'], 0],
  [['background', 'active'], 1],
  [['active', 'inactive'], 1],
])('after app states %j, delivers a live event %i time(s)', async (states, expectedCount) => {
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  let setAppState: (state: AppStateStatus) => void;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, handler) => {
    setAppState = handler;
    return { remove: () => {} };
  });
  const services = await loadServices('http://server.test', createFakePlatform());
  stopServices = services.start();
  const listener = jest.fn();
  services.liveUpdates.subscribe(listener);

  states.forEach((state) => setAppState(state));
  FakeWebSocket.broadcastEvent(event);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
