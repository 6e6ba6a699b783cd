const VIEWER_DISTANCE = 3;
const CAMERA_DISTANCE = 5;

/** Keeps every perspective divisor positive in 5D and 6D. See docs/geometry.md. */
export const PROJECTION_SCALE = { 3: 1, 4: 1, 5: 0.65, 6: 0.5 };

/**
 * The chain of perspective divisions from n dimensions to 2 equals one division by `1 − u`.
 * Returns `u = x₃/5 + (x₄ + … + xₙ)/3` for the point that starts at `offset` in `coordinates`.
 */
function getProximity(coordinates, offset, dimension) {
  'worklet';
  let proximity = coordinates[offset + 2] / CAMERA_DISTANCE;
  for (let index = 3; index < dimension; index++) {
    proximity += coordinates[offset + index] / VIEWER_DISTANCE;
  }
  return proximity;
}

/** Fills `projectedVertices` with `x₁, x₂, u` of each scaled vertex, before the division. */
function transformVertices({ dimension, pose, projectedVertices: values }) {
  'worklet';
  const scale = PROJECTION_SCALE[dimension];
  values.fill(0, 0, 3);
  for (let row = 0; row < dimension; row++) {
    const x = scale * pose[row * dimension];
    const y = scale * pose[row * dimension + 1];
    const proximity = scale * getProximity(pose, row * dimension, dimension);
    // Each row doubles the vertex count: a copy at +row, and the original moved to −row.
    const filledLength = 3 << row;
    for (let offset = 0; offset < filledLength; offset += 3) {
      values[filledLength + offset] = values[offset] + x;
      values[filledLength + offset + 1] = values[offset + 1] + y;
      values[filledLength + offset + 2] = values[offset + 2] + proximity;
      values[offset] -= x;
      values[offset + 1] -= y;
      values[offset + 2] -= proximity;
    }
  }
}

/**
 * Returns `hypercube.projectedVertices`, refilled with `x, y, depth` per vertex. In every pose,
 * x (right) and y (up) lie in the unit circle, and depth lies in 0 (far) … 1 (near).
 *
 * @param {'perspective' | 'orthographic'} [projection]
 */
export function projectVertices(hypercube, projection = 'perspective') {
  'worklet';
  const { dimension, projectedVertices: values } = hypercube;
  const radius = PROJECTION_SCALE[dimension] * Math.sqrt(dimension);
  const maxProximity =
    radius * Math.sqrt(1 / CAMERA_DISTANCE ** 2 + (dimension - 3) / VIEWER_DISTANCE ** 2);
  const perspectiveBound = radius / Math.sqrt(1 - maxProximity ** 2);
  const isPerspective = projection === 'perspective';

  transformVertices(hypercube);
  for (let offset = 0; offset < values.length; offset += 3) {
    const proximity = values[offset + 2];
    const divisor = isPerspective ? (1 - proximity) * perspectiveBound : radius;
    values[offset] /= divisor;
    values[offset + 1] /= divisor;
    values[offset + 2] = (1 + proximity / maxProximity) / 2;
  }
  return values;
}
