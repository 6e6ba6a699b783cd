import { useEffect } from 'react';

import { Button } from '../../../components/Button.js';
import { DialogCard } from '../../../components/Dialog.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { playSuccessHaptic } from '../../../utils/haptics.js';
import { colors } from '../../../utils/theme.js';
import { useSessionInState } from '../SessionStoreContext.js';
import { useStartSession } from '../useStartSession.js';
import { TUTORIAL_LEADERBOARD } from './tutorial.js';

const TITLE = 'Perfectly still';

export function TutorialFinish({ onClose }) {
  const startSession = useStartSession();
  const pausedSession = useSessionInState('paused');
  useAnnouncement(TITLE);

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  return (
    <DialogCard
      icon="check-bold"
      accent={colors.success}
      title={TITLE}
      message="In a real run, several axes turn at once. The ring around the dial shows which color leads. The meter follows only the fastest axis."
    >
      {!pausedSession && (
        <Button
          variant="filled"
          accent={colors.play}
          icon="play"
          title="Play 3D Easy"
          onPress={() => startSession(TUTORIAL_LEADERBOARD)}
        />
      )}
      <Button title="Done" onPress={onClose} />
    </DialogCard>
  );
}
