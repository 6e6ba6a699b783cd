import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ErrorMessage } from '../../components/ErrorMessage.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Section } from '../../components/Section.js';
import { useAccount, useAccountStore } from '../../contexts/AccountContext.js';
import { useLocalBests } from '../../contexts/localBests.js';
import { usePendingScores } from '../../contexts/ScoreQueueContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { colors } from '../../utils/theme.js';
import { DeleteAccountDialog } from '../account/DeleteAccountDialog.js';

const formatTimeCount = (count) => (count === 1 ? '1 time' : `${count} times`);

function SignedInRows({ account, onSignedOut, onDelete }) {
  const navigation = useNavigation();
  const { signOut } = useAccountStore();
  const { localBests, submitScores } = useLocalBests();
  const pendingCount = usePendingScores().length;

  function handleSignOut() {
    signOut();
    onSignedOut();
  }

  return (
    <ListCard>
      <ListRow
        icon="account-circle-outline"
        title={account.displayName}
        detail="Change name"
        label={`Change name, ${account.displayName}`}
        onPress={() => navigation.navigate('DisplayName')}
      />
      {localBests.length > 0 && (
        <ListRow
          icon="cloud-upload-outline"
          title="Submit your best times"
          detail={`${formatTimeCount(localBests.length)} from before you signed in`}
          onPress={() => submitScores(localBests)}
        />
      )}
      <ListRow
        icon="logout"
        title="Sign out"
        detail={
          pendingCount > 0 ? `${formatTimeCount(pendingCount)} will stay queued for you` : undefined
        }
        onPress={handleSignOut}
      />
      <ListRow
        icon="trash-can-outline"
        title="Delete account and online scores"
        color={colors.danger}
        onPress={onDelete}
      />
    </ListCard>
  );
}

export function AccountSection() {
  const navigation = useNavigation();
  const { account, wasRevoked, isSaved } = useAccount();
  const [userIdToDelete, setUserIdToDelete] = useState(null);
  const [outcomeMessage, setOutcomeMessage] = useState(null);
  useAnnouncement(outcomeMessage);

  function handleDeleted() {
    setUserIdToDelete(null);
    setOutcomeMessage('Your account and online scores are deleted.');
  }

  function openSignIn() {
    setOutcomeMessage(null);
    navigation.navigate('SignIn');
  }

  const signInDetail = wasRevoked
    ? 'You were signed out. Sign in again to submit your times.'
    : (outcomeMessage ?? 'Put your best times on the leaderboard');
  return (
    <Section title="Account">
      {account ? (
        <SignedInRows
          account={account}
          onSignedOut={() => setOutcomeMessage('You are signed out. Your progress stays.')}
          onDelete={() => setUserIdToDelete(account.userId)}
        />
      ) : (
        <ListCard>
          <ListRow icon="login" title="Sign in" detail={signInDetail} onPress={openSignIn} />
        </ListCard>
      )}
      {!isSaved && (
        <ErrorMessage message="This phone could not save your account status. Check it after restarting Orthant." />
      )}
      {userIdToDelete && (
        <DeleteAccountDialog
          userId={userIdToDelete}
          onDeleted={handleDeleted}
          onCancel={() => setUserIdToDelete(null)}
        />
      )}
    </Section>
  );
}
