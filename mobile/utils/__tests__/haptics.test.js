import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playLightHaptic, playSuccessHaptic } from '../haptics.js';

jest.mock('expo-haptics');

test.each([
  ['light', playLightHaptic, Haptics.impactAsync],
  ['success', playSuccessHaptic, Haptics.notificationAsync],
])('the %s haptic avoids the call that needs VIBRATE on Android', (name, playHaptic, iosCall) => {
  const isAndroid = Platform.OS === 'android';

  playHaptic();

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(iosCall).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
