import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android only `performAndroidHapticsAsync` works without the VIBRATE permission, and these two
// of its effects exist at every API level.

export function playLightHaptic() {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic() {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press)
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
