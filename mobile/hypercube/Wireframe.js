import { Fragment, memo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { AnimatedPath } from './AnimatedPath.js';
import { buildPaths, DEPTH_LEVEL_COUNT } from './paths.js';
import { getDepthStrokes } from './strokes.js';

/** The edges and vertex dots of a cube, drawn from the far depth level to the near one. */
export const Wireframe = memo(function Wireframe({ hypercube, color, displayStyle, strokeScale }) {
  const paths = useDerivedValue(() => {
    const state = hypercube.get();
    const { edgePaths, vertexPaths } = buildPaths(state, state.projectedVertices, displayStyle);
    return edgePaths.concat(vertexPaths);
  });

  return getDepthStrokes(strokeScale).map((stroke, level) => (
    <Fragment key={level}>
      {displayStyle === 'edgesVertices' && (
        <AnimatedPath
          testID="edge-path"
          paths={paths}
          pathKey={level}
          stroke={color}
          strokeOpacity={stroke.edgeOpacity}
          strokeWidth={stroke.edgeWidth}
        />
      )}
      <AnimatedPath
        testID="vertex-path"
        paths={paths}
        pathKey={DEPTH_LEVEL_COUNT + level}
        stroke={color}
        strokeOpacity={stroke.dotOpacity}
        strokeWidth={stroke.dotDiameter}
      />
    </Fragment>
  ));
});
