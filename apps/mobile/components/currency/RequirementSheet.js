import { canEnterCurrencyItem, isInstructor, isInstructorOrStaff } from '@ramplight/domain';
import { useSession, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { listStatusRecords } from '../../lib/currencyRecords';
import { describeValidity, getAddItemLabel, getCurrencyTitle } from '../../lib/text/currencyText';
import { Button, Card, Hint, Sheet } from '../ui';
import { CurrencyItemSheet } from './CurrencyItemSheet';
import { CurrencyRecordRow } from './CurrencyRecordRow';
import { EndorsementSheet } from './EndorsementSheet';
import { RevokeSheet } from './RevokeSheet';

/** The records that determine one currency status, with the actions that the user may take on them. */
export function RequirementSheet({ status, records, onClose }) {
  const { member, definitionsById } = useSession();
  const today = useToday();
  const { openSheet, isOpen } = useSheets();
  const { profile } = records;
  const statusRecords = listStatusRecords(status, records);
  const isEndorsement = status.kind === 'endorsement';
  const definition = definitionsById.get(status.definitionId);
  const canAdd = isEndorsement
    ? isInstructor(member) && profile.id !== member.id
    : canEnterCurrencyItem(member, { memberId: profile.id }, definition);

  if (isOpen('add')) {
    return isEndorsement ? (
      <EndorsementSheet profile={profile} aircraftType={status.aircraftType} onClose={onClose} />
    ) : (
      <CurrencyItemSheet memberId={profile.id} requirement={status} onClose={onClose} />
    );
  }
  if (isOpen('revoke')) {
    return <RevokeSheet profile={profile} endorsement={statusRecords[0]} onClose={onClose} />;
  }
  return (
    <Sheet title={getCurrencyTitle(status)} subtitle={describeValidity(status, today)} onClose={onClose}>
      {statusRecords.length > 0 && (
        <Card isList>
          {statusRecords.map((record, index) => (
            <CurrencyRecordRow key={record.id} record={record} isReplaced={index > 0} />
          ))}
        </Card>
      )}
      {canAdd ? (
        <Button
          requiresConnection
          label={statusRecords.length > 0 ? 'Add a newer one' : getAddItemLabel(status)}
          onPress={() => openSheet('add')}
        />
      ) : (
        <Hint isCentered>
          {definition?.entryRole === 'staff'
            ? 'The front desk'
            : `${isInstructor(member) ? 'Another' : 'An'} instructor`}{' '}
          records this item.
        </Hint>
      )}
      {isEndorsement && !status.revokedAt && isInstructorOrStaff(member) && (
        <Button requiresConnection variant="outlinedDestructive" label="Revoke" onPress={() => openSheet('revoke')} />
      )}
    </Sheet>
  );
}
