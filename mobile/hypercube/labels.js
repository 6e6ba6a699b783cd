const SUBSCRIPTS = ['₁', '₂', '₃', '₄', '₅', '₆'];

export const HYPERCUBE_NAMES = { 3: 'Cube', 4: 'Tesseract', 5: 'Penteract', 6: 'Hexeract' };

export function formatCoordinate(coordinateIndex) {
  return `x${SUBSCRIPTS[coordinateIndex]}`;
}

/** Formats plane `[0, 1]` as "x₁x₂". */
export function formatPlane(plane) {
  return plane.map(formatCoordinate).join('');
}

/** Screen readers mispronounce subscripts, so coordinate 0 is spoken as "x 1". */
function formatSpokenCoordinate(coordinateIndex) {
  return `x ${coordinateIndex + 1}`;
}

/** Formats plane `[0, 1]` as "x 1, x 2". */
export function formatSpokenPlane(plane) {
  return plane.map(formatSpokenCoordinate).join(', ');
}
