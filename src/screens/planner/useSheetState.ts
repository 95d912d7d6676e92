import { useCallback, useState } from 'react';

export interface SheetState<Value> {
  /** Changes at each opening, so that a sheet with this `key` starts from fresh state. */
  key: number;
  isOpen: boolean;
  /** What the sheet was last opened with. It remains while the sheet slides away. */
  value: Value | null;
  openSheet: (value: Value) => void;
  closeSheet: () => void;
}

export function useSheetState<Value = void>(): SheetState<Value> {
  const [state, setState] = useState({ key: 0, isOpen: false, value: null as Value | null });
  const openSheet = useCallback(
    (value: Value) => setState(({ key }) => ({ key: key + 1, isOpen: true, value })),
    [],
  );
  const closeSheet = useCallback(() => setState(current => ({ ...current, isOpen: false })), []);
  return { ...state, openSheet, closeSheet };
}
