import { memo } from 'react';
import { joinParts, ROLE_LABELS } from '../../lib/text/commonText';
import { getWarningTitle, TONE_BY_STATUS } from '../../lib/text/currencyText';
import { Avatar, ListRow, StatusChip, Text } from '../ui';

/** A member or profile in a list, with their most urgent currency `warning`. */
export const PersonRow = memo(function PersonRow({ person, warning, chipLabel, chipTone, onSelect }) {
  return (
    <ListRow
      leading={<Avatar fullName={person.fullName} />}
      title={person.fullName}
      detail={joinParts(ROLE_LABELS[person.role], person.billingAccountNo)}
      status={chipLabel && <StatusChip label={chipLabel} tone={chipTone} />}
      onPress={() => onSelect(person.id)}
    >
      {warning && (
        <Text variant="detailStrong" color={TONE_BY_STATUS[warning.status]}>
          {getWarningTitle(warning)}
        </Text>
      )}
    </ListRow>
  );
});
