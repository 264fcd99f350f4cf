import { validateImportRows } from '@ramplight/domain';
import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { getMembersQuery } from '../lib/api/members';
import { useToday } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Applies the user's fixes to a preview's rows and validates them against the live members. `data` is
 * { toFix, ready, leftOut }. A fix holds only the changed fields, so it survives a change of columns.
 */
export function useImportRows(preview) {
  const today = useToday();
  const subscription = useSubscription({ members: getMembersQuery() });
  const [fixesByRowNumber, setFixesByRowNumber] = useState({});
  const [leftOutRowNumbers, setLeftOutRowNumbers] = useState([]);
  const existingMembers = subscription.data?.members;

  const data = useMemo(() => {
    if (!preview || !existingMembers) {
      return undefined;
    }
    const leftOutSet = new Set(leftOutRowNumbers);
    const rows = preview.rows.map((row) => ({ ...row, ...fixesByRowNumber[row.rowNumber] }));
    const [leftOut, included] = partition(rows, ({ rowNumber }) => leftOutSet.has(rowNumber));
    const [toFix, ready] = partition(
      validateImportRows(included, { existingMembers, today }),
      ({ errors }) => errors.length > 0,
    );
    return { toFix, ready, leftOut, included };
  }, [preview, existingMembers, today, fixesByRowNumber, leftOutRowNumbers]);

  return {
    ...subscription,
    data,
    hasChanges: leftOutRowNumbers.length > 0 || Object.keys(fixesByRowNumber).length > 0,
    fixRow: (rowNumber, changes) =>
      setFixesByRowNumber({ ...fixesByRowNumber, [rowNumber]: { ...fixesByRowNumber[rowNumber], ...changes } }),
    leaveOutRows: (rows) => setLeftOutRowNumbers([...leftOutRowNumbers, ...rows.map(({ rowNumber }) => rowNumber)]),
    restoreRow: (row) => setLeftOutRowNumbers(leftOutRowNumbers.filter((rowNumber) => rowNumber !== row.rowNumber)),
  };
}
