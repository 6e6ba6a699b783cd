import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { colors, spacing } from '../../utils/theme.js';

/** Invisible, but not 0: VoiceOver and TalkBack skip a fully transparent view. */
const HIDDEN_OPACITY = 0.02;

/** The home and back buttons. Hidden, they take no touches but a screen reader still reaches them. */
export function MuseControls({ isVisible, message }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : HIDDEN_OPACITY, { duration: 200 }),
  }));
  const buttons = [
    { icon: 'home', label: 'Home', onPress: () => openTab('Home') },
    { icon: 'arrow-left', label: 'Back', onPress: () => navigation.goBack() },
  ];

  return (
    <Animated.View
      testID="muse-controls"
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[styles.row, { marginTop: insets.top, marginLeft: insets.left }, fadeStyle]}
    >
      {buttons.map((button) => (
        <IconButton key={button.label} {...button} onAccessibilityTap={button.onPress} />
      ))}
      {isVisible && message && (
        <AppText variant="secondary" color={colors.textMuted} style={styles.message}>
          {message}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  message: { flex: 1, marginLeft: spacing.xs },
});
