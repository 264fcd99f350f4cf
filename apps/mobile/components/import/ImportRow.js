import { getMissingValues } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { findMatchId } from '../../lib/importFixes';
import { describeRowProblem } from '../../lib/text/importProblemText';
import { describeValidRow, getRowTitle } from '../../lib/text/importText';
import { Icon, InlineActions, ListRow, Text, TextButton } from '../ui';

function getIconProps({ errors, warnings }) {
  if (errors.length > 0) {
    return { name: 'alert-circle', color: 'error' };
  }
  return warnings.length > 0 ? { name: 'alert-outline', color: 'warning' } : { name: 'check-circle', color: 'success' };
}

/** The choices for a person who seems to be a member already, or to be on another row too. */
function MatchActions({ row, rowEditor }) {
  const matchId = findMatchId(row);
  const otherRowNumber = row.warnings.find((warning) => warning.otherRowNumber)?.otherRowNumber;
  const setMemberId = (memberId) => rowEditor.editRows([row], () => ({ memberId }));

  function handleMerge() {
    const otherRows = rowEditor.data.includedRows.filter(({ rowNumber }) => rowNumber === otherRowNumber);
    rowEditor.editRows(otherRows, (otherRow) => getMissingValues(otherRow, row));
    rowEditor.excludeRows([row]);
  }

  if (row.memberId) {
    return <TextButton label="Don't fill in" onPress={() => setMemberId(null)} />;
  }
  if (matchId) {
    return <TextButton label="Same person" onPress={() => setMemberId(matchId)} />;
  }
  return otherRowNumber ? <TextButton label="Same person" onPress={handleMerge} /> : null;
}

/** `rowEditor` comes from useImportRows. */
export function ImportRow({ kind, row, isExcluded, rowEditor, onEdit }) {
  const session = useSession();
  const describeProblems = (problems) =>
    problems.map((problem) => describeRowProblem(problem, session.timeZone)).join('\n');
  const isValid = row.errors.length === 0;

  if (isExcluded) {
    return (
      <ListRow leading={<Icon name="minus-circle-outline" />} title={getRowTitle(row)} detail={row.email}>
        <InlineActions>
          <TextButton label="Put back" onPress={() => rowEditor.restoreRow(row)} />
        </InlineActions>
      </ListRow>
    );
  }
  return (
    <ListRow
      leading={<Icon {...getIconProps(row)} />}
      title={getRowTitle(row)}
      detail={isValid ? describeValidRow(kind, row, session) : describeProblems(row.errors)}
    >
      {isValid && row.warnings.length > 0 && (
        <Text variant="detail" color="warning">
          {describeProblems(row.warnings)}
        </Text>
      )}
      <InlineActions>
        <TextButton label={isValid ? 'Edit' : 'Fix'} onPress={onEdit} />
        {kind === 'people' && <MatchActions row={row} rowEditor={rowEditor} />}
        <TextButton label="Leave out" onPress={() => rowEditor.excludeRows([row])} />
      </InlineActions>
    </ListRow>
  );
}
