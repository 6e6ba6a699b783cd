export const DIMENSIONS = [3, 4, 5, 6];

export function getPlaneCount(dimension) {
  'worklet';
  return (dimension * (dimension - 1)) / 2;
}

/** Returns the rotation planes as `[i, j]` coordinate indices, ordered x₁x₂, x₁x₃, …, x₂x₃, …. */
export function getPlanes(dimension) {
  'worklet';
  const planes = [];
  for (let i = 0; i < dimension; i++) {
    for (let j = i + 1; j < dimension; j++) planes.push([i, j]);
  }
  return planes;
}

/** Returns the number of faces of `faceDimension`: 0 counts vertices, 1 edges, 2 squares, 3 cubes. */
export function getFaceCount(dimension, faceDimension) {
  let orientationCount = 1;
  for (let index = 0; index < faceDimension; index++) {
    orientationCount = (orientationCount * (dimension - index)) / (index + 1);
  }
  return orientationCount * 2 ** (dimension - faceDimension);
}

/**
 * Coordinate k of a vertex is +1 if bit k of its index is set, and −1 otherwise.
 * An edge joins two vertices that differ only in the coordinate at `coordinateIndex`.
 */
function createEdges(dimension) {
  'worklet';
  const edges = [];
  for (let start = 0; start < 1 << dimension; start++) {
    for (let coordinateIndex = 0; coordinateIndex < dimension; coordinateIndex++) {
      const end = start | (1 << coordinateIndex);
      if (end !== start) edges.push({ start, end, coordinateIndex });
    }
  }
  return edges;
}

/** A pose is a row-major `dimension × dimension` rotation matrix in a flat array. */
export function createIdentityPose(dimension) {
  'worklet';
  const pose = new Array(dimension * dimension).fill(0);
  for (let index = 0; index < dimension; index++) pose[index * dimension + index] = 1;
  return pose;
}

/** Returns the mutable state of one cube, at a copy of `initialPose` or at the identity pose. */
export function createHypercube(dimension, initialPose) {
  'worklet';
  const vertexCount = 1 << dimension;
  return {
    dimension,
    vertexCount,
    edges: createEdges(dimension),
    planes: getPlanes(dimension),
    pose: initialPose ? initialPose.slice() : createIdentityPose(dimension),
    frameCount: 0,
    projectedVertices: new Array(vertexCount * 3).fill(0),
  };
}
