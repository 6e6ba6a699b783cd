import { useEffect, useRef, useState } from 'react';

/** Returns `[isSet, setFlag]`. The flag clears `durationMs` after the latest `setFlag()`. */
export function useTemporaryFlag(durationMs) {
  const [isSet, setIsSet] = useState(false);
  const timeoutId = useRef(undefined);
  useEffect(() => () => clearTimeout(timeoutId.current), []);

  const setFlag = () => {
    clearTimeout(timeoutId.current);
    timeoutId.current = setTimeout(() => setIsSet(false), durationMs);
    setIsSet(true);
  };
  return [isSet, setFlag];
}
