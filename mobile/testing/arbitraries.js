import * as fc from 'fast-check';

import { createHypercube, DIMENSIONS } from '../hypercube/geometry.js';
import { createRandomPose } from '../hypercube/poses.js';
import { createRandomGenerator } from '../utils/random.js';

export const dimensionArbitrary = fc.constantFrom(...DIMENSIONS);
export const seedArbitrary = fc.nat({ max: 2 ** 32 - 1 });

/** A cube of any dimension in a random pose. */
export const hypercubeArbitrary = fc
  .tuple(dimensionArbitrary, seedArbitrary)
  .map(([dimension, seed]) =>
    createHypercube(dimension, createRandomPose(dimension, createRandomGenerator(seed))),
  );
