import { omit } from 'es-toolkit';
import { useState } from 'react';
import { isConnectionError } from '../../lib/api/ApiError';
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
import { FixRowSheet } from './FixRowSheet';
import { ImportRow } from './ImportRow';

const TAB_LABELS = { toFix: 'To fix', ready: 'Ready', leftOut: 'Left out' };

const EMPTY_STATES = {
  toFix: { icon: 'check', tone: 'success', title: 'Nothing to fix' },
  ready: {
    icon: 'account-off-outline',
    title: 'Nobody new to import',
    detail: 'Every row is left out or still needs a fix.',
  },
  leftOut: { icon: 'check', title: 'Nothing is left out' },
};

function getDisabledReason({ toFix, ready }) {
  if (toFix.length > 0) {
    return `Fix ${formatCount(toFix.length, 'row')} to import`;
  }
  return ready.length === 0 ? 'Nobody to import' : null;
}

/** The preview: rows to fix first, and the confirmation. `rowEditor` comes from useImportRows. */
export function ImportRows({ title, preview, rowEditor, submission, onEditColumns }) {
  const [chosenTab, setChosenTab] = useState(null);
  const [editedRow, setEditedRow] = useState(null);
  const groups = rowEditor.data;

  if (!groups) {
    return <PendingScreen title={title} source={rowEditor} />;
  }
  const tab = chosenTab ?? (groups.toFix.length > 0 ? 'toFix' : 'ready');
  const tabs = Object.keys(TAB_LABELS).filter(
    (name) => name !== 'leftOut' || name === tab || groups.leftOut.length > 0,
  );
  const existingRows = groups.toFix.filter(({ errors }) => errors.some(({ otherMemberName }) => otherMemberName));
  const matchedCount = new Set(Object.values(preview.columnMapping)).size;
  const handleConfirm = () =>
    submission.submit({
      importJobId: preview.importJobId,
      rows: groups.included.map((row) => omit(row, ['errors', 'errorCodes'])),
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
      {tab === 'toFix' && existingRows.length > 0 && (
        <Notice
          tone="neutral"
          title={`${formatCount(existingRows.length, 'row matches', 'rows match')} people you already have`}
        >
          <InlineActions>
            <TextButton label="Leave out everyone already here" onPress={() => rowEditor.leaveOutRows(existingRows)} />
          </InlineActions>
        </Notice>
      )}
    </>
  );
  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      {/* After a lost reply the rows may collide with their own import, and repeating the request is how to find out. */}
      <SubmitButton
        submission={submission}
        label={`Import ${formatCount(groups.ready.length, 'person', 'people')}`}
        disabledReason={isConnectionError(submission.error) ? null : getDisabledReason(groups)}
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
            onLeaveOut={() => rowEditor.leaveOutRows([row])}
            onRestore={() => rowEditor.restoreRow(row)}
          />
        )}
        emptyState={<EmptyState isCompact {...EMPTY_STATES[tab]} />}
        footer={<Hint isCentered>Nothing is saved until you confirm.</Hint>}
      />
      {editedRow && (
        <FixRowSheet
          row={editedRow}
          onSave={(changes) => rowEditor.fixRow(editedRow.rowNumber, changes)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}
