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

function SignedInRows({ account, onSignedOut, onDelete }) {
  const navigation = useNavigation();
  const { signOut } = useAccountStore();
  const { localBests } = useLocalBests();
  const hasPendingScores = usePendingScores().length > 0;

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
          detail={`${localBests.length} set before you signed in`}
          onPress={() => navigation.navigate('LocalBests')}
        />
      )}
      <ListRow
        icon="logout"
        title="Sign out"
        detail={hasPendingScores ? 'Your queued scores wait for your next sign-in' : undefined}
        accessory={false}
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
    setUserIdToDelete(null);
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
          onSignIn={openSignIn}
        />
      )}
    </Section>
  );
}
