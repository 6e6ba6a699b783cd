import * as v from 'valibot';

import { getUnsubmittedScores, progressRecord } from '../progress.js';
import { applyScore, assignOwner, evaluateScore, INITIAL_PROGRESS } from '../progressRules.js';

const SCORE = {
  dimension: 3,
  difficulty: 'easy',
  timeMs: 9000,
  achievedAt: '2026-05-01T10:00:00.000Z',
  sessionId: 'first-session',
};
const SIGNED_OUT = { userId: null, isAssisted: false };
const ASSISTED = { userId: null, isAssisted: true };
const PROGRESS = applyScore(INITIAL_PROGRESS, SCORE, SIGNED_OUT);

describe('unlocking', () => {
  test('a solve unlocks the next dimension', () => {
    expect(PROGRESS.unlocked).toEqual([3, 4]);
  });

  test('only the first solve of a dimension reports an unlock', () => {
    const hardScore = { ...SCORE, difficulty: 'hard' };

    expect(evaluateScore(INITIAL_PROGRESS, SCORE, SIGNED_OUT).unlockedDimension).toBe(4);
    expect(evaluateScore(PROGRESS, hardScore, SIGNED_OUT).unlockedDimension).toBeNull();
  });

  test('a 6D solve unlocks nothing', () => {
    const progress = { ...INITIAL_PROGRESS, unlocked: [3, 4, 5, 6] };

    const { unlocked } = applyScore(progress, { ...SCORE, dimension: 6 }, SIGNED_OUT);

    expect(unlocked).toEqual([3, 4, 5, 6]);
  });
});

describe('best times', () => {
  test.each([
    [8999, 'second-session'],
    [9000, 'first-session'],
    [9001, 'first-session'],
  ])('after 9000 ms and then %i ms, the best belongs to %s', (timeMs, expectedSessionId) => {
    const score = { ...SCORE, timeMs, sessionId: 'second-session' };

    const { bestTimes } = applyScore(PROGRESS, score, SIGNED_OUT);

    expect(bestTimes['3-easy'].sessionId).toBe(expectedSessionId);
  });

  test('each difficulty has its own best time', () => {
    const score = { ...SCORE, difficulty: 'hard', timeMs: 20_000 };

    expect(applyScore(PROGRESS, score, SIGNED_OUT).bestTimes).toMatchObject({
      '3-easy': { timeMs: 9000 },
      '3-hard': { timeMs: 20_000 },
    });
  });
});

describe('unsubmitted scores', () => {
  test('include a best time set while signed out', () => {
    expect(getUnsubmittedScores(PROGRESS.bestTimes)).toEqual([SCORE]);
  });

  test('exclude a best time once it has an owner', () => {
    const { bestTimes } = assignOwner(PROGRESS, ['3-easy'], 'user-1');

    expect(getUnsubmittedScores(bestTimes)).toEqual([]);
  });

  test('exclude a best time set with step buttons', () => {
    const { bestTimes } = applyScore(INITIAL_PROGRESS, SCORE, ASSISTED);

    expect(getUnsubmittedScores(bestTimes)).toEqual([]);
  });

  test('keep a swipe time after a faster run with step buttons', () => {
    const { bestTimes } = applyScore(PROGRESS, { ...SCORE, timeMs: 5000 }, ASSISTED);

    expect(getUnsubmittedScores(bestTimes)).toEqual([SCORE]);
  });

  test('include a swipe time that is slower than an earlier run with step buttons', () => {
    const progress = applyScore(INITIAL_PROGRESS, { ...SCORE, timeMs: 5000 }, ASSISTED);

    const { bestTimes } = applyScore(progress, SCORE, SIGNED_OUT);

    expect(getUnsubmittedScores(bestTimes)).toEqual([SCORE]);
  });
});

describe('the stored record', () => {
  const parseProgress = (data) => v.parse(progressRecord.schema, data);

  test('starts with only 3D unlocked', () => {
    expect(parseProgress({})).toEqual({
      unlocked: [3],
      bestTimes: {},
      assistedBestTimes: {},
      prefersStepButtons: false,
    });
  });

  test('drops an invalid best time alone', () => {
    const bestTimes = { ...PROGRESS.bestTimes, '4-easy': { timeMs: -1 }, '9-easy': SCORE };

    expect(parseProgress({ ...PROGRESS, bestTimes }).bestTimes).toEqual(PROGRESS.bestTimes);
  });

  test('keeps every dimension below the highest valid unlock', () => {
    expect(parseProgress({ unlocked: ['three', 5, 9] }).unlocked).toEqual([3, 4, 5]);
  });
});
