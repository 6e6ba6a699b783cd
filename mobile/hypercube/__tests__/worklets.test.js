import { renderHook } from '@testing-library/react-native';
import { useFrameCallback } from 'react-native-reanimated';

import { assertCallsOnlyWorklets } from '../../testing/workletGuard.js';
import { createHypercube } from '../geometry.js';
import { buildPaths } from '../paths.js';
import { projectVertices } from '../projection.js';
import { rotateHypercube } from '../rotation.js';

test.each([
  ['createHypercube', createHypercube],
  ['rotateHypercube', rotateHypercube],
  ['projectVertices', projectVertices],
  ['buildPaths', buildPaths],
])('%s calls only worklets', (name, frameFunction) => {
  expect(() => assertCallsOnlyWorklets(frameFunction)).not.toThrow();
});

test('a frame callback with a nested call to a function that is not a worklet fails in tests', () => {
  const doubleValue = (value) => 2 * value;
  function quadrupleValue(value) {
    'worklet';
    return doubleValue(doubleValue(value));
  }
  const useInvalidFrameLoop = () => useFrameCallback(() => quadrupleValue(1));

  expect(() => renderHook(useInvalidFrameLoop)).toThrow('calls doubleValue');
});
