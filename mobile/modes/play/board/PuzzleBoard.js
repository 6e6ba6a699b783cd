import { StyleSheet, View } from 'react-native';

import { HypercubeCanvas } from '../../../hypercube/HypercubeCanvas.js';
import { useRotation } from '../../../hypercube/useRotation.js';
import { spacing } from '../../../utils/theme.js';
import { useSessionValue } from '../SessionStoreContext.js';
import { AxisPanel } from './AxisPanel.js';
import { StepButtons } from './StepButtons.js';
import { SwipeArea } from './SwipeArea.js';
import { SwipeFeedback } from './SwipeFeedback.js';

/** Renders nothing. It subscribes to the rates, so that a swipe does not render the board. */
function SessionRotation({ scene }) {
  const rates = useSessionValue((session) => session.rates);
  const isRunning = useSessionValue((session) => session.state === 'running');
  useRotation(scene, rates, isRunning);
  return null;
}

/** The cube and its controls, in all remaining height. `children` are drawn over the cube. */
export function PuzzleBoard({ scene, isSelectionDisabled = false, children }) {
  const isAssisted = useSessionValue((session) => session.isAssisted);
  return (
    <>
      <SessionRotation scene={scene} />
      <SwipeArea gestureTestId="cube-swipe" style={styles.swipeArea}>
        <HypercubeCanvas scene={scene} style={styles.canvas} />
        {children}
        <SwipeFeedback />
      </SwipeArea>
      <View style={styles.controls}>
        {isAssisted && <StepButtons />}
        <AxisPanel scene={scene} isSelectionDisabled={isSelectionDisabled} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  swipeArea: { flex: 1 },
  canvas: { marginHorizontal: spacing.sm, marginVertical: spacing.xs },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
