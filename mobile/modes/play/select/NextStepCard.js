import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { useProgress } from '../../../contexts/progress.js';
import { hasBestTime } from '../../../contexts/progressRules.js';
import { formatLeaderboard } from '../../../utils/leaderboards.js';
import { colors, getTint } from '../../../utils/theme.js';
import { ABANDON_MESSAGES, formatPausedSession } from '../messages.js';
import { useSessionInState, useSessionStore } from '../SessionStoreContext.js';

function OfferCard(rowProps) {
  return (
    <Card style={styles.offer}>
      <ListRow iconColor={colors.play} {...rowProps} />
    </Card>
  );
}

/** Offers a session to continue, says why one ended, or offers the tutorial to a new player. */
export function NextStepCard() {
  const navigation = useNavigation();
  const { setSession } = useSessionStore();
  const pausedSession = useSessionInState('paused');
  const abandonedSession = useSessionInState('abandoned');
  const progress = useProgress();

  if (pausedSession) {
    return (
      <OfferCard
        icon="play-circle"
        title="Continue"
        detail={formatPausedSession(pausedSession)}
        onPress={() => navigation.navigate('PlaySession')}
      />
    );
  }
  return (
    <>
      {abandonedSession && (
        <Card>
          <ListRow
            icon="timer-off-outline"
            title={`${formatLeaderboard(abandonedSession)} ended`}
            detail={ABANDON_MESSAGES[abandonedSession.abandonReason]}
            accessory={<IconButton icon="close" label="Dismiss" onPress={() => setSession(null)} />}
          />
        </Card>
      )}
      {!hasBestTime(progress) && (
        <OfferCard
          icon="school"
          title="Learn to play"
          detail="Four quick steps, no clock"
          onPress={() => navigation.navigate('PlayTutorial')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { borderColor: colors.play, backgroundColor: getTint(colors.play) },
});
