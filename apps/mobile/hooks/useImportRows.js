import { validateImportRows } from '@ramplight/domain';
import { difference, partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useImportFacts } from './useImportFacts';

const listRowNumbers = (rows) => rows.map(({ rowNumber }) => rowNumber);

/**
 * Applies the user's edits to a preview's rows and validates them against the live data. `data` is { includedRows,
 * invalidRows, validRows, excludedRows }. An edit holds only the changed fields, so it survives a change of columns.
 */
export function useImportRows({ kind, rows: previewRows }) {
  const [editsByRowNumber, setEditsByRowNumber] = useState({});
  const [excludedRowNumbers, setExcludedRowNumbers] = useState([]);
  const rows = useMemo(
    () => previewRows.map((row) => ({ ...row, ...editsByRowNumber[row.rowNumber] })),
    [previewRows, editsByRowNumber],
  );
  const subscription = useImportFacts(kind, rows);
  const facts = subscription.data;

  const data = useMemo(() => {
    if (!facts) {
      return undefined;
    }
    const excludedSet = new Set(excludedRowNumbers);
    const [excludedRows, otherRows] = partition(rows, ({ rowNumber }) => excludedSet.has(rowNumber));
    const includedRows = validateImportRows(kind, otherRows, facts);
    const [invalidRows, validRows] = partition(includedRows, ({ errors }) => errors.length > 0);
    return { includedRows, invalidRows, validRows, excludedRows };
  }, [kind, rows, facts, excludedRowNumbers]);

  function editRows(editedRows, getChanges) {
    const entries = editedRows.map((row) => [
      row.rowNumber,
      { ...editsByRowNumber[row.rowNumber], ...getChanges(row) },
    ]);
    setEditsByRowNumber({ ...editsByRowNumber, ...Object.fromEntries(entries) });
  }

  return {
    ...subscription,
    data,
    hasChanges: excludedRowNumbers.length > 0 || Object.keys(editsByRowNumber).length > 0,
    editRows,
    excludeRows: (excludedRows) => setExcludedRowNumbers([...excludedRowNumbers, ...listRowNumbers(excludedRows)]),
    restoreRow: (row) => setExcludedRowNumbers(difference(excludedRowNumbers, [row.rowNumber])),
  };
}
