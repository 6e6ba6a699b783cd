import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const ReanimatedPath = Animated.createAnimatedComponent(Path);

/**
 * An SVG path that follows `paths.get()[pathKey]` on the UI thread, with no React render.
 * `paths` is a shared value that holds an array or an object of path strings.
 */
export function AnimatedPath({ paths, pathKey, ...pathProps }) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[pathKey] ?? '' }));
  return (
    <ReanimatedPath
      animatedProps={animatedProps}
      fill="none"
      strokeLinecap="round"
      {...pathProps}
    />
  );
}
