import { validateImportRows } from '@ramplight/domain';
import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { getMembersQuery } from '../lib/api/members';
import { useToday } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Applies the user's edits to a preview's rows and validates them against the live members. `data` is
 * { invalidRows, validRows, excludedRows }. An edit holds only the changed fields, so it survives a change of columns.
 */
export function useImportRows(preview) {
  const today = useToday();
  const subscription = useSubscription({ members: getMembersQuery() });
  const [editsByRowNumber, setEditsByRowNumber] = useState({});
  const [excludedRowNumbers, setExcludedRowNumbers] = useState([]);
  const existingMembers = subscription.data?.members;

  const data = useMemo(() => {
    if (!preview || !existingMembers) {
      return undefined;
    }
    const excludedSet = new Set(excludedRowNumbers);
    const rows = preview.rows.map((row) => ({ ...row, ...editsByRowNumber[row.rowNumber] }));
    const [excludedRows, includedRows] = partition(rows, ({ rowNumber }) => excludedSet.has(rowNumber));
    const [invalidRows, validRows] = partition(
      validateImportRows(includedRows, { existingMembers, today }),
      ({ errors }) => errors.length > 0,
    );
    return { invalidRows, validRows, excludedRows, includedRows };
  }, [preview, existingMembers, today, editsByRowNumber, excludedRowNumbers]);

  return {
    ...subscription,
    data,
    hasChanges: excludedRowNumbers.length > 0 || Object.keys(editsByRowNumber).length > 0,
    editRow: (rowNumber, changes) =>
      setEditsByRowNumber({ ...editsByRowNumber, [rowNumber]: { ...editsByRowNumber[rowNumber], ...changes } }),
    excludeRows: (rows) => setExcludedRowNumbers([...excludedRowNumbers, ...rows.map(({ rowNumber }) => rowNumber)]),
    restoreRow: (row) => setExcludedRowNumbers(excludedRowNumbers.filter((rowNumber) => rowNumber !== row.rowNumber)),
  };
}
