import { expect, test } from '@playwright/test';

import { createMemoryNetwork } from '../mobile/dev/memoryNetwork.js';
import { createMemoryServer, TEST_CODE } from '../mobile/dev/memoryServer.js';
import { api as serverApi, createEmail, createScore, readCode } from './support/online.js';

const BACKENDS = [
  { name: 'real server', api: serverApi, getCode: readCode },
  {
    name: 'in-memory server',
    api: createMemoryNetwork(createMemoryServer()).api,
    getCode: async () => TEST_CODE,
  },
];

/** No other test writes to this leaderboard, and its sample players are all slower than 2 s. */
const LEADERBOARD = { dimension: 5, difficulty: 'hard' };

const expectError = (request, error) => expect(request).rejects.toMatchObject(error);

for (const { name, api, getCode } of BACKENDS) {
  test.describe(`API contract, ${name}`, () => {
    test.describe.configure({ mode: 'default' });

    let email;
    let code;
    let player;
    let tokens;

    async function createPlayer() {
      email = createEmail();
      await api.requestCode({ email });
      code = await getCode(email);
      const credentials = await api.verifyCode({ email, code });
      tokens.push(credentials.token);
      return credentials;
    }

    const submitTime = (timeMs, token = player.token) =>
      api.submitScore(token, createScore({ ...LEADERBOARD, timeMs }));

    test.beforeEach(async () => {
      tokens = [];
      player = await createPlayer();
    });

    test.afterEach(() => Promise.allSettled(tokens.map(api.deleteAccount)));

    test('a new account has a generated name', () => {
      expect(player.displayName).toMatch(/^Player \d{4}$/);
    });

    test('an invalid address names its field', () =>
      expectError(api.requestCode({ email: 'robin' }), {
        code: 'invalid_request',
        fields: { email: [expect.any(String)] },
      }));

    test('a second code within a minute is rate limited', () =>
      expectError(api.requestCode({ email }), {
        code: 'rate_limited',
        retryAfterMs: expect.any(Number),
      }));

    test('a code works once', () =>
      expectError(api.verifyCode({ email, code }), { code: 'invalid_code' }));

    test('a name is normalized and stored', async () => {
      await api.updateProfile(player.token, { displayName: ' E\u0301lodie   88 ' });

      expect(await api.getProfile(player.token)).toEqual({
        userId: player.userId,
        displayName: 'Élodie 88',
      });
    });

    for (const displayName of ['ab', 'a'.repeat(21), 'Robin!', '\u3164\u3164\u3164']) {
      test(`the name ${encodeURI(displayName)} is refused`, () =>
        expectError(api.updateProfile(player.token, { displayName }), {
          code: 'invalid_request',
          fields: { displayName: [expect.any(String)] },
        }));
    }

    test('a slower time keeps the best one', async () => {
      await submitTime(1600);

      expect(await submitTime(1700)).toEqual({ rank: 1, bestTimeMs: 1600, isNewBest: false });
    });

    test('a repeated sessionId changes nothing', async () => {
      const score = createScore({ ...LEADERBOARD, timeMs: 1700 });
      await api.submitScore(player.token, score);

      const result = await api.submitScore(player.token, { ...score, timeMs: 1600 });

      expect(result).toEqual({ rank: 1, bestTimeMs: 1700, isNewBest: false });
    });

    test('a time under 1,500 ms is implausible', () =>
      expectError(submitTime(1499), { code: 'implausible' }));

    test('equal times share a rank', async () => {
      await submitTime(1600);
      await submitTime(1600, (await createPlayer()).token);

      const result = await submitTime(1700, (await createPlayer()).token);

      expect(result.rank).toBe(3);
    });

    test('the own entry equals its row in the list', async () => {
      await submitTime(1600);

      const { entries, ownEntry } = await api.getLeaderboard(player.token, LEADERBOARD);

      expect(ownEntry).toEqual({
        rank: 1,
        userId: player.userId,
        displayName: player.displayName,
        timeMs: 1600,
        achievedAt: expect.any(String),
      });
      expect(entries[0]).toEqual(ownEntry);
    });

    test('without a token there is no own entry', async () => {
      await submitTime(1600);

      expect((await api.getLeaderboard(undefined, LEADERBOARD)).ownEntry).toBeNull();
    });

    test('a signed-out token is unauthorized, on the leaderboard too', async () => {
      await api.signOut(player.token);

      await expectError(api.getLeaderboard(player.token, LEADERBOARD), { code: 'unauthorized' });
    });

    test('deletion removes the scores', async () => {
      await submitTime(1600);

      await api.deleteAccount(player.token);

      const { entries } = await api.getLeaderboard(undefined, LEADERBOARD);
      expect(entries.map(({ userId }) => userId)).not.toContain(player.userId);
    });

    test('a score card needs a score', () =>
      expectError(api.createScoreCard(player.token, LEADERBOARD), { code: 'not_found' }));

    test('a score card is a link to a PNG', async () => {
      await submitTime(1600);

      const { url } = await api.createScoreCard(player.token, LEADERBOARD);

      expect(url).toMatch(/^http.+\/score-cards\/.+\.png$/);
    });
  });
}
