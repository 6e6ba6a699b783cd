import * as fc from 'fast-check';

import { getSwipeDelta } from '../rules.js';
import { createPlaySession, getElapsedMs, getScore, reduceSession } from '../session.js';

const MINUTE_MS = 60_000;
const WALL_START_MS = Date.UTC(2026, 4, 1);

/** Applies `event`, or the event of that type, at `timeMs` on both clocks unless `wallMs` differs. */
function sendEvent(session, event, timeMs, wallMs = timeMs) {
  const now = { monotonicMs: timeMs, wallMs: WALL_START_MS + wallMs };
  return reduceSession(session, typeof event === 'string' ? { type: event } : event, now);
}

function createSession(difficulty = 'easy', seed = 1) {
  return createPlaySession({ sessionId: 'session-1', dimension: 3, difficulty, seed });
}

/** Returns a 3D session that started at time 0 with `rates`. */
function startSession(rates, difficulty) {
  return sendEvent({ ...createSession(difficulty), rates }, 'start', 0);
}

const adjustRate = (session, delta, timeMs) =>
  sendEvent(session, { type: 'adjust', delta }, timeMs);

/** Returns an Easy session whose hold started at 5000 ms. */
const startHold = () => adjustRate(startSession([0.5, 0.04, -0.04]), -0.48, 5000);

const pauseSession = () => sendEvent(startSession([0.5, 0, 0]), 'pause', 2000);

describe('swipes', () => {
  test.each([
    [500, 0.2],
    [-25, -0.01],
    [1251, 0.5],
    [-9000, -0.5],
  ])('a velocity of %i px/s changes the rate by %f', (velocityX, expectedDelta) => {
    expect(getSwipeDelta({ velocityX, translationX: velocityX })).toBeCloseTo(expectedDelta, 10);
  });

  test('a velocity against the translation changes nothing', () => {
    expect(getSwipeDelta({ velocityX: -80, translationX: 120 })).toBe(0);
  });

  test('only the selected plane changes', () => {
    const session = sendEvent(startSession([0.5, 0.5, 0]), { type: 'select', axis: 1 }, 0);

    expect(adjustRate(session, -0.25, 0).rates).toEqual([0.5, 0.25, 0]);
  });

  test('the applied change stops at the rate limit', () => {
    const session = adjustRate(startSession([1.75, 0, 0]), 0.5, 0);

    expect(session).toMatchObject({ rates: [2, 0, 0], lastAdjustment: { delta: 0.25 } });
  });

  test('a swipe while paused changes nothing', () => {
    const session = pauseSession();

    expect(adjustRate(session, -0.5, 3000)).toBe(session);
  });
});

describe('stillness', () => {
  test('a rate of 0.02 on Hard is not solved after 2 s', () => {
    expect(sendEvent(startSession([0.02, 0, 0], 'hard'), 'tick', 2000).state).toBe('running');
  });

  test('holding every rate under 0.05 on Easy for 1 s stops the timer', () => {
    const session = sendEvent(startHold(), 'tick', 6000);

    expect(session.state).toBe('solved');
    expect(getElapsedMs(session, 60_000)).toBe(6000);
  });

  test.each([
    ['easy', 0.05],
    ['normal', 0.025],
    ['hard', 0.01],
  ])('the tolerance on %s is %f, inclusive', (difficulty, tolerance) => {
    const getState = (rate) =>
      sendEvent(startSession([0, rate, 0], difficulty), 'tick', 1000).state;

    expect(getState(-tolerance - 1e-12)).toBe('solved');
    expect(getState(-tolerance - 1e-6)).toBe('running');
  });

  test('a hold of 999 ms is not enough', () => {
    expect(sendEvent(startHold(), 'tick', 5999).state).toBe('running');
  });

  test('a late tick does not add to the time', () => {
    expect(sendEvent(startHold(), 'tick', 9000).elapsedMs).toBe(6000);
  });

  test('a swipe within the tolerance keeps the hold', () => {
    expect(sendEvent(adjustRate(startHold(), 0.01, 5500), 'tick', 6000).state).toBe('solved');
  });

  test('leaving the tolerance restarts the hold', () => {
    const session = adjustRate(adjustRate(startHold(), 0.2, 5500), -0.2, 5600);

    expect(sendEvent(session, 'tick', 9000).elapsedMs).toBe(6600);
  });

  test('pausing during the hold restarts it on resume', () => {
    const session = sendEvent(sendEvent(startHold(), 'pause', 5900), 'resume', 20_000);

    expect(sendEvent(session, 'tick', 20_999).state).toBe('running');
    expect(sendEvent(session, 'tick', 21_000)).toMatchObject({ state: 'solved', elapsedMs: 6900 });
  });
});

