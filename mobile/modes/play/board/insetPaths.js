import { formatPoint } from '../../../hypercube/paths.js';
import { STILL_FRACTION, TRAIL_ANGLES } from './insetMotion.js';

/** The vertices' bound, as a fraction of the ring. Higher dimensions seldom come near it. */
const VERTEX_RADII = { 3: 0.84, 4: 0.88, 5: 0.95, 6: 1 };
const RING_SEGMENT_COUNT = 64;

/** Returns the dot product of every vertex with `weights`, scaled to the inset. */
function getVertexValues({ dimension, pose, vertexCount }, weights) {
  'worklet';
  const scale = VERTEX_RADII[dimension] / Math.sqrt(dimension);
  const values = new Array(vertexCount).fill(0);
  for (let row = 0; row < dimension; row++) {
    let rowValue = 0;
    for (let column = 0; column < dimension; column++) {
      rowValue += scale * pose[row * dimension + column] * weights[column];
    }
    for (let index = 0; index < 1 << row; index++) {
      values[index + (1 << row)] = values[index] + rowValue;
      values[index] -= rowValue;
    }
  }
  return values;
}

/** Returns an arc from the top of the ring through `turns` of it, clockwise if positive. */
function buildArc(turns) {
  'worklet';
  if (turns === 0) return '';
  const segmentCount = Math.ceil(Math.abs(turns) * RING_SEGMENT_COUNT);
  let path = '';
  for (let index = 0; index <= segmentCount; index++) {
    const angle = (2 * Math.PI * turns * index) / segmentCount;
    path += index === 0 ? 'M' : 'L';
    path += formatPoint(Math.sin(angle), Math.cos(angle));
  }
  return path;
}

/**
 * Returns the inset's SVG paths: dots and trails, grouped by each vertex's direction about the
 * center, and a ring arc for each direction's share of the angular momentum. The sliding that
 * other planes cause adds equally to both directions, so a plane at rest has two equal arcs.
 *
 * @param weights The result of `createInsetWeights`.
 */
export function buildInsetPaths(hypercube, weights) {
  'worklet';
  const xs = getVertexValues(hypercube, weights.x.position);
  const ys = getVertexValues(hypercube, weights.y.position);
  const velocityXs = getVertexValues(hypercube, weights.x.velocity);
  const velocityYs = getVertexValues(hypercube, weights.y.velocity);
  const accelerationXs = getVertexValues(hypercube, weights.x.acceleration);
  const accelerationYs = getVertexValues(hypercube, weights.y.acceleration);
  const stillAngle = STILL_FRACTION * TRAIL_ANGLES[hypercube.dimension];

  const clockwise = { dots: '', trails: '' };
  const counterclockwise = { dots: '', trails: '' };
  const still = { dots: '', trails: '' };
  let clockwiseMomentum = 0;
  let counterclockwiseMomentum = 0;
  let stillMomentum = 0;

  for (let index = 0; index < hypercube.vertexCount; index++) {
    const x = xs[index];
    const y = ys[index];
    const velocityX = velocityXs[index];
    const velocityY = velocityYs[index];
    const momentum = velocityX * y - velocityY * x;
    const threshold = stillAngle * (x * x + y * y);
    const isStill = Math.abs(momentum) <= threshold;
    const group = isStill ? still : momentum > 0 ? clockwise : counterclockwise;

    // A quadratic Bézier curve through the recent past, so that circling draws an arc.
    const head = 'M' + formatPoint(x, y);
    const control = formatPoint(x - velocityX / 2, y - velocityY / 2);
    const tail = formatPoint(
      x - velocityX + accelerationXs[index] / 2,
      y - velocityY + accelerationYs[index] / 2,
    );
    group.dots += head + 'h1';
    group.trails += head + 'Q' + control + ' ' + tail;

    clockwiseMomentum += Math.max(0, momentum);
    counterclockwiseMomentum += Math.max(0, -momentum);
    stillMomentum += threshold;
  }

  // The lower bound shrinks the arcs as the plane comes to rest.
  const ringMomentum = Math.max(clockwiseMomentum + counterclockwiseMomentum, 2 * stillMomentum);
  return {
    clockwiseDots: clockwise.dots,
    clockwiseTrails: clockwise.trails,
    clockwiseArc: buildArc(clockwiseMomentum / ringMomentum),
    counterclockwiseDots: counterclockwise.dots,
    counterclockwiseTrails: counterclockwise.trails,
    counterclockwiseArc: buildArc(-counterclockwiseMomentum / ringMomentum),
    stillDots: still.dots,
    stillTrails: still.trails,
  };
}
