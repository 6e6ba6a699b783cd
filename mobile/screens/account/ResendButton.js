import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ErrorMessage } from '../../components/ErrorMessage.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useRequest } from '../../hooks/useRequest.js';
import { CODE_REQUEST_INTERVAL_MS } from '../../utils/accountRules.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { formatDuration } from '../../utils/format.js';
import { colors, TOUCH_TARGET_SIZE } from '../../utils/theme.js';
import { useCountdown } from './useCountdown.js';

/** Counts down the server's interval between two codes, then offers to send another. */
export function ResendButton({ email, onCodeSent }) {
  const { api } = useServices();
  const { runRequest, isPending, error } = useRequest();
  const [secondsLeft, restartCountdown] = useCountdown(CODE_REQUEST_INTERVAL_MS);

  async function resendCode() {
    await api.requestCode({ email });
    restartCountdown();
    onCodeSent();
  }

  if (secondsLeft > 0) {
    return (
      <View style={styles.countdown}>
        <AppText color={colors.textMuted} isCentered isTabular>
          Send a new code in {formatDuration(secondsLeft * 1000, 0)}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Button
        variant="text"
        accent={colors.play}
        title="Send a new code"
        isBusy={isPending}
        onPress={() => runRequest(resendCode)}
      />
      {error && <ErrorMessage message={getErrorMessage(error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
