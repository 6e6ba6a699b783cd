import { startTransition, useEffect, useState } from 'react';

/**
 * Returns a prefix of `items` that starts empty and grows by `batchSize` per background render,
 * so that a list of costly rows delays neither its container nor its own first rows.
 */
export function useIncrementalList(items, batchSize) {
  const [itemCount, setItemCount] = useState(0);

  useEffect(() => {
    if (itemCount < items.length) startTransition(() => setItemCount(itemCount + batchSize));
  }, [itemCount, items.length, batchSize]);

  return items.slice(0, itemCount);
}
