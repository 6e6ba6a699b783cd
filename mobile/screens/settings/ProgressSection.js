import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Section } from '../../components/Section.js';
import { useProgress } from '../../contexts/progress.js';
import { hasBestTime } from '../../contexts/progressRules.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useSessionStore } from '../../modes/play/SessionStoreContext.js';
import { colors } from '../../utils/theme.js';

export function ProgressSection() {
  const { resetProgress, ...progress } = useProgress();
  const { dispatch } = useSessionStore();
  const [status, setStatus] = useState('idle');
  const isReset = status === 'reset' && !hasBestTime(progress);
  const resetMessage = isReset ? 'Progress was reset.' : undefined;
  useAnnouncement(resetMessage);

  const confirmReset = () => {
    dispatch({ type: 'abandon', reason: 'reset' });
    resetProgress();
    setStatus('reset');
  };

  return (
    <Section title="This phone">
      <ListCard>
        <ListRow
          icon="restore"
          color={colors.danger}
          title="Reset local progress"
          detail={resetMessage}
          onPress={() => setStatus('confirming')}
        />
      </ListCard>
      {status === 'confirming' && (
        <ConfirmDialog
          icon="restore"
          title="Reset local progress?"
          message="Your unlocks, best times and any paused run are cleared. Online scores stay."
          confirmTitle="Reset progress"
          onConfirm={confirmReset}
          onCancel={() => setStatus('idle')}
        />
      )}
    </Section>
  );
}
