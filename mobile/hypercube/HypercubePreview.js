import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { HypercubeCanvas } from './HypercubeCanvas.js';
import { createShowcasePose } from './poses.js';
import { createRates } from './rotation.js';
import { useHypercube } from './useHypercube.js';
import { useRotation } from './useRotation.js';

const PREVIEW_RATES = { x1x3: 0.25, x2x4: 0.16 };

/** A decorative cube. It turns slowly if `isRotating`, unless the user prefers reduced motion. */
export function HypercubePreview({ dimension, isRotating = true, color, style }) {
  const prefersReducedMotion = useReducedMotion();
  const initialPose = useMemo(() => createShowcasePose(dimension), [dimension]);
  const rates = useMemo(() => createRates(dimension, PREVIEW_RATES), [dimension]);
  const scene = useHypercube({ dimension, initialPose });
  useRotation(scene, rates, isRotating && !prefersReducedMotion);

  return <HypercubeCanvas scene={scene} color={color} style={style} />;
}
