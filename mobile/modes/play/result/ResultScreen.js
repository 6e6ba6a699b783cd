import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { ListCard } from '../../../components/ListCard.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenBody } from '../../../components/ScreenBody.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { ShareScoreButton } from '../../../components/ShareScoreButton.js';
import { SubmissionStatusRow } from '../../../components/SubmissionStatusRow.js';
import { getNextDimension } from '../../../contexts/progressRules.js';
import { useOpenTab } from '../../../hooks/useOpenTab.js';
import { formatLeaderboard } from '../../../utils/leaderboards.js';
import { colors, spacing } from '../../../utils/theme.js';
import { SolvedCube } from '../SolvedCube.js';
import { useStartSession } from '../useStartSession.js';
import { ResultSummary } from './ResultSummary.js';

function ResultActions({ dimension, difficulty }) {
  const startSession = useStartSession();
  const openTab = useOpenTab();
  const nextDimension = getNextDimension(dimension);

  const nextButton = nextDimension && {
    title: 'Next dimension',
    icon: 'arrow-right',
    onPress: () => startSession({ dimension: nextDimension, difficulty }),
  };
  const retryButton = {
    title: 'Retry',
    icon: 'refresh',
    onPress: () => startSession({ dimension, difficulty }),
  };
  const leaderboardButton = {
    title: 'Leaderboard',
    icon: 'podium',
    onPress: () => openTab('Leaderboard'),
  };
  const [mainButton, ...otherButtons] = [nextButton, retryButton, leaderboardButton].filter(
    Boolean,
  );

  return (
    <View style={styles.actions}>
      <Button variant="filled" accent={colors.play} {...mainButton} />
      <ButtonRow buttons={otherButtons} />
    </View>
  );
}

/** Takes the route params `result`, from `useSaveResult`, and the cube's final `pose`. */
export function ResultScreen({ route }) {
  const { result, pose } = route.params;
  const { score, isAssisted, unlockedDimension } = result;

  return (
    <Screen>
      <ScreenHeader title={formatLeaderboard(score)}>
        {!isAssisted && <ShareScoreButton score={score} />}
      </ScreenHeader>
      <ScreenBody>
        <View style={styles.outcome}>
          <SolvedCube dimension={score.dimension} pose={pose} />
          <ResultSummary result={result} />
        </View>
        <ListCard>
          {unlockedDimension && (
            <ListRow
              icon="lock-open-variant"
              iconColor={colors.play}
              title={`${unlockedDimension}D is unlocked`}
            />
          )}
          {isAssisted ? (
            <ListRow
              icon="gesture-tap-button"
              title="Kept on this phone"
              detail="Step buttons are not ranked"
            />
          ) : (
            <SubmissionStatusRow score={score} />
          )}
        </ListCard>
        <ResultActions dimension={score.dimension} difficulty={score.difficulty} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  actions: { gap: spacing.sm },
});
