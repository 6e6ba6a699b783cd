import { screen } from '@testing-library/react-native';

/** Returns the current `d` of each visible animated path with `testId`. */
export function getPaths(testId) {
  return screen.queryAllByTestId(testId).map((path) => path.props.jestAnimatedProps.value.d);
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
