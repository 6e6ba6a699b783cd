import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useHypercube } from '../../hypercube/useHypercube.js';
import { formatLeaderboard } from '../../utils/leaderboards.js';
import { PuzzleBoard } from './board/PuzzleBoard.js';
import { SessionTimer } from './board/SessionTimer.js';
import { StatusStrip } from './board/StatusStrip.js';
import { StillnessMeter } from './board/StillnessMeter.js';
import { ExpiredDialog } from './ExpiredDialog.js';
import { PauseDialog } from './PauseDialog.js';
import { useSavedResult } from './PlaySessionContext.js';
import { useSessionStore, useSessionValue } from './SessionStoreContext.js';

function SessionView() {
  const navigation = useNavigation();
  const { dispatch, getSession } = useSessionStore();
  // Only the fields that are constant within a session are read from this snapshot.
  const [{ id, dimension, difficulty, initialPose, isAssisted }] = useState(getSession);
  const state = useSessionValue((session) => session.state);
  const hasExpired = useSessionValue((session) => session.abandonReason === 'timeout');
  const result = useSavedResult(id);
  const scene = useHypercube({ dimension, initialPose });
  const leaderboard = { dimension, difficulty };
  const isBoardVisible = state !== 'paused' && state !== 'abandoned';

  useEffect(() => {
    const frameId = requestAnimationFrame(() => dispatch({ type: 'start' }));
    return () => cancelAnimationFrame(frameId);
  }, [dispatch]);

  useEffect(() => {
    if (result) navigation.replace('PlayResult', { result, pose: [...scene.hypercube.get().pose] });
  }, [result, navigation, scene]);

  return (
    <Screen>
      <ScreenHeader title={formatLeaderboard(leaderboard)} subtitle={isAssisted && 'Not ranked'}>
        {isBoardVisible && (
          <IconButton icon="pause" label="Pause" onPress={() => dispatch({ type: 'pause' })} />
        )}
        {state === 'paused' && (
          <IconButton icon="play" label="Resume run" onPress={() => dispatch({ type: 'resume' })} />
        )}
      </ScreenHeader>
      {!hasExpired && (
        <StatusStrip>
          <SessionTimer />
          {isBoardVisible && <StillnessMeter />}
        </StatusStrip>
      )}
      {isBoardVisible && <PuzzleBoard scene={scene} />}
      {!isBoardVisible && !hasExpired && <PauseDialog leaderboard={leaderboard} />}
      {hasExpired && <ExpiredDialog leaderboard={leaderboard} />}
    </Screen>
  );
}

export function PlayScreen() {
  const { dispatch } = useSessionStore();
  const sessionId = useSessionValue((session) => session.id);

  // Every way of leaving the screen, such as Home or Android Back, pauses the session.
  useFocusEffect(useCallback(() => () => dispatch({ type: 'pause' }), [dispatch]));

  return sessionId && <SessionView key={sessionId} />;
}
