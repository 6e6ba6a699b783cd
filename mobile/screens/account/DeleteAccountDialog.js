import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Dialog } from '../../components/Dialog.js';
import { useAccountStore } from '../../contexts/AccountContext.js';
import { leaderboardCacheRecord } from '../../contexts/leaderboardCache.js';
import { useRecordStore } from '../../contexts/RecordsContext.js';
import { useScoreQueue } from '../../contexts/ScoreQueueContext.js';
import { useRequest } from '../../hooks/useRequest.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { colors } from '../../utils/theme.js';

export function DeleteAccountDialog({ userId, onDeleted, onCancel, onSignIn }) {
  const { deleteAccount } = useAccountStore();
  const { removeUserEntries } = useScoreQueue();
  const cacheStore = useRecordStore(leaderboardCacheRecord);
  const { runRequest, isPending, error } = useRequest();

  /** Local best times stay. They keep their `userId`, so that no other account is offered them. */
  async function deleteAccountData() {
    await deleteAccount();
    removeUserEntries(userId);
    cacheStore.updateState(() => ({ lists: {} }));
    onDeleted();
  }

  if (error?.code === 'unauthorized') {
    return (
      <Dialog
        icon="login"
        accent={colors.play}
        title="You were signed out"
        message="Sign in again, then delete your account."
        onClose={onCancel}
      >
        <Button variant="filled" accent={colors.play} title="Sign in again" onPress={onSignIn} />
        <Button title="Cancel" onPress={onCancel} />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title="Delete your account?"
      message="Your name and times leave every leaderboard for good. Progress on this phone stays."
      confirmTitle={isPending ? 'Deleting…' : 'Delete account'}
      isBusy={isPending}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => runRequest(deleteAccountData)}
      onCancel={onCancel}
    />
  );
}
