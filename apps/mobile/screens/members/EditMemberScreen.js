import { isInstructor, isStaff } from '@ramplight/domain';
import { memberFormSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { AffectedBookingsSheet } from '../../components/booking/AffectedBookingsSheet';
import { ChoiceField, EmailField, FormScreen, SwitchField, TextField } from '../../components/form';
import { Card } from '../../components/ui';
import { useEditForm } from '../../hooks/useEditForm';
import { useSubmitWithReview } from '../../hooks/useSubmitWithReview';
import { createMember, updateMember } from '../../lib/api/members';
import { ROLE_LABELS, toOptions } from '../../lib/text/commonText';

const NEW_MEMBER = {
  fullName: '',
  role: 'pilot',
  email: null,
  phone: null,
  billingAccountNo: null,
  active: true,
  canInstruct: false,
  canSelfDispatch: false,
  canMaintain: false,
};

/** Adds a member, or edits `params.member`. A new member's page opens next, where they can be invited. */
export function EditMemberScreen({ navigation, route }) {
  const editedMember = route.params?.member;
  const form = useEditForm(
    memberFormSchema,
    editedMember && pick(editedMember, Object.keys(NEW_MEMBER)),
    editedMember ? {} : NEW_MEMBER,
  );
  const role = useWatch({ control: form.control, name: 'role' });
  const submission = useSubmitWithReview(editedMember ? updateMember : createMember, {
    successMessage: 'Person saved',
    onSuccess: ({ memberId }) =>
      editedMember ? navigation.goBack() : navigation.replace('MemberDetail', { memberId }),
  });
  const emailHint =
    (editedMember?.userId && 'Their sign-in address stays the same.') ||
    (editedMember?.invite && 'Changing this withdraws their invite.') ||
    'Needed for an invite.';

  return (
    <FormScreen
      title={editedMember ? 'Edit person' : 'Add a person'}
      form={form}
      submission={submission}
      submitLabel="Save person"
      onSubmit={(values) => submission.submit({ ...values, memberId: editedMember?.id })}
    >
      <TextField form={form} name="fullName" label="Name" autoCapitalize="words" autoCorrect={false} nextName="email" />
      <EmailField form={form} autoComplete="off" hint={emailHint} nextName="phone" />
      <TextField form={form} name="phone" label="Phone" inputMode="tel" nextName="billingAccountNo" />
      <TextField
        form={form}
        name="billingAccountNo"
        label="Account number"
        hint="As in your billing system. Needed for check-in."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField form={form} name="role" label="Role" options={toOptions(ROLE_LABELS)} />
      <Card isList>
        {isStaff({ role }) && (
          <SwitchField
            form={form}
            name="canInstruct"
            label="Also instructs"
            detail="Can be booked as an instructor and record endorsements."
          />
        )}
        {!isStaff({ role }) && (
          <SwitchField
            form={form}
            name="canSelfDispatch"
            label="Self check-out"
            detail="Checks their own solo flights out and in."
          />
        )}
        {!isStaff({ role }) && (
          <SwitchField
            form={form}
            name="canMaintain"
            label="Looks after the aircraft"
            detail="Gets the Aircraft tab, without customers' names."
          />
        )}
        <SwitchField
          form={form}
          name="active"
          label="Active"
          detail="An inactive member can't sign in here or be booked."
        />
      </Card>
      {submission.review && (
        <AffectedBookingsSheet
          submission={submission}
          canKeep
          replacementParams={isInstructor(editedMember) && { instructorId: editedMember.id }}
        />
      )}
    </FormScreen>
  );
}
