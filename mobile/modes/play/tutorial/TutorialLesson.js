import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useHypercube } from '../../../hypercube/useHypercube.js';
import { colors, radii, spacing } from '../../../utils/theme.js';
import { PuzzleBoard } from '../board/PuzzleBoard.js';
import { StatusStrip } from '../board/StatusStrip.js';
import { StillnessMeter } from '../board/StillnessMeter.js';
import { useSessionStore, useSessionValue } from '../SessionStoreContext.js';
import { getInstruction } from './instructions.js';
import { SwipeHint } from './SwipeHint.js';
import { getTutorialStep, TUTORIAL_STEPS } from './tutorial.js';

/** The current instruction over a real board, with the meter and without the timer. */
export function TutorialLesson() {
  const { dispatch } = useSessionStore();
  const tutorial = useSessionValue((session) => session);
  const { dimension, initialPose, rates, selectedAxis, isAssisted } = tutorial;
  const scene = useHypercube({ dimension, initialPose });
  const step = getTutorialStep(tutorial);
  const instruction = getInstruction(tutorial);
  const isSwipeExpected = !isAssisted && (step === 'stop' || step === 'read');

  useEffect(() => dispatch({ type: 'start' }), [dispatch]);
  useAnnouncement(instruction);

  return (
    <>
      <View style={styles.instructions}>
        <View style={styles.steps}>
          {TUTORIAL_STEPS.map((name, index) => (
            <View
              key={name}
              style={[styles.step, index <= TUTORIAL_STEPS.indexOf(step) && styles.reachedStep]}
            />
          ))}
        </View>
        <AppText variant="label" isCompact style={styles.instruction}>
          {instruction}
        </AppText>
      </View>
      <StatusStrip>
        <StillnessMeter />
      </StatusStrip>
      <PuzzleBoard scene={scene} isSelectionDisabled={step !== 'select'}>
        {isSwipeExpected && <SwipeHint rate={rates[selectedAxis]} />}
      </PuzzleBoard>
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.play },
  // Reserves two lines, so that the board does not move between instructions.
  instruction: { minHeight: 40, lineHeight: 20 },
});
