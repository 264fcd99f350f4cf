import { holdFormSchema } from '@ramplight/domain/schemas';
import { useEditForm } from '../../hooks/useEditForm';
import { useSubmit } from '../../hooks/useSubmit';
import { setHold } from '../../lib/api/members';
import { getFirstName } from '../../lib/text/nameText';
import { FormSheet, TextField } from '../form';

/** Puts a member on hold, or changes the reason. */
export function HoldSheet({ member, onClose }) {
  const form = useEditForm(holdFormSchema, { reason: member.hold?.reason ?? null });
  const submission = useSubmit(setHold, { successMessage: 'Hold saved', onSuccess: onClose });

  return (
    <FormSheet
      title={`Put ${getFirstName(member.fullName)} on hold`}
      subtitle="It stops new bookings and check-outs. What is booked stays."
      form={form}
      submission={submission}
      submitLabel="Save hold"
      submitVariant="destructive"
      onSubmit={(values) => submission.submit({ ...values, memberId: member.id })}
      onClose={onClose}
    >
      <TextField form={form} name="reason" label="Reason" hint="Only they and the front desk can read it." multiline />
    </FormSheet>
  );
}
