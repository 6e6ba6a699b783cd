import { useEffect, useState } from 'react';

const BATCH_INTERVAL_MS = 8;

/**
 * Returns a prefix of `items` that starts empty and grows by `batchSize` at a time, so that a list
 * of costly rows delays neither its container nor its own first rows.
 */
export function useIncrementalList(items, batchSize) {
  const [itemCount, setItemCount] = useState(0);
  const isComplete = itemCount >= items.length;

  useEffect(() => {
    if (isComplete) return undefined;
    const addBatch = () => setItemCount((count) => count + batchSize);
    const intervalId = setInterval(addBatch, BATCH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isComplete, batchSize]);

  return items.slice(0, itemCount);
}
