import { formatDate, LIMITS } from '@ramplight/domain';
import { joinParts, ROLE_LABELS } from '../../lib/text/commonText';
import { describeRowError } from '../../lib/text/importText';
import { Icon, InlineActions, ListRow, TextButton } from '../ui';

const GROUP_ICONS = {
  invalidRows: { name: 'alert-circle', color: 'error' },
  validRows: { name: 'check-circle', color: 'success' },
  excludedRows: { name: 'minus-circle-outline' },
};

function describeValidRow({
  role,
  active,
  email,
  billingAccountNo,
  medicalExpiresAt,
  flightReviewLastDate,
  endorsements,
}) {
  const formatDatePart = (label, date) => date && `${label} ${formatDate(date, 'MMM d, yyyy')}`;
  return joinParts(
    ROLE_LABELS[role],
    !active && 'Inactive',
    email,
    billingAccountNo,
    formatDatePart('Medical through', medicalExpiresAt),
    formatDatePart('Review', flightReviewLastDate),
    ...endorsements.map(({ aircraftType }) => aircraftType),
  );
}

/** `group` is invalidRows, validRows or excludedRows. */
export function ImportRow({ row, group, onEdit, onExclude, onRestore }) {
  const details = {
    invalidRows: () => row.errors.map(describeRowError).join('\n'),
    validRows: () => describeValidRow(row),
    excludedRows: () => row.email,
  };
  return (
    <ListRow
      leading={<Icon {...GROUP_ICONS[group]} />}
      title={joinParts(`Row ${row.rowNumber}`, row.fullName?.slice(0, LIMITS.nameLength))}
      detail={details[group]()}
    >
      <InlineActions>
        {group !== 'excludedRows' && <TextButton label={group === 'invalidRows' ? 'Fix' : 'Edit'} onPress={onEdit} />}
        {group === 'excludedRows' ? (
          <TextButton label="Put back" onPress={onRestore} />
        ) : (
          <TextButton label="Leave out" onPress={onExclude} />
        )}
      </InlineActions>
    </ListRow>
  );
}
