import { createLiveUpdates, IDLE_TIMEOUT_MS } from '../liveUpdates';

let sockets: ControlledSocket[];

class ControlledSocket {
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (message: { data: string }) => void;
  send = jest.fn();
  close = jest.fn();
  url: string;

  constructor(url: string) {
    this.url = url;
    sockets.push(this);
  }
}

const getLastSocket = () => sockets.at(-1)!;

function setUp(token: string | null = null) {
  const listener = jest.fn();
  const liveUpdates = createLiveUpdates('https://api.example.com');
  liveUpdates.setConditions({ isActive: true, token });
  const unsubscribe = liveUpdates.subscribe(listener);
  getLastSocket().onopen?.();
  return { liveUpdates, listener, unsubscribe };
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: ControlledSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the token in a message, not in the URL', () => {
  setUp('token-1');

  expect(getLastSocket().url).toBe('wss://api.example.com/events');
  expect(getLastSocket().send).toHaveBeenCalledWith('{"type":"authenticate","token":"token-1"}');
});

it('delivers events, and neither heartbeats nor malformed messages', () => {
  const { listener } = setUp();
  const event = { type: 'reminderDue', reminderId: '1', title: 'Polen filtresi' };

  for (const data of ['{"type":"heartbeat"}', 'null', '<html>', JSON.stringify(event)]) {
    getLastSocket().onmessage?.({ data });
  }

  expect(listener.mock.calls).toEqual([[event]]);
});

it('doubles the delay between reconnections', () => {
  setUp();
  getLastSocket().onclose?.();
  jest.advanceTimersByTime(1000);
  getLastSocket().onclose?.();

  jest.advanceTimersByTime(1999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

it('emits resync after a reconnection', () => {
  const { listener } = setUp();
  getLastSocket().onclose?.();

  jest.advanceTimersByTime(1000);
  getLastSocket().onopen?.();

  expect(listener.mock.calls).toEqual([[{ type: 'resync' }]]);
});

it('replaces a connection whose heartbeats stop', () => {
  setUp();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + 1000);

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('stays closed in the background', () => {
  const { liveUpdates } = setUp();

  liveUpdates.setConditions({ isActive: false, token: null });
  jest.advanceTimersByTime(10 * IDLE_TIMEOUT_MS);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
});

it("replaces the signed-out driver's connection with an anonymous one", () => {
  const { liveUpdates } = setUp('token-1');

  liveUpdates.setConditions({ isActive: true, token: null });
  getLastSocket().onopen?.();

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets[1]?.send).not.toHaveBeenCalled();
});

it('closes when its last listener unsubscribes', () => {
  setUp().unsubscribe();

  expect(getLastSocket().close).toHaveBeenCalled();
});
