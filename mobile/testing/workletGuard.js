// Jest and the browser have one JavaScript runtime, where a worklet can call any function.
// On a phone that call throws. These checks read what the Babel plugin captured for each worklet.
import { createElement } from 'react';

const REANIMATED_HOOKS = [
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
];

/** A worklet in the phone build of react-native-worklets, but not in the build that Jest loads. */
const NATIVE_ONLY_WORKLETS = ['scheduleOnRN'];

const isWorklet = (value) => Boolean(value?.__workletHash);
const isAppWorklet = (value) =>
  isWorklet(value) && !value.__initData.location.includes('node_modules');

/** Matches `name(…)`, and `name` as the callback of an array method. */
function isCalledIn(code, name) {
  return new RegExp(`(?<![\\w.])${name}\\(|\\.(map|forEach|filter|reduce)\\(${name}[,)]`).test(
    code,
  );
}

/** Throws if `worklet`, or a worklet that it captures, calls a function that is not a worklet. */
export function assertCallsOnlyWorklets(worklet) {
  if (!isWorklet(worklet)) throw new TypeError(`${worklet.name} is not a worklet.`);
  if (!isAppWorklet(worklet)) return;

  const { code, location } = worklet.__initData;
  for (const [name, value] of Object.entries(worklet.__closure)) {
    if (isWorklet(value)) {
      assertCallsOnlyWorklets(value);
    } else if (isCalledIn(code, name) && !NATIVE_ONLY_WORKLETS.includes(name)) {
      throw new TypeError(
        `A worklet in ${location} calls ${name}, which is not a worklet or is defined below it.`,
      );
    }
  }
}

function guardArguments(libraryFunction) {
  return (...args) => {
    args.filter(isAppWorklet).forEach(assertCallsOnlyWorklets);
    return libraryFunction(...args);
  };
}

function overrideExports(moduleExports, overrides) {
  return { __esModule: true, ...moduleExports, ...overrides };
}

export function guardReanimated(reanimated) {
  const hooks = REANIMATED_HOOKS.map((name) => [name, guardArguments(reanimated[name])]);
  return overrideExports(reanimated, Object.fromEntries(hooks));
}

export function guardWorklets(worklets) {
  return overrideExports(worklets, { scheduleOnUI: guardArguments(worklets.scheduleOnUI) });
}

export function guardGestures(gestureHandler) {
  function GestureDetector(props) {
    for (const { config, handlers } of props.gesture.toGestureArray()) {
      const callbacks = Object.values(handlers).filter(isAppWorklet);
      if (!config.runOnJS) callbacks.forEach(assertCallsOnlyWorklets);
    }
    return createElement(gestureHandler.GestureDetector, props);
  }
  return overrideExports(gestureHandler, { GestureDetector });
}
