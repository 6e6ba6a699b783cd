import { REQUEST_TIMEOUT_MS } from '../../api/createApi.js';
import { createScore, readRecord } from '../../testing/online.js';
import { createTestServices } from '../../testing/services.js';
import { loadRecordStore } from '../../utils/recordStore.js';
import { loadAccountStore } from '../accountStore.js';
import { createScoreQueue, scoreQueueRecord } from '../scoreQueue.js';

const SCORE = createScore(1);

async function startQueue(switches) {
  const services = createTestServices({ signedInAs: 'Robin' });
  services.network.setSwitches(switches);
  const accountStore = await loadAccountStore(services);
  const store = await loadRecordStore(scoreQueueRecord, services.storage);
  const queue = createScoreQueue({ api: services.api, accountStore, store });
  queue.start();
  return {
    ...services,
    accountStore,
    queue,
    getStoredEntries: () => readRecord(services.storage, 'scoreQueue')?.entries ?? [],
    getRequestCount: () => services.network.listRequests('post /scores').length,
    async enqueueScores(...scores) {
      await Promise.all(scores.map(queue.enqueueScore));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

afterEach(() => jest.clearAllTimers());

test('a score is stored before its request starts', async () => {
  const { api, enqueueScores, getStoredEntries } = await startQueue();
  let entriesAtRequest;
  jest.spyOn(api, 'submitScore').mockImplementation(async () => {
    entriesAtRequest = getStoredEntries();
  });

  await enqueueScores(SCORE);

  expect(entriesAtRequest).toMatchObject([SCORE]);
});

test('a ranked score leaves the queue', async () => {
  const { enqueueScores, getStoredEntries } = await startQueue();

  await enqueueScores(SCORE);

  expect(getStoredEntries()).toEqual([]);
});

test('a score is not queued while signed out', async () => {
  const { accountStore, enqueueScores, queue } = await startQueue();
  accountStore.signOut();

  await enqueueScores(SCORE);

  expect(queue.getStatus(SCORE.sessionId)).toBeNull();
});

test('a repeated sessionId is queued once', async () => {
  const { enqueueScores, getStoredEntries } = await startQueue({ isOffline: true });

  await enqueueScores(SCORE, SCORE);

  expect(getStoredEntries()).toHaveLength(1);
});

test.each([
  ['a timeout', { delayMs: REQUEST_TIMEOUT_MS }],
  ['a network error', { isOffline: true }],
  ['a 500', { refusal: 'serverError' }],
  ['a 429', { refusal: 'rateLimited' }],
  ['a 401', { refusal: 'unauthorized' }],
  ['a 400 from a proxy', { refusal: 'proxyError' }],
  ['HTML with status 200', { refusal: 'captivePortal' }],
])('%s keeps the score in the queue', async (description, switches) => {
  const { enqueueScores, getStoredEntries, queue } = await startQueue(switches);

  await enqueueScores(SCORE);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(queue.getStatus(SCORE.sessionId)).toEqual({ state: 'queued' });
  expect(getStoredEntries()).toMatchObject([SCORE]);
});

test('a score that fails validation on the server leaves the queue', async () => {
  const { enqueueScores, getStoredEntries } = await startQueue();

  await enqueueScores({ ...SCORE, sessionId: 'not a UUID' });

  expect(getStoredEntries()).toEqual([]);
});

test('the delay between retries doubles', async () => {
  const { enqueueScores, getRequestCount } = await startQueue({ refusal: 'serverError' });
  await enqueueScores(SCORE);

  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000 - 1);
  expect(getRequestCount()).toBe(3);
  await jest.advanceTimersByTimeAsync(1);
  expect(getRequestCount()).toBe(4);
});

test('after a 429 nothing is sent until Retry-After has passed', async () => {
  const { enqueueScores, getRequestCount, queue } = await startQueue({ refusal: 'rateLimited' });
  await enqueueScores(SCORE);

  queue.retryNow();
  await jest.advanceTimersByTimeAsync(29_999);
  expect(getRequestCount()).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(getRequestCount()).toBe(2);
});

test('a score that always fails does not block the others', async () => {
  const { api, enqueueScores, getStoredEntries } = await startQueue();
  const scores = Array.from({ length: 30 }, (_, index) => createScore(index));
  const failingScore = scores.at(-1);
  const { submitScore } = api;
  api.submitScore = (token, score) =>
    score.sessionId === failingScore.sessionId
      ? Promise.reject({ code: 'server_error' })
      : submitScore(token, score);

  await enqueueScores(...scores);

  expect(getStoredEntries()).toMatchObject([failingScore]);
});

test('a score is sent even if it cannot be stored', async () => {
  const { enqueueScores, server, storage } = await startQueue();
  storage.setItem = () => Promise.reject(new Error('Disk full.'));

  await enqueueScores(SCORE);

  expect(server.listScores()).toHaveLength(1);
});

test('draining saves the queue once per batch, not once per score', async () => {
  const { enqueueScores, network, queue, storage } = await startQueue({ isOffline: true });
  await enqueueScores(...Array.from({ length: 100 }, (_, index) => createScore(index)));
  const setItem = jest.spyOn(storage, 'setItem');

  network.setSwitches({ isOffline: false });
  queue.retryNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(setItem).toHaveBeenCalledTimes(10);
});
