import { useState, useSyncExternalStore } from 'react';

import { Button } from '../../../components/Button.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { useProgress } from '../../../contexts/progress.js';
import { useOpenTab } from '../../../hooks/useOpenTab.js';
import { createSessionStore } from '../sessionStore.js';
import { SessionStoreContext } from '../SessionStoreContext.js';
import { STEP_TITLES } from './instructions.js';
import { createTutorial, getTutorialStep, reduceTutorial, TUTORIAL_STEPS } from './tutorial.js';
import { TutorialFinish } from './TutorialFinish.js';
import { TutorialLesson } from './TutorialLesson.js';

/** Runs on a store of its own, so it records nothing and leaves a paused session untouched. */
export function TutorialScreen() {
  const openTab = useOpenTab();
  const { prefersStepButtons } = useProgress();
  const [store] = useState(() =>
    createSessionStore(reduceTutorial, createTutorial(prefersStepButtons)),
  );
  const step = useSyncExternalStore(store.subscribe, () => getTutorialStep(store.getSession()));
  const closeTutorial = () => openTab('Play');

  if (step === 'done') {
    return (
      <Screen>
        <ScreenHeader title="How to play" />
        <TutorialFinish onClose={closeTutorial} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={STEP_TITLES[step]}
        subtitle={`Step ${TUTORIAL_STEPS.indexOf(step) + 1} of ${TUTORIAL_STEPS.length}`}
      >
        <Button variant="text" title="Skip" isCompact onPress={closeTutorial} />
      </ScreenHeader>
      <SessionStoreContext value={store}>
        <TutorialLesson />
      </SessionStoreContext>
    </Screen>
  );
}
