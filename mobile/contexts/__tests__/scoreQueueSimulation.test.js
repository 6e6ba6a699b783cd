import { REQUEST_TIMEOUT_MS } from '../../api/createApi.js';
import { TEST_CODE } from '../../dev/memoryServer.js';
import { createScore, readRecord } from '../../testing/online.js';
import { createTestServices } from '../../testing/services.js';
import { createRandomGenerator } from '../../utils/random.js';
import { loadRecordStore } from '../../utils/recordStore.js';
import { loadAccountStore } from '../accountStore.js';
import { createScoreQueue, scoreQueueRecord } from '../scoreQueue.js';

const SOLVE_COUNT = 1000;
const EMAILS = ['ada@example.com', 'kai@example.com', 'robin@example.com'];
const NO_FAULT = { delayMs: 0, isOffline: false, refusal: null };
const FAULTS = [
  {},
  { delayMs: 3000 },
  { delayMs: REQUEST_TIMEOUT_MS },
  { isOffline: true },
  ...['serverError', 'rateLimited', 'unauthorized'].map((refusal) => ({ refusal })),
  ...['captivePortal', 'proxyError', 'lostResponse'].map((refusal) => ({ refusal })),
];

/** Starts the account store and the queue. After `kill()` none of their writes reaches a storage. */
async function launchApp(services) {
  let isKilled = false;
  const guardStorage = (storage) => ({
    getItem: storage.getItem,
    setItem: async (key, text) => isKilled || storage.setItem(key, text),
  });
  const api = { ...services.api };
  const secureStorage = guardStorage(services.secureStorage);
  const accountStore = await loadAccountStore({ api, secureStorage });
  const store = await loadRecordStore(scoreQueueRecord, guardStorage(services.storage));
  const queue = createScoreQueue({ api, accountStore, store });
  const stopQueue = queue.start();
  // Sign-in bypasses the faults, which are aimed at the queue.
  api.verifyCode = async ({ email }) => services.server.signIn(email);
  return {
    accountStore,
    queue,
    signIn: (email) => accountStore.signIn({ email, code: TEST_CODE }),
    kill() {
      isKilled = true;
      stopQueue();
    },
  };
}

async function runSimulation(seed) {
  const getRandom = createRandomGenerator(seed);
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const services = createTestServices();
  const expectedScores = [];
  let app = await launchApp(services);

  async function solvePuzzle() {
    if (!app.accountStore.getCredentials()) await app.signIn(pickItem(EMAILS));
    const timeMs = 2000 + Math.floor(getRandom() * 60_000);
    const score = createScore(expectedScores.length, { timeMs, dimension: pickItem([3, 4, 5, 6]) });
    const { userId } = app.accountStore.getCredentials();
    expectedScores.push({ userId, sessionId: score.sessionId, timeMs });
    await app.queue.enqueueScore(score);
  }
  async function restartApp() {
    app.kill();
    app = await launchApp(services);
  }
  async function switchAccount() {
    if (app.accountStore.getCredentials()) app.accountStore.signOut();
    await app.signIn(pickItem(EMAILS));
  }
  const changeFault = () => services.network.setSwitches({ ...NO_FAULT, ...pickItem(FAULTS) });
  const advanceTime = () => jest.advanceTimersByTimeAsync(getRandom() * 8000);
  const restoreConnection = () => app.queue.retryNow();

  const steps = [
    solvePuzzle,
    restartApp,
    switchAccount,
    changeFault,
    advanceTime,
    restoreConnection,
  ];
  while (expectedScores.length < SOLVE_COUNT) await pickItem([solvePuzzle, ...steps])();

  services.network.setSwitches(NO_FAULT);
  for (const email of EMAILS) {
    await app.signIn(email);
    await jest.advanceTimersByTimeAsync(60_000);
  }
  app.kill();
  return { ...services, expectedScores };
}

test.each([1, 2])(
  '1,000 solves amid faults, restarts and account switches each reach their owner once (seed %d)',
  async (seed) => {
    const { expectedScores, server, storage } = await runSimulation(seed);

    const serverScores = server.listScores();
    serverScores.sort((first, second) => first.sessionId.localeCompare(second.sessionId));
    expect(serverScores).toEqual(expectedScores);
    expect(readRecord(storage, 'scoreQueue').entries).toEqual([]);
  },
);
