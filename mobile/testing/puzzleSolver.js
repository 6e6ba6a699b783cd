import { VIEW_BOX_SIZE } from '../hypercube/paths.js';
import { TRAIL_ANGLES } from '../modes/play/board/insetMotion.js';
import { MAX_SWIPE_DELTA, SWIPE_GAIN } from '../modes/play/rules.js';

const MAX_ACTION_COUNT = 200;
/** A smaller fraction of the fastest rate is within the rounding error of the drawn trails. */
const MIN_READABLE_FRACTION = 0.05;

/**
 * Returns the selected plane's rate as a fraction of the fastest, from the inset's `trails` path.
 * Sliding cancels out in the sum over all vertices, which leaves the circling.
 */
export function readRelativeRate(trails) {
  const curves = [...trails.matchAll(/M(\d+) (\d+)Q(-?\d+) (-?\d+)/g)];
  let momentum = 0;
  let inertia = 0;
  for (const curve of curves) {
    const [x, y, controlX, controlY] = curve.slice(1).map((value) => value - VIEW_BOX_SIZE / 2);
    momentum += 2 * (controlX * y - controlY * x);
    inertia += x * x + y * y;
  }
  return momentum / inertia / TRAIL_ANGLES[Math.log2(curves.length)];
}

/**
 * Plays until the meter is within its goal, deciding only from what is drawn.
 *
 * @param {object} player
 * @param {() => Promise<{ trails: string, meterText: string } | null>} player.readBoard Resolves to
 *   null once the board is gone.
 * @param {(velocityX: number) => Promise<void>} player.swipe
 * @param {() => Promise<void>} player.selectNextAxis
 */
export async function stopRotation({ readBoard, swipe, selectNextAxis }) {
  for (let actionCount = 0; actionCount < MAX_ACTION_COUNT; actionCount++) {
    const board = await readBoard();
    if (!board) return;
    const [maxRate, goal] = board.meterText.match(/\d\.\d+/g).map(Number);
    if (maxRate <= goal) return;

    const rate = readRelativeRate(board.trails) * maxRate;
    if (Math.abs(rate) > Math.max(0.8 * goal, MIN_READABLE_FRACTION * maxRate)) {
      await swipe((-Math.sign(rate) * Math.min(Math.abs(rate), MAX_SWIPE_DELTA)) / SWIPE_GAIN);
    } else {
      await selectNextAxis();
    }
  }
  throw new Error(`The meter is above its goal after ${MAX_ACTION_COUNT} actions.`);
}
