import { formatDate, LIMITS } from '@ramplight/domain';
import { joinParts, ROLE_LABELS } from '../../lib/text/commonText';
import { describeRowError } from '../../lib/text/importText';
import { Icon, InlineActions, ListRow, TextButton } from '../ui';

const GROUP_ICONS = {
  toFix: { name: 'alert-circle', color: 'error' },
  ready: { name: 'check-circle', color: 'success' },
  leftOut: { name: 'minus-circle-outline' },
};

function describeReadyRow({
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

/** `group` is toFix, ready or leftOut. */
export function ImportRow({ row, group, onEdit, onLeaveOut, onRestore }) {
  const details = {
    toFix: () => row.errors.map(describeRowError).join('\n'),
    ready: () => describeReadyRow(row),
    leftOut: () => row.email,
  };
  return (
    <ListRow
      leading={<Icon {...GROUP_ICONS[group]} />}
      title={joinParts(`Row ${row.rowNumber}`, row.fullName?.slice(0, LIMITS.nameLength))}
      detail={details[group]()}
    >
      <InlineActions>
        {group !== 'leftOut' && <TextButton label={group === 'toFix' ? 'Fix' : 'Edit'} onPress={onEdit} />}
        {group === 'leftOut' ? (
          <TextButton label="Put back" onPress={onRestore} />
        ) : (
          <TextButton label="Leave out" onPress={onLeaveOut} />
        )}
      </InlineActions>
    </ListRow>
  );
}
