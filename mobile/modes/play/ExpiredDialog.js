import { Button } from '../../components/Button.js';
import { DialogCard } from '../../components/Dialog.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { colors } from '../../utils/theme.js';
import { ABANDON_MESSAGES } from './messages.js';
import { useStartSession } from './useStartSession.js';

const TITLE = 'This run has ended';

export function ExpiredDialog({ leaderboard }) {
  const startSession = useStartSession();
  const openTab = useOpenTab();
  useAnnouncement(`${TITLE}. ${ABANDON_MESSAGES.timeout}`);

  return (
    <DialogCard
      icon="timer-sand-complete"
      accent={colors.play}
      title={TITLE}
      message={ABANDON_MESSAGES.timeout}
    >
      <Button
        variant="filled"
        accent={colors.play}
        icon="refresh"
        title="New run"
        onPress={() => startSession(leaderboard)}
      />
      <Button title="Choose a cube" onPress={() => openTab('Play')} />
    </DialogCard>
  );
}
