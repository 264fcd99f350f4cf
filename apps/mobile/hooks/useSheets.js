import { useCallback, useState } from 'react';

/** Tracks which one of a component's sheets is open. `sheetValue` is the second argument of the last openSheet call. */
export function useSheets() {
  const [sheet, setSheet] = useState(null);
  return {
    isOpen: (name) => sheet?.name === name,
    sheetValue: sheet?.value,
    openSheet: useCallback((name, value) => setSheet({ name, value }), []),
    closeSheet: useCallback(() => setSheet(null), []),
  };
}
