import { Button } from '../../components/Button.js';
import { DialogCard } from '../../components/Dialog.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { colors } from '../../utils/theme.js';
import { PAUSE_LIMIT_MINUTES } from './rules.js';
import { useSessionStore } from './SessionStoreContext.js';
import { useStartSession } from './useStartSession.js';

export function PauseDialog({ leaderboard }) {
  const { dispatch } = useSessionStore();
  const startSession = useStartSession();
  const openTab = useOpenTab();
  useAnnouncement('Paused');

  const quitSession = () => {
    dispatch({ type: 'abandon', reason: 'quit' });
    openTab('Play');
  };

  return (
    <DialogCard
      title="Paused"
      message={`The clock is stopped. This run keeps for ${PAUSE_LIMIT_MINUTES} minutes.`}
    >
      <Button
        variant="filled"
        accent={colors.play}
        icon="play"
        title="Resume"
        onPress={() => dispatch({ type: 'resume' })}
      />
      <Button icon="refresh" title="Restart" onPress={() => startSession(leaderboard)} />
      <Button icon="close" title="Quit" onPress={quitSession} />
    </DialogCard>
  );
}