describe('time', () => {
  test('the timer does not run before the start', () => {
    expect(getElapsedMs(createSession(), 5000)).toBe(0);
  });

  test('paused time is excluded', () => {
    expect(getElapsedMs(sendEvent(pauseSession(), 'resume', 12_000), 13_000)).toBe(3000);
  });

  test.each([-60, 60])('a wall-clock change of %i minutes does not alter the time', (minutes) => {
    expect(sendEvent(startHold(), 'tick', 6000, minutes * MINUTE_MS).elapsedMs).toBe(6000);
  });

  test.each([
    [29, 'running'],
    [30, 'running'],
    [31, 'abandoned'],
  ])('resuming after %i minutes leaves the session %s', (minutes, expectedState) => {
    expect(sendEvent(pauseSession(), 'resume', 2000 + minutes * MINUTE_MS).state).toBe(
      expectedState,
    );
  });

  test('a pause expires while the monotonic clock is stopped', () => {
    expect(sendEvent(pauseSession(), 'tick', 3000, 31 * MINUTE_MS).abandonReason).toBe('timeout');
  });

  test('a pause expires although the wall clock is set back', () => {
    expect(sendEvent(pauseSession(), 'tick', 31 * MINUTE_MS, 0).abandonReason).toBe('timeout');
  });
});

describe('any sequence of events', () => {
  const swipes = fc
    .integer({ min: -5000, max: 5000 })
    .map((velocityX) => getSwipeDelta({ velocityX, translationX: velocityX }));
  const events = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('start', 'pause', 'resume', 'tick') },
    { weight: 6, arbitrary: swipes.map((delta) => ({ type: 'adjust', delta })) },
    { weight: 2, arbitrary: fc.nat(4).map((axis) => ({ type: 'select', axis })) },
    { weight: 1, arbitrary: fc.constant({ type: 'abandon', reason: 'quit' }) },
  );
  const steps = fc.array(fc.record({ event: events, delayMs: fc.nat(1500), wallMs: fc.nat(2e6) }), {
    size: 'large',
  });
  // Starts near the rate limit and near stillness, so that sequences reach both.
  const initialRates = fc.constantFrom([1.9, -1.9, 0], [0.5, 0, 0], [0.01, 0, 0]);

  /** Yields `{ session, timeMs }` after each event. */
  const histories = fc.tuple(initialRates, steps).map(([rates, sequence]) => {
    let session = { ...createSession(), rates };
    let timeMs = 0;
    return sequence.map(({ event, delayMs, wallMs }) => {
      timeMs += delayMs;
      session = sendEvent(session, event, timeMs, wallMs);
      return { session, timeMs };
    });
  });
  const assertOnHistories = (predicate) =>
    fc.assert(fc.property(histories, predicate), { numRuns: 300 });

  test('keeps every rate within ±2', () => {
    assertOnHistories((history) =>
      history.every(({ session }) => session.rates.every((rate) => Math.abs(rate) <= 2)),
    );
  });

  test('keeps the time between 0 and the time that has passed', () => {
    assertOnHistories((history) =>
      history.every(({ session, timeMs }) => {
        const elapsedMs = getElapsedMs(session, timeMs);
        return elapsedMs >= 0 && elapsedMs <= timeMs;
      }),
    );
  });

  test('gives at most one result', () => {
    assertOnHistories((history) => {
      const solvedSessions = history
        .map(({ session }) => session)
        .filter(({ state }) => state === 'solved');
      return new Set(solvedSessions).size <= 1;
    });
  });
});

test('the score of a solved session has its time, its id and the wall-clock time of the solve', () => {
  expect(getScore(sendEvent(startHold(), 'tick', 6000))).toEqual({
    dimension: 3,
    difficulty: 'easy',
    timeMs: 6000,
    achievedAt: '2026-05-01T00:00:06.000Z',
    sessionId: 'session-1',
  });
});
