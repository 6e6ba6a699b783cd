import { Fragment, memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { AnimatedPath } from '../../../hypercube/AnimatedPath.js';
import { VIEW_BOX_SIZE } from '../../../hypercube/paths.js';
import { colors, radii } from '../../../utils/theme.js';
import { useSessionValue } from '../SessionStoreContext.js';
import { createInsetWeights } from './insetMotion.js';
import { buildInsetPaths } from './insetPaths.js';

export const DIRECTION_COLORS = {
  still: colors.textMuted,
  counterclockwise: colors.sandbox,
  clockwise: colors.play,
};

/** In viewBox units, so that the picture is the same at every size. */
const DOT_DIAMETERS = { 3: 220, 4: 170, 5: 130, 6: 100 };
const TRAIL_WIDTH_RATIO = 0.45;
const RING_WIDTH = 130;

const InsetLayers = memo(function InsetLayers({ paths, dotDiameter }) {
  return Object.entries(DIRECTION_COLORS).map(([direction, color]) => {
    const isStill = direction === 'still';
    return (
      <Fragment key={direction}>
        <AnimatedPath
          testID="inset-trails"
          paths={paths}
          pathKey={`${direction}Trails`}
          stroke={color}
          strokeOpacity={isStill ? 0.35 : 0.75}
          strokeWidth={dotDiameter * TRAIL_WIDTH_RATIO}
        />
        <AnimatedPath
          paths={paths}
          pathKey={`${direction}Dots`}
          stroke={color}
          strokeOpacity={isStill ? 0.6 : 1}
          strokeWidth={dotDiameter}
        />
        {!isStill && (
          <AnimatedPath
            paths={paths}
            pathKey={`${direction}Arc`}
            stroke={color}
            strokeLinecap="butt"
            strokeWidth={RING_WIDTH}
          />
        )}
      </Fragment>
    );
  });
});

/** The cube of `scene` seen straight on in the selected plane, with a trail behind each vertex. */
export function PlaneInset({ scene: { dimension, hypercube }, size, label }) {
  const rates = useSessionValue((session) => session.rates);
  const selectedAxis = useSessionValue((session) => session.selectedAxis);
  const isHolding = useSessionValue((session) => session.stillSinceMs !== null);
  const weights = useMemo(
    () => createInsetWeights(dimension, rates, selectedAxis),
    [dimension, rates, selectedAxis],
  );
  const paths = useDerivedValue(() => buildInsetPaths(hypercube.get(), weights));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.disc, isHolding && styles.holdingDisc]}
    >
      <View style={isHolding && styles.dimmed}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <InsetLayers paths={paths} dotDiameter={DOT_DIAMETERS[dimension]} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  holdingDisc: { borderColor: colors.success },
  // The residual motion needs no more swipes, although its trails keep their length.
  dimmed: { opacity: 0.25 },
});
