import { formatDate, getLocalDate, omitProblems, takeFirstPart } from '@ramplight/domain';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { formatCount } from '../../lib/text/commonText';
import { formatImportCount } from '../../lib/text/importText';
import { CardList, EmptyState, ErrorNotice, Hint, PendingScreen, Screen, SegmentedControl, SubmitButton } from '../ui';
import { BulkFixes } from './BulkFixes';
import { EditRowSheet } from './EditRowSheet';
import { ImportRow } from './ImportRow';
import { ImportSummary } from './ImportSummary';

const TAB_LABELS = { invalidRows: 'To fix', validRows: 'Ready', excludedRows: 'Left out' };

const EMPTY_STATES = {
  invalidRows: { icon: 'check', tone: 'success', title: 'Nothing to fix' },
  validRows: {
    icon: 'file-hidden',
    title: 'Nothing new to import',
    detail: 'Every row is left out or still needs a fix.',
  },
  excludedRows: { icon: 'check', title: 'Nothing is left out' },
};

function getDisabledReason({ invalidRows, validRows }) {
  if (invalidRows.length > 0) {
    return `Fix ${formatCount(invalidRows.length, 'row')} to import`;
  }
  return validRows.length === 0 ? 'Nothing to import' : null;
}

/** Rows with a warning come first, so that they are seen before the import. */
function buildValidSections(rows) {
  const [warnedRows, otherRows] = partition(rows, ({ warnings }) => warnings.length > 0);
  return warnedRows.length === 0
    ? [{ items: rows }]
    : [
        { title: 'Worth a look', items: warnedRows },
        { title: 'No warnings', items: otherRows },
      ];
}

/** The preview: rows to fix first, and the confirmation. `rowEditor` comes from useImportRows. */
export function ImportRows({ title, preview, rowEditor, earlierCount, submission, onEditColumns }) {
  const { timeZone } = useSession();
  const [chosenTab, setChosenTab] = useState(null);
  const [editedRow, setEditedRow] = useState(null);
  const { kind, importJobId, partIndex = 0 } = preview;
  const groups = rowEditor.data;

  if (!groups) {
    return <PendingScreen title={title} source={rowEditor} />;
  }
  const tab = chosenTab ?? (groups.invalidRows.length > 0 ? 'invalidRows' : 'validRows');
  const tabs = Object.keys(TAB_LABELS).filter(
    (name) => name !== 'excludedRows' || name === tab || groups.excludedRows.length > 0,
  );
  const disabledReason = getDisabledReason(groups);
  const partRows =
    kind === 'bookings' && !disabledReason ? takeFirstPart(groups.includedRows, timeZone) : groups.includedRows;
  const remainingCount = groups.includedRows.length - partRows.length;

  // After a lost reply, the live data can show the rows as duplicates of themselves.
  const handleConfirm = () =>
    submission.submit(
      submission.isUnresolved && disabledReason
        ? submission.input
        : { kind, importJobId, partIndex, rows: partRows.map(omitProblems), remainingCount },
    );

  const header = (
    <>
      <ImportSummary
        preview={preview}
        rows={groups.includedRows}
        earlierCount={earlierCount}
        onEditColumns={onEditColumns}
      />
      <SegmentedControl
        options={tabs.map((name) => ({ value: name, label: `${TAB_LABELS[name]} (${groups[name].length})` }))}
        value={tab}
        onChange={setChosenTab}
      />
      {tab !== 'excludedRows' && (
        <BulkFixes
          kind={kind}
          rows={groups[tab]}
          listName={tab === 'invalidRows' ? 'errors' : 'warnings'}
          rowEditor={rowEditor}
        />
      )}
    </>
  );
  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      {remainingCount > 0 && (
        <Hint isCentered>
          This part runs through {formatDate(getLocalDate(partRows.at(-1).startAt, timeZone), 'MMM d')}.{' '}
          {formatImportCount(remainingCount, kind)} will follow.
        </Hint>
      )}
      <SubmitButton
        submission={submission}
        label={`Import ${formatImportCount(partRows.length, kind)}`}
        disabledReason={disabledReason}
        onPress={handleConfirm}
      />
    </>
  );

  return (
    <Screen title={title} isScrollable={false} footer={footer}>
      <CardList
        header={header}
        sections={tab === 'validRows' ? buildValidSections(groups.validRows) : [{ items: groups[tab] }]}
        getKey={({ rowNumber }) => rowNumber}
        renderRow={(row) => (
          <ImportRow
            kind={kind}
            row={row}
            isExcluded={tab === 'excludedRows'}
            rowEditor={rowEditor}
            onEdit={() => setEditedRow(row)}
          />
        )}
        emptyState={<EmptyState isCompact {...EMPTY_STATES[tab]} />}
        footer={<Hint isCentered>These rows are not saved until you confirm.</Hint>}
      />
      {editedRow && (
        <EditRowSheet
          kind={kind}
          row={editedRow}
          onSave={(changes) => rowEditor.editRows([editedRow], () => changes)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}
