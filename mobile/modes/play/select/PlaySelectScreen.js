import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '../../../components/AppText.js';
import { ConfirmDialog } from '../../../components/ConfirmDialog.js';
import { DifficultySelector } from '../../../components/DifficultySelector.js';
import { IconButton } from '../../../components/IconButton.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenBody } from '../../../components/ScreenBody.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { useProgress } from '../../../contexts/progress.js';
import { getBestTimeMs } from '../../../contexts/progressRules.js';
import { DIMENSIONS } from '../../../hypercube/geometry.js';
import { colors } from '../../../utils/theme.js';
import { formatPausedSession } from '../messages.js';
import { DIFFICULTY_RULES } from '../rules.js';
import { useSessionInState } from '../SessionStoreContext.js';
import { useStartSession } from '../useStartSession.js';
import { DimensionCard } from './DimensionCard.js';
import { NextStepCard } from './NextStepCard.js';
import { StepButtonsSetting } from './StepButtonsSetting.js';

const SPIN_DESCRIPTIONS = { easy: 'Gentle spin', normal: 'Brisk spin', hard: 'Fast spin' };

export function PlaySelectScreen() {
  const navigation = useNavigation();
  const progress = useProgress();
  const { unlocked, prefersStepButtons } = progress;
  const pausedSession = useSessionInState('paused');
  const startSession = useStartSession();
  const [difficulty, setDifficulty] = useState('easy');
  const [dimensionToConfirm, setDimensionToConfirm] = useState(null);

  const startDimension = (dimension) => {
    setDimensionToConfirm(null);
    startSession({ dimension, difficulty });
  };

  const selectDimension = (dimension) => {
    if (pausedSession) setDimensionToConfirm(dimension);
    else startDimension(dimension);
  };

  return (
    <Screen>
      <ScreenHeader title="Play" subtitle="Bring the cube to a stop">
        <IconButton
          icon="help-circle-outline"
          label="How to play"
          onPress={() => navigation.navigate('PlayTutorial')}
        />
      </ScreenHeader>
      <ScreenBody>
        <NextStepCard />
        <DifficultySelector value={difficulty} onChange={setDifficulty} />
        <AppText variant="secondary" color={colors.textMuted} isCentered>
          {SPIN_DESCRIPTIONS[difficulty]}. Get every axis under{' '}
          {DIFFICULTY_RULES[difficulty].tolerance}.
        </AppText>
        {DIMENSIONS.map((dimension) => (
          <DimensionCard
            key={dimension}
            dimension={dimension}
            isLocked={!unlocked.includes(dimension)}
            isAssisted={prefersStepButtons}
            bestTimeMs={getBestTimeMs(progress, { dimension, difficulty }, prefersStepButtons)}
            onPress={() => selectDimension(dimension)}
          />
        ))}
        <StepButtonsSetting />
      </ScreenBody>
      {pausedSession && dimensionToConfirm && (
        <ConfirmDialog
          icon="refresh"
          title="Start a new run?"
          message={`Your paused run, ${formatPausedSession(pausedSession)}, will end without a time.`}
          confirmTitle="Start new run"
          onConfirm={() => startDimension(dimensionToConfirm)}
          onCancel={() => setDimensionToConfirm(null)}
        />
      )}
    </Screen>
  );
}
