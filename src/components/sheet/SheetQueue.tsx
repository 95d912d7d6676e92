import type { ReactNode } from 'react';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import type { StoreApi } from 'zustand';
import { createStore, useStore } from 'zustand';

type QueueStore = StoreApi<{ sheetIds: readonly string[] }>;

const SheetQueueContext = createContext<QueueStore | null>(null);

/**
 * Presents the sheets below it one at a time. iOS refuses a modal while a sibling is presented,
 * and leaves a modal on screen if it is removed together with one stacked on it.
 */
export function SheetQueue({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState<QueueStore>(() => createStore(() => ({ sheetIds: [] })));
  return <SheetQueueContext value={store}>{children}</SheetQueueContext>;
}

/** Joins the queue while `isQueued`, and returns whether the caller is first in it. */
export function useIsFirstInSheetQueue(isQueued: boolean): boolean {
  const store = useContext(SheetQueueContext);
  if (!store) {
    throw new Error('useIsFirstInSheetQueue was called outside SheetQueue');
  }
  const sheetId = useId();

  useEffect(() => {
    if (!isQueued) {
      return undefined;
    }
    store.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      store.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter(id => id !== sheetId) }));
  }, [store, sheetId, isQueued]);

  return useStore(store, ({ sheetIds }) => sheetIds[0] === sheetId) && isQueued;
}
