import { memo } from 'react';
import { joinParts } from '../../lib/text/commonText';
import { getSeverity, getWarningTitle, TONE_BY_STATUS } from '../../lib/text/currencyText';
import { getRoleLabel } from '../../lib/text/memberText';
import { Avatar, Icon, ListRow, StatusChip, Text } from '../ui';

/** A member or profile in a list, with their most urgent currency `warning`. */
export const MemberRow = memo(function MemberRow({ member, warning, chipLabel, chipTone, isSelected, onSelect }) {
  return (
    <ListRow
      leading={<Avatar fullName={member.fullName} />}
      title={member.fullName}
      titleColor={isSelected ? 'primary' : undefined}
      trailing={isSelected && <Icon name="chevron-right" color="primary" />}
      detail={joinParts(getRoleLabel(member), member.billingAccountNo)}
      status={chipLabel && <StatusChip label={chipLabel} tone={chipTone} />}
      onPress={() => onSelect(member.id)}
    >
      {warning && (
        <Text variant="detailStrong" color={TONE_BY_STATUS[getSeverity(warning)]}>
          {getWarningTitle(warning)}
        </Text>
      )}
    </ListRow>
  );
});
