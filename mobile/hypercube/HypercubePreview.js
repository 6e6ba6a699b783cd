import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getPlanes } from './geometry.js';
import { HypercubeCanvas } from './HypercubeCanvas.js';
import { createShowcasePose } from './poses.js';
import { useHypercube } from './useHypercube.js';
import { useRotation } from './useRotation.js';

/** Rates in rad/s, by plane: a slow turn in x₁x₃, and a slower one through x₄. */
const PREVIEW_RATES = { '0,2': 0.25, '1,3': 0.16 };

/** A decorative cube. It turns slowly if `isRotating`, unless the user prefers reduced motion. */
export function HypercubePreview({ dimension, isRotating = true, color, style }) {
  const prefersReducedMotion = useReducedMotion();
  const initialPose = useMemo(() => createShowcasePose(dimension), [dimension]);
  const rates = useMemo(
    () => getPlanes(dimension).map((plane) => PREVIEW_RATES[plane.join()] ?? 0),
    [dimension],
  );
  const scene = useHypercube({ dimension, initialPose });
  useRotation(scene, rates, isRotating && !prefersReducedMotion);

  return <HypercubeCanvas scene={scene} color={color} style={style} />;
}
