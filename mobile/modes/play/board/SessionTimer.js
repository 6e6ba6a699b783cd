import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { formatDuration } from '../../../utils/format.js';
import { getElapsedMs } from '../session.js';
import { useSessionValue } from '../SessionStoreContext.js';

const REFRESH_INTERVAL_MS = 100;

export function SessionTimer() {
  const session = useSessionValue((current) => current);
  const [monotonicMs, setMonotonicMs] = useState(() => performance.now());
  const isRunning = session.state === 'running';

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setMonotonicMs(performance.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return (
    <AppText role="timer" variant="title" isTabular maxFontSizeMultiplier={1.1} style={styles.time}>
      {formatDuration(getElapsedMs(session, monotonicMs), 1)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 24 },
});
