import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { ListCard } from '../../../components/ListCard.js';
import { ListRow } from '../../../components/ListRow.js';
import { ScreenBody } from '../../../components/ScreenBody.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { colors } from '../../../utils/theme.js';
import { useSessionInState } from '../SessionStoreContext.js';
import { SolvedCube } from '../SolvedCube.js';
import { useStartSession } from '../useStartSession.js';
import { TUTORIAL_LEADERBOARD, TUTORIAL_POSE } from './tutorial.js';

const TITLE = 'Perfectly still';

const TIPS = [
  { icon: 'axis-arrow', title: 'Several axes turn at once', detail: 'Stop them one by one' },
  { icon: 'chart-donut', title: 'Watch the dial’s ring', detail: 'It shows which color leads' },
  { icon: 'speedometer', title: 'Watch the meter', detail: 'It follows the fastest axis' },
];

export function TutorialFinish({ onClose }) {
  const startSession = useStartSession();
  const pausedSession = useSessionInState('paused');
  useAnnouncement(TITLE);

  return (
    <ScreenBody>
      <SolvedCube dimension={TUTORIAL_LEADERBOARD.dimension} pose={TUTORIAL_POSE} />
      <AppText role="heading" variant="title" isCentered>
        {TITLE}
      </AppText>
      <ListCard>
        {TIPS.map((tip) => (
          <ListRow key={tip.title} iconColor={colors.play} {...tip} />
        ))}
      </ListCard>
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
    </ScreenBody>
  );
}
