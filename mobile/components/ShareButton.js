import { useAccountStore } from '../contexts/AccountContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useRequest } from '../hooks/useRequest.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import { formatDuration } from '../utils/format.js';
import { DIFFICULTY_LABELS } from '../utils/leaderboards.js';
import { colors } from '../utils/theme.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { IconButton } from './IconButton.js';

/** Shares the server's score card of the signed-in user's `bestTimeMs` on `leaderboard`. */
export function ShareButton({
  leaderboard: { dimension, difficulty },
  bestTimeMs,
  ...buttonProps
}) {
  const { api, shareLink } = useServices();
  const { sendWithToken } = useAccountStore();
  const { runRequest, isPending, error, clearError } = useRequest();
  const errorMessage = error && getErrorMessage(error);
  useAnnouncement(errorMessage);

  async function shareScoreCard() {
    const { url } = await sendWithToken((token) =>
      api.createScoreCard(token, { dimension, difficulty }),
    );
    const puzzle = `a ${dimension}D cube on ${DIFFICULTY_LABELS[difficulty]}`;
    const message = `I stopped ${puzzle} in ${formatDuration(bestTimeMs)} in Orthant.`;
    await shareLink({ message, url });
  }

  return (
    <>
      <IconButton
        icon={isPending ? 'dots-horizontal' : 'share-variant'}
        label="Share your best time"
        aria-busy={isPending}
        onPress={() => runRequest(shareScoreCard)}
        {...buttonProps}
      />
      {error && (
        <Dialog
          icon="share-off-outline"
          accent={colors.danger}
          title="Could not share"
          message={errorMessage}
          onClose={clearError}
        >
          <Button title="Close" onPress={clearError} />
        </Dialog>
      )}
    </>
  );
}
