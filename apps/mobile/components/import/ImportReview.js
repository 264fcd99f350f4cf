import { useState } from 'react';
import { useImportRows } from '../../hooks/useImportRows';
import { useSubmit } from '../../hooks/useSubmit';
import { commitImport } from '../../lib/api/imports';
import { formatImportCount } from '../../lib/text/importText';
import { DiscardGuard } from '../form';
import { ProgressScreen } from '../ui';
import { ImportColumns } from './ImportColumns';
import { ImportRows } from './ImportRows';

/** Leads from a preview's columns to its rows, and commits them. The rows of a committed part leave the preview. */
export function ImportReview({ title, preview, onPreview, onComplete }) {
  const [isCheckingColumns, setIsCheckingColumns] = useState(true);
  const [earlierCount, setEarlierCount] = useState(0);
  const rowEditor = useImportRows(preview);

  function handleCommit({ importedCount, memberIds }, { rows, partIndex, remainingCount }) {
    if (remainingCount === 0) {
      onComplete({ importedCount: earlierCount + importedCount, memberIds });
      return;
    }
    const importedRowNumbers = new Set(rows.map(({ rowNumber }) => rowNumber));
    setEarlierCount(earlierCount + importedCount);
    onPreview({
      ...preview,
      partIndex: partIndex + 1,
      rows: preview.rows.filter(({ rowNumber }) => !importedRowNumbers.has(rowNumber)),
    });
  }

  const submission = useSubmit(commitImport, {
    successMessage: ({ importedCount }) => `Saved ${formatImportCount(importedCount, preview.kind)}`,
    onSuccess: handleCommit,
  });

  if (submission.isSubmitting) {
    return <ProgressScreen title={title} message="Importing…" />;
  }
  return (
    <>
      {isCheckingColumns ? (
        <ImportColumns preview={preview} onPreview={onPreview} onContinue={() => setIsCheckingColumns(false)} />
      ) : (
        <ImportRows
          title={title}
          preview={preview}
          rowEditor={rowEditor}
          earlierCount={earlierCount}
          submission={submission}
          onEditColumns={() => setIsCheckingColumns(true)}
        />
      )}
      <DiscardGuard
        isActive={rowEditor.hasChanges || earlierCount > 0}
        message={
          earlierCount > 0
            ? 'The rest of the file has not been imported. Pick it again to go on.'
            : 'Nothing has been imported, and your fixes will be lost.'
        }
      />
    </>
  );
}
