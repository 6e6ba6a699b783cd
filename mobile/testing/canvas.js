import { screen } from '@testing-library/react-native';

import { advanceTime } from './app.js';

/** In Jest, Reanimated exposes the animated values on the component above the host element. */
function getAnimatedProps(element) {
  return element.props.jestAnimatedProps?.value ?? getAnimatedProps(element.parent);
}

/** Returns the current `d` of each visible animated path with `testId`. */
export function getPaths(testId) {
  return screen.queryAllByTestId(testId).map((path) => getAnimatedProps(path).d);
}

/** Returns every `[x, y]` that the paths with `testId` move or draw to, in viewBox units. */
export function getPathPoints(testId) {
  const commands = getPaths(testId)
    .join('')
    .matchAll(/[ML](\d+) (\d+)/g);
  return [...commands].map(([, x, y]) => [Number(x), Number(y)]);
}

/** Returns the drawn vertices as one comparable string. */
export function getDrawnVertices() {
  return getPaths('vertex-path').join('');
}

/** Lets a few frames pass and returns whether the drawn cube changed. */
export async function isCubeMoving() {
  await advanceTime(50);
  const verticesBefore = getDrawnVertices();
  await advanceTime(200);
  return getDrawnVertices() !== verticesBefore;
}
