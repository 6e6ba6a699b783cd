import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { useAccount } from '../../contexts/AccountContext.js';
import { useLocalBests } from '../../contexts/localBests.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { formatDuration } from '../../utils/format.js';
import { formatLeaderboard } from '../../utils/leaderboards.js';
import { colors } from '../../utils/theme.js';
import { AccountForm } from './AccountForm.js';

/** Offers to submit the best times that were set while signed out. */
export function LocalBestsOffer({ onDone }) {
  const { account } = useAccount();
  const { localBests, submitScores } = useLocalBests();
  const isSingle = localBests.length === 1;
  const pronoun = isSingle ? 'it' : 'them';
  const title = `Submit your best ${isSingle ? 'time' : 'times'}?`;
  useAnnouncement(title);

  function acceptOffer() {
    submitScores(localBests);
    onDone();
  }

  return (
    <AccountForm
      icon="trophy-outline"
      title={title}
      message={`You set ${pronoun} before signing in. The leaderboard will show ${pronoun} as ${account.displayName}.`}
      hasKeyboard={false}
      field={
        <ListCard>
          {localBests.map((score) => (
            <ListRow
              key={score.sessionId}
              title={formatLeaderboard(score)}
              accessory={
                <AppText variant="label" color={colors.play} isTabular isCompact>
                  {formatDuration(score.timeMs)}
                </AppText>
              }
            />
          ))}
        </ListCard>
      }
      submitProps={{
        title: isSingle ? 'Submit time' : 'Submit times',
        onPress: acceptOffer,
      }}
    >
      <Button variant="text" accent={colors.play} title="Not now" onPress={onDone} />
    </AccountForm>
  );
}
