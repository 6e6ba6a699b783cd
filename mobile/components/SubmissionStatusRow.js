import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { useAccount } from '../contexts/AccountContext.js';
import { useLocalBests } from '../contexts/localBests.js';
import { usePendingScores, useSubmissionStatus } from '../contexts/ScoreQueueContext.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { formatDuration } from '../utils/format.js';
import { formatRank } from '../utils/formatRank.js';
import { colors } from '../utils/theme.js';
import { ListRow } from './ListRow.js';

function getRowProps({ score, status, isSignedIn, isInOwnQueue, onSignIn, onSubmit }) {
  if (status?.state === 'ranked') {
    const isBestTime = status.bestTimeMs === score.timeMs;
    return {
      icon: 'podium',
      iconColor: colors.play,
      title: `Rank ${formatRank(status.rank)} on the leaderboard`,
      detail: isBestTime ? undefined : `With your best time, ${formatDuration(status.bestTimeMs)}`,
    };
  }
  if (status?.state === 'rejected') {
    return {
      icon: 'alert-circle-outline',
      iconColor: colors.danger,
      title: 'Score not accepted',
      detail: 'The leaderboard cannot rank this time. Play again to set a new one.',
    };
  }
  if (!isSignedIn) {
    return {
      icon: 'account-circle-outline',
      title: 'Sign in to submit',
      detail: status ? 'You were signed out. Your time is queued.' : 'See how your time ranks',
      onPress: onSignIn,
    };
  }
  if (status?.state === 'sending') {
    return {
      icon: 'cloud-upload-outline',
      title: 'Sending your time…',
      accessory: <ActivityIndicator aria-hidden color={colors.textMuted} />,
    };
  }
  if (status?.state === 'queued' && !isInOwnQueue) {
    return {
      icon: 'cloud-clock-outline',
      title: 'Queued for another account',
      detail: 'Sign in with the account that set this time to send it.',
    };
  }
  if (status?.state === 'queued') {
    return {
      icon: 'cloud-clock-outline',
      title: 'Score queued',
      detail: 'It is sent as soon as the leaderboard can be reached.',
    };
  }
  return {
    icon: 'cloud-upload-outline',
    title: 'Submit this time',
    detail: 'It is not on the leaderboard yet',
    onPress: onSubmit,
  };
}

/** A ListCard row that follows `score` on its way to the leaderboard. */
export function SubmissionStatusRow({ score }) {
  const navigation = useNavigation();
  const { account } = useAccount();
  const { submitScores } = useLocalBests();
  const status = useSubmissionStatus(score.sessionId);
  const pendingScores = usePendingScores();
  const rowProps = getRowProps({
    score,
    status,
    isSignedIn: account !== null,
    isInOwnQueue: pendingScores.some(({ sessionId }) => sessionId === score.sessionId),
    onSignIn: () => navigation.navigate('SignIn'),
    onSubmit: () => submitScores([score]),
  });
  // The first status would interrupt the announcement of the result.
  useAnnouncement(status && status.state !== 'sending' ? rowProps.title : null);
  return <ListRow {...rowProps} />;
}
