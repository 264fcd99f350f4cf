import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { buildFix, findMatchId, isAlreadyStored, listFieldOptions, listRepeatedProblems } from '../../lib/importFixes';
import { formatCount } from '../../lib/text/commonText';
import { describeRowProblem, ROW_FIELD_LABELS } from '../../lib/text/importProblemText';
import { PilotSheet } from '../booking/PilotSheet';
import { ActionRow, Button, Card, ExpandableList, InlineActions, Notice, OptionSheet, TextButton } from '../ui';

const VISIBLE_PROBLEM_COUNT = 4;

function ChoiceSheet({ problem, rows, rowEditor, onClose }) {
  const options = listFieldOptions(problem.field, useSession());
  const sheetProps = {
    subtitle: `For “${problem.value}” in ${formatCount(rows.length, 'row')}`,
    onSelect: (choice) => rowEditor.editRows(rows, (row) => buildFix(row, problem, choice)),
    onClose,
  };
  function handleExclude() {
    onClose();
    rowEditor.excludeRows(rows);
  }

  if (problem.field === 'memberId') {
    return <PilotSheet {...sheetProps} />;
  }
  return (
    <OptionSheet title={ROW_FIELD_LABELS[problem.field]} options={options} {...sheetProps}>
      <Button variant="outlined" label={`Leave out ${formatCount(rows.length, 'row')}`} onPress={handleExclude} />
    </OptionSheet>
  );
}

/** The choices that fix many of `rows` at once. `listName` is 'errors' or 'warnings'. */
export function BulkFixes({ kind, rows, listName, rowEditor }) {
  const { timeZone } = useSession();
  const [openedGroup, setOpenedGroup] = useState(null);
  const storedRows = rows.filter(isAlreadyStored);
  const groups = listRepeatedProblems(rows, listName);

  function renderGroup({ key, problem, rows: groupRows }) {
    return (
      <ActionRow
        key={key}
        title={describeRowProblem(problem, timeZone)}
        detail={`One choice fixes ${formatCount(groupRows.length, 'row')}`}
        action={{
          label: 'Choose',
          accessibilityLabel: `Choose for ${problem.value}`,
          onPress: () => setOpenedGroup({ problem, rows: groupRows }),
        }}
      />
    );
  }

  return (
    <>
      {storedRows.length > 0 && (
        <Notice
          tone="neutral"
          title={`${formatCount(storedRows.length, 'row matches', 'rows match')} ${kind} you already have`}
        >
          <InlineActions>
            <TextButton
              label={`Leave out ${kind === 'people' ? 'everyone' : 'everything'} already here`}
              onPress={() => rowEditor.excludeRows(storedRows)}
            />
            {kind === 'people' && (
              <TextButton
                label="Fill in their empty fields"
                onPress={() => rowEditor.editRows(storedRows, (row) => ({ memberId: findMatchId(row) }))}
              />
            )}
          </InlineActions>
        </Notice>
      )}
      {groups.length > 0 && (
        <ExpandableList items={groups} stepSize={VISIBLE_PROBLEM_COUNT}>
          {(visibleGroups) => <Card isList>{visibleGroups.map(renderGroup)}</Card>}
        </ExpandableList>
      )}
      {openedGroup && <ChoiceSheet {...openedGroup} rowEditor={rowEditor} onClose={() => setOpenedGroup(null)} />}
    </>
  );
}
