import { getTutorialStep } from './tutorial.js';

/** Below this rate, in rad/s, an ordinary swipe would overshoot. */
export const SLOW_RATE = 0.2;

export const STEP_TITLES = {
  stop: 'Stop the spin',
  select: 'Find the axis',
  read: 'Read the dial',
  hold: 'Hold still',
};

const SWIPE_PHRASES = {
  decrease: 'Swipe left',
  increase: 'Swipe right',
  small: 'slowly',
  large: 'A faster swipe',
};
const STEP_PHRASES = {
  decrease: 'Step down',
  increase: 'Step up',
  small: 'in small steps',
  large: 'A bigger step',
};

function getCorrection({ rates, selectedAxis, changedAxes, lastAdjustment, isAssisted }, step) {
  const rate = rates[selectedAxis];
  const phrases = isAssisted ? STEP_PHRASES : SWIPE_PHRASES;
  const action = rate > 0 ? phrases.decrease : phrases.increase;

  if (!changedAxes.includes(selectedAxis)) {
    return step === 'stop'
      ? `The cube is turning clockwise. ${action} to push against it.`
      : `Found it! All blue in the dial means counterclockwise. ${action}.`;
  }
  if (Math.abs(rate) < SLOW_RATE)
    return `Nearly there. ${action}, ${phrases.small}, for a small change.`;
  if (rate * lastAdjustment.delta > 0) return `Oops, that sent it spinning. ${action} instead.`;
  return `Good. ${action} again. ${phrases.large} pushes harder.`;
}

/** Returns what the player should do next, in response to what they last did. */
export function getInstruction(tutorial) {
  const step = getTutorialStep(tutorial);
  if (step === 'stop' || step === 'read') return getCorrection(tutorial, step);
  if (step !== 'select') return 'Hands off for one second…';
  return tutorial.selectedAxis === 0
    ? 'Stopped! Now a different axis is turning. Tap Next axis to look for it.'
    : 'The dial below is half orange, half blue: not this one. Tap Next axis.';
}
