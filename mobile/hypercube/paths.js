export const DEPTH_LEVEL_COUNT = 5;

/** Side of the square SVG viewBox. Large, so that path coordinates can be integers. */
export const VIEW_BOX_SIZE = 4000;

const CENTER = VIEW_BOX_SIZE / 2;
/** Radius of the unit circle in viewBox units. The margin holds the largest vertex dot. */
const UNIT_RADIUS = CENTER * 0.95;

/** Formats a point of the unit circle (y up) as viewBox coordinates (y down). */
export function formatPoint(x, y) {
  'worklet';
  return `${(CENTER + x * UNIT_RADIUS) | 0} ${(CENTER - y * UNIT_RADIUS) | 0}`;
}

export function formatVertex(projectedVertices, vertexIndex) {
  'worklet';
  return formatPoint(projectedVertices[vertexIndex * 3], projectedVertices[vertexIndex * 3 + 1]);
}

/** Just under the level count, so that a depth of exactly 1 truncates to the last level. */
const DEPTH_TO_LEVEL = DEPTH_LEVEL_COUNT - 1e-6;

/**
 * Returns `{ edgePaths, vertexPaths }`: one SVG path per depth level, from far to near.
 * A vertex is a line of length 1, which a round line cap draws as a dot.
 *
 * @param {'vertices' | 'edgesVertices'} displayStyle
 */
export function buildPaths({ vertexCount, edges }, projectedVertices, displayStyle) {
  'worklet';
  const edgePaths = new Array(DEPTH_LEVEL_COUNT).fill('');
  const vertexPaths = new Array(DEPTH_LEVEL_COUNT).fill('');
  const moveCommands = new Array(vertexCount);
  const lineCommands = new Array(vertexCount);
  const levels = new Array(vertexCount);

  for (let index = 0; index < vertexCount; index++) {
    const point = formatPoint(projectedVertices[index * 3], projectedVertices[index * 3 + 1]);
    moveCommands[index] = 'M' + point;
    lineCommands[index] = 'L' + point;
    levels[index] = projectedVertices[index * 3 + 2] * DEPTH_TO_LEVEL;
    vertexPaths[levels[index] | 0] += moveCommands[index] + 'h1';
  }

  if (displayStyle === 'edgesVertices') {
    for (let index = 0; index < edges.length; index++) {
      const { start, end } = edges[index];
      const level = ((levels[start] + levels[end]) / 2) | 0;
      edgePaths[level] += moveCommands[start] + lineCommands[end];
    }
  }
  return { edgePaths, vertexPaths };
}
