import { createShowcasePose } from '../../../hypercube/poses.js';
import { createPlaySession, reduceSession } from '../session.js';

export const TUTORIAL_STEPS = ['stop', 'select', 'read', 'hold'];
export const TUTORIAL_LEADERBOARD = { dimension: 3, difficulty: 'easy' };
export const TUTORIAL_POSE = createShowcasePose(TUTORIAL_LEADERBOARD.dimension);

/** One plane turns at a time: x₁x₂ clockwise, and once that has stopped, x₂x₃ counterclockwise. */
const FIRST_RATES = [0.5, 0, 0];
const SECOND_RATES = [0, 0, -0.4];
const SECOND_AXIS = 2;

/** Returns a Play session with a scripted start, to be advanced by `reduceTutorial`. */
export function createTutorial(isAssisted) {
  return {
    ...createPlaySession({ ...TUTORIAL_LEADERBOARD, sessionId: 'tutorial', seed: 0, isAssisted }),
    rates: FIRST_RATES,
    initialPose: TUTORIAL_POSE,
    hasStoppedFirstPlane: false,
  };
}

/** @returns {'stop' | 'select' | 'read' | 'hold' | 'done'} */
export function getTutorialStep({ state, hasStoppedFirstPlane, stillSinceMs, selectedAxis }) {
  if (state === 'solved') return 'done';
  if (!hasStoppedFirstPlane) return 'stop';
  if (stillSinceMs !== null) return 'hold';
  return selectedAxis === SECOND_AXIS ? 'read' : 'select';
}

/** Applies the rules of Play, except that only the turning plane can be changed. */
export function reduceTutorial(tutorial, event, now) {
  const step = getTutorialStep(tutorial);
  if (step === 'select' && event.type === 'adjust') return tutorial;
  if (step !== 'select' && event.type === 'select') return tutorial;

  const next = reduceSession(tutorial, event, now);
  if (step !== 'stop' || next.stillSinceMs === null) return next;
  return { ...next, rates: SECOND_RATES, stillSinceMs: null, hasStoppedFirstPlane: true };
}
