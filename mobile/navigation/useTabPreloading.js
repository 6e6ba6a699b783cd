import { useEffect } from 'react';

import { TABS } from './tabs.js';

const PRELOAD_INTERVAL_MS = 250;

/** Mounts the tabs one at a time after launch, so that a first visit is as quick as a return. */
export function useTabPreloading(navigation) {
  useEffect(() => {
    const timeoutIds = TABS.map(({ name }, index) =>
      setTimeout(() => navigation.preload(name), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [navigation]);
}
