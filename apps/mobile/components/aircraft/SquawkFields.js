import { isInstructorOrStaff } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { SwitchField, TextField } from '../form';
import { Card, Notice } from '../ui';

export function SquawkFields({ form, namePrefix = '' }) {
  const { member } = useSession();
  return (
    <>
      <TextField
        form={form}
        name={`${namePrefix}description`}
        label="What is wrong?"
        hint="Everyone who books this aircraft sees it."
        multiline
      />
      {isInstructorOrStaff(member) ? (
        <Card isList>
          <SwitchField
            form={form}
            name={`${namePrefix}isGrounding`}
            label="Ground the aircraft"
            detail="It can't be booked or checked out until it is returned to service."
          />
        </Card>
      ) : (
        <Notice
          tone="warning"
          title="Unsafe to fly? Tell the front desk now."
          detail="Staff and instructors can ground the aircraft."
        />
      )}
    </>
  );
}
