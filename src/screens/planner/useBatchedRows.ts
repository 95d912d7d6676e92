import { useEffect, useMemo, useState } from 'react';

/** A batch fills a tall phone. */
const BATCH_SIZE = 10;
const BATCH_INTERVAL_MS = 50;

/**
 * Returns the first batch of `rows` at once and the others one batch at a time, as `FlatList` does.
 * A sortable list cannot be virtualized, and mounting a long one in one render delays its screen.
 */
export function useBatchedRows<Row>(rows: Row[]): Row[] {
  const [rowLimit, setRowLimit] = useState(BATCH_SIZE);
  const hasMoreRows = rows.length > rowLimit;

  useEffect(() => {
    if (!hasMoreRows) {
      return undefined;
    }
    const timer = setTimeout(() => setRowLimit(rowLimit + BATCH_SIZE), BATCH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [hasMoreRows, rowLimit]);

  return useMemo(() => rows.slice(0, rowLimit), [rows, rowLimit]);
}
