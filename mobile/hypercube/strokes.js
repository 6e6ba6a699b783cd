import { DEPTH_LEVEL_COUNT, VIEW_BOX_SIZE } from './paths.js';

const REFERENCE_CANVAS_SIZE = 360;
const DIMENSION_STROKE_SCALE = { 3: 1.5, 4: 1.25, 5: 1, 6: 0.8 };

/**
 * Returns the viewBox units that one point of stroke width takes on a canvas of `canvasSize`
 * points. Strokes grow with the square root of the size, so that thumbnails stay legible.
 */
export function getStrokeScale(dimension, canvasSize) {
  const sizeScale = Math.sqrt(canvasSize / REFERENCE_CANVAS_SIZE);
  return (DIMENSION_STROKE_SCALE[dimension] * sizeScale * VIEW_BOX_SIZE) / canvasSize;
}

/** Returns the stroke of each of `levelCount` depth levels, from far to near. */
export function getDepthStrokes(strokeScale, levelCount = DEPTH_LEVEL_COUNT) {
  return Array.from({ length: levelCount }, (_, level) => {
    const interpolateRange = (far, near) => far + ((near - far) * level) / (levelCount - 1);
    return {
      edgeOpacity: interpolateRange(0.28, 1),
      edgeWidth: interpolateRange(0.8, 2) * strokeScale,
      dotOpacity: interpolateRange(0.5, 1),
      dotDiameter: interpolateRange(3, 8) * strokeScale,
    };
  });
}
