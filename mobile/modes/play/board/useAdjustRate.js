import { useCallback } from 'react';

import { playLightHaptic } from '../../../utils/haptics.js';
import { useSessionStore } from '../SessionStoreContext.js';

/** Returns `adjustRate(delta)` for the selected plane. A haptic confirms an accepted change. */
export function useAdjustRate() {
  const { dispatch, getSession } = useSessionStore();
  return useCallback(
    (delta) => {
      const { lastAdjustment } = getSession();
      dispatch({ type: 'adjust', delta });
      if (getSession().lastAdjustment !== lastAdjustment) playLightHaptic();
    },
    [dispatch, getSession],
  );
}
