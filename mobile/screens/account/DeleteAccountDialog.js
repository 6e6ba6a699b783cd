import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useAccountStore } from '../../contexts/AccountContext.js';
import { leaderboardCacheRecord } from '../../contexts/leaderboardCache.js';
import { useProgress } from '../../contexts/progress.js';
import { useRecordStore } from '../../contexts/RecordsContext.js';
import { useScoreQueue } from '../../contexts/ScoreQueueContext.js';
import { useRequest } from '../../hooks/useRequest.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

export function DeleteAccountDialog({ userId, onDeleted, onCancel }) {
  const { deleteAccount } = useAccountStore();
  const { removeUserEntries } = useScoreQueue();
  const { bestTimes, assignBestTimes } = useProgress();
  const cacheStore = useRecordStore(leaderboardCacheRecord);
  const { runRequest, isPending, error } = useRequest();

  /** Local best times stay. They lose their owner, so that a new account is offered them. */
  async function deleteAccountData() {
    await deleteAccount();
    removeUserEntries(userId);
    cacheStore.updateState(() => ({ lists: {} }));
    const ownedKeys = Object.keys(bestTimes).filter((key) => bestTimes[key].userId === userId);
    assignBestTimes(ownedKeys, null);
    onDeleted();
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
