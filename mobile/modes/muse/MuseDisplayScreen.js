import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTemporaryFlag } from '../../hooks/useTemporaryFlag.js';
import { colors } from '../../utils/theme.js';
import { MuseCanvas } from './MuseCanvas.js';
import { MuseControls } from './MuseControls.js';
import { useSleepTimer } from './useSleepTimer.js';

const CONTROLS_VISIBLE_MS = 3000;

function KeepAwake() {
  // Deactivation rejects if Android has already destroyed the activity, which needs no handling.
  useKeepAwake('muse', { suppressDeactivateWarnings: true });
  return null;
}

export function MuseDisplayScreen({ route }) {
  const { dimension, speed, timerMinutes } = route.params;
  const isFocused = useIsFocused();
  const [areControlsVisible, showControls] = useTemporaryFlag(CONTROLS_VISIBLE_MS);
  const timerPhase = useSleepTimer(timerMinutes);
  const hasEnded = timerPhase === 'ended';
  const message = hasEnded && 'The sleep timer has ended.';
  useAnnouncement(message);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar hidden />}
      {isFocused && !hasEnded && <KeepAwake />}
      <Pressable
        role="button"
        aria-label="Show controls"
        onPress={showControls}
        style={StyleSheet.absoluteFill}
      />
      {!hasEnded && (
        <MuseCanvas dimension={dimension} speed={speed} isFading={timerPhase === 'fading'} />
      )}
      <MuseControls isVisible={areControlsVisible} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
});
