import { omit } from 'es-toolkit';
import { useState } from 'react';
import { formatCount, joinParts } from '../../lib/text/commonText';
import {
  Card,
  CardList,
  EmptyState,
  ErrorNotice,
  Hint,
  IconTile,
  InlineActions,
  ListRow,
  Notice,
  PendingScreen,
  Screen,
  SegmentedControl,
  SubmitButton,
  TextButton,
} from '../ui';
import { EditRowSheet } from './EditRowSheet';
import { ImportRow } from './ImportRow';

const TAB_LABELS = { invalidRows: 'To fix', validRows: 'Ready', excludedRows: 'Left out' };

const EMPTY_STATES = {
  invalidRows: { icon: 'check', tone: 'success', title: 'Nothing to fix' },
  validRows: {
    icon: 'account-off-outline',
    title: 'Nobody new to import',
    detail: 'Every row is left out or still needs a fix.',
  },
  excludedRows: { icon: 'check', title: 'Nothing is left out' },
};

function getDisabledReason({ invalidRows, validRows }) {
  if (invalidRows.length > 0) {
    return `Fix ${formatCount(invalidRows.length, 'row')} to import`;
  }
  return validRows.length === 0 ? 'Nobody to import' : null;
}

/** The preview: rows to fix first, and the confirmation. `rowEditor` comes from useImportRows. */
export function ImportRows({ title, preview, rowEditor, submission, onEditColumns }) {
  const [chosenTab, setChosenTab] = useState(null);
  const [editedRow, setEditedRow] = useState(null);
  const groups = rowEditor.data;

  if (!groups) {
    return <PendingScreen title={title} source={rowEditor} />;
  }
  const tab = chosenTab ?? (groups.invalidRows.length > 0 ? 'invalidRows' : 'validRows');
  const tabs = Object.keys(TAB_LABELS).filter(
    (name) => name !== 'excludedRows' || name === tab || groups.excludedRows.length > 0,
  );
  const existingRows = groups.invalidRows.filter(({ errors }) => errors.some(({ otherMemberName }) => otherMemberName));
  const matchedCount = new Set(Object.values(preview.columnMapping)).size;
  const handleConfirm = () =>
    submission.submit({
      importJobId: preview.importJobId,
      rows: groups.includedRows.map((row) => omit(row, ['errors', 'errorCodes'])),
    });

  const header = (
    <>
      <Card isList>
        <ListRow
          leading={<IconTile icon="file-delimited-outline" />}
          title={preview.source.fileName}
          detail={joinParts(
            formatCount(preview.rows.length, 'row'),
            `${matchedCount} of ${preview.columns.length} columns matched`,
          )}
          trailing={<TextButton label="Columns" onPress={onEditColumns} />}
        />
      </Card>
      <SegmentedControl
        options={tabs.map((name) => ({ value: name, label: `${TAB_LABELS[name]} (${groups[name].length})` }))}
        value={tab}
        onChange={setChosenTab}
      />
      {tab === 'invalidRows' && existingRows.length > 0 && (
        <Notice
          tone="neutral"
          title={`${formatCount(existingRows.length, 'row matches', 'rows match')} people you already have`}
        >
          <InlineActions>
            <TextButton label="Leave out everyone already here" onPress={() => rowEditor.excludeRows(existingRows)} />
          </InlineActions>
        </Notice>
      )}
    </>
  );
  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <SubmitButton
        submission={submission}
        label={`Import ${formatCount(groups.validRows.length, 'person', 'people')}`}
        disabledReason={getDisabledReason(groups)}
        onPress={handleConfirm}
      />
    </>
  );

  return (
    <Screen title={title} isScrollable={false} footer={footer}>
      <CardList
        header={header}
        sections={[{ items: groups[tab] }]}
        getKey={({ rowNumber }) => rowNumber}
        renderRow={(row) => (
          <ImportRow
            row={row}
            group={tab}
            onEdit={() => setEditedRow(row)}
            onExclude={() => rowEditor.excludeRows([row])}
            onRestore={() => rowEditor.restoreRow(row)}
          />
        )}
        emptyState={<EmptyState isCompact {...EMPTY_STATES[tab]} />}
        footer={<Hint isCentered>Nothing is saved until you confirm.</Hint>}
      />
      {editedRow && (
        <EditRowSheet
          row={editedRow}
          onSave={(changes) => rowEditor.editRow(editedRow.rowNumber, changes)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}
