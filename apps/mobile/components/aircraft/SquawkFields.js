import { canGroundAircraft } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { SwitchField, TextField } from '../form';
import { CallSchoolAction } from '../members/CallSchoolAction';
import { Card, Notice } from '../ui';

/** `isSelfDispatched` is true at the check-in of a flight that its pilot checked out. */
export function SquawkFields({ form, namePrefix = '', isSelfDispatched = false }) {
  const { member } = useSession();
  const canGround = canGroundAircraft(member);
  const canMarkUnsafe = member.canSelfDispatch || isSelfDispatched;
  return (
    <>
      <TextField
        form={form}
        name={`${namePrefix}description`}
        label="What is wrong?"
        hint="Everyone who books this aircraft sees it."
        multiline
      />
      {canGround && (
        <Card isList>
          <SwitchField
            form={form}
            name={`${namePrefix}isGrounding`}
            label="Ground the aircraft"
            detail="It can't be booked or checked out until it is returned to service."
          />
        </Card>
      )}
      {!canGround && canMarkUnsafe && (
        <Card isList>
          <SwitchField
            form={form}
            name={`${namePrefix}isUnsafe`}
            label="Unsafe to fly"
            detail="The school is told, and nobody can check it out until this is reviewed."
          />
        </Card>
      )}
      {!canGround && !canMarkUnsafe && (
        <Notice
          tone="warning"
          title="Unsafe to fly? Tell the front desk now."
          detail="Staff and instructors can ground the aircraft."
        >
          <CallSchoolAction color="warning" />
        </Notice>
      )}
    </>
  );
}
