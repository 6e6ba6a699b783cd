import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useDisplaySettings } from '../contexts/displaySettings.js';
import { HYPERCUBE_NAMES } from './labels.js';
import { VIEW_BOX_SIZE } from './paths.js';
import { getStrokeScale } from './strokes.js';
import { Wireframe } from './Wireframe.js';

const StrokeScaleContext = createContext(null);

/** Returns the viewBox units per point of stroke width, for a layer inside the canvas. */
export function useStrokeScale() {
  return use(StrokeScaleContext);
}

/**
 * Draws the cube of `scene` in the largest square that fits. `color` and `displayStyle` default
 * to the display settings. `underlay` and `overlay` are SVG layers below and above the wireframe.
 */
export function HypercubeCanvas({ scene, color, displayStyle, underlay, overlay, style }) {
  const displaySettings = useDisplaySettings();
  // Phones rasterize the whole <Svg> on every frame, so it is no larger than the drawing.
  const [size, setSize] = useState(1);
  const strokeScale = getStrokeScale(scene.dimension, size);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    const side = Math.floor(Math.min(layout.width, layout.height));
    if (side > 0) setSize(side);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${scene.dimension}D ${HYPERCUBE_NAMES[scene.dimension]}`}
      onLayout={handleLayout}
      style={[styles.container, style]}
    >
      <View style={styles.center}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <StrokeScaleContext value={strokeScale}>
            {underlay}
            <Wireframe
              hypercube={scene.hypercube}
              color={color ?? displaySettings.color}
              displayStyle={displayStyle ?? displaySettings.style}
              strokeScale={strokeScale}
            />
            {overlay}
          </StrokeScaleContext>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
