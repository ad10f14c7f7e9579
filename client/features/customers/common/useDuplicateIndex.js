import { useEffect, useState } from "react";

import { prepareDuplicateIndex } from "@/domain/customers/duplicates";
import { useCustomerSearchIndex } from "@/store/customerSearchIndex";

const BATCH_SIZE = 100;
const BATCH_INTERVAL_MS = 1;

/**
 * The latest search index whose duplicate lookups do not block, or null until the first one is ready. It is prepared
 * in batches between frames, so it can lag behind the records for a moment.
 */
export function useDuplicateIndex() {
  const searchIndex = useCustomerSearchIndex();
  const [preparedIndex, setPreparedIndex] = useState(null);

  useEffect(() => {
    const interval = setInterval(() => {
      if (prepareDuplicateIndex(searchIndex, BATCH_SIZE)) {
        clearInterval(interval);
        setPreparedIndex(searchIndex);
      }
    }, BATCH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [searchIndex]);

  return preparedIndex;
}
