import { clampRate } from '../../hypercube/rotation.js';
import { createPuzzle } from './puzzle.js';
import { HOLD_DURATION_MS, isWithinTolerance, PAUSE_LIMIT_MINUTES } from './rules.js';

/**
 * @typedef {{ monotonicMs: number, wallMs: number }} Instant One reading of both clocks.
 *
 * @typedef {{ type: 'start' | 'pause' | 'resume' | 'tick' }
 *   | { type: 'select', axis: number }
 *   | { type: 'adjust', delta: number }
 *   | { type: 'abandon', reason: 'quit' | 'reset' }} SessionEvent
 */

const PAUSE_LIMIT_MS = PAUSE_LIMIT_MINUTES * 60_000;

/** `isAssisted` marks a session with step buttons, whose time never enters a leaderboard. */
export function createPlaySession({ sessionId, dimension, difficulty, seed, isAssisted = false }) {
  return {
    id: sessionId,
    dimension,
    difficulty,
    seed,
    isAssisted,
    ...createPuzzle({ dimension, difficulty, seed }),
    state: 'ready',
    selectedAxis: 0,
    changedAxes: [],
    lastAdjustment: null,
    // Wall-clock times.
    startedAt: null,
    solvedAt: null,
    // The running time before `runningSinceMs`, which is on the monotonic clock like `stillSinceMs`.
    elapsedMs: 0,
    runningSinceMs: null,
    stillSinceMs: null,
    pausedInstant: null,
    abandonReason: null,
  };
}

export function getElapsedMs({ state, elapsedMs, runningSinceMs }, monotonicMs) {
  if (state !== 'running') return elapsedMs;
  return elapsedMs + Math.max(0, Math.round(monotonicMs - runningSinceMs));
}

/** Returns the time until the hold completes or the pause expires, or null if neither is pending. */
export function getTimeoutMs({ state, stillSinceMs, pausedInstant }, now) {
  if (state === 'running' && stillSinceMs !== null) {
    return stillSinceMs + HOLD_DURATION_MS - now.monotonicMs;
  }
  if (state === 'paused') {
    // The monotonic clock can stop while the device sleeps, and the wall clock can be set back.
    const pausedMs = Math.max(
      now.monotonicMs - pausedInstant.monotonicMs,
      now.wallMs - pausedInstant.wallMs,
    );
    // A pause of exactly the limit is still allowed.
    return PAUSE_LIMIT_MS + 1 - pausedMs;
  }
  return null;
}

function abandonSession(session, { reason }) {
  return { ...session, state: 'abandoned', abandonReason: reason };
}

function applyTimeout(session, now) {
  const timeoutMs = getTimeoutMs(session, now);
  if (timeoutMs === null || timeoutMs > 0) return session;
  if (session.state === 'paused') return abandonSession(session, { reason: 'timeout' });
  // The time ends with the hold, however late the event that reports it.
  const elapsedMs = getElapsedMs(session, session.stillSinceMs + HOLD_DURATION_MS);
  return { ...session, state: 'solved', elapsedMs, solvedAt: now.wallMs };
}

function updateHold(session, now) {
  const isStill = isWithinTolerance(session.rates, session.difficulty);
  return { ...session, stillSinceMs: isStill ? (session.stillSinceMs ?? now.monotonicMs) : null };
}

function runSession(session, event, now) {
  const startedAt = session.startedAt ?? now.wallMs;
  return updateHold(
    { ...session, state: 'running', startedAt, runningSinceMs: now.monotonicMs },
    now,
  );
}

function pauseSession(session, event, now) {
  const elapsedMs = getElapsedMs(session, now.monotonicMs);
  return { ...session, state: 'paused', elapsedMs, stillSinceMs: null, pausedInstant: now };
}

function selectAxis(session, { axis }) {
  if (session.rates[axis] === undefined) return session;
  return { ...session, selectedAxis: axis, lastAdjustment: null };
}

function adjustRate(session, { delta }, now) {
  if (!delta) return session;
  const { rates, selectedAxis, changedAxes } = session;
  const newRate = clampRate(rates[selectedAxis] + delta);
  const changes = {
    rates: rates.map((rate, axis) => (axis === selectedAxis ? newRate : rate)),
    changedAxes: changedAxes.includes(selectedAxis) ? changedAxes : [...changedAxes, selectedAxis],
    lastAdjustment: { delta: newRate - rates[selectedAxis] },
  };
  return updateHold({ ...session, ...changes }, now);
}

/** The events that each state accepts. 'tick' only lets time pass. */
const TRANSITIONS = {
  ready: { start: runSession, pause: pauseSession },
  running: { select: selectAxis, adjust: adjustRate, pause: pauseSession },
  paused: { resume: runSession, abandon: abandonSession },
  solved: {},
  abandoned: {},
};

/**
 * Returns the session after `event` at `now`, or the same object if nothing changes.
 *
 * @param {SessionEvent} event
 * @param {Instant} now
 */
export function reduceSession(session, event, now) {
  const current = applyTimeout(session, now);
  const applyEvent = TRANSITIONS[current.state][event.type];
  return applyEvent ? applyEvent(current, event, now) : current;
}

/** Returns the score of a solved session. */
export function getScore({ id, dimension, difficulty, elapsedMs, solvedAt }) {
  const achievedAt = new Date(solvedAt).toISOString();
  return { dimension, difficulty, timeMs: elapsedMs, achievedAt, sessionId: id };
}
