export function getDotProduct(a, b) {
  return a.reduce((sum, value, index) => sum + value * b[index], 0);
}

export function getMaxDifference(a, b) {
  return Math.max(...a.map((value, index) => Math.abs(value - b[index])));
}

/** Splits a flat array into rows of `rowLength` values. */
export function splitRows(values, rowLength) {
  return Array.from({ length: values.length / rowLength }, (_, row) =>
    values.slice(row * rowLength, (row + 1) * rowLength),
  );
}

/** Returns the largest entry of `|pose · poseᵀ − I|`. */
export function getOrthonormalityError({ dimension, pose }) {
  const rows = splitRows(pose, dimension);
  const errors = rows.flatMap((a, i) =>
    rows.map((b, j) => Math.abs(getDotProduct(a, b) - (i === j ? 1 : 0))),
  );
  return Math.max(...errors);
}

/** Returns the coordinates of one vertex at the current pose: the row vector `vertex · pose`. */
export function getVertexPosition({ dimension, pose }, vertexIndex) {
  const rows = splitRows(pose, dimension);
  const vertex = rows.map((_, bit) => (vertexIndex & (1 << bit) ? 1 : -1));
  return rows.map((_, column) =>
    getDotProduct(
      vertex,
      rows.map((row) => row[column]),
    ),
  );
}
