import fc from 'fast-check';

import { createFakePlatform } from '../../../dev/testing/fakePlatform';
import { buildChargeSession, buildUser, buildVehicle } from '../../../dev/testing/recordBuilders';
import { createSimulatedNetwork, type Outcome } from '../../../dev/testing/simulatedNetwork';
import type { KeyValueStorage } from '../../platform/storage';
import { DEFAULT_SETTINGS } from '../records/driverRecords';
import type { Mutation } from '../records/mutations';
import { loadServices, type Services } from '../services';

const SEED = 20270110;
const RUN_COUNT = 150;
const MAX_RECOVERY_STEP_COUNT = 1000;

const vehicleIdArbitrary = fc.constantFrom('car-1', 'car-2');
const sessionIdArbitrary = fc.constantFrom('session-1', 'session-2', 'session-3');
const valueArbitrary = fc.integer({ min: 1, max: 200 });
const requestKindArbitrary = fc.constantFrom('read', 'write');
const outcomeArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constant<Outcome>('success') },
  fc.constant<Outcome>('lostResponse'),
  fc.constantFrom<Outcome>('lostRequest', 401, 408, 429, 500, 503),
);
const editArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('saveVehicle'),
    vehicleId: vehicleIdArbitrary,
    value: valueArbitrary,
  }),
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('saveSession'),
      sessionId: sessionIdArbitrary,
      vehicleId: vehicleIdArbitrary,
      value: valueArbitrary,
    }),
  },
  fc.record({ type: fc.constant('deleteSession'), sessionId: sessionIdArbitrary }),
  fc.record({ type: fc.constant('deleteVehicle'), vehicleId: vehicleIdArbitrary }),
  fc.record({ type: fc.constant('savePrice'), value: valueArbitrary }),
);
const stepArbitrary = fc.oneof(
  { weight: 6, arbitrary: editArbitrary },
  {
    weight: 12,
    arbitrary: fc.record({
      type: fc.constant('respond'),
      kind: requestKindArbitrary,
      outcome: outcomeArbitrary,
    }),
  },
  // The process ends after a response, once `writeCount` more storage writes have completed.
  fc.record({ type: fc.constant('crash'), outcome: outcomeArbitrary, writeCount: fc.nat(4) }),
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('wait', 'refetch', 'signIn') }) },
  fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }),
);

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the driver entered, kept independently of the code under test. */
interface DriverModel {
  nicknames: Record<string, string>;
  sessions: Record<string, { vehicleId: string; amountTry: number }>;
  petrolPriceTryPerL: unknown;
}

/** Applies `edit` to `model`. Returns null if the app would not offer the edit. */
function applyEdit(model: DriverModel, edit: Edit): Mutation | null {
  switch (edit.type) {
    case 'saveVehicle': {
      const record = buildVehicle({ id: edit.vehicleId, nickname: String(edit.value) });
      model.nicknames[record.id] = record.nickname;
      return { operation: 'save', resource: 'vehicles', record };
    }
    case 'deleteVehicle': {
      delete model.nicknames[edit.vehicleId];
      model.sessions = Object.fromEntries(
        Object.entries(model.sessions).filter(
          ([, session]) => session.vehicleId !== edit.vehicleId,
        ),
      );
      const record = buildVehicle({ id: edit.vehicleId });
      return { operation: 'delete', resource: 'vehicles', record };
    }
    case 'saveSession': {
      if (!(edit.vehicleId in model.nicknames)) {
        return null;
      }
      const values = { vehicleId: edit.vehicleId, amountTry: edit.value };
      model.sessions[edit.sessionId] = values;
      const record = buildChargeSession({ id: edit.sessionId, ...values });
      return { operation: 'save', resource: 'chargeSessions', record };
    }
    case 'deleteSession': {
      delete model.sessions[edit.sessionId];
      const record = buildChargeSession({ id: edit.sessionId });
      return { operation: 'delete', resource: 'chargeSessions', record };
    }
    case 'savePrice':
      model.petrolPriceTryPerL = edit.value;
      return { resource: 'settings', changes: { petrolPriceTryPerL: edit.value } };
  }
}

