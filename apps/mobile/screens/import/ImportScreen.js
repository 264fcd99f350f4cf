import { useState } from 'react';
import { DiscardGuard } from '../../components/form';
import { ImportColumns } from '../../components/import/ImportColumns';
import { ImportRows } from '../../components/import/ImportRows';
import { ImportStart } from '../../components/import/ImportStart';
import { Button, EmptyState, ProgressScreen, Screen } from '../../components/ui';
import { useImportRows } from '../../hooks/useImportRows';
import { useSubmit } from '../../hooks/useSubmit';
import { commitImport } from '../../lib/api/imports';
import { formatCount } from '../../lib/text/commonText';

const TITLE = 'Import people';

/** Pick a file, check its columns, fix its rows, confirm. Nothing is saved before the last step. */
export function ImportScreen({ navigation }) {
  const [preview, setPreview] = useState(null);
  const [isCheckingColumns, setIsCheckingColumns] = useState(true);
  const [result, setResult] = useState(null);
  const rowEditor = useImportRows(preview);
  const commit = useSubmit(commitImport, { successMessage: 'Import complete', onSuccess: setResult });

  if (result) {
    const { importedCount, memberIds } = result;
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="account-multiple-check-outline"
          tone="success"
          title={`${formatCount(importedCount, 'person', 'people')} imported`}
          detail="Staff can book for them now. Nobody has been e-mailed yet."
        >
          <Button
            icon="email-multiple-outline"
            label="Invite everyone"
            onPress={() => navigation.replace('InviteMembers', { memberIds })}
          />
          <Button variant="outlined" label="Later" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (!preview) {
    return <ImportStart title={TITLE} onPreview={setPreview} />;
  }
  if (commit.isSubmitting) {
    return <ProgressScreen title={TITLE} message="Importing…" />;
  }
  return (
    <>
      {isCheckingColumns ? (
        <ImportColumns preview={preview} onPreview={setPreview} onContinue={() => setIsCheckingColumns(false)} />
      ) : (
        <ImportRows
          title={TITLE}
          preview={preview}
          rowEditor={rowEditor}
          submission={commit}
          onEditColumns={() => setIsCheckingColumns(true)}
        />
      )}
      <DiscardGuard isActive={rowEditor.hasChanges} message="Nothing has been imported, and your fixes will be lost." />
    </>
  );
}