function summarizeRecords(
  vehicles: Iterable<any>,
  sessions: Iterable<any>,
  settings: { petrolPriceTryPerL?: unknown },
): DriverModel {
  return {
    nicknames: Object.fromEntries([...vehicles].map(({ id, nickname }) => [id, nickname])),
    sessions: Object.fromEntries(
      [...sessions].map(({ id, vehicleId, amountTry }) => [id, { vehicleId, amountTry }]),
    ),
    petrolPriceTryPerL: settings.petrolPriceTryPerL,
  };
}

/** After `limitWrites(count)` and `count` more writes, no write completes any more. */
function createInterruptibleStorage(storage: KeyValueStorage) {
  let remainingWriteCount = Infinity;
  const runWrite = (write: () => Promise<void>): Promise<void> =>
    remainingWriteCount-- > 0 ? write() : new Promise(() => {});
  return {
    ...storage,
    setItem: (key: string, text: string) => runWrite(() => storage.setItem(key, text)),
    removeItem: (key: string) => runWrite(() => storage.removeItem(key)),
    limitWrites: (count: number) => (remainingWriteCount = count),
  };
}

async function runScenario(steps: Step[]): Promise<void> {
  const platform = createFakePlatform();
  const network = createSimulatedNetwork(DEFAULT_SETTINGS);
  jest.spyOn(globalThis, 'fetch').mockImplementation(network.fetch);
  const model: DriverModel = { nicknames: {}, sessions: {}, petrolPriceTryPerL: null };
  const user = buildUser();
  let tokenCount = 0;

  async function startApp() {
    const storage = createInterruptibleStorage(platform.storage);
    const services: Services = await loadServices('http://server.test', { ...platform, storage });
    return { ...services, storage, stop: services.start() };
  }
  const signIn = () => app.accounts.signIn({ user, token: `token-${(tokenCount += 1)}` });
  const getState = () => app.accounts.store.getState();
  const flushPendingTasks = () => jest.advanceTimersByTimeAsync(1);

  async function runStep(step: Step): Promise<unknown> {
    switch (step.type) {
      case 'respond':
        return network.completeRequests(step.kind, step.outcome);
      case 'crash':
        app.storage.limitWrites(step.writeCount);
        network.completeRequests('write', step.outcome);
        await flushPendingTasks();
        app.storage.limitWrites(0);
        app.stop();
        network.dropRequests();
        jest.clearAllTimers();
        return (app = await startApp());
      case 'wait':
        return jest.advanceTimersToNextTimerAsync();
      case 'refetch':
        return void getState().account?.cache.refetchRecords();
      case 'signIn':
        return signIn();
      case 'setOnline':
        return platform.connectivity.setOnline(step.isOnline);
      default: {
        const mutation = applyEdit(model, step);
        return mutation && getState().account?.queue.enqueueMutation(mutation);
      }
    }
  }

  let app = await startApp();
  try {
    await signIn();
    for (const step of steps) {
      await runStep(step);
      await flushPendingTasks();
      const { vehicles, chargeSessions, settings } = getState().records;
      expect(summarizeRecords(vehicles, chargeSessions, settings)).toEqual(model);
    }

    platform.connectivity.setOnline(true);
    await signIn();
    for (let count = 0; count < MAX_RECOVERY_STEP_COUNT; count += 1) {
      if (getState().queue.pending.length === 0) {
        break;
      }
      if (network.countOpenRequests() === 0) {
        await jest.advanceTimersToNextTimerAsync();
      }
      network.completeRequests('read', 'success');
      network.completeRequests('write', 'success');
      await flushPendingTasks();
    }

    const { vehicles, 'charge-sessions': sessions } = network.collections;
    expect(summarizeRecords(vehicles!.values(), sessions!.values(), network.settings)).toEqual(
      model,
    );
    expect(app.accounts.countUnsentEdits()).toBe(0);
  } finally {
    app.stop();
    jest.clearAllTimers();
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("shows the driver's edits at every step and ends with them on the server, under any faults", async () => {
  const scenarioArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 120, size: 'max' });
  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
});
